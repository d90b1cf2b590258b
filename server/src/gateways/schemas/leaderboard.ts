import { Type } from "typebox";

import { Id } from "../../domain/value-schemas.js";
import { makeNullable } from "./common.js";

export const LeaderboardEntry = Type.Object(
  {
    id: Id,
    rank: Type.Integer(),
    name: Type.String(),
    avatarKey: makeNullable(Id),
    isOrganizer: Type.Boolean(),
    score: Type.Integer(),
    taskCount: Type.Integer(),
  },
  { title: "LeaderboardEntry" },
);

export const Standing = Type.Object(
  {
    rank: makeNullable(Type.Integer({ description: "Null while the score is 0." })),
    score: Type.Integer(),
    pointsBehind: makeNullable(Type.Integer({ description: "The gap to the next higher rank." })),
  },
  { title: "Standing" },
);

const OwnEntry = Type.Object(
  { ...LeaderboardEntry.properties, ...Standing.properties },
  { title: "OwnEntry" },
);

export const Leaderboard = Type.Object(
  {
    items: Type.Array(LeaderboardEntry),
    nextCursor: makeNullable(Type.String()),
    ownEntry: makeNullable(OwnEntry),
    rankedCount: Type.Integer(),
  },
  { title: "Leaderboard" },
);
