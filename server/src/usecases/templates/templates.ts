import { getCurrentTimeWindow } from "../../domain/drafts.js";
import { HOUR_MS } from "../../domain/durations.js";
import { requireFound } from "../../domain/errors.js";
import type { HuntView } from "../../domain/hunts.js";
import { buildRewardContent } from "../../domain/rewards.js";
import { buildTaskContent } from "../../domain/tasks.js";
import type { Template, TemplateId } from "../../domain/templates/template.js";
import { TEMPLATES } from "../../domain/templates/templates.js";
import type { Actor, Context } from "../context.js";
import type { RepeatableRequest } from "../create-once.js";
import { createDraft } from "../hunts/create-hunt.js";
import { type Page, toSinglePage } from "../pagination.js";

export function listTemplates(): Page<Template> {
  return toSinglePage(TEMPLATES);
}

export function createHuntFromTemplate(
  context: Context,
  actor: Actor,
  templateId: TemplateId,
  request: RepeatableRequest,
): Promise<HuntView> {
  const { title, description, teamMode, durationHours, tasks, rewards } = requireFound(
    TEMPLATES.find(({ id }) => id === templateId),
    "template",
  );
  const timeWindow = getCurrentTimeWindow(context.clock.getTime(), durationHours * HOUR_MS);
  return createDraft(context, actor, request, () => ({
    hunt: { title, description, teamMode, ...timeWindow },
    tasks: tasks.map((task) => buildTaskContent(task, "hunt")),
    rewards: rewards.map(buildRewardContent),
  }));
}
