/**
 * The protocol between the server and `browser/display`. The page opens `EVENTS_PATH` and sends its
 * token as the only message. The server sends a `DisplayMessage` on each change and heartbeat.
 */

import type { Vocabulary } from "../../../domain/vocabulary.js";

export const EVENTS_PATH = "/display/events";
export const MEDIA_PATH = "/display/media";
export const QR_CODE_PATH = "/display/qr-code";

export const HEARTBEAT_INTERVAL_MS = 10_000;
export const REVOKED_CLOSE_CODE = 4404;

export interface DisplayedHunt {
  title: string;
  gradient: string;
  logoKey: string | null;
  backgroundKey: string | null;
  words: Vocabulary;
  isDraft: boolean;
  /** Null unless the hunt accepts new players. */
  joinCode: string | null;
  playerCount: number;
  startsAtMs: number;
  endsAtMs: number;
}

export interface DisplayedEntry {
  id: string;
  rank: number;
  name: string;
  gradient: string;
  isOrganizer: boolean;
  score: number;
}

export interface DisplayedPhoto {
  key: string;
  playerName: string;
  teamName: string | null;
  caption: string | null;
}

export interface DisplayState {
  hunt: DisplayedHunt;
  /** Null if the hunt has no leaderboard. */
  entries: DisplayedEntry[] | null;
  /** The newest first. Null if the hunt has no photo stream. */
  photos: DisplayedPhoto[] | null;
}

export interface DisplayMessage extends DisplayState {
  serverTimeMs: number;
}
