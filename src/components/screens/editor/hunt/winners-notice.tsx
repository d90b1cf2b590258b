import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { useToast } from "@/components/ui/toast.provider";
import { useUpdateWinners } from "@/shared/api/rewards.queries";

import type { EditorAction } from "../common/use-editor-action";

interface WinnersNoticeProps {
  huntId: string;
  action: EditorAction;
}

export function WinnersNotice({ huntId, action }: WinnersNoticeProps): ReactElement {
  const showToast = useToast();
  const updateMutation = useUpdateWinners(huntId);

  async function updateWinners(): Promise<void> {
    await updateMutation.mutateAsync();
    showToast({ tone: "success", message: "Winners updated" });
  }

  return (
    <Notice
      tone="warning"
      title="Results arrived after the end"
      message="A player who was offline has scored. Update the winners now, or they update by themselves 24 hours after the end."
    >
      <Button label="Update winners" size="small" onPress={() => action.runAction(updateWinners)} />
    </Notice>
  );
}
