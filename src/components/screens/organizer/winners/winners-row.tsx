import { useNavigation } from "@react-navigation/native";
import Gift from "lucide-react-native/icons/gift";
import type { ReactElement } from "react";

import { ListRow } from "@/components/ui/list";
import { usePrizeCounts } from "@/shared/api/prizes.queries";
import type { Schemas } from "@/shared/api/types";
import { SECOND_MS } from "@/shared/domain/duration";
import { formatNumber } from "@/shared/domain/format-number";
import { useActivityRefetch } from "@/shared/realtime/use-activity-refetch";

export const PRIZE_REFETCH_INTERVAL_MS = 3 * SECOND_MS;

function describeCounts({ uncollectedCount, collectedCount }: Schemas["PrizeCounts"]): string {
  if (uncollectedCount > 0) return `${formatNumber(uncollectedCount)} to hand out`;
  return collectedCount > 0 ? "All handed out" : "None yet";
}

/** The Dashboard's way to the Winners screen. */
export function WinnersRow({ huntId }: { huntId: string }): ReactElement {
  const navigation = useNavigation();
  const { data: counts, refetch } = usePrizeCounts(huntId);
  useActivityRefetch(huntId, refetch, PRIZE_REFETCH_INTERVAL_MS);
  return (
    <ListRow
      label="Winners"
      icon={Gift}
      value={counts && describeCounts(counts)}
      onPress={() => navigation.navigate("Winners", { huntId })}
    />
  );
}
