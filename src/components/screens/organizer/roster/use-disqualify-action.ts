import Ban from "lucide-react-native/icons/ban";
import Undo from "lucide-react-native/icons/undo-2";

import type { SheetAction } from "@/components/ui/action-sheet";
import { usePrompt } from "@/components/ui/confirm.provider";
import { REQUEST_LIMITS } from "@/shared/api/limits.generated";
import { useSetDisqualified } from "@/shared/api/roster.queries";
import { useToastAction } from "@/components/widgets/query/use-toast-action";

export const REASON_INPUT = {
  label: "Reason for the audit log (optional)",
  isOptional: true,
  characterLimit: REQUEST_LIMITS.setDisqualified.reason.maxLength,
};

/** A team, or a solo player. */
interface Competitor {
  id: string;
  name: string;
  isDisqualified: boolean;
}

/** Returns a function that builds a competitor's Disqualify or Reinstate action. */
export function useDisqualifyAction(huntId: string): (competitor: Competitor) => SheetAction {
  const prompt = usePrompt();
  const runAction = useToastAction();
  const { mutateAsync: setDisqualified } = useSetDisqualified(huntId);

  async function disqualifyCompetitor({ id: competitorId, name }: Competitor): Promise<void> {
    const reason = await prompt({
      title: `Disqualify ${name}?`,
      message:
        "They leave the leaderboard, lose uncollected rewards and are told so. You can reinstate them.",
      input: REASON_INPUT,
      confirmLabel: "Disqualify",
      isDestructive: true,
    });
    if (reason === null) return;
    await runAction(
      setDisqualified({ competitorId, isDisqualified: true, reason }),
      `${name} disqualified`,
    );
  }

  function reinstateCompetitor({ id: competitorId, name }: Competitor): Promise<boolean> {
    return runAction(
      setDisqualified({ competitorId, isDisqualified: false }),
      `${name} reinstated`,
    );
  }

  return (competitor) =>
    competitor.isDisqualified
      ? {
          label: "Reinstate",
          description: "Restores their place and rewards",
          icon: Undo,
          onPress: () => reinstateCompetitor(competitor),
        }
      : {
          label: "Disqualify",
          description: "They can play, but can’t win",
          icon: Ban,
          isDestructive: true,
          onPress: () => disqualifyCompetitor(competitor),
        };
}
