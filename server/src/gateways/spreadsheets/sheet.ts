import { findColumn } from "./columns.js";

/** Only a workbook has cells that are not text. */
export type Cell = string | number | boolean | Date | null;

/** The rows of a file, empty ones included, so that row number = index + 1. */
export type Sheet = Cell[][];

/** How far down and across the header is searched for. */
export const HEADER_SEARCH_SIZE = 100;

const MIN_HEADER_COLUMNS = 2;

export function getCellText(cell: Cell | undefined): string {
  if (cell instanceof Date) return cell.toJSON();
  if (typeof cell === "boolean") return cell ? "TRUE" : "FALSE";
  // Spreadsheets show 15 significant digits of the stored binary fraction.
  if (typeof cell === "number") return String(Number(cell.toPrecision(15)));
  return (cell ?? "").trim();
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
