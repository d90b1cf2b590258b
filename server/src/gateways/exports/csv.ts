import { pipeline, type Readable } from "node:stream";

import { stringify } from "csv-stringify";

import type { ExportedCompletion, ExportedResult } from "../../domain/exports.js";

/** Maps each field of a row to its column header, in column order. */
type Columns<Row> = Partial<Record<keyof Row, string>>;

export const RESULT_COLUMNS: Columns<ExportedResult> = {
  rank: "Rank",
  teamName: "Team",
  playerNames: "Players",
  score: "Points",
  taskCount: "Tasks completed",
  reachedAt: "Last scored at (UTC)",
  isDisqualified: "Disqualified",
};

export const COMPLETION_COLUMNS: Columns<ExportedCompletion> = {
  taskNumber: "Task number",
  taskTitle: "Task",
  taskType: "Type",
  teamName: "Team",
  playerName: "Player",
  status: "Status",
  pointsAwarded: "Points",
  adjustment: "Bonus or penalty",
  answer: "Answer",
  rejectionReason: "Rejection reason",
  flags: "Flags",
  source: "Source",
  completedAt: "Completed at (UTC)",
  receivedAt: "Received at (UTC)",
};

/** Streams `rows` for a spreadsheet: text is never a formula, and numbers stay numbers. */
export function createCsvStream<Row>(
  columns: Columns<Row>,
  rows: Iterable<Row> | AsyncIterable<Row>,
): Readable {
  const stringifier = stringify({
    columns: Object.entries(columns).map(([key, header]) => ({ key, header: String(header) })),
    header: true,
    // Without a byte-order mark, Excel reads the file in a legacy encoding.
    bom: true,
    record_delimiter: "windows",
    escape_formulas: true,
    quoted_string: true,
    cast: {
      boolean: (isTrue) => (isTrue ? "yes" : "no"),
      date: (time) => time.toISOString(),
      object: (list) => ({ value: Object.values(list).join(", "), quoted: true }),
    },
  });
  // A failure destroys `stringifier`, whose consumer receives the error.
  return pipeline(rows, stringifier, () => undefined);
}
