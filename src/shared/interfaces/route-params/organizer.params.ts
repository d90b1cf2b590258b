export type OrganizerParams = {
  Dashboard: { huntId: string };
  /** Without `taskId`, it lists every question. */
  WrongAnswers: { huntId: string; taskId?: string };
  AuditLog: { huntId: string };
};
