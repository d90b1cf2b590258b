import type { Static } from "typebox";

import type { ImportTarget } from "../../usecases/tasks/import-tasks.js";
import type { ImportPreview } from "../schemas/task-imports.js";
import { PortableTask } from "../schemas/tasks.js";
import { COLUMNS, findColumn } from "./columns.js";
import { readCsv } from "./csv.js";
import { getExcerpt, type Problem, ProblemError } from "./problems.js";
import { findHeaderIndex, getCellText, isEmptyRow, type Sheet } from "./sheet.js";
import { type Header, readTaskRow } from "./task-row.js";
import { isWorkbook, readWorkbook } from "./workbook.js";

type Preview = Static<typeof ImportPreview>;

const MAX_COLUMN_COUNT = 100;
const REQUIRED_FIELDS: readonly string[] = PortableTask.required;

function refuseFile(problems: Problem[]): Preview {
  return { tasks: [], problems, ignoredColumns: [] };
}

function listHeaderProblems(header: Header, row: number): Problem[] {
  return COLUMNS.flatMap((column): Problem[] => {
    const count = header.filter((cell) => cell.column === column).length;
    if (count === 0 && REQUIRED_FIELDS.includes(column.field)) {
      return [{ code: "missing_column", row, column: column.header }];
    }
    if (count > 1 && column.kind !== "list") {
      return [{ code: "duplicate_column", row, column: column.header }];
    }
    return [];
  });
}

function readTaskSheet(sheet: Sheet, { format, maxTaskCount }: ImportTarget): Preview {
  const headerIndex = findHeaderIndex(sheet);
  const headerTexts = (sheet[headerIndex] ?? []).slice(0, MAX_COLUMN_COUNT).map(getCellText);
  const header = headerTexts.map((text) => ({ text, column: findColumn(text) }));
  const headerProblems = listHeaderProblems(header, headerIndex + 1);
  if (headerProblems.length > 0) return refuseFile(headerProblems);

  const rows = sheet
    .map((cells, index) => ({ cells, row: index + 1 }))
    .slice(headerIndex + 1)
    .filter(({ cells }) => !isEmptyRow(cells));
  if (rows.length === 0) return refuseFile([{ code: "no_rows" }]);
  if (rows.length > maxTaskCount) {
    const value = String(rows.length);
    return refuseFile([{ code: "too_many_rows", value, maximum: maxTaskCount }]);
  }

  const results = rows.map(({ cells, row }) => ({ row, ...readTaskRow(cells, header, format) }));
  const problems = results.flatMap(({ row, problems }) =>
    problems.map((problem) => ({ ...problem, row })),
  );
  return {
    tasks: problems.length > 0 ? [] : results.flatMap(({ task }) => task ?? []),
    problems,
    ignoredColumns: header.flatMap(({ text, column }) => (text && !column ? getExcerpt(text) : [])),
  };
}

/** Reads a CSV or .xlsx file into all of its tasks, or else into the problems that prevent that. */
export async function readTaskFile(content: Buffer, target: ImportTarget): Promise<Preview> {
  try {
    const sheet = isWorkbook(content) ? await readWorkbook(content) : readCsv(content);
    return readTaskSheet(sheet, target);
  } catch (error) {
    if (error instanceof ProblemError) return refuseFile([error.problem]);
    throw error;
  }
}
