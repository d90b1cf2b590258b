import { selectPaperSize } from "./paper-size";

it.each(["en-US", "fr-CA", "zh-Hans-US"])("selects Letter for %s", (locale) => {
  expect(selectPaperSize(locale)).toEqual({ width: 612, height: 792 });
});

it.each(["en-GB", "ca-ES", "sv"])("selects A4 for %s", (locale) => {
  expect(selectPaperSize(locale)).toEqual({ width: 595, height: 842 });
});
