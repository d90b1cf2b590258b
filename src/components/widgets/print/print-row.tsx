import Printer from "lucide-react-native/icons/printer";
import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";

import { ListRow } from "@/components/ui/list";
import type { Hunt } from "@/shared/api/types";
import { getVocabulary } from "@/shared/domain/vocabulary";
import { colors } from "@/shared/theme/tokens";

import { usePrintHunt } from "./use-print-hunt";

/** Shares the hunt's PDF. Show it only for a hunt that can be joined or that has a QR task. */
export function PrintRow({ hunt }: { hunt: Hunt }): ReactElement {
  const { hasPoster, hasTaskCodes, isPrinting, printHunt } = usePrintHunt(hunt);
  const parts = [hasPoster && "poster", hasTaskCodes && `${getVocabulary(hunt).task} codes`];
  return (
    <ListRow
      label={`Print ${parts.filter(Boolean).join(" and ")}`}
      icon={Printer}
      right={
        isPrinting && <ActivityIndicator aria-label="Preparing the PDF" color={colors.accentText} />
      }
      isDisabled={isPrinting}
      onPress={printHunt}
    />
  );
}
