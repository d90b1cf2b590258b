import { once } from "node:events";
import { text as readText } from "node:stream/consumers";
import { Worker } from "node:worker_threads";

import pLimit from "p-limit";
import yauzl from "yauzl";

import { assertWithinSizeLimit, ProblemError } from "./problems.js";

/** A cell in the JSON Spreadsheet Format of @borgar/xlsx-convert. */
export interface ParsedCell {
  /** The value. */
  v?: string | number | boolean | null;
  /** The type, which is "e" for an error. */
  t?: string;
  /** The index of the formula. */
  f?: number;
  /** The index of the style. */
  s?: number;
}

export interface ParsedSheet {
  name: string;
  /** By address, such as "B2". */
  cells: Record<string, ParsedCell>;
  /** Ranges, such as "B2:B4". */
  merges: string[];
}

export interface ParsedWorkbook {
  /** Excludes hidden sheets. */
  sheets: ParsedSheet[];
  /** By style index. Undefined for the General format. */
  numberFormats: (string | undefined)[];
}

/** Of the whole workbook. */
export const MAX_FILLED_CELL_COUNT = 50_000;
const MAX_ENTRY_COUNT = 200;
const MAX_EXPANDED_BYTES = 8 * 1024 * 1024;
const MAX_HEAP_MEGABYTES = 256;
const TIMEOUT_MS = 15_000;

const WORKER_URL = new URL("workbook-worker.js", import.meta.url);
const limitWorkers = pLimit(2);

/** Refuses a ZIP bomb, and returns the styles. yauzl fails on an entry above its declared size. */
async function inspectArchive(content: Buffer): Promise<{ stylesXml: string }> {
  const archive = await yauzl.fromBufferPromise(content);
  assertWithinSizeLimit(archive.entryCount, MAX_ENTRY_COUNT);
  let byteCount = 0;
  let stylesXml = "<styleSheet/>";
  for await (const entry of archive.eachEntry()) {
    byteCount += entry.uncompressedSize;
    assertWithinSizeLimit(byteCount, MAX_EXPANDED_BYTES);
    const text = await readText(await archive.openReadStreamPromise(entry));
    // An estimate that saves seconds of parsing. `readWorkbook` checks the exact count.
    assertWithinSizeLimit(text.match(/<\/c>/g)?.length ?? 0, MAX_FILLED_CELL_COUNT);
    if (entry.fileName === "xl/styles.xml") stylesXml = text;
  }
  return { stylesXml };
}

/** A small file can describe unbounded work, so it is parsed in a thread that can be stopped. */
async function runWorker(
  workerData: { content: ArrayBuffer; stylesXml: string },
  timeoutMs: number,
): Promise<ParsedWorkbook> {
  const resourceLimits = { maxOldGenerationSizeMb: MAX_HEAP_MEGABYTES };
  const worker = new Worker(WORKER_URL, { workerData, resourceLimits, execArgv: [] });
  try {
    const messages = await once(worker, "message", { signal: AbortSignal.timeout(timeoutMs) });
    return messages[0] as ParsedWorkbook;
  } finally {
    // Without a listener, an error that is already on its way would end the process.
    await worker.on("error", () => undefined).terminate();
  }
}

/** Parses an .xlsx file within limits of size, memory and time, or throws a `ProblemError`. */
export async function parseWorkbook(
  content: Buffer,
  timeoutMs = TIMEOUT_MS,
): Promise<ParsedWorkbook> {
  try {
    const { stylesXml } = await inspectArchive(content);
    const workerData = { content: new Uint8Array(content).buffer, stylesXml };
    return await limitWorkers(runWorker, workerData, timeoutMs);
  } catch (cause) {
    if (cause instanceof ProblemError) throw cause;
    const { code } = cause as NodeJS.ErrnoException;
    const isTooLarge = code === "ABORT_ERR" || code === "ERR_WORKER_OUT_OF_MEMORY";
    throw new ProblemError(
      { code: isTooLarge ? "sheet_too_large" : "unreadable_workbook" },
      { cause },
    );
  }
}
