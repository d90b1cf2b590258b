import fc from "fast-check";
import { expect, test } from "vitest";

import { isAcceptedAnswer, normalizeAnswer } from "../../src/domain/answers.js";

test.each([
  ["Eiffel Tower", " eiffel  tower"],
  ["Café", "CAFE"],
  ["Lion's Cave", "lion’s cave"],
  ["Lion’s Cave", "lion's cave"],
  ["İzmir", "izmir"],
  ["Kadıköy", "KADIKÖY"],
  ["Łódź", "lodz"],
  ["Straße", "STRASSE"],
  ["1889", "１８８９"],
  ["パン", "ﾊﾟﾝ"],
  ["🦆", "🦆"],
  ["Tromsø", "tromso"],
  ["Đà Nẵng", "da nang"],
  ["Αθήνα", "ΑΘΗΝΑ"],
  ["Ёлка", "елка"],
  ["Rock–Paper", "rock-paper"],
  ["“Night Watch”", '"night watch"'],
  ["O'Neill", "o´neill"],
  ["New York", "new\u00a0york"],
])("%j accepts %j", (acceptedAnswer, answer) => {
  expect(isAcceptedAnswer([acceptedAnswer], answer)).toBe(true);
});

test.each([
  ["1889", "1888"],
  ["パン", "ハン"],
  ["काम", "कम"],
  ["🦆", "🐸"],
  ["1.5", "15"],
  ["-5", "5"],
  ["ไม้", "ไม"],
  ["Tower", "Towers"],
])("%j refuses %j", (acceptedAnswer, answer) => {
  expect(isAcceptedAnswer([acceptedAnswer], answer)).toBe(false);
});

test("any of several accepted answers counts", () => {
  expect(isAcceptedAnswer(["Eiffel Tower", "Tour Eiffel"], "tour eiffel")).toBe(true);
});

test("normalizing twice equals normalizing once", () => {
  fc.assert(
    fc.property(fc.string({ unit: "grapheme" }), (text) => {
      expect(normalizeAnswer(normalizeAnswer(text))).toBe(normalizeAnswer(text));
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test("composed and decomposed input normalize alike", () => {
  fc.assert(
    fc.property(fc.string({ unit: "grapheme-composite" }), (text) => {
      expect(normalizeAnswer(text.normalize("NFD"))).toBe(normalizeAnswer(text.normalize("NFC")));
    }),
    { seed: 2, numRuns: 2000 },
  );
});
