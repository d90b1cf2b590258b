import Papa from "papaparse";

import { assertWithinSizeLimit, ProblemError } from "./problems.js";
import { findHeaderIndex, HEADER_SEARCH_SIZE, type Sheet } from "./sheet.js";

const DELIMITERS = [",", ";", "\t", "|"];
const MAX_ROW_COUNT = 20_000;

function decodeText(content: Buffer): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(content);
  } catch (cause) {
    throw new ProblemError({ code: "not_utf8" }, { cause });
  }
}

function parseRows(text: string, delimiter: string, rowCount: number): Papa.ParseResult<string[]> {
  return Papa.parse<string[]>(text, { delimiter, newline: "\n", preview: rowCount });
}

export function readCsv(content: Buffer): Sheet {
  const text = decodeText(content).replace(/\r\n?/g, "\n");
  // Papa's own guess counts fields, which a title row or decimal commas mislead.
  const delimiter = DELIMITERS.find(
    (candidate) => findHeaderIndex(parseRows(text, candidate, HEADER_SEARCH_SIZE).data) >= 0,
  );
  if (delimiter === undefined) throw new ProblemError({ code: "missing_header" });

  const { data, errors } = parseRows(text, delimiter, MAX_ROW_COUNT + 1);
  assertWithinSizeLimit(data.length, MAX_ROW_COUNT);
  if (errors[0]) throw new ProblemError({ code: "invalid_quotes", row: (errors[0].row ?? 0) + 1 });
  return data;
}
