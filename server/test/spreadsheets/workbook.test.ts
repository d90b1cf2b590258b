import { describe, expect, test } from "vitest";
import type { Cell, Row } from "write-excel-file/node";

import { parseWorkbook } from "../../src/gateways/spreadsheets/parse-workbook.js";
import { readTaskFile } from "../../src/gateways/spreadsheets/task-file.js";
import { createWorkbook, replaceXml } from "../support/workbooks.js";

const HEADER = ["Type", "Title", "Points", "Question", "Answers", "Hint", "Latitude", "Longitude"];
const ANSWER_CELL = /<c r="E2".*?<\/c>/;

function readFile(content: Buffer): ReturnType<typeof readTaskFile> {
  return readTaskFile(content, { format: "hunt", maxTaskCount: 200 });
}

async function readRows(...rows: Row[]): ReturnType<typeof readTaskFile> {
  return readFile(await createWorkbook([HEADER, ...rows]));
}

function buildQuestionRow(answer: Cell): Row {
  return ["question", "A", 10, "Why?", answer];
}

async function createWorkbookWithAnswerXml(cellXml: string): Promise<Buffer> {
  return replaceXml(await createWorkbook([HEADER, buildQuestionRow("x")]), ANSWER_CELL, cellXml);
}

describe("an answer", () => {
  test.each<[Cell, string]>([
    [{ value: 7, format: "000" }, "007"],
    [{ value: 0.5, format: "0%" }, "50%"],
    [{ value: 3.14159, format: "0.00" }, "3.14"],
    [{ value: 1.5, format: "# ??/??" }, "1 1/2"],
    [{ value: 1200, format: '"$"#,##0' }, "$1,200"],
    [{ value: 5, format: 'General" km"' }, "5 km"],
    [0.1 + 0.2, "0.3"],
    [0.0000001, "0.0000001"],
    [9780306406157, "9780306406157"],
    [true, "TRUE"],
    ["2-Jan", "2-Jan"],
  ])("of %j is read as %s", async (answer, expectedText) => {
    const { tasks } = await readRows(buildQuestionRow(answer));
    expect(tasks).toMatchObject([{ answers: [expectedText] }]);
  });

  test.each<[Cell, string]>([
    [{ value: 47485, format: "d-mmm" }, "date_cell"],
    [{ value: 3.5 / 24, format: "h:mm" }, "date_cell"],
    [1234567890123450000, "rounded_number"],
    [{ value: 100000, format: "0.00E+00" }, "rounded_number"],
    [{ value: 7, format: "0;0;0;0;0" }, "unknown_number_format"],
  ])("of %j is reported as %s", async (answer, code) => {
    const { problems } = await readRows(buildQuestionRow(answer));
    expect(problems).toMatchObject([{ row: 2, column: "Answers", code }]);
  });

  test("in the built-in date format of Japanese Excel is reported", async () => {
    const workbook = await createWorkbook([
      HEADER,
      buildQuestionRow({ value: 47485, format: "0.0" }),
    ]);
    const { problems } = await readFile(
      await replaceXml(workbook, /(?<=<xf [^>]*numFmtId=")[1-9]\d+/, "56"),
    );
    expect(problems).toMatchObject([{ row: 2, column: "Answers", code: "date_cell" }]);
  });

  test("that is a formula is read as its result", async () => {
    const workbook = await createWorkbookWithAnswerXml('<c r="E2"><f>6*7</f><v>42</v></c>');
    expect((await readFile(workbook)).tasks).toMatchObject([{ answers: ["42"] }]);
  });

  test.each([
    ['<c r="E2" t="e"><v>#N/A</v></c>', "formula_error"],
    ['<c r="E2" t="e"><f>#REF!+1</f><v>#REF!</v></c>', "formula_error"],
    ['<c r="E2"><f>6*7</f><v></v></c>', "formula_without_result"],
  ])("stored as %s is reported as %s", async (cellXml, code) => {
    const { problems } = await readFile(await createWorkbookWithAnswerXml(cellXml));
    expect(problems).toMatchObject([{ row: 2, column: "Answers", code }]);
  });
});

describe("a numeric column", () => {
  test("keeps the digits that its format hides", async () => {
    const latitude = { value: 48.85837, format: "0.00" };
    const { tasks } = await readRows(["gps", "A", 10, null, null, null, latitude, 2]);
    expect(tasks).toMatchObject([{ lat: 48.85837 }]);
  });

  test("ignores the rounding error of a calculation", async () => {
    const { tasks } = await readRows(["photo", "A", (0.1 + 0.2) * 100]);
    expect(tasks).toMatchObject([{ points: 30 }]);
  });

  test("refuses a percentage", async () => {
    const { problems } = await readRows(["photo", "A", { value: 1, format: "0%" }]);
    expect(problems).toEqual([{ row: 2, column: "Points", code: "not_a_number", value: "100%" }]);
  });
});

describe("merged cells", () => {
  test("that span two tasks are reported", async () => {
    const { problems } = await readRows(
      ["photo", "A", 10, null, null, { value: "Look up", rowSpan: 2 }],
      ["photo", "B", 10, null, null, null],
    );
    expect(problems).toEqual([{ row: 3, column: "Hint", code: "merged_cell" }]);
  });

  test("that span several columns are reported once", async () => {
    const { problems } = await readRows([{ value: "Round 2", columnSpan: 3 }, null, null]);
    expect(problems).toEqual([{ row: 2, column: "Title", code: "merged_cell" }]);
  });

  test("above the header are ignored", async () => {
    const title = [{ value: "Quiz", columnSpan: 2 }, null];
    const { tasks } = await readFile(await createWorkbook([title, HEADER, ["photo", "A", 10]]));
    expect(tasks).toEqual([{ type: "photo", title: "A", points: 10 }]);
  });
});

test("a hidden sheet is ignored", async () => {
  const workbook = await createWorkbook(
    [HEADER, ["photo", "Old", 10]],
    [HEADER, ["photo", "New", 10]],
  );
  const { tasks } = await readFile(await replaceXml(workbook, /<sheet /, '<sheet state="hidden" '));
  expect(tasks).toMatchObject([{ title: "New" }]);
});

test.each([
  ["that expands to 9 MB", " ".repeat(9e6)],
  ["with 50,001 values", '<c r="E2"><v>1</v></c>'.repeat(50_001)],
  ["with a value in the last row and column", '<c r="XFD1048576"><v>1</v></c>'],
])("a workbook %s is refused", async (_name, xml) => {
  const { problems } = await readFile(await createWorkbookWithAnswerXml(xml));
  expect(problems).toEqual([{ code: "sheet_too_large" }]);
});

test("parsing stops at the timeout", async () => {
  const formulaOverAllCells = '<c r="E2"><f t="array" ref="E2:XFD1048576">1</f></c>';
  const workbook = await createWorkbookWithAnswerXml(formulaOverAllCells);
  await expect(parseWorkbook(workbook, 100)).rejects.toMatchObject({
    problem: { code: "sheet_too_large" },
  });
});
