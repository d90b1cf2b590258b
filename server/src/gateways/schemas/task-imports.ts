import { Type } from "typebox";

import { LIMITS } from "../../domain/limits.js";
import { TASK_RULES } from "../../domain/task-rules.js";
import { createBody, createEnum, REPEATABLE_FIELDS } from "./common.js";
import { HuntFormat } from "./hunts.js";
import { PortableTask } from "./tasks.js";

const FILE_PROBLEM_CODES = [
  "not_utf8",
  "unreadable_workbook",
  "sheet_too_large",
  "several_sheets",
  "invalid_quotes",
  "missing_header",
  "missing_column",
  "duplicate_column",
  "no_rows",
  "too_many_rows",
] as const;

const CELL_PROBLEM_CODES = [
  "cell_without_column",
  "merged_cell",
  "date_cell",
  "formula_error",
  "formula_without_result",
  "unknown_number_format",
  "rounded_number",
  "unknown_type",
  "not_a_number",
  "not_an_integer",
  "ambiguous_number",
  "out_of_range",
  "too_long",
  "invalid_item_count",
  "invalid_text",
] as const;

export const ImportProblem = Type.Object(
  {
    code: createEnum("ImportProblemCode", [
      ...FILE_PROBLEM_CODES,
      ...CELL_PROBLEM_CODES,
      ...TASK_RULES,
    ]),
    row: Type.Optional(Type.Integer({ description: "From 1, as a spreadsheet numbers it." })),
    column: Type.Optional(Type.String({ description: "The header, as in the sample file." })),
    value: Type.Optional(Type.String({ description: "The start of the cell's text." })),
    minimum: Type.Optional(Type.Number()),
    maximum: Type.Optional(Type.Number()),
  },
  { title: "ImportProblem" },
);

export const ImportPreview = Type.Object(
  {
    tasks: Type.Array(PortableTask, { description: "Empty if there is any problem." }),
    problems: Type.Array(ImportProblem),
    ignoredColumns: Type.Array(Type.String(), { description: "Headers that name no task field." }),
  },
  { title: "ImportPreview" },
);

export const ImportTasksRequest = createBody("ImportTasksRequest", {
  ...REPEATABLE_FIELDS,
  tasks: Type.Array(PortableTask, { minItems: 1, maxItems: LIMITS.tasksPerHunt }),
});

export const SampleQuery = Type.Object({
  format: Type.Optional(HuntFormat),
});
