export type PhotosParams = {
  PhotoDetail: { huntId: string; photoId: string };
  BlockedUsers: undefined;
};
