export const AUDIT_ACTIONS = [
  "completion_rejected",
  "completion_restored",
  "points_adjusted",
  "task_credited",
  "task_points_changed",
  "hint_cost_changed",
  "task_deleted",
  "answer_accepted",
  "photo_hidden",
  "photo_unhidden",
  "comment_hidden",
  "comment_unhidden",
  "photo_report_dismissed",
  "comment_report_dismissed",
  "winners_updated",
  "reward_added",
  "reward_threshold_changed",
  "reward_rank_changed",
  "reward_deleted",
  "start_delayed",
  "hunt_extended",
  "hunt_ended_early",
  "prize_collected",
  "prize_uncollected",
  "player_renamed",
  "player_moved",
  "player_removed",
  "player_readmitted",
  "competitor_disqualified",
  "competitor_reinstated",
  "team_prepared",
  "team_renamed",
  "team_deleted",
  "joining_closed",
  "joining_opened",
  "team_size_changed",
  "prepared_teams_required",
  "new_teams_allowed",
  "join_code_replaced",
  "organizer_invited",
  "invitation_revoked",
  "organizer_joined",
  "organizer_left",
  "organizer_removed",
  "ownership_transferred",
  "display_created",
  "display_revoked",
] as const;
export type AuditAction = (typeof AUDIT_ACTIONS)[number];

export interface AuditEvent {
  huntId: string;
  action: AuditAction;
  participantId?: string;
  /** The user id of the affected co-organizer. */
  organizerId?: string;
  /** The title or name of the affected task, reward or team. Never a user's name. */
  subject?: string;
  /** The new value, such as the points or the accepted answer. */
  detail?: string;
  reason?: string;
}

export interface AuditEntry {
  id: string;
  action: AuditAction;
  /** Null once the organizer's account is deleted. */
  actorName: string | null;
  /** The affected player or co-organizer. */
  playerName: string | null;
  subject: string | null;
  detail: string | null;
  reason: string | null;
  createdAt: Date;
}
