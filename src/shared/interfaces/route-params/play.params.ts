export type PlayParams = {
  JoinHunt: { code?: string } | undefined;
  ScanInvitation: undefined;
  JoinTeam: { joinCode: string };
  Team: { huntId: string };
  SwitchTeam: { huntId: string };
  HuntMap: { huntId: string };
  TaskDetail: { huntId: string; taskId: string };
  TaskResult: { huntId: string; taskId: string; previousRank?: number; earnedRewardIds?: string[] };
  Announcements: { huntId: string };
  Uploads: undefined;
};
