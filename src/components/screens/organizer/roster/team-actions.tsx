import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import Users from "lucide-react-native/icons/users";
import { type ReactElement, useState } from "react";

import { ActionSheet, type SheetAction } from "@/components/ui/action-sheet";
import { REQUEST_LIMITS } from "@/shared/api/limits.generated";
import { type RosterTeam, useDeleteTeam, useRenameTeam } from "@/shared/api/roster.queries";
import type { Hunt } from "@/shared/api/types";
import { formatTeamSize } from "@/shared/domain/team";
import { useToastAction } from "@/components/widgets/query/use-toast-action";
import { getVocabulary } from "@/shared/domain/vocabulary";

import { NameSheet } from "./name-sheet";
import { useDisqualifyAction } from "./use-disqualify-action";

interface TeamActionsProps {
  hunt: Hunt;
  /** The team whose actions are open, if any. */
  team: RosterTeam | null;
  onShowPlayers: (team: RosterTeam) => void;
  onClose: () => void;
}

export function TeamActions({
  hunt,
  team,
  onShowPlayers,
  onClose,
}: TeamActionsProps): ReactElement {
  const runAction = useToastAction();
  const buildDisqualifyAction = useDisqualifyAction(hunt.id);
  const { mutateAsync: renameTeam } = useRenameTeam(hunt.id);
  const { mutateAsync: deleteTeam } = useDeleteTeam(hunt.id);
  const [renamedTeam, setRenamedTeam] = useState<RosterTeam | null>(null);

  function listActions(target: RosterTeam): SheetAction[] {
    const deleteAction: SheetAction = {
      label: "Delete team",
      icon: Trash,
      isDestructive: true,
      onPress: () => runAction(deleteTeam({ teamId: target.id }), `${target.name} deleted`),
    };
    const isDeletable = target.memberCount === 0 && !target.isDisqualified;
    return [
      {
        label: `Show ${getVocabulary(hunt).players}`,
        icon: Users,
        onPress: () => onShowPlayers(target),
      },
      { label: "Rename", icon: Pencil, onPress: () => setRenamedTeam(target) },
      isDeletable ? deleteAction : buildDisqualifyAction(target),
    ];
  }

  return (
    <>
      {team && (
        <ActionSheet
          isOpen
          title={team.name}
          message={formatTeamSize(team, hunt.maxTeamSize)}
          actions={listActions(team)}
          onClose={onClose}
        />
      )}
      {renamedTeam && (
        <NameSheet
          title="Rename team"
          message="Everyone sees the new name at once."
          label="Team name"
          limits={REQUEST_LIMITS.renameTeam.teamName}
          initialName={renamedTeam.name}
          submitLabel="Save"
          onSubmit={(teamName) => renameTeam({ teamId: renamedTeam.id, teamName })}
          onClose={() => setRenamedTeam(null)}
        />
      )}
    </>
  );
}
