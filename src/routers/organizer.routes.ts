import { DashboardScreen } from "@/components/screens/organizer/dashboard/dashboard.screen";

import { defineRoute, type StackRoute } from "./root-stack";

export const organizerRoutes: StackRoute[] = [
  defineRoute("Dashboard", "organizer/:huntId", DashboardScreen),
];
