export interface Completion {
  id: string;
  taskId: string;
  participantId: string;
  clientId: string;
  pointsAwarded: number;
  photoId: string | null;
  completedAt: Date;
}

/** A completion as its author's progress and their teammates' progress show it. */
export interface ProgressCompletion extends Completion {
  displayName: string;
  /** False for a teammate's repeat of a task that the team had already scored. */
  isScoring: boolean;
}
