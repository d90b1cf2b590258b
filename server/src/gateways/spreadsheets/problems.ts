import type { Static } from "typebox";

import type { ImportProblem } from "../schemas/task-imports.js";

export type Problem = Static<typeof ImportProblem>;

/** Ends the reading of a file or a cell. */
export class ProblemError extends Error {
  constructor(
    readonly problem: Problem,
    options?: ErrorOptions,
  ) {
    super(`Import problem: ${problem.code}`, options);
  }
}

export function assertWithinSizeLimit(count: number, limit: number): void {
  if (count > limit) throw new ProblemError({ code: "sheet_too_large" });
}

const EXCERPT_LENGTH = 40;

export function getExcerpt(text: string): string {
  const codePoints = Array.from(text.slice(0, 4 * EXCERPT_LENGTH));
  if (codePoints.length <= EXCERPT_LENGTH) return text;
  return `${codePoints.slice(0, EXCERPT_LENGTH).join("")}…`;
}
