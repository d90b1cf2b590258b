import { describe, expect, test } from "vitest";
import type { SheetData } from "write-excel-file/node";

import { readTaskFile } from "../../src/gateways/spreadsheets/task-file.js";
import { createWorkbook } from "../support/workbooks.js";

function readFile(content: Buffer | string): ReturnType<typeof readTaskFile> {
  return readTaskFile(Buffer.from(content), { format: "hunt", maxTaskCount: 200 });
}

const CLEAN_FILE = `Type,Title,Points,Question,Answers,Latitude,Longitude
question,"Bond, James",1000,His number?,007 | 7,,
gps,Café,50,,,48.858,-2.5
`;

const EXPECTED_TASKS = [
  {
    type: "question",
    title: "Bond, James",
    points: 1000,
    question: "His number?",
    answers: ["007", "7"],
  },
  { type: "gps", title: "Café", points: 50, lat: 48.858, lng: -2.5, radiusM: 50 },
];

const SEMICOLON_FILE = `Type;Title;Points;Question;Answers;Latitude;Longitude
question;Bond, James;1000;His number?;007 | 7;;
gps;Café;50,00;;;48,858;-2,5
`;

const WORKBOOK_ROWS: SheetData = [
  ["Type", "Title", "Points", "Question", "Answers", "Latitude", "Longitude"],
  ["question", "Bond, James", 1000, "His number?", "007\n7"],
  ["gps", "Café", 50, null, null, 48.858, -2.5],
];

test.each<[string, Buffer | string]>([
  ["a clean file", CLEAN_FILE],
  ["a byte-order mark", `\uFEFF${CLEAN_FILE}`],
  ["Windows line ends", CLEAN_FILE.replaceAll("\n", "\r\n")],
  ["mixed line ends", CLEAN_FILE.replace("\n", "\r\n")],
  ["semicolons and decimal commas", SEMICOLON_FILE],
  ["tabs", SEMICOLON_FILE.replaceAll(";", "\t")],
  ["a title above the header", `Tasks, class 7, spring\n\n${SEMICOLON_FILE}`],
  ["empty rows", CLEAN_FILE.replaceAll("\n", "\n\n,,,,,,\n")],
  ["empty columns", CLEAN_FILE.replace(/^(?=.)/gm, ",").replaceAll("\n", ",\n")],
  [
    "letter case and spacing",
    CLEAN_FILE.replace("Type,Title", " TYPE , title").replace("gps", " GPS Check-in "),
  ],
  ["a tour's header names", CLEAN_FILE.replace("Type,Title", "Stop type,Stop name")],
  ["a space between thousands", CLEAN_FILE.replace("1000", "1\u00a0000")],
  ["scientific notation", CLEAN_FILE.replace("48.858", "4.8858E+01")],
  ["decomposed accents", CLEAN_FILE.normalize("NFD")],
  [
    "another column order and numbered columns",
    `Lng,Lat,Answer 1,Answer 2,Question,Points,Title,Type
,,007,7,His number?,1000,"Bond, James",question
-2.5,48.858,,,,50,Café,gps`,
  ],
  ["a workbook", await createWorkbook(WORKBOOK_ROWS)],
  [
    "a workbook with a cover sheet",
    await createWorkbook([["Notes"]], [["Quiz"], [], ...WORKBOOK_ROWS]),
  ],
])("%s gives the expected tasks", async (_name, content) => {
  expect(await readFile(content)).toEqual({
    tasks: EXPECTED_TASKS,
    problems: [],
    ignoredColumns: [],
  });
});

test("a column that names no field is reported as ignored", async () => {
  const { ignoredColumns } = await readFile("Type,Title,Points,Notes\nphoto,A,10,Ask Sam");
  expect(ignoredColumns).toEqual(["Notes"]);
});

describe("a cell problem", () => {
  const HEADER = "Type;Title;Points;Question;Answers;Choices;Hint cost";

  test.each([
    ["photo;A;1.000", "Points", "ambiguous_number"],
    ["photo;A;1,000", "Points", "ambiguous_number"],
    ["photo;A;ten", "Points", "not_a_number"],
    ["photo;A;2,5", "Points", "not_an_integer"],
    ["photo;A;1001", "Points", "out_of_range"],
    ["video;A;10", "Type", "unknown_type"],
    ["photo;;10", "Title", "required"],
    [`photo;${"A".repeat(121)};10`, "Title", "too_long"],
    ["photo;A\0;10", "Title", "invalid_text"],
    ["photo;#NAME?;10", "Title", "formula_error"],
    ["photo;A;10;Why?", "Question", "not_for_type"],
    ["photo;A;10;;;;5", "Hint cost", "hint_cost_without_hint"],
    ["question;A;10;Why?", "Answers", "required"],
    ["question;A;10;Half?;2-Jan", "Answers", "date_cell"],
    ["question;A;10;ISBN?;9.78031E+12", "Answers", "rounded_number"],
    ["question;A;10;Why?;a;a, b", "Choices", "invalid_item_count"],
    ["question;A;10;Why?;c;a | b", "Answers", "answer_not_in_choices"],
  ])("in %j is reported for %s as %s", async (row, column, code) => {
    const { problems } = await readFile(`${HEADER}\n${row}`);
    expect(problems).toMatchObject([{ row: 2, column, code }]);
  });

  test("withholds the valid rows, and counts title and empty rows in its number", async () => {
    expect(await readFile(`Quiz\n${HEADER}\nphoto;"A\nB";10\n\nphoto;C;0`)).toMatchObject({
      tasks: [],
      problems: [{ row: 5, column: "Points", value: "0", minimum: 1, maximum: 1000 }],
    });
  });
});

test.each<[string, Buffer | string, string]>([
  ["Windows-1252", Buffer.from(CLEAN_FILE, "latin1"), "not_utf8"],
  ["UTF-16", Buffer.from(`\uFEFF${CLEAN_FILE}`, "utf16le"), "not_utf8"],
  ["an empty file", "", "missing_header"],
  ["a header alone", "Type,Title,Points", "no_rows"],
  ["no Points column", "Type,Title\nphoto,A", "missing_column"],
  ["two Title columns", "Type,Title,Name,Points\nphoto,A,B,10", "duplicate_column"],
  ["an unclosed quote", 'Type,Title,Points\nphoto,"A,10', "invalid_quotes"],
  ["an unquoted comma", "Type,Title,Points\nphoto,A, B,10", "cell_without_column"],
  ["an .xls file", Buffer.from("d0cf11e0a1b11ae1", "hex"), "unreadable_workbook"],
  ["two sheets of tasks", await createWorkbook(WORKBOOK_ROWS, WORKBOOK_ROWS), "several_sheets"],
])("%s is refused", async (_name, content, code) => {
  expect(await readFile(content)).toMatchObject({ tasks: [], problems: [{ code }] });
});
