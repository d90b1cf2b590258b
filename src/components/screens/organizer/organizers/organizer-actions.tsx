import Crown from "lucide-react-native/icons/crown";
import UserMinus from "lucide-react-native/icons/user-minus";
import type { ReactElement } from "react";

import { ActionSheet } from "@/components/ui/action-sheet";
import { useConfirm } from "@/components/ui/confirm.provider";
import {
  type Organizer,
  useRemoveOrganizer,
  useTransferHunt,
} from "@/shared/api/organizers.queries";
import type { Hunt } from "@/shared/api/types";
import { useToastAction } from "@/components/widgets/query/use-toast-action";
import { getVocabulary } from "@/shared/domain/vocabulary";

interface OrganizerActionsProps {
  hunt: Hunt;
  /** The co-organizer whose actions are open, if any. */
  organizer: Organizer | null;
  onClose: () => void;
}

export function OrganizerActions({
  hunt,
  organizer,
  onClose,
}: OrganizerActionsProps): ReactElement | null {
  const words = getVocabulary(hunt);
  const confirm = useConfirm();
  const runAction = useToastAction();
  const removeMutation = useRemoveOrganizer(hunt.id);
  const transferMutation = useTransferHunt(hunt.id);

  async function transferHunt({ userId, displayName }: Organizer): Promise<void> {
    const isConfirmed = await confirm({
      title: `Make ${displayName} the owner?`,
      message: `You become a co-organizer. Only they can then delete the ${words.hunt}, choose its organizers or give it back.`,
      confirmLabel: "Transfer",
      isDestructive: true,
    });
    if (isConfirmed)
      await runAction(
        transferMutation.mutateAsync(userId),
        `${displayName} now owns this ${words.hunt}`,
      );
  }

  async function removeOrganizer({ userId, displayName }: Organizer): Promise<void> {
    const isConfirmed = await confirm({
      title: `Remove ${displayName}?`,
      message: `They can no longer edit or run this ${words.hunt}. If they play in it, they stay a ${words.player}.`,
      confirmLabel: "Remove",
      isDestructive: true,
    });
    if (isConfirmed) await runAction(removeMutation.mutateAsync(userId), `${displayName} removed`);
  }

  if (!organizer) return null;
  const transferAction = {
    label: "Make owner",
    icon: Crown,
    onPress: () => transferHunt(organizer),
  };
  const removeAction = {
    label: "Remove co-organizer",
    icon: UserMinus,
    isDestructive: true,
    onPress: () => removeOrganizer(organizer),
  };
  return (
    <ActionSheet
      isOpen
      title={organizer.displayName}
      actions={hunt.status === "archived" ? [removeAction] : [transferAction, removeAction]}
      onClose={onClose}
    />
  );
}
