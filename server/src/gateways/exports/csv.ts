import { pipeline, type Readable } from "node:stream";

import { stringify } from "csv-stringify";

import type { ExportedCompletion, ExportedResult } from "../../domain/exports.js";
import { capitalizeText, type Vocabulary } from "../../domain/vocabulary.js";

/** Maps each field of a row to its column header, in column order. */
type Columns<Row> = Partial<Record<keyof Row, string>>;

export function getResultColumns(words: Vocabulary): Columns<ExportedResult> {
  return {
    rank: "Rank",
    teamName: "Team",
    playerNames: capitalizeText(words.players),
    score: "Points",
    taskCount: `${capitalizeText(words.tasks)} completed`,
    reachedAt: "Last scored at (UTC)",
    isDisqualified: "Disqualified",
  };
}

export function getCompletionColumns(words: Vocabulary): Columns<ExportedCompletion> {
  return {
    taskNumber: `${capitalizeText(words.task)} number`,
    taskTitle: capitalizeText(words.task),
    taskType: "Type",
    teamName: "Team",
    playerName: capitalizeText(words.player),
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
}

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
