import { buffer as readBuffer } from "node:stream/consumers";

import writeXlsxFile, { type SheetData } from "write-excel-file/node";
import { fromBufferPromise } from "yauzl";
import { ZipFile } from "yazl";

export function createWorkbook(...sheets: SheetData[]): Promise<Buffer> {
  return writeXlsxFile(sheets.map((data) => ({ data }))).toBuffer();
}

/** Replaces a part of the workbook's XML, to get what the writer cannot produce. */
export async function replaceXml(
  workbook: Buffer,
  pattern: RegExp,
  replacement: string,
): Promise<Buffer> {
  const source = await fromBufferPromise(workbook);
  const archive = new ZipFile();
  for await (const entry of source.eachEntry()) {
    const xml = (await readBuffer(await source.openReadStreamPromise(entry))).toString();
    archive.addBuffer(Buffer.from(xml.replace(pattern, replacement)), entry.fileName);
  }
  archive.end();
  return readBuffer(archive.outputStream);
}
