import type { TemplateId } from "@/shared/api/templates.queries";
import type { Hunt } from "@/shared/api/types";

export type EditorParams = {
  /** Without `huntId`, the editor creates a hunt of `format`, by default a scavenger hunt. */
  HuntEditor: { huntId?: string; format?: Hunt["format"] } | undefined;
  Invitation: { huntId: string };
  TaskList: { huntId: string };
  /** Without `taskId`, the editor creates a task. */
  TaskEditor: { huntId: string; taskId?: string };
  Preview: { huntId: string };
  RewardList: { huntId: string };
  /** Without `rewardId`, the editor creates a reward. */
  RewardEditor: { huntId: string; rewardId?: string };
  CreateHunt: undefined;
  Template: { templateId: TemplateId };
  ImportTasks: { huntId: string };
};
