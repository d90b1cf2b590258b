import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";

import { printing } from "./printing";

jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));

it("gives the PDF the requested file name", async () => {
  const file = new File(Paths.cache, "random-name.pdf");
  file.create();
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: file.uri, numberOfPages: 1 });
  expect(await printing.createPdf("<p>Codes</p>", "codes.pdf")).toMatch(/\/codes\.pdf$/);
});
