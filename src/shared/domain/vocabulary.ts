import type { Hunt } from "@/shared/api/types";

/** The words that users see for one format. Code always says hunt, task and player. */
export interface Vocabulary {
  hunt: string;
  task: string;
  tasks: string;
  player: string;
  players: string;
  joinLabel: string;
  farewell: string;
}

const vocabularies: Record<Hunt["format"], Vocabulary> = {
  hunt: {
    hunt: "hunt",
    task: "task",
    tasks: "tasks",
    player: "player",
    players: "players",
    joinLabel: "Join this hunt",
    farewell: "Thanks for playing",
  },
  tour: {
    hunt: "tour",
    task: "stop",
    tasks: "stops",
    player: "visitor",
    players: "visitors",
    joinLabel: "Start tour",
    farewell: "Thanks for visiting",
  },
};

/** For text that belongs to no hunt, or to one whose format is not known yet. */
export const DEFAULT_VOCABULARY = vocabularies.hunt;

export function getVocabulary({ format }: Pick<Hunt, "format">): Vocabulary {
  return vocabularies[format];
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
