import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { getErrorCodeMessage } from "@/shared/api/error-messages";
import type { Hunt } from "@/shared/api/types";
import { getVocabulary } from "@/shared/domain/vocabulary";

import { EditorNotice } from "./editor-notice";

interface AddItemFooterProps {
  hunt: Hunt;
  label: string;
  /** Set while the list is full. */
  limitMessage?: string;
  onPress: () => void;
}

/** The footer of the task and reward lists. */
export function AddItemFooter({
  hunt,
  label,
  limitMessage,
  onPress,
}: AddItemFooterProps): ReactElement {
  const disabledReason =
    hunt.status === "archived"
      ? getErrorCodeMessage("hunt_archived", getVocabulary(hunt))
      : limitMessage;
  return (
    <>
      <EditorNotice />
      <Button
        label={label}
        icon={Plus}
        isDisabled={disabledReason !== undefined}
        disabledReason={disabledReason}
        onPress={onPress}
      />
    </>
  );
}
