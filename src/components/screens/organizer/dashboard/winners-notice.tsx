import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { useToast } from "@/components/ui/toast.provider";
import { getErrorMessage } from "@/shared/api/error-messages";
import { useUpdateWinners } from "@/shared/api/rewards.queries";
import { useVocabulary } from "@/shared/providers/vocabulary.provider";

export function WinnersNotice({ huntId }: { huntId: string }): ReactElement {
  const words = useVocabulary();
  const showToast = useToast();
  const updateMutation = useUpdateWinners(huntId);

  async function updateWinners(): Promise<void> {
    try {
      await updateMutation.mutateAsync();
      showToast({ tone: "success", message: "Winners updated" });
    } catch (error) {
      showToast({ tone: "danger", message: getErrorMessage(error) });
    }
  }

  return (
    <Notice
      tone="warning"
      title="Results arrived after the end"
      message={`A ${words.player} who was offline has scored. Update the winners now, or they update by themselves 24 hours after the end.`}
    >
      <Button label="Update winners" size="small" onPress={updateWinners} />
    </Notice>
  );
}
