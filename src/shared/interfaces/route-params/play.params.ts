export type PlayParams = {
  JoinHunt: { joinCode?: string } | undefined;
};
