import { format, getFormatInfo, isValidFormat } from "numfmt";

import type { ParsedCell } from "./parse-workbook.js";
import type { WorkbookCell } from "./sheet.js";

/** Spreadsheets keep this many digits of a number, and replace the others with zeros. */
const SIGNIFICANT_DIGITS = 15;
/** Excel's own limit. */
const MAX_FORMAT_LENGTH = 255;

/** Unlike the General format, this shows every stored digit whatever the column's width. */
const PLAIN_FORMAT = new Intl.NumberFormat("en", {
  useGrouping: false,
  maximumSignificantDigits: SIGNIFICANT_DIGITS,
});

function isSupportedFormat(numberFormat: string): boolean {
  return numberFormat.length <= MAX_FORMAT_LENGTH && isValidFormat(numberFormat);
}

function readNumberCell(value: number, numberFormat = "General"): WorkbookCell {
  const number = Number(value.toPrecision(SIGNIFICANT_DIGITS));
  const plainText = PLAIN_FORMAT.format(number);
  if (!isSupportedFormat(numberFormat)) {
    return { text: plainText, number, problemCode: "unknown_number_format" };
  }

  const { type, isDate, isPercent } = getFormatInfo(numberFormat);
  const isPlain = numberFormat === "General" || type === "text";
  const text = isPlain ? plainText : format(numberFormat, number).replace(/\s+/g, " ");
  // How a date or time is shown depends on the author's locale, which the file does not record.
  if (isDate) return { text, problemCode: "date_cell" };
  // 100% is stored as 1, which a numeric column must not take for its value.
  if (isPercent) return { text };
  if (type === "scientific" || Math.abs(number) >= 10 ** SIGNIFICANT_DIGITS) {
    return { text, number, problemCode: "rounded_number" };
  }
  return { text, number };
}

export function readWorkbookCell(
  { v: value, t: type, f: formulaIndex }: ParsedCell,
  numberFormat: string | undefined,
): WorkbookCell {
  if (type === "e") return { text: String(value), problemCode: "formula_error" };
  if (typeof value === "string") return { text: value };
  if (typeof value === "boolean") return { text: value ? "TRUE" : "FALSE" };
  if (typeof value === "number") return readNumberCell(value, numberFormat);
  if (formulaIndex !== undefined) return { text: "=…", problemCode: "formula_without_result" };
  return { text: "" };
}
