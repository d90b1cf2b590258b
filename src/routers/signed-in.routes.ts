import { accountRoutes } from "./account.routes";
import { editorRoutes } from "./editor.routes";
import { notificationsRoutes } from "./notifications.routes";
import { organizerRoutes } from "./organizer.routes";
import { photosRoutes } from "./photos.routes";
import { playRoutes } from "./play.routes";
import type { StackRoute } from "./root-stack";

/** The screens that open above the drawer. */
export const signedInRoutes: StackRoute[] = [
  ...accountRoutes,
  ...editorRoutes,
  ...notificationsRoutes,
  ...organizerRoutes,
  ...photosRoutes,
  ...playRoutes,
];
