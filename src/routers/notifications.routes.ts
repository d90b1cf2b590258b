import { InboxScreen } from "@/components/screens/main/inbox.screen";

import { defineRoute, type StackRoute } from "./root-stack";

export const notificationsRoutes: StackRoute[] = [defineRoute("Inbox", "inbox", InboxScreen)];
