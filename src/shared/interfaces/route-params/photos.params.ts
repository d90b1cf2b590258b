export type PhotosParams = {
  PhotoDetail: { huntId: string; photoId: string };
  Reports: { huntId: string };
  BlockedUsers: undefined;
};
