import { text as readText } from "node:stream/consumers";

import readXlsxFile from "read-excel-file/universal";
import yauzl from "yauzl";

import { getExcerpt, ProblemError } from "./problems.js";
import { findHeaderIndex, type Sheet } from "./sheet.js";

const ZIP_SIGNATURE = Buffer.from("PK\x03\x04", "latin1");
/** Starts an .xls file, and an .xlsx file that has a password. */
const COMPOUND_FILE_SIGNATURE = Buffer.from("d0cf11e0", "hex");

const MAX_ENTRY_COUNT = 200;
const MAX_EXPANDED_BYTES = 8 * 1024 * 1024;
const MAX_CELL_COUNT = 1_000_000;

const ROW_OR_CELL_TAG = /<(?:[^\s<:]+:)?(row|c)[\s/>][^<]*/g;
const REFERENCE_ATTRIBUTE = /\br\s*=\s*["']([^"']*)/g;
const REFERENCE = /^([A-Z]{0,3})(\d{1,7})$/;

export function isWorkbook(content: Buffer): boolean {
  const signature = content.subarray(0, 4);
  return signature.equals(ZIP_SIGNATURE) || signature.equals(COMPOUND_FILE_SIGNATURE);
}

function getColumnNumber(letters: string): number {
  return Array.from(letters).reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);
}

/** Counts the cells up to the last row and column of `xml`, since the reader allocates them all. */
function countSpannedCells(xml: string): number {
  let rowCount = 0;
  let columnCount = 1;
  for (const [tag, tagName] of xml.matchAll(ROW_OR_CELL_TAG)) {
    if (tagName === "row") rowCount += 1;
    for (const [, reference = ""] of tag.matchAll(REFERENCE_ATTRIBUTE)) {
      const [, letters = "", rowNumber] = REFERENCE.exec(reference) ?? [];
      if (rowNumber === undefined) throw new Error("A row or cell has an invalid r attribute");
      rowCount = Math.max(rowCount, Number(rowNumber));
      columnCount = Math.max(columnCount, getColumnNumber(letters));
    }
  }
  return rowCount * columnCount;
}

function assertWithinLimit(count: number, limit: number): void {
  if (count > limit) throw new ProblemError({ code: "sheet_too_large" });
}

/** Bounds the memory that reading takes. yauzl fails on an entry that exceeds its declared size. */
async function assertBoundedWorkbook(content: Buffer): Promise<void> {
  const archive = await yauzl.fromBufferPromise(content);
  assertWithinLimit(archive.entryCount, MAX_ENTRY_COUNT);
  let byteCount = 0;
  let cellCount = 0;
  for await (const entry of archive.eachEntry()) {
    byteCount += entry.uncompressedSize;
    assertWithinLimit(byteCount, MAX_EXPANDED_BYTES);
    const text = await readText(await archive.openReadStreamPromise(entry));
    if (/\.(xml|rels)$/.test(entry.fileName)) cellCount += countSpannedCells(text);
    assertWithinLimit(cellCount, MAX_CELL_COUNT);
  }
}

async function readSheets(content: Buffer): Promise<{ sheet: string; data: Sheet }[]> {
  try {
    await assertBoundedWorkbook(content);
    // Like yauzl, and unlike the streaming Node entry point, this one reads the central directory.
    return await readXlsxFile(content);
  } catch (cause) {
    if (cause instanceof ProblemError) throw cause;
    throw new ProblemError({ code: "unreadable_workbook" }, { cause });
  }
}

/** Returns the workbook's only sheet of tasks. */
export async function readWorkbook(content: Buffer): Promise<Sheet> {
  const sheets = await readSheets(content);
  const [taskSheet, otherSheet] = sheets.filter(({ data }) => findHeaderIndex(data) >= 0);
  if (!taskSheet) throw new ProblemError({ code: "missing_header" });
  if (otherSheet) {
    throw new ProblemError({ code: "several_sheets", value: getExcerpt(otherSheet.sheet) });
  }
  return taskSheet.data;
}
