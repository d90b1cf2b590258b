import { Type } from "typebox";

import { LIMITS } from "../../domain/limits.js";
import { createRequiredText, Id } from "../../domain/value-schemas.js";
import { createBody, createEnum, makeNullable, Time } from "./common.js";
import { SearchQuery, Team, TeamName } from "./participants.js";
import { Reason } from "./review.js";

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

export const RosterTeam = Type.Object(
  {
    ...Team.properties,
    score: Type.Integer(),
    isPrepared: Type.Boolean(),
    isDisqualified: Type.Boolean(),
  },
  { title: "RosterTeam" },
);

export const ParticipantParams = Type.Object({ huntId: Id, participantId: Id });
export const TeamParams = Type.Object({ huntId: Id, teamId: Id });
export const CompetitorParams = Type.Object({ huntId: Id, competitorId: Id });

export const RenamePlayerRequest = createBody("RenamePlayerRequest", {
  displayName: makeNullable(createRequiredText(40)),
});

export const MovePlayerRequest = createBody("MovePlayerRequest", { teamId: Id });

export const RemovalRequest = createBody("RemovalRequest", {
  isRemoved: Type.Boolean(),
  reason: Type.Optional(Reason),
});

export const DisqualificationRequest = createBody("DisqualificationRequest", {
  isDisqualified: Type.Boolean(),
  reason: Type.Optional(Reason),
});

export const TeamNameRequest = createBody("TeamNameRequest", { teamName: TeamName });

export const JoiningRulesRequest = createBody("JoiningRulesRequest", {
  isJoiningClosed: Type.Optional(Type.Boolean()),
  maxTeamSize: Type.Optional(
    makeNullable(Type.Integer({ minimum: 1, maximum: LIMITS.participantsPerHunt })),
  ),
  requiresPreparedTeam: Type.Optional(Type.Boolean()),
});
