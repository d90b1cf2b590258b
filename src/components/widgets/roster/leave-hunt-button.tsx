import { useNavigation } from "@react-navigation/native";
import LogOut from "lucide-react-native/icons/log-out";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { useConfirm } from "@/components/ui/confirm.provider";
import { useLeaveHunt } from "@/shared/api/roster.queries";
import type { Hunt } from "@/shared/api/types";
import { formatCount } from "@/shared/domain/format-number";
import { useHuntPhase } from "@/shared/hooks/use-now";
import { useToastAction } from "@/components/widgets/query/use-toast-action";
import { useHuntOutboxEntries } from "@/shared/outbox/use-outbox";

/** Renders nothing after the end, when the results are settled. */
export function LeaveHuntButton({ hunt }: { hunt: Hunt }): ReactElement | null {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const runAction = useToastAction();
  const phase = useHuntPhase(hunt);
  const leaveMutation = useLeaveHunt(hunt.id);
  const pendingCount = useHuntOutboxEntries(hunt.id, "completion").filter(
    ({ status }) => status === "pending",
  ).length;

  async function leaveHunt(): Promise<void> {
    const consequence = hunt.teamMode
      ? "Your points stay with your team."
      : "You’ll leave the results.";
    const uploadWarning =
      pendingCount > 0
        ? ` ${formatCount(pendingCount, "upload")} still waiting won’t be accepted.`
        : "";
    const isConfirmed = await confirm({
      title: `Leave this ${hunt.format}?`,
      message: `${consequence}${uploadWarning} Join again with the code before the end to get your progress and rewards back.`,
      confirmLabel: "Leave",
      isDestructive: true,
    });
    if (
      isConfirmed &&
      (await runAction(leaveMutation.mutateAsync(), `You left the ${hunt.format}`))
    ) {
      navigation.navigate("Main", { screen: "MyHunts" }, { pop: true });
    }
  }

  if (!hunt.isParticipant || phase === "ended" || phase === "archived") return null;
  return (
    <Button
      label={`Leave this ${hunt.format}`}
      icon={LogOut}
      variant="plain"
      size="small"
      className="mt-4"
      onPress={leaveHunt}
    />
  );
}
