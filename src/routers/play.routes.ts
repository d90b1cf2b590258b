import { TaskResultOverlay } from "@/components/overlays/task-result.overlay";
import { AnnouncementsScreen } from "@/components/screens/hunt/announcements.screen";
import { HuntMapScreen } from "@/components/screens/hunt/hunt-map.screen";
import { TaskDetailScreen } from "@/components/screens/hunt/task-detail.screen";
import { UploadsScreen } from "@/components/screens/hunt/uploads.screen";
import { JoinHuntScreen } from "@/components/screens/join/join-hunt.screen";
import { JoinTeamScreen } from "@/components/screens/join/join-team.screen";
import { ScanInvitationScreen } from "@/components/screens/join/scan-invitation.screen";
import { SwitchTeamScreen } from "@/components/screens/team/switch-team.screen";
import { TeamScreen } from "@/components/screens/team/team.screen";

import { defineRoute, OVERLAY_OPTIONS, type StackRoute } from "./root-stack";

export const playRoutes: StackRoute[] = [
  defineRoute("JoinHunt", "join/:code?", JoinHuntScreen, OVERLAY_OPTIONS),
  defineRoute("ScanInvitation", "scan-invitation", ScanInvitationScreen),
  defineRoute("JoinTeam", "join/:joinCode/team", JoinTeamScreen),
  defineRoute("Team", "hunts/:huntId/team", TeamScreen),
  defineRoute("SwitchTeam", "hunts/:huntId/team/switch", SwitchTeamScreen),
  defineRoute("HuntMap", "hunts/:huntId/map", HuntMapScreen),
  defineRoute("TaskDetail", "hunts/:huntId/play/:taskId", TaskDetailScreen),
  defineRoute("TaskResult", "hunts/:huntId/play/:taskId/result", TaskResultOverlay, {
    animation: "fade",
  }),
  defineRoute("Announcements", "hunts/:huntId/announcements", AnnouncementsScreen),
  defineRoute("Uploads", "uploads", UploadsScreen),
];
