import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import Ban from "lucide-react-native/icons/ban";
import Crown from "lucide-react-native/icons/crown";
import KeyRound from "lucide-react-native/icons/key-round";
import Lock from "lucide-react-native/icons/lock";
import LockOpen from "lucide-react-native/icons/lock-open";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import Undo from "lucide-react-native/icons/undo-2";
import UserMinus from "lucide-react-native/icons/user-minus";
import UserPlus from "lucide-react-native/icons/user-plus";
import Users from "lucide-react-native/icons/users";

import { formatCount } from "@/shared/domain/format-number";

import type { AuditWording } from "./audit-wordings";

/** The actions on players, teams and co-organizers. */
export const rosterAuditWordings = {
  player_renamed: {
    icon: Pencil,
    formatText: ({ player, words }) => `Renamed a ${words.player}, now ${player}`,
  },
  player_moved: {
    icon: ArrowLeftRight,
    formatText: ({ player, subject }) => `Moved ${player} to “${subject}”`,
  },
  player_removed: {
    icon: UserMinus,
    tone: "danger",
    formatText: ({ player }) => `Removed ${player}`,
  },
  player_readmitted: {
    icon: Undo,
    tone: "success",
    formatText: ({ player }) => `Let ${player} back in`,
  },
  competitor_disqualified: {
    icon: Ban,
    tone: "danger",
    formatText: ({ player, subject }) => `Disqualified ${subject ? `“${subject}”` : player}`,
  },
  competitor_reinstated: {
    icon: Undo,
    tone: "success",
    formatText: ({ player, subject }) => `Reinstated ${subject ? `“${subject}”` : player}`,
  },
  team_prepared: { icon: Users, formatText: ({ subject }) => `Added the team “${subject}”` },
  team_renamed: {
    icon: Pencil,
    formatText: ({ subject, detail }) => `Renamed the team “${subject}” to “${detail}”`,
  },
  team_deleted: {
    icon: Trash,
    tone: "danger",
    formatText: ({ subject }) => `Deleted the team “${subject}”`,
  },
  joining_closed: { icon: Lock, formatText: () => "Closed joining" },
  joining_opened: { icon: LockOpen, formatText: () => "Reopened joining" },
  team_size_changed: {
    icon: Users,
    formatText: ({ detail, words }) =>
      detail
        ? `Limited teams to ${formatCount(Number(detail), words.player)}`
        : "Removed the limit on team size",
  },
  prepared_teams_required: { icon: Lock, formatText: () => "Allowed prepared teams only" },
  new_teams_allowed: {
    icon: LockOpen,
    formatText: ({ words }) => `Let ${words.players} create their own teams`,
  },
  join_code_replaced: { icon: KeyRound, formatText: () => "Replaced the join code" },
  organizer_invited: { icon: KeyRound, formatText: () => "Created a co-organizer code" },
  invitation_revoked: { icon: KeyRound, formatText: () => "Revoked a co-organizer code" },
  organizer_joined: { icon: UserPlus, tone: "success", formatText: () => "Became a co-organizer" },
  organizer_left: { icon: UserMinus, formatText: () => "Stopped organizing" },
  organizer_removed: {
    icon: UserMinus,
    tone: "danger",
    formatText: ({ player }) => `Removed ${player} as a co-organizer`,
  },
  ownership_transferred: {
    icon: Crown,
    tone: "warning",
    formatText: ({ player }) => `Made ${player} the owner`,
  },
} satisfies Record<string, AuditWording>;
