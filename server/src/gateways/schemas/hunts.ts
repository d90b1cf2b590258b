import { Type } from "typebox";

import { MAX_HUNT_TITLE_LENGTH } from "../../domain/drafts.js";
import { HUNT_FORMATS, HUNT_STATUSES, WINNERS_STATUSES } from "../../domain/hunts.js";
import {
  createOptionalText,
  createRequiredText,
  Id,
  TimeText,
} from "../../domain/value-schemas.js";
import {
  createBody,
  createEnum,
  makeNullable,
  PAGE_PARAMETERS,
  REPEATABLE_FIELDS,
  Time,
} from "./common.js";

export const HuntFormat = createEnum("HuntFormat", HUNT_FORMATS);

const PUBLIC_FIELDS = {
  id: Id,
  title: Type.String(),
  description: Type.String(),
  startsAt: Time,
  endsAt: Time,
  logoKey: makeNullable(Id),
  backgroundKey: makeNullable(Id),
  status: createEnum("HuntStatus", HUNT_STATUSES),
  format: HuntFormat,
  teamMode: Type.Boolean(),
  hasLeaderboard: Type.Boolean(),
  hasPhotoStream: Type.Boolean(),
  taskCount: Type.Integer(),
  totalPoints: Type.Integer(),
  participantCount: Type.Integer(),
  isJoiningClosed: Type.Boolean(),
  maxTeamSize: makeNullable(Type.Integer()),
  requiresPreparedTeam: Type.Boolean(),
};

export const Hunt = Type.Object(
  {
    ...PUBLIC_FIELDS,
    ownerId: makeNullable(Id),
    joinCode: makeNullable(
      Type.String({ description: "Null for players, and before the launch." }),
    ),
    rewardCount: Type.Integer(),
    hasCompletions: Type.Boolean(),
    winnersStatus: createEnum("WinnersStatus", WINNERS_STATUSES),
    isOrganizer: Type.Boolean(),
    isParticipant: Type.Boolean(),
    createdAt: Time,
  },
  { title: "Hunt" },
);

export const HuntPreview = Type.Object(
  { ...PUBLIC_FIELDS, hasJoined: Type.Boolean() },
  { title: "HuntPreview" },
);

const EditableFields = Type.Object({
  title: createRequiredText(MAX_HUNT_TITLE_LENGTH),
  description: Type.Optional(createOptionalText(1000)),
  startsAt: TimeText,
  endsAt: TimeText,
  teamMode: Type.Optional(Type.Boolean()),
  hasLeaderboard: Type.Optional(Type.Boolean()),
  hasPhotoStream: Type.Optional(Type.Boolean()),
  logoKey: Type.Optional(makeNullable(Id)),
  backgroundKey: Type.Optional(makeNullable(Id)),
});

export const CreateHuntRequest = createBody("CreateHuntRequest", {
  ...REPEATABLE_FIELDS,
  ...EditableFields.properties,
  format: Type.Optional(HuntFormat),
});

export const UpdateHuntRequest = createBody(
  "UpdateHuntRequest",
  Type.Partial(EditableFields).properties,
);

export const HuntListQuery = Type.Object({
  role: createEnum("HuntRole", ["organizing", "playing"]),
  ...PAGE_PARAMETERS,
});
