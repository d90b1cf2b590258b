import { expect, test } from "vitest";

import { generateCode, normalizeCode } from "../../src/domain/codes.js";

test.each([
  [" k7m-4qx ", "K7M4QX"],
  ["K7M – 4QX", "K7M4QX"],
  ["oOiIlL", "001111"],
  ["Ｋ７Ｍ４ＱＸ", "K7M4QX"],
])("%j is read as %j", (typedCode, expectedCode) => {
  expect(normalizeCode(typedCode)).toBe(expectedCode);
});

test("a generated code uses only Crockford base32 characters", () => {
  expect(generateCode(1000)).toMatch(/^[0-9A-HJKMNP-TV-Z]{1000}$/);
});
