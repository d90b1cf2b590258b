import { Type } from "typebox";

import { Id } from "../../domain/value-schemas.js";
import { Time } from "./common.js";

export const Dashboard = Type.Object(
  {
    playerCount: Type.Integer(),
    competitorCount: Type.Integer({
      description: "The teams in team mode, else the players, and former ones that scored.",
    }),
    completionCount: Type.Integer({ description: "Accepted completions." }),
    photoCount: Type.Integer(),
    pendingReviewCount: Type.Integer({ description: "Flagged completions without a decision." }),
    activity: Type.Object(
      { startsAt: Time, bucketMs: Type.Integer(), completionCounts: Type.Array(Type.Integer()) },
      { description: "Accepted completions in consecutive buckets of time." },
    ),
    tasks: Type.Array(Type.Object({ taskId: Id, competitorCount: Type.Integer() }), {
      description: "The tasks that at least one competitor has completed.",
    }),
  },
  { title: "Dashboard" },
);
