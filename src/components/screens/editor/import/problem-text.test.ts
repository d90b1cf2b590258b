import { getVocabulary } from "@/shared/domain/vocabulary";

import { getProblemMessage } from "./problem-text";

it.each([
  "sheet_too_large",
  "several_sheets",
  "missing_header",
  "no_rows",
  "too_many_rows",
  "required",
  "not_for_type",
] as const)("words %s with a tour's stops", (code) => {
  const message = getProblemMessage({ code, value: "201" }, getVocabulary({ format: "tour" }));

  expect(message).toMatch(/\bstops?\b/);
  expect(message).not.toMatch(/task/);
});
