import { expect, test } from "vitest";

import { sanitizeFileName } from "../../src/domain/album-paths.js";

test.each([
  ["../x", "_x"],
  ["..", "_"],
  ["C:\\x", "C__x"],
  ["<b>x</b>", "_b_x__b_"],
  ["=1+1", "=1+1"],
  ["nul", "_nul"],
  ["COM1.txt", "_COM1.txt"],
  ["The end. ", "The end"],
  ["a\nb\u202e", "a_b_"],
  ["Zoe\u0308 東京 🦊", "Zoë 東京 🦊"],
  ["🦊".repeat(80), "🦊".repeat(60)],
])("sanitizeFileName(%j) is %j", (text, expected) => {
  expect(sanitizeFileName(text)).toBe(expected);
});
