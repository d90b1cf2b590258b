import { AnnounceScreen } from "@/components/screens/organizer/announce/announce.screen";
import { WrongAnswersScreen } from "@/components/screens/organizer/answers/wrong-answers.screen";
import { AuditLogScreen } from "@/components/screens/organizer/audit/audit-log.screen";
import { BigScreenScreen } from "@/components/screens/organizer/big-screen/big-screen.screen";
import { DashboardScreen } from "@/components/screens/organizer/dashboard/dashboard.screen";
import {
  OrganizerLeaderboardScreen,
  OrganizerPhotosScreen,
} from "@/components/screens/organizer/dashboard/hunt-tab.screens";
import { ExportScreen } from "@/components/screens/organizer/export/export.screen";
import { JoinAsOrganizerScreen } from "@/components/screens/organizer/organizers/join-as-organizer.screen";
import { OrganizersScreen } from "@/components/screens/organizer/organizers/organizers.screen";
import { CreditTaskScreen } from "@/components/screens/organizer/review/credit-task.screen";
import { ReviewScreen } from "@/components/screens/organizer/review/review.screen";
import { JoiningRulesScreen } from "@/components/screens/organizer/roster/joining-rules.screen";
import { MovePlayerScreen } from "@/components/screens/organizer/roster/move-player.screen";
import { PlayersScreen } from "@/components/screens/organizer/roster/players.screen";
import { PrizeScannerScreen } from "@/components/screens/organizer/winners/prize-scanner.screen";
import { WinnersScreen } from "@/components/screens/organizer/winners/winners.screen";

import { defineRoute, MODAL_OPTIONS, type StackRoute } from "./root-stack";

export const organizerRoutes: StackRoute[] = [
  defineRoute("Dashboard", "organizer/:huntId", DashboardScreen),
  defineRoute("OrganizerLeaderboard", "organizer/:huntId/leaderboard", OrganizerLeaderboardScreen),
  defineRoute("OrganizerPhotos", "organizer/:huntId/photos", OrganizerPhotosScreen),
  defineRoute("Review", "organizer/:huntId/review", ReviewScreen),
  defineRoute("CreditTask", "organizer/:huntId/credit", CreditTaskScreen, MODAL_OPTIONS),
  defineRoute("Announce", "organizer/:huntId/announce", AnnounceScreen),
  defineRoute("Winners", "organizer/:huntId/winners", WinnersScreen),
  defineRoute("PrizeScanner", "organizer/:huntId/winners/scan", PrizeScannerScreen),
  defineRoute("WrongAnswers", "organizer/:huntId/wrong-answers", WrongAnswersScreen),
  defineRoute("AuditLog", "organizer/:huntId/audit-log", AuditLogScreen),
  defineRoute("Players", "organizer/:huntId/players", PlayersScreen),
  defineRoute("MovePlayer", "organizer/:huntId/players/:participantId/move", MovePlayerScreen),
  defineRoute("JoiningRules", "organizer/:huntId/joining", JoiningRulesScreen),
  defineRoute("Organizers", "organizer/:huntId/organizers", OrganizersScreen),
  defineRoute("JoinAsOrganizer", "co-organize/:code?", JoinAsOrganizerScreen),
  defineRoute("Export", "organizer/:huntId/export", ExportScreen),
  defineRoute("BigScreen", "organizer/:huntId/big-screen", BigScreenScreen),
];
