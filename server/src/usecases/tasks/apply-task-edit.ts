import { isDeepStrictEqual } from "node:util";

import { isAcceptedAnswer, normalizeAnswer } from "../../domain/answers.js";
import type { AuditEvent } from "../../domain/audit.js";
import { listIncorrectChoices } from "../../domain/deductions.js";
import type { Hunt } from "../../domain/hunts.js";
import type { Task } from "../../domain/tasks.js";
import {
  deleteAnswerAttempts,
  listCreditableAttempts,
} from "../../repositories/answer-attempts.js";
import { insertAuditEntry } from "../../repositories/audit.js";
import { lockCompetitors } from "../../repositories/competitors.js";
import type { Transaction } from "../../repositories/database.js";
import type { Actor } from "../context.js";
import { applyCredits } from "../review/credit-tasks.js";
import { applyCorrection } from "../scores/recompute-scores.js";

interface TaskEdit {
  hunt: Hunt;
  previousTask: Task;
  task: Task;
}

/** Returns the values from which a completion's points are derived. */
function getPricing(task: Task): unknown[] {
  return [task.points, task.hintCost, listIncorrectChoices(task)];
}

/** Credits everyone who gave one of `answers`, at the time of their attempt. */
async function creditAttempts(
  transaction: Transaction,
  { hunt, task }: TaskEdit,
  answers: string[],
  now: Date,
): Promise<void> {
  const normalizedAnswers = answers.map(normalizeAnswer);
  // An attempt in flight either commits first, or is checked again against the new answers.
  await lockCompetitors(transaction, hunt.id);
  const credits = await listCreditableAttempts(transaction, task.id, normalizedAnswers);
  await deleteAnswerAttempts(transaction, task.id, normalizedAnswers);
  if (credits.length === 0) return;
  await applyCredits(
    transaction,
    { hunt, taskId: task.id, source: "answer_correction" },
    credits,
    now,
  );
}

/** Brings the scores and the audit log in line with an edit that has just been written. */
export async function applyTaskEdit(
  transaction: Transaction,
  actor: Actor,
  edit: TaskEdit,
  now: Date,
): Promise<void> {
  const { hunt, previousTask, task } = edit;
  const fields = { huntId: hunt.id, subject: task.title };
  const events: AuditEvent[] = [];

  if (!isDeepStrictEqual(getPricing(task), getPricing(previousTask))) {
    await applyCorrection(transaction, hunt, { taskIds: [task.id] }, now);
  }
  if (task.hintCost !== previousTask.hintCost) {
    events.push({ ...fields, action: "hint_cost_changed", detail: String(task.hintCost) });
  }
  if (task.points !== previousTask.points) {
    events.push({ ...fields, action: "task_points_changed", detail: String(task.points) });
  }
  const addedAnswers = (task.answers ?? []).filter(
    (answer) => !isAcceptedAnswer(previousTask.answers ?? [], answer),
  );
  if (addedAnswers.length > 0) await creditAttempts(transaction, edit, addedAnswers, now);
  for (const detail of addedAnswers) events.push({ ...fields, action: "answer_accepted", detail });

  if (hunt.status === "draft") return;
  for (const event of events) await insertAuditEntry(transaction, actor.userId, event, now);
}
