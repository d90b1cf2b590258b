import type { ImportProblem } from "@/shared/api/task-imports.queries";
import { formatCount, formatNumber } from "@/shared/domain/format-number";
import type { Vocabulary } from "@/shared/domain/vocabulary";

type Wording = (problem: ImportProblem, words: Vocabulary) => string;

function formatRange({ minimum = 0, maximum = 0 }: ImportProblem): string {
  return `${formatNumber(minimum)} to ${formatNumber(maximum)}`;
}

const WORDINGS: Record<ImportProblem["code"], Wording> = {
  not_utf8: () =>
    "This file isn’t saved as UTF-8 text, so its letters could come out wrong. Save it again as “CSV UTF-8” or as .xlsx.",
  unreadable_workbook: () =>
    "This file is damaged, has a password, or is in another format such as .xls or .numbers. Save it again as .xlsx or “CSV UTF-8”.",
  sheet_too_large: (_problem, { tasks }) =>
    `This file holds far more cells than a list of ${tasks} needs. Copy only your ${tasks} into a new spreadsheet.`,
  several_sheets: ({ value }, { tasks }) =>
    `More than one sheet has ${tasks}, including “${value}”. Keep one, or save the one you want as “CSV UTF-8”.`,
  invalid_quotes: () =>
    "A quotation mark isn’t closed, or has text right after it. Fix it, or save the file again from your spreadsheet app.",
  missing_header: (_problem, { tasks }) =>
    `We couldn’t find the column names. Put a row with Type, Title and Points above your ${tasks}, as in the sample file.`,
  missing_column: ({ column }) => `There is no ${column} column. Add one with that name.`,
  duplicate_column: ({ column }) => `Two columns both mean ${column}. Remove or rename one.`,
  no_rows: (_problem, { task }) =>
    `There is nothing under the column names. Add one row for each ${task}.`,
  too_many_rows: ({ value, maximum = 0 }, { task }) =>
    `This file has ${formatCount(Number(value), task)}, and there is room for ${formatNumber(maximum)} more. Remove some rows.`,

  cell_without_column: ({ value }) =>
    `“${value}” has no column name above it. Remove it, or put quotation marks around any text in this row that has a comma or semicolon.`,
  merged_cell: () =>
    "This cell is merged with another. Unmerge them, and give each cell its own value.",
  date_cell: () =>
    "Your spreadsheet turned this cell into a date or time. Set the cell’s format to Text and type it again.",
  formula_error: ({ value }) =>
    `${value} is a formula error. Fix the formula, or set the cell’s format to Text and type it again.`,
  formula_without_result: () =>
    "This formula was saved without its result. Open the file in your spreadsheet app and save it again.",
  unknown_number_format: () =>
    "We can’t read this cell’s number format. Set it to Text and type the cell again.",
  rounded_number: ({ value }) =>
    `Your spreadsheet changed this number to ${value}. Set the cell’s format to Text and type it again.`,
  unknown_type: ({ value }) => `“${value}” isn’t a type. Use photo, question, QR, GPS or info.`,
  not_a_number: ({ value }) => `“${value}” isn’t a plain number. Write it like 100 or 48.858.`,
  not_an_integer: ({ value }) => `${value} isn’t a whole number. Round it.`,
  ambiguous_number: ({ value }) =>
    `“${value}” could be thousands or a decimal. Write a whole number with no dot or comma.`,
  out_of_range: (problem) =>
    `${problem.value} is out of range. Use a number from ${formatRange(problem)}.`,
  too_long: ({ maximum = 0 }) =>
    `This is too long. Keep it to ${formatCount(maximum, "character")}.`,
  invalid_item_count: (problem) => `List ${formatRange(problem)} of them, with | between each.`,
  invalid_text: () => "This cell has hidden characters. Clear it and type it again.",

  required: (_problem, { task }) => `This can’t be empty for this ${task}. Fill it in.`,
  not_for_type: (_problem, { task }) =>
    `This type of ${task} doesn’t use this column. Clear the cell or change the type.`,
  not_for_tour: () => "A tour’s hints are free. Clear this cell.",
  duplicate_choices: () => "Two of the choices are the same. Change or remove one.",
  answer_not_in_choices: () =>
    "The answer isn’t one of the choices. Write it as it is under Choices.",
  no_incorrect_choice: () => "Every choice is a correct answer. Add a wrong one.",
  hint_cost_without_hint: () => "There is a cost but no hint. Add a hint or clear this cell.",
  hint_cost_above_points: (_problem, { task }) =>
    `The hint costs more than the ${task} is worth. Lower the cost.`,
};

export function getProblemLocation({ row, column }: ImportProblem): string {
  return [row && `Row ${row}`, column].filter(Boolean).join(" · ") || "Whole file";
}

/** Names the cause and the fix. */
export function getProblemMessage(problem: ImportProblem, words: Vocabulary): string {
  // A newer server can send a code that this version of the app does not know.
  return (
    WORDINGS[problem.code]?.(problem, words) ??
    "This couldn’t be read. Compare it with the sample file."
  );
}
