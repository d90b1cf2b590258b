import type { Gradient } from "../../src/shared/theme/tokens";
import type { Schemas } from "../api/client";
import type { TaskFields } from "../api/hunts";
import type { TestLoginName } from "../test-logins";

export const OTHER_PLAYER_NAMES = [
  "Priya Nair",
  "Jonas Weber",
  "Sofia Costa",
  "Kenji Sato",
  "Amara Diallo",
  "Tom Ellis",
  "Mei Lin",
  "Luca Romano",
  "Kofi Mensah",
  "Elin Berg",
  "Omar Haddad",
  "Inês Duarte",
] as const;

export type PlayerName = TestLoginName | (typeof OTHER_PLAYER_NAMES)[number];

export interface DemoTask extends TaskFields {
  /** The task gets an image of it. */
  emoji?: string;
  /** The earlier task that unlocks this one. */
  prerequisiteIndex?: number;
}

export interface DemoPhoto {
  taskIndex: number;
  emoji: string;
  caption: string;
  likeCount: number;
  comments?: [author: PlayerName, body: string][];
}

interface DemoPlayer {
  name: PlayerName;
  teamName?: string;
  /** The completed question, QR and GPS tasks. */
  taskIndexes?: number[];
  /** The completed photo tasks. */
  photos?: DemoPhoto[];
  wrongAnswer?: { taskIndex: number; answer: string };
}

export interface DemoHunt extends Pick<Schemas["CreateHuntRequest"], "format" | "hasLeaderboard"> {
  title: string;
  description: string;
  state: "draft" | "launched" | "ended";
  /** Relative to now. An `ended` hunt ends as soon as it is seeded. */
  startsInHours: number;
  durationHours: number;
  teamMode: boolean;
  branding?: { logo: string; background: string; gradient: Gradient };
  tasks: DemoTask[];
  rewards: (Schemas["CreateRewardRequest"] & { emoji: string })[];
  players: DemoPlayer[];
}
