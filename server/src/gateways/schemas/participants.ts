import { Type } from "typebox";

import { createOptionalText, createRequiredText, Id } from "../../domain/value-schemas.js";
import { createBody, makeNullable, PAGE_PARAMETERS, Time } from "./common.js";

/** A code as typed, which may hold spaces and hyphens. */
export const TypedCode = createRequiredText(40);
export const TeamName = createRequiredText(40);

export const JoinCodeParams = Type.Object({ joinCode: TypedCode });

export const Participant = Type.Object(
  {
    id: Id,
    huntId: Id,
    userId: makeNullable(Id),
    competitorId: Id,
    teamName: makeNullable(Type.String()),
    score: Type.Integer(),
    joinedAt: Time,
  },
  { title: "Participant" },
);

export const JoinHuntRequest = createBody("JoinHuntRequest", {
  joinCode: TypedCode,
  teamName: Type.Optional(TeamName),
});

export const Team = Type.Object(
  { id: Id, name: Type.String(), isClosed: Type.Boolean(), memberCount: Type.Integer() },
  { title: "Team" },
);

export const TeamMember = Type.Object(
  { participantId: Id, displayName: Type.String(), avatarKey: makeNullable(Id), joinedAt: Time },
  { title: "TeamMember" },
);

export const SearchQuery = Type.Object({
  search: Type.Optional(createOptionalText(40)),
  ...PAGE_PARAMETERS,
});

export const SwitchTeamRequest = createBody("SwitchTeamRequest", { teamName: TeamName });

export const UpdateTeamRequest = createBody("UpdateTeamRequest", { isClosed: Type.Boolean() });
