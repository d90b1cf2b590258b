export const TEMPLATE_IDS = [
  "office-offsite",
  "city-walk",
  "campus-orientation",
  "kids-party",
  "wedding",
] as const;
export type TemplateId = (typeof TEMPLATE_IDS)[number];

interface TemplateTask {
  type: "photo" | "question" | "info";
  title: string;
  instructions: string;
  points: number;
  question?: string;
  answers?: string[];
  choices?: string[];
  hint?: string;
  hintCost?: number;
  revealText?: string;
}

interface TemplateReward {
  name: string;
  description: string;
  thresholdPoints?: number;
  topRank?: number;
}

/** A hunt that can be launched anywhere without editing, so it has no GPS or QR task. */
export interface Template {
  id: TemplateId;
  title: string;
  /** One line for the organizer who chooses a template. */
  summary: string;
  description: string;
  durationHours: number;
  teamMode: boolean;
  tasks: TemplateTask[];
  rewards: TemplateReward[];
}
