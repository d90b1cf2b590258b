import { useNavigation } from "@react-navigation/native";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import Pencil from "lucide-react-native/icons/pencil";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import UserCheck from "lucide-react-native/icons/user-check";
import UserMinus from "lucide-react-native/icons/user-minus";
import { type ReactElement, useState } from "react";

import { ActionSheet, type SheetAction } from "@/components/ui/action-sheet";
import { usePrompt } from "@/components/ui/confirm.provider";
import { useToastAction } from "@/components/widgets/query/use-toast-action";
import { REQUEST_LIMITS } from "@/shared/api/limits.generated";
import {
  type RosterPlayer,
  useRenamePlayer,
  useSetPlayerRemoved,
} from "@/shared/api/roster.queries";
import type { Hunt } from "@/shared/api/types";
import { formatDateTime } from "@/shared/domain/format-time";
import { capitalizeText, getVocabulary } from "@/shared/domain/vocabulary";

import { NameSheet } from "./name-sheet";
import { REASON_INPUT, useDisqualifyAction } from "./use-disqualify-action";

interface PlayerActionsProps {
  hunt: Hunt;
  /** The player whose actions are open, if any. */
  player: RosterPlayer | null;
  onClose: () => void;
}

export function PlayerActions({ hunt, player, onClose }: PlayerActionsProps): ReactElement {
  const words = getVocabulary(hunt);
  const huntId = hunt.id;
  const navigation = useNavigation();
  const prompt = usePrompt();
  const runAction = useToastAction();
  const buildDisqualifyAction = useDisqualifyAction(huntId);
  const { mutateAsync: renamePlayer } = useRenamePlayer(huntId);
  const { mutateAsync: setRemoved } = useSetPlayerRemoved(huntId);
  const [renamedPlayer, setRenamedPlayer] = useState<RosterPlayer | null>(null);

  async function removePlayer({ id: participantId, displayName }: RosterPlayer): Promise<void> {
    const consequence = hunt.teamMode
      ? "Their points stay with their team."
      : "They leave the leaderboard.";
    const reason = await prompt({
      title: `Remove ${displayName}?`,
      message: `They lose access now and can’t rejoin unless you let them back in. ${consequence}`,
      input: REASON_INPUT,
      confirmLabel: "Remove",
      isDestructive: true,
    });
    if (reason === null) return;
    await runAction(
      setRemoved({ participantId, isRemoved: true, reason }),
      `${displayName} removed`,
    );
  }

  function listActions(target: RosterPlayer): SheetAction[] {
    const { id: participantId, competitorId, displayName, isDisqualified } = target;
    const actions: SheetAction[] = [
      { label: "Rename", icon: Pencil, onPress: () => setRenamedPlayer(target) },
    ];
    if (target.isRenamed) {
      actions.push({
        label: "Use their own name",
        icon: RotateCcw,
        onPress: () =>
          runAction(renamePlayer({ participantId, displayName: null }), "Name restored"),
      });
    }
    if (hunt.teamMode) {
      const params = { huntId, participantId, displayName, currentTeamId: competitorId };
      actions.push({
        label: "Move to another team",
        icon: ArrowLeftRight,
        onPress: () => navigation.navigate("MovePlayer", params),
      });
    } else {
      actions.push(buildDisqualifyAction({ id: competitorId, name: displayName, isDisqualified }));
    }
    if (target.status === "removed") {
      actions.push({
        label: "Let back in",
        description: "With the progress they had",
        icon: UserCheck,
        onPress: () =>
          runAction(setRemoved({ participantId, isRemoved: false }), `${displayName} is back in`),
      });
    } else {
      actions.push({
        label: `Remove from ${words.hunt}`,
        icon: UserMinus,
        isDestructive: true,
        onPress: () => removePlayer(target),
      });
    }
    return actions;
  }

  return (
    <>
      {player && (
        <ActionSheet
          isOpen
          title={player.displayName}
          message={`Joined ${formatDateTime(player.joinedAt)}`}
          actions={listActions(player)}
          onClose={onClose}
        />
      )}
      {renamedPlayer && (
        <NameSheet
          title={`Rename ${words.player}`}
          message={`Only in this ${words.hunt}. Their account keeps its name.`}
          label={`${capitalizeText(words.player)} name`}
          limits={REQUEST_LIMITS.renamePlayer.displayName}
          initialName={renamedPlayer.displayName}
          submitLabel="Save"
          onSubmit={(displayName) => renamePlayer({ participantId: renamedPlayer.id, displayName })}
          onClose={() => setRenamedPlayer(null)}
        />
      )}
    </>
  );
}
