import { Type } from "typebox";

import { Id } from "../../domain/value-schemas.js";
import { createEnum, makeNullable, Time } from "./common.js";
import { SearchQuery } from "./participants.js";

const ParticipantStatus = createEnum("ParticipantStatus", ["active", "left", "removed"]);

export const RosterPlayer = Type.Object(
  {
    id: Id,
    competitorId: Id,
    displayName: Type.String(),
    avatarKey: makeNullable(Id),
    teamName: makeNullable(Type.String()),
    status: ParticipantStatus,
    isRenamed: Type.Boolean(),
    isDisqualified: Type.Boolean({ description: "In team mode, whether the team is." }),
    isOrganizer: Type.Boolean(),
    points: Type.Integer({ description: "Of the participant's own completions." }),
    completionCount: Type.Integer(),
    joinedAt: Time,
  },
  { title: "RosterPlayer" },
);

export const RosterQuery = Type.Object({
  ...SearchQuery.properties,
  teamId: Type.Optional(Id),
  status: Type.Optional(ParticipantStatus),
});
