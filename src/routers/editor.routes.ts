import { CreateHuntScreen } from "@/components/screens/editor/create/create-hunt.screen";
import { TemplateScreen } from "@/components/screens/editor/create/template.screen";
import { HuntEditorScreen } from "@/components/screens/editor/hunt/hunt-editor.screen";
import { InvitationScreen } from "@/components/screens/editor/hunt/invitation.screen";
import { ImportTasksScreen } from "@/components/screens/editor/import/import-tasks.screen";
import { RewardEditorScreen } from "@/components/screens/editor/reward/reward-editor.screen";
import { RewardListScreen } from "@/components/screens/editor/reward/reward-list.screen";
import { TaskEditorScreen } from "@/components/screens/editor/task/task-editor.screen";
import { TaskListScreen } from "@/components/screens/editor/task/task-list.screen";

import { PreviewNavigator } from "./preview.navigator";
import { defineRoute, MODAL_OPTIONS, type StackRoute } from "./root-stack";

export const editorRoutes: StackRoute[] = [
  defineRoute("HuntEditor", "editor/:huntId?", HuntEditorScreen),
  defineRoute("Invitation", "editor/:huntId/invitation", InvitationScreen, MODAL_OPTIONS),
  defineRoute("TaskList", "editor/:huntId/tasks", TaskListScreen),
  defineRoute("TaskEditor", "editor/:huntId/task/:taskId?", TaskEditorScreen),
  defineRoute("Preview", "editor/:huntId/preview", PreviewNavigator, MODAL_OPTIONS),
  defineRoute("RewardList", "editor/:huntId/rewards", RewardListScreen),
  defineRoute("RewardEditor", "editor/:huntId/reward/:rewardId?", RewardEditorScreen),
  defineRoute("CreateHunt", "create", CreateHuntScreen),
  defineRoute("Template", "create/:templateId", TemplateScreen),
  defineRoute("ImportTasks", "editor/:huntId/import", ImportTasksScreen),
];
