import { useNavigation } from "@react-navigation/native";
import Archive from "lucide-react-native/icons/archive";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import Copy from "lucide-react-native/icons/copy";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, useState } from "react";

import { ActionSheet, type SheetAction } from "@/components/ui/action-sheet";
import { useConfirm } from "@/components/ui/confirm.provider";
import { IconButton } from "@/components/ui/icon-button";
import { useToast } from "@/components/ui/toast.provider";
import {
  useArchiveHunt,
  useDeleteHunt,
  useDuplicateHunt,
  useUnarchiveHunt,
} from "@/shared/api/hunts.queries";
import type { Hunt } from "@/shared/api/types";
import { formatCount } from "@/shared/domain/format-number";
import { capitalizeText, getVocabulary, type Vocabulary } from "@/shared/domain/vocabulary";
import { useIsOwner } from "@/shared/hooks/use-is-owner";
import { useHuntPhase } from "@/shared/hooks/use-now";

import type { EditorAction } from "../common/use-editor-action";
import { useOpenDraft } from "../common/use-open-draft";

interface HuntMenuProps {
  hunt: Hunt;
  action: EditorAction;
  hasChanges: boolean;
  leaveScreen: (navigate: () => void) => void;
}

function getDeletionMessage({ title, participantCount }: Hunt, words: Vocabulary): string {
  const playerData =
    participantCount > 0
      ? `, and the scores and photos of ${formatCount(participantCount, words.player)}`
      : "";
  return `“${title}” will be deleted with its ${words.tasks} and rewards${playerData}. This can’t be undone.`;
}

export function HuntMenu({ hunt, action, hasChanges, leaveScreen }: HuntMenuProps): ReactElement {
  const words = getVocabulary(hunt);
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const isOwner = useIsOwner(hunt);
  const phase = useHuntPhase(hunt);
  const archiveMutation = useArchiveHunt(hunt.id);
  const unarchiveMutation = useUnarchiveHunt(hunt.id);
  const deleteMutation = useDeleteHunt(hunt.id);
  const duplicateMutation = useDuplicateHunt(hunt.id);
  const openDraft = useOpenDraft();
  const [isOpen, setIsOpen] = useState(false);

  function returnToMyHunts(message: string): void {
    showToast({ tone: "success", message });
    leaveScreen(() => navigation.navigate("Main", { screen: "MyHunts" }, { pop: true }));
  }

  async function duplicateHunt(): Promise<void> {
    const copy = await duplicateMutation.mutateAsync();
    showToast({ tone: "success", message: "You’re now editing the copy" });
    openDraft(copy.id);
  }

  async function archiveHunt(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Archive this ${words.hunt}?`,
      message:
        "Its results and photos stay visible, but nothing can be changed until you unarchive it.",
      illustration: "parcel",
      confirmLabel: "Archive",
    });
    if (!isConfirmed) return;
    await archiveMutation.mutateAsync();
    returnToMyHunts(`${capitalizeText(words.hunt)} archived`);
  }

  async function unarchiveHunt(): Promise<void> {
    await unarchiveMutation.mutateAsync();
    showToast({ tone: "success", message: `${capitalizeText(words.hunt)} unarchived` });
  }

  async function deleteHunt(): Promise<void> {
    // A hunt that returned to draft keeps its join code and its players.
    const wasLaunched = hunt.joinCode !== null;
    const isConfirmed = await confirm({
      title: `Delete this ${words.hunt}?`,
      message: getDeletionMessage(hunt, words),
      confirmLabel: "Delete",
      isDestructive: true,
      typedConfirmation: wasLaunched ? "delete" : undefined,
    });
    if (!isConfirmed) return;
    await deleteMutation.mutateAsync();
    returnToMyHunts(`${capitalizeText(words.hunt)} deleted`);
  }

  const duplicateAction: SheetAction = {
    label: "Duplicate",
    description: hasChanges
      ? "Save your changes first"
      : `A new draft, without the ${words.players}`,
    icon: Copy,
    isDisabled: hasChanges,
    onPress: () => action.runAction(duplicateHunt),
  };
  const archiveAction: SheetAction = {
    label: `Archive ${words.hunt}`,
    description: phase === "ended" ? undefined : `Available once the ${words.hunt} has ended`,
    icon: Archive,
    isDisabled: phase !== "ended",
    onPress: () => action.runAction(archiveHunt),
  };
  const unarchiveAction: SheetAction = {
    label: `Unarchive ${words.hunt}`,
    description: "It stays ended, and can be changed again",
    icon: ArchiveRestore,
    onPress: () => action.runAction(unarchiveHunt),
  };
  const deleteAction: SheetAction = {
    label: `Delete ${words.hunt}`,
    icon: Trash,
    isDestructive: true,
    onPress: () => action.runAction(deleteHunt),
  };

  const actions = [
    duplicateAction,
    ...(hunt.status === "launched" ? [archiveAction] : []),
    ...(hunt.status === "archived" ? [unarchiveAction] : []),
    ...(isOwner ? [deleteAction] : []),
  ];

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={`${capitalizeText(words.hunt)} options`}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={`${capitalizeText(words.hunt)} options`}
        actions={actions}
      />
    </>
  );
}
