import { printToFileAsync } from "expo-print";

import { files } from "./files";
import { printing } from "./printing";

jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));

it("gives the PDF the requested file name", async () => {
  const uri = await files.writeCacheFile("random-name.pdf", "%PDF");
  jest.mocked(printToFileAsync).mockResolvedValue({ uri, numberOfPages: 1 });
  expect(await printing.createPdf("<p>Codes</p>", "codes.pdf")).toMatch(/\/codes\.pdf$/);
});
