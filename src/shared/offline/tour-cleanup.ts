import { matchQuery } from "@tanstack/react-query";

import { isRefusal } from "@/shared/api/api-error";
import { watchQueryData } from "@/shared/api/cache-updates";
import { type ApiClient, getData } from "@/shared/api/client";
import { huntKeys } from "@/shared/api/hunts.queries";
import { getPagedItems, type PagedData } from "@/shared/api/paging";
import type { Hunt } from "@/shared/api/types";
import type { UserServices } from "@/shared/services/user-services";

/** Resolves with false if the server cannot be asked. */
async function hasLeftHunt(api: ApiClient, huntId: string): Promise<boolean> {
  try {
    const hunt = await getData(api.GET("/hunts/{huntId}", { params: { path: { huntId } } }));
    return !hunt.isParticipant;
  } catch (error) {
    return error instanceof Error && isRefusal(error);
  }
}

/** The cached list may be stale or only its first page, so the server confirms each removal. */
async function removeUnlistedTours({ api, queryClient, tourImages }: UserServices): Promise<void> {
  const data = queryClient.getQueryData<PagedData<Hunt>>(huntKeys.list("playing"));
  const listedIds = new Set(data && getPagedItems(data).map(({ id }) => id));
  for (const huntId of tourImages.listHuntIds()) {
    if (!listedIds.has(huntId) && (await hasLeftHunt(api, huntId))) {
      await tourImages.storeImages(huntId, []);
    }
  }
}

/** Deletes a tour's images once it leaves My Hunts. Returns a function that stops doing so. */
export function startTourCleanup(services: UserServices): () => void {
  return watchQueryData(services.queryClient, (query) => {
    if (!matchQuery({ queryKey: huntKeys.list("playing") }, query)) return;
    removeUnlistedTours(services).catch((error: unknown) =>
      console.error("Failed to delete a tour's images", error),
    );
  });
}
