export type PlayParams = {
  JoinHunt: { code?: string } | undefined;
  JoinTeam: { joinCode: string };
  Team: { huntId: string };
  SwitchTeam: { huntId: string };
};
