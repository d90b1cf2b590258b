import { VOCABULARIES } from "../../../domain/vocabulary.js";
import {
  type DisplayContent,
  getOpenJoinCode,
} from "../../../usecases/public-display/read-display.js";
import { selectGradientName } from "../gradients.js";
import type { DisplayState } from "./protocol.js";

/** Picks the fields that are public. */
export function toDisplayState({ hunt, entries, photos }: DisplayContent, now: Date): DisplayState {
  return {
    hunt: {
      title: hunt.title,
      gradient: selectGradientName(hunt.id),
      logoKey: hunt.logoKey,
      backgroundKey: hunt.backgroundKey,
      words: VOCABULARIES[hunt.format],
      isDraft: hunt.status === "draft",
      joinCode: getOpenJoinCode(hunt, now),
      playerCount: hunt.participantCount,
      startsAtMs: hunt.startsAt.getTime(),
      endsAtMs: hunt.endsAt.getTime(),
    },
    entries:
      entries?.map(({ id, rank, name, isOrganizer, score }) => ({
        id,
        rank,
        name,
        gradient: selectGradientName(id),
        isOrganizer,
        score,
      })) ?? null,
    photos,
  };
}
