import type { Static } from "typebox";

import type { PortableTask } from "../schemas/tasks.js";

export type TaskFields = Static<typeof PortableTask>;
export type FieldName = keyof TaskFields;

export interface Column {
  field: FieldName;
  header: string;
  /** Other accepted headers, in the form that `normalizeName` returns. */
  aliases: string[];
  kind: "type" | "text" | "list" | "integer" | "coordinate";
}

export const COLUMNS: Column[] = [
  { field: "type", header: "Type", aliases: ["tasktype", "stoptype", "kind"], kind: "type" },
  {
    field: "title",
    header: "Title",
    aliases: ["tasktitle", "taskname", "stoptitle", "stopname", "name"],
    kind: "text",
  },
  {
    field: "instructions",
    header: "Instructions",
    aliases: ["instruction", "description"],
    kind: "text",
  },
  { field: "points", header: "Points", aliases: ["point", "pts", "score"], kind: "integer" },
  { field: "question", header: "Question", aliases: [], kind: "text" },
  {
    field: "answers",
    header: "Answers",
    aliases: ["answer", "acceptedanswers", "correctanswer"],
    kind: "list",
  },
  { field: "choices", header: "Choices", aliases: ["choice", "option", "options"], kind: "list" },
  { field: "lat", header: "Latitude", aliases: ["lat"], kind: "coordinate" },
  { field: "lng", header: "Longitude", aliases: ["lng", "lon", "long"], kind: "coordinate" },
  { field: "radiusM", header: "Radius", aliases: ["radiusm"], kind: "integer" },
  { field: "hint", header: "Hint", aliases: [], kind: "text" },
  { field: "hintCost", header: "Hint cost", aliases: [], kind: "integer" },
  { field: "revealText", header: "Reveal text", aliases: ["reveal"], kind: "text" },
];

/** Drops letter case, spacing and punctuation from a header or a type. */
export function normalizeName(text: string): string {
  return text
    .normalize("NFKC")
    .toLowerCase()
    .replace(/[^\p{Letter}\p{Number}]/gu, "");
}

const COLUMNS_BY_NAME = new Map(
  COLUMNS.flatMap((column) =>
    [normalizeName(column.header), ...column.aliases].map((name) => [name, column] as const),
  ),
);

/** A list may also be spread over numbered columns, such as "Choice 1" and "Choice 2". */
export function findColumn(header: string): Column | undefined {
  const name = normalizeName(header);
  const numberedColumn = COLUMNS_BY_NAME.get(name.replace(/\d\d?$/, ""));
  return numberedColumn?.kind === "list" ? numberedColumn : COLUMNS_BY_NAME.get(name);
}
