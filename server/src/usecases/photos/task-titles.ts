import type { Photo, Viewer } from "../../domain/photos.js";
import { isTaskLocked } from "../../domain/task-views.js";
import type { Queryable } from "../../repositories/database.js";
import { loadScoredTaskCheck } from "../../repositories/task-states.js";

export type TaskTitleFilter = <Item extends Photo>(viewer: Viewer, photo: Item) => Item;

/** Loads what withholds a photo's `taskTitle` from a viewer who has not unlocked that task. */
export async function loadTaskTitleFilter(
  database: Queryable,
  viewers: Viewer[],
  photos: Photo[],
): Promise<TaskTitleFilter> {
  const competitorIds = [...new Set(viewers.flatMap(({ competitorId }) => competitorId ?? []))];
  const taskIds = photos.flatMap(({ taskId, prerequisiteTaskId }) =>
    taskId && prerequisiteTaskId ? [taskId, prerequisiteTaskId] : [],
  );
  const hasScored = await loadScoredTaskCheck(database, competitorIds, taskIds);

  return ({ isOrganizer, competitorId }, photo) => {
    const isLocked = isTaskLocked(photo, {
      isCompleted: hasScored(competitorId, photo.taskId),
      isPrerequisiteCompleted: hasScored(competitorId, photo.prerequisiteTaskId),
    });
    return isLocked && !isOrganizer ? { ...photo, taskTitle: null } : photo;
  };
}

export async function withholdLockedTitles<Item extends Photo>(
  database: Queryable,
  viewer: Viewer,
  photos: Item[],
): Promise<Item[]> {
  const filterTitle = await loadTaskTitleFilter(database, [viewer], photos);
  return photos.map((photo) => filterTitle(viewer, photo));
}
