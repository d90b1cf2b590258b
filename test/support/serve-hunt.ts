import type { Hunt, Progress, Task } from "@/shared/api/types";

import { createHunt, createPage, createProgress, createTask } from "../fixtures/entities";
import type { FakeServer } from "./fake-server";

interface HuntData {
  hunt?: Hunt;
  tasks?: Task[];
  progress?: Progress;
}

/** Answers the requests of the player's screens for `hunt-1`, with no rewards and no ranks. */
export function serveHunt(
  server: FakeServer,
  { hunt = createHunt(), tasks = [createTask()], progress = createProgress() }: HuntData = {},
): void {
  server
    .on("GET /hunts/hunt-1", () => hunt)
    .on("GET /hunts/hunt-1/tasks", () => createPage(tasks))
    .on("GET /hunts/hunt-1/progress", () => progress)
    .on("GET /hunts/hunt-1/rewards", () => createPage([]))
    .on("GET /hunts/hunt-1/leaderboard", () => ({
      ...createPage([]),
      ownEntry: null,
      rankedCount: 0,
    }));
}
