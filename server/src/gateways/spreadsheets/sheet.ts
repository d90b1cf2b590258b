import { findColumn } from "./columns.js";
import type { Problem } from "./problems.js";

export interface WorkbookCell {
  /** What the spreadsheet shows. */
  text: string;
  /** The value for a numeric column, which a number format does not round. */
  number?: number;
  /** Why `text` cannot be imported. */
  problemCode?: Problem["code"];
}

/** Each cell of a merged range but the first, which holds the value. */
export const MERGED_CELL: WorkbookCell = { text: "" };

/** A cell of a CSV file is a string. */
export type Cell = string | WorkbookCell;

/** The rows of a file, empty ones included, so that row number = index + 1. */
export type Sheet = Cell[][];

/** How far down and across the header is searched for. */
export const HEADER_SEARCH_SIZE = 100;

const MIN_HEADER_COLUMNS = 2;

export function getCellText(cell: Cell): string {
  return (typeof cell === "string" ? cell : cell.text).trim();
}

export function isEmptyRow(cells: Cell[]): boolean {
  return cells.every((cell) => getCellText(cell) === "");
}

function countKnownColumns(cells: Cell[]): number {
  const columns = cells.slice(0, HEADER_SEARCH_SIZE).map((cell) => findColumn(getCellText(cell)));
  return new Set(columns.filter(Boolean)).size;
}

/** Returns the index of the first row that names the most columns, or -1 if no row is a header. */
export function findHeaderIndex(sheet: Sheet): number {
  const columnCounts = sheet.slice(0, HEADER_SEARCH_SIZE).map(countKnownColumns);
  return columnCounts.indexOf(Math.max(MIN_HEADER_COLUMNS, ...columnCounts));
}
