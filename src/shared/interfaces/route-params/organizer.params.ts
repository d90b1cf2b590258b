export type OrganizerParams = Record<never, never>;
