import { buildFileName } from "./file-name";

it.each([
  ["Old Town Dash", "Old-Town-Dash-results.csv"],
  ["../100% #1?", "100-1-results.csv"],
  ["Zoë 東京", "Zoë-東京-results.csv"],
  ["...", "results.csv"],
])("names the file of %j %s", (title, expected) => {
  expect(buildFileName(title, "results.csv")).toBe(expected);
});
