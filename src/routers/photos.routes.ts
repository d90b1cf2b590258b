import { BlockedUsersScreen } from "@/components/screens/photos/blocked-users.screen";
import { PhotoDetailScreen } from "@/components/screens/photos/photo-detail.screen";

import { defineRoute, type StackRoute } from "./root-stack";

export const photosRoutes: StackRoute[] = [
  defineRoute("PhotoDetail", "hunts/:huntId/photos/:photoId", PhotoDetailScreen),
  defineRoute("BlockedUsers", "settings/blocked-users", BlockedUsersScreen),
];
