import { getInitials } from "./initials";

describe("getInitials", () => {
  it.each([
    ["uses the first and last word", "Lost and Found", "LF"],
    ["uses one letter for one word", "ana", "A"],
    ["ignores surrounding spaces and punctuation", '  "Night (Owls) ', "NO"],
    ["keeps a team's number", "Team 7", "T7"],
    ["upper-cases Cyrillic", "анна петрова", "АП"],
    ["keeps a combining accent", "E\u0301mile Zola", "E\u0301Z"],
    ["uses one character for a caseless script", "山田 太郎", "山"],
    ["keeps a Devanagari vowel sign", "राहुल शर्मा", "रा"],
    ["uses a leading emoji alone", "🦊 Foxes", "🦊"],
    ["skips a trailing emoji", "Red Foxes 🦊", "RF"],
    ["keeps a joined emoji whole", "👩🏽‍🚀 Crew", "👩🏽‍🚀"],
    ["keeps a flag whole", "🇳🇴🇸🇪", "🇳🇴"],
    ["returns a question mark for a blank name", " ", "?"],
  ])("%s", (_behavior, name, expectedInitials) => {
    expect(getInitials(name)).toBe(expectedInitials);
  });
});
