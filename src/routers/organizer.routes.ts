import { WrongAnswersScreen } from "@/components/screens/organizer/answers/wrong-answers.screen";
import { AuditLogScreen } from "@/components/screens/organizer/audit/audit-log.screen";
import { DashboardScreen } from "@/components/screens/organizer/dashboard/dashboard.screen";
import { CreditTaskScreen } from "@/components/screens/organizer/review/credit-task.screen";
import { ReviewScreen } from "@/components/screens/organizer/review/review.screen";

import { defineRoute, MODAL_OPTIONS, type StackRoute } from "./root-stack";

export const organizerRoutes: StackRoute[] = [
  defineRoute("Dashboard", "organizer/:huntId", DashboardScreen),
  defineRoute("Review", "organizer/:huntId/review", ReviewScreen),
  defineRoute("CreditTask", "organizer/:huntId/credit", CreditTaskScreen, MODAL_OPTIONS),
  defineRoute("WrongAnswers", "organizer/:huntId/wrong-answers", WrongAnswersScreen),
  defineRoute("AuditLog", "organizer/:huntId/audit-log", AuditLogScreen),
];
