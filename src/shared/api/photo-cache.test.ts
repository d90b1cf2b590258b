import { createPage } from "../../../test/fixtures/entities";
import { createComment, createPhoto } from "../../../test/fixtures/photos";
import { getPagedItems, type PagedData } from "./paging";
import { applyCommentChanges, applyPhotoChanges, photoKeys } from "./photo-cache";
import { createQueryClient } from "./query-client";

const queryClient = createQueryClient();
const ALL_PHOTOS_KEY = photoKeys.list("hunt-1", null);

afterEach(() => queryClient.clear());

function toPagedData<Item>(items: Item[]): PagedData<Item> {
  return { pages: [createPage(items)], pageParams: [undefined] };
}

function getCachedIds(queryKey: readonly unknown[]): string[] | undefined {
  const data = queryClient.getQueryData<PagedData<{ id: string }>>(queryKey);
  return data && getPagedItems(data).map(({ id }) => id);
}

it("adds another player's photo to All Photos but not to My Photos", () => {
  const ownPhotosKey = photoKeys.list("hunt-1", "user-1");
  queryClient.setQueryData(ALL_PHOTOS_KEY, toPagedData([]));
  queryClient.setQueryData(ownPhotosKey, toPagedData([]));

  applyPhotoChanges(queryClient, { huntId: "hunt-1", items: [createPhoto()], removedIds: [] });

  expect(getCachedIds(ALL_PHOTOS_KEY)).toEqual(["photo-1"]);
  expect(getCachedIds(ownPhotosKey)).toEqual([]);
});

it("keeps a removal that arrives while an older response is in flight", async () => {
  const request = queryClient.prefetchQuery({
    queryKey: ALL_PHOTOS_KEY,
    queryFn: () => Promise.resolve(toPagedData([createPhoto()])),
  });

  applyPhotoChanges(queryClient, { huntId: "hunt-1", items: [], removedIds: ["photo-1"] });
  await request;

  expect(getCachedIds(ALL_PHOTOS_KEY)).toEqual([]);
});

it("removes a comment from the cached copy of a photo that is not open", () => {
  const commentsKey = photoKeys.comments("hunt-1", "photo-1");
  queryClient.setQueryData(commentsKey, toPagedData([createComment()]));

  applyCommentChanges(queryClient, { huntId: "hunt-1", items: [], removedIds: ["comment-1"] });

  expect(getCachedIds(commentsKey)).toEqual([]);
});
