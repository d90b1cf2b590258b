import { Compile } from "typebox/compile";
import type { TLocalizedValidationError } from "typebox/error";

import type { HuntFormat } from "../../domain/hunts.js";
import { listTaskViolations } from "../../domain/task-rules.js";
import { applyTaskDefaults } from "../../domain/tasks.js";
import { PortableTask } from "../schemas/tasks.js";
import { type CellValue, parseCell } from "./cells.js";
import { type Column, COLUMNS, type FieldName, type TaskFields } from "./columns.js";
import { getExcerpt, type Problem, ProblemError } from "./problems.js";
import { type Cell, getCellText, MERGED_CELL } from "./sheet.js";

/** The header's cells by index. `column` is undefined under a header that names no field. */
export type Header = { text: string; column: Column | undefined }[];

type RowValues = Partial<Record<FieldName, CellValue>>;

interface Limits {
  minimum?: number;
  maximum?: number;
  minItems?: number;
  maxItems?: number;
}

const DEFAULT_RADIUS_M = 50;

const taskValidator = Compile(PortableTask);

function findHeaderText(fieldName: string | undefined): string | undefined {
  return COLUMNS.find(({ field }) => field === fieldName)?.header;
}

/** Finds shifted or merged cells, after which the row's other problems would mislead. */
function findLayoutProblem(cells: Cell[], header: Header): Problem | undefined {
  const strayText = cells.map(getCellText).find((text, index) => text && !header[index]?.text);
  if (strayText) return { code: "cell_without_column", value: getExcerpt(strayText) };
  const mergedColumn = header.find(({ column }, index) => column && cells[index] === MERGED_CELL);
  return mergedColumn && { code: "merged_cell", column: mergedColumn.column?.header };
}

function parseCells(cells: Cell[], header: Header): { values: RowValues; problems: Problem[] } {
  const values: RowValues = {};
  const problems: Problem[] = [];
  for (const [index, cell] of cells.entries()) {
    const text = getCellText(cell);
    const column = header[index]?.column;
    if (text === "" || !column) continue;
    try {
      const value = parseCell(cell, column);
      const earlierValue = values[column.field];
      values[column.field] =
        Array.isArray(earlierValue) && Array.isArray(value) ? [...earlierValue, ...value] : value;
    } catch (error) {
      if (!(error instanceof ProblemError)) throw error;
      problems.push({ ...error.problem, column: column.header, value: getExcerpt(text) });
    }
  }
  return { values, problems };
}

function describeSchemaError(error: TLocalizedValidationError, values: RowValues): Problem[] {
  if (error.keyword === "required") {
    const { requiredProperties } = error.params;
    return requiredProperties.map((name) => ({ code: "required", column: findHeaderText(name) }));
  }
  const field = error.instancePath.split("/")[1] as FieldName;
  const { minimum, maximum, minItems, maxItems } = PortableTask.properties[field] as Limits;
  const cell = { column: findHeaderText(field), value: getExcerpt(String(values[field])) };
  switch (error.keyword) {
    case "type":
      return [{ ...cell, code: "not_an_integer" }];
    case "minimum":
    case "maximum":
      return [{ ...cell, code: "out_of_range", minimum, maximum }];
    case "minItems":
    case "maxItems":
      return [{ ...cell, code: "invalid_item_count", minimum: minItems, maximum: maxItems }];
    case "maxLength":
      return [{ ...cell, code: "too_long", maximum: error.params.limit }];
    default:
      return [{ ...cell, code: "invalid_text" }];
  }
}

function keepFirstPerColumn(problems: Problem[]): Problem[] {
  return problems.filter(
    ({ column }, index) => problems.findIndex((other) => other.column === column) === index,
  );
}

/** Checks a row with the schema and the rules of a created task. `task` is set if it passes. */
export function readTaskRow(
  cells: Cell[],
  header: Header,
  format: HuntFormat,
): { task?: TaskFields; problems: Problem[] } {
  const layoutProblem = findLayoutProblem(cells, header);
  if (layoutProblem) return { problems: [layoutProblem] };

  const { values, problems } = parseCells(cells, header);
  if (values.type === "gps") values.radiusM ??= DEFAULT_RADIUS_M;

  if (!taskValidator.Check(values)) {
    const errors = taskValidator.Errors(values);
    problems.push(...errors.flatMap((error) => describeSchemaError(error, values)));
    return { problems: keepFirstPerColumn(problems) };
  }
  for (const { rule, field } of listTaskViolations(applyTaskDefaults(values), format)) {
    problems.push({ code: rule, column: findHeaderText(field) });
  }
  return problems.length > 0
    ? { problems: keepFirstPerColumn(problems) }
    : { task: values, problems };
}
