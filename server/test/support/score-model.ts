/** The scoring rules restated from scratch, over plain values, as the property tests' oracle. */

export interface ModelTask {
  points: number;
  hintCost: number;
  incorrectChoiceCount: number;
}

export interface ModelCompletion {
  id: string;
  playerIndex: number;
  teamName: string;
  taskIndex: number;
  completedAt: string;
  adjustment: number;
  isRejected: boolean;
}

export interface ModelDeduction {
  teamName: string;
  taskIndex: number;
  /** The text of a wrong choice, or null for the hint. */
  choice: string | null;
}

export interface ScoreModel {
  /** In the order of joining. */
  teamNames: string[];
  disqualifiedTeamNames: Set<string>;
  tasks: ModelTask[];
  /** In the order received. */
  completions: ModelCompletion[];
  deductions: ModelDeduction[];
}

export function listAcceptedCompletions(
  model: ScoreModel,
  teamName: string,
  taskIndex: number,
): ModelCompletion[] {
  return model.completions.filter(
    (completion) =>
      completion.teamName === teamName &&
      completion.taskIndex === taskIndex &&
      !completion.isRejected,
  );
}

/** A player's completions follow them, with their deductions where the new team has not scored. */
export function moveCompletions(model: ScoreModel, playerIndex: number, teamName: string): void {
  const completions = model.completions.filter((other) => other.playerIndex === playerIndex);
  const movedDeductions = model.deductions.filter(
    (deduction) =>
      completions.some(
        (moved) => moved.teamName === deduction.teamName && moved.taskIndex === deduction.taskIndex,
      ) && listAcceptedCompletions(model, teamName, deduction.taskIndex).length === 0,
  );
  model.deductions.push(...movedDeductions.map((deduction) => ({ ...deduction, teamName })));
  for (const completion of completions) completion.teamName = teamName;
}

function computeTaskPoints(
  model: ScoreModel,
  teamName: string,
  taskIndex: number,
  task: ModelTask,
): number {
  const choices = new Set(
    model.deductions
      .filter((deduction) => deduction.teamName === teamName && deduction.taskIndex === taskIndex)
      .map(({ choice }) => choice),
  );
  const hintCost = choices.delete(null) ? task.hintCost : 0;
  return task.points - hintCost - choices.size * Math.ceil(task.points / task.incorrectChoiceCount);
}

function computeStanding(
  model: ScoreModel,
  teamName: string,
): { score: number; reachedAt: string } {
  let score = 0;
  const scoringTimes: string[] = [];
  model.tasks.forEach((task, taskIndex) => {
    const completions = listAcceptedCompletions(model, teamName, taskIndex);
    const [earliestTime = ""] = completions.map(({ completedAt }) => completedAt).sort();
    completions.forEach(({ adjustment, completedAt }, index) => {
      const taskPoints = index === 0 ? computeTaskPoints(model, teamName, taskIndex, task) : 0;
      const points = Math.max(0, taskPoints + adjustment);
      score += points;
      if (points > 0) scoringTimes.push(index === 0 ? earliestTime : completedAt);
    });
  });
  return { score, reachedAt: scoringTimes.sort().at(-1) ?? "" };
}

/** Returns the ranked teams as `[name, score]` pairs. */
export function computeRanking(model: ScoreModel): [string, number][] {
  return model.teamNames
    .filter((name) => !model.disqualifiedTeamNames.has(name))
    .map((name) => ({ name, ...computeStanding(model, name) }))
    .filter(({ score }) => score > 0)
    .sort(
      (first, second) =>
        second.score - first.score || first.reachedAt.localeCompare(second.reachedAt),
    )
    .map(({ name, score }) => [name, score]);
}
