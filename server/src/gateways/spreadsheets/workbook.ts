import { parseA1Range } from "@borgar/fx";

import {
  MAX_FILLED_CELL_COUNT,
  type ParsedCell,
  type ParsedSheet,
  type ParsedWorkbook,
  parseWorkbook,
} from "./parse-workbook.js";
import { assertWithinSizeLimit, getExcerpt, ProblemError } from "./problems.js";
import { type Cell, findHeaderIndex, MERGED_CELL, type Sheet } from "./sheet.js";
import { readWorkbookCell } from "./workbook-cell.js";

const ZIP_SIGNATURE = Buffer.from("PK\x03\x04", "latin1");
/** Starts an .xls file, and an .xlsx file that has a password. */
const COMPOUND_FILE_SIGNATURE = Buffer.from("d0cf11e0", "hex");

const MAX_SHEET_COUNT = 50;
/** Of one sheet, up to its last filled row and column. */
const MAX_SPANNED_CELL_COUNT = 200_000;

export function isWorkbook(content: Buffer): boolean {
  const signature = content.subarray(0, 4);
  return signature.equals(ZIP_SIGNATURE) || signature.equals(COMPOUND_FILE_SIGNATURE);
}

/** Returns the inclusive row and column indexes of an address or a range. */
function parseRange(reference: string): Record<"top" | "left" | "bottom" | "right", number> {
  const { top, left, bottom, right } = parseA1Range(reference) ?? {};
  if (typeof top !== "number" || typeof left !== "number") {
    throw new ProblemError({ code: "unreadable_workbook" });
  }
  return { top, left, bottom: bottom ?? top, right: right ?? left };
}

/** Drops the cells that have only a style, which can reach far beyond the content. */
function listFilledCells({ cells }: ParsedSheet): [string, ParsedCell][] {
  return Object.entries(cells).filter(([, { v, f }]) => (v ?? f) !== undefined);
}

function buildSheet(parsedSheet: ParsedSheet, { numberFormats }: ParsedWorkbook): Sheet {
  const cells = listFilledCells(parsedSheet).map(([address, cell]) => ({
    ...parseRange(address),
    cell: readWorkbookCell(cell, numberFormats[cell.s ?? 0]),
  }));
  const rowCount = cells.reduce((count, { top }) => Math.max(count, top + 1), 0);
  const columnCount = cells.reduce((count, { left }) => Math.max(count, left + 1), 0);
  assertWithinSizeLimit(rowCount * columnCount, MAX_SPANNED_CELL_COUNT);

  const sheet = Array.from({ length: rowCount }, () => Array<Cell>(columnCount).fill(""));
  for (const { top, left, cell } of cells) sheet[top]?.splice(left, 1, cell);
  return sheet;
}

/** Marks the cells that a merged value covers. It could belong to one task or column, or to all. */
function markMergedCells(sheet: Sheet, merges: string[]): void {
  let cellCount = 0;
  for (const { top, left, bottom, right } of merges.map(parseRange)) {
    if (!sheet[top]?.[left]) continue;
    for (const [offset, cells] of sheet.slice(top, bottom + 1).entries()) {
      // Only a damaged file exceeds this, by ranges that overlap.
      cellCount += Math.min(right + 1, cells.length) - left;
      assertWithinSizeLimit(cellCount, MAX_SPANNED_CELL_COUNT);
      cells.fill(MERGED_CELL, offset === 0 ? left + 1 : left, right + 1);
    }
  }
}

/** Returns the workbook's only sheet of tasks. */
export async function readWorkbook(content: Buffer): Promise<Sheet> {
  const workbook = await parseWorkbook(content);
  assertWithinSizeLimit(workbook.sheets.length, MAX_SHEET_COUNT);
  assertWithinSizeLimit(workbook.sheets.flatMap(listFilledCells).length, MAX_FILLED_CELL_COUNT);

  const [taskSheet, otherSheet] = workbook.sheets
    .map((parsedSheet) => ({ ...parsedSheet, rows: buildSheet(parsedSheet, workbook) }))
    .filter(({ rows }) => findHeaderIndex(rows) >= 0);
  if (!taskSheet) throw new ProblemError({ code: "missing_header" });
  if (otherSheet) {
    throw new ProblemError({ code: "several_sheets", value: getExcerpt(otherSheet.name) });
  }
  markMergedCells(taskSheet.rows, taskSheet.merges);
  return taskSheet.rows;
}
