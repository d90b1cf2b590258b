import type { TaskType } from "../../domain/tasks.js";
import { type Column, normalizeName } from "./columns.js";
import { type Problem, ProblemError } from "./problems.js";
import { type Cell, getCellText } from "./sheet.js";

export type CellValue = string | number | string[];

const TYPES_BY_NAME = new Map<string, TaskType>([
  ["photo", "photo"],
  ["picture", "photo"],
  ["question", "question"],
  ["multiplechoice", "question"],
  ["qr", "qr"],
  ["qrcode", "qr"],
  ["gps", "gps"],
  ["gpscheckin", "gps"],
  ["checkin", "gps"],
  ["info", "info"],
  ["information", "info"],
]);

/** How Excel writes to CSV what it took for a date: 1/2 becomes 2-Jan. */
const EXCEL_DATE = /^\d\d?-(Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)$/;
const FORMULA_ERROR = /^#(NAME\?|N\/A|REF!|VALUE!|DIV\/0!|NUM!|NULL!|ERROR!)$/;
const ROUNDED_NUMBER = /^\d([.,]\d+)?E\+\d\d$/i;

const DECIMAL = /^[+-]?\d+([.,]\d+)?(E[+-]?\d\d?)?$/i;
/** One separator before three digits is a decimal mark in some countries and a group mark in others. */
const AMBIGUOUS_INTEGER = /^[1-9]\d{0,2}[.,]\d{3}$/;
const UNIT_SUFFIX = /(points?|pts?|m|°)$/i;

function parseType(text: string): TaskType {
  const type = TYPES_BY_NAME.get(normalizeName(text));
  if (!type) throw new ProblemError({ code: "unknown_type" });
  return type;
}

function parseNumber(text: string, kind: "integer" | "coordinate"): number {
  const digits = text
    .replace(UNIT_SUFFIX, "")
    .replace(/(?<=\d)\s(?=\d{3})/g, "")
    .replace("−", "-")
    .trim();
  if (!DECIMAL.test(digits)) throw new ProblemError({ code: "not_a_number" });
  if (kind === "integer" && AMBIGUOUS_INTEGER.test(digits)) {
    throw new ProblemError({ code: "ambiguous_number" });
  }
  return Number(digits.replace(",", "."));
}

function parseList(text: string): string[] {
  return text
    .split(/[|\n]/)
    .map((item) => item.trim())
    .filter((item) => item !== "");
}

/** A CSV file keeps no cell types, so only the text shows what a spreadsheet has converted. */
function detectCsvProblem(text: string, { kind }: Column): Problem["code"] | undefined {
  if (EXCEL_DATE.test(text)) return "date_cell";
  if (FORMULA_ERROR.test(text)) return "formula_error";
  if (kind === "list" && ROUNDED_NUMBER.test(text)) return "rounded_number";
  return undefined;
}

/** Reads a cell that is not empty. Text is never converted, so an answer such as 007 is kept. */
export function parseCell(cell: Cell, column: Column): CellValue {
  const { kind } = column;
  const isNumeric = kind === "integer" || kind === "coordinate";
  if (isNumeric && typeof cell !== "string" && cell.number !== undefined) return cell.number;

  const text = getCellText(cell).normalize("NFC");
  const code = typeof cell === "string" ? detectCsvProblem(text, column) : cell.problemCode;
  if (code) throw new ProblemError({ code });
  switch (kind) {
    case "type":
      return parseType(text);
    case "text":
      return text.replaceAll("\r\n", "\n");
    case "list":
      return parseList(text);
    case "integer":
    case "coordinate":
      return parseNumber(text, kind);
  }
}
