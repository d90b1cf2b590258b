/** Limits that are not a property of one request field. The OpenAPI file lists them as `x-limits`. */
export const LIMITS = {
  tasksPerHunt: 200,
  participantsPerHunt: 5000,
  rewardsPerHunt: 20,
  preparedTeamsPerHunt: 1000,
  organizersPerHunt: 20,
  organizerInvitationDays: 7,
  /** Per hunt, in any `announcementWindowMinutes`. */
  announcementsPerWindow: 60,
  announcementWindowMinutes: 10,
  uploadBytes: 10 * 1024 * 1024,
  importBytes: 1024 * 1024,
  uploadPixels: 50_000_000,
  imageEdgePixels: 2048,
  accuracyAllowanceM: 50,
  liveLeaderboardRows: 50,
  /** How long before a hunt's end its players are reminded. */
  endReminderMinutes: 15,
} as const;
