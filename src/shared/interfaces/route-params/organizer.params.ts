export type OrganizerParams = {
  Dashboard: { huntId: string };
  OrganizerLeaderboard: { huntId: string };
  OrganizerPhotos: { huntId: string };
  /** `filter` and `taskId` are the initial filters of the completions. */
  Review: { huntId: string; tab?: "completions" | "reports"; filter?: "pending"; taskId?: string };
  CreditTask: { huntId: string };
  Announce: { huntId: string };
  Winners: { huntId: string };
  PrizeScanner: { huntId: string };
  /** Without `taskId`, it lists every question. */
  WrongAnswers: { huntId: string; taskId?: string };
  Export: { huntId: string };
  BigScreen: { huntId: string };
  AuditLog: { huntId: string };
  Players: { huntId: string; tab?: "players" | "teams" };
  MovePlayer: { huntId: string; participantId: string; displayName: string; currentTeamId: string };
  JoiningRules: { huntId: string };
  Organizers: { huntId: string };
  JoinAsOrganizer: { code?: string } | undefined;
};
