import type { Standing } from "../../domain/leaderboard.js";
import type { Membership } from "../../repositories/memberships.js";
import type { ServerMessage } from "../schemas/events.js";
import type { Connection } from "./connection.js";

/** A connection that receives one hunt's events. */
export interface Subscriber {
  connection: Connection;
  membership: Membership;
  /** False until it has been sent `subscribed`. */
  isSynchronized: boolean;
  /** What it holds of the last tick's leaderboard: nothing, its own standing, or the rows too. */
  leaderboardState: "none" | "standing" | "rows";
  /** The own standing that it was last sent. */
  standing?: Standing;
}

/** Sends `message` to `subscribers`, serializing it once. */
export function broadcastMessage(subscribers: Subscriber[], message: ServerMessage): void {
  const json = JSON.stringify(message);
  for (const { connection } of subscribers) connection.sendSerialized(json);
}

/**
 * Loads what a signal announced, with no query per subscriber, and pushes it. `subjectIds` holds
 * the subjects of all signals of the feed's topic since its last run.
 */
export type Feed = (subscribers: Subscriber[], subjectIds: string[]) => Promise<void>;
