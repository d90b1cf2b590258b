import { formatRankChange } from "./rank-change";

it.each([
  [{ rank: 1 }, "You took the lead"],
  [{ rank: 1, previousRank: 1 }, "You’re in 1st place"],
  [{ rank: 7 }, "You’re in 7th place"],
  [{ rank: 4, previousRank: 5, teamName: "Night Owls" }, "Night Owls moved up to 4th place"],
  [{ rank: 5, previousRank: 5, teamName: "Night Owls" }, "Your team is in 5th place"],
])("formats %j as %s", (rankChange, expected) => {
  expect(formatRankChange(rankChange)).toBe(expected);
});
