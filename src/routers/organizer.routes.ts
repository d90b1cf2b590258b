import { WrongAnswersScreen } from "@/components/screens/organizer/answers/wrong-answers.screen";
import { AuditLogScreen } from "@/components/screens/organizer/audit/audit-log.screen";
import { DashboardScreen } from "@/components/screens/organizer/dashboard/dashboard.screen";

import { defineRoute, type StackRoute } from "./root-stack";

export const organizerRoutes: StackRoute[] = [
  defineRoute("Dashboard", "organizer/:huntId", DashboardScreen),
  defineRoute("WrongAnswers", "organizer/:huntId/wrong-answers", WrongAnswersScreen),
  defineRoute("AuditLog", "organizer/:huntId/audit-log", AuditLogScreen),
];
