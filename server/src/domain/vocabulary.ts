/** The words of the exports and pages, as the app has them. Code always says task and player. */
export const VOCABULARIES = {
  hunt: {
    task: "task",
    tasks: "tasks",
    player: "player",
    players: "players",
    farewell: "Thanks for playing",
  },
  tour: {
    task: "stop",
    tasks: "stops",
    player: "visitor",
    players: "visitors",
    farewell: "Thanks for visiting",
  },
};

export type Vocabulary = typeof VOCABULARIES.hunt;

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
