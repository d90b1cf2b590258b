export type ExportKind = "results" | "completions" | "photos";

export interface ExportSize {
  itemCount: number;
  /** An export is streamed, so its exact size is unknown until it ends. */
  estimatedBytes: number;
}

export interface ExportedResult {
  rank: number | null;
  teamName: string | null;
  playerNames: string[];
  score: number;
  taskCount: number;
  reachedAt: Date | null;
  isDisqualified: boolean;
}

export interface ExportedCompletion {
  sequenceNumber: string;
  taskNumber: number;
  taskTitle: string;
  taskType: string;
  teamName: string | null;
  playerName: string;
  status: string;
  pointsAwarded: number;
  adjustment: number;
  answer: string | null;
  rejectionReason: string | null;
  flags: string[];
  source: string;
  completedAt: Date;
  receivedAt: Date;
}

export interface ExportedPhoto {
  id: string;
  storageKey: string;
  format: "jpeg" | "png";
  /** The task's fields are null once it is deleted. */
  taskNumber: number | null;
  taskTitle: string | null;
  teamName: string | null;
  playerName: string;
  createdAt: Date;
}
