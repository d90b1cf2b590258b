export type OrganizerParams = {
  Dashboard: { huntId: string };
};
