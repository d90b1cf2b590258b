import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { useToastAction } from "@/components/widgets/query/use-toast-action";
import { useUpdateWinners } from "@/shared/api/rewards.queries";
import { useVocabulary } from "@/shared/providers/vocabulary.provider";

export function WinnersNotice({ huntId }: { huntId: string }): ReactElement {
  const words = useVocabulary();
  const runAction = useToastAction();
  const updateMutation = useUpdateWinners(huntId);

  return (
    <Notice
      tone="warning"
      title="Results arrived after the end"
      message={`A ${words.player} who was offline has scored. Update the winners now, or they update by themselves 24 hours after the end.`}
    >
      <Button
        label="Update winners"
        size="small"
        onPress={() => runAction(updateMutation.mutateAsync(), "Winners updated")}
      />
    </Notice>
  );
}
