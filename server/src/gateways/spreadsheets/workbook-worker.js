// JavaScript, because a worker thread does not inherit the TypeScript loader of tsx or Vitest.
import { parentPort, workerData } from "node:worker_threads";

import { parseXML } from "@borgar/simple-xml";
import { convertBinary } from "@borgar/xlsx-convert";

/** The built-in East Asian and Thai date formats, which the converter takes for number formats. */
const LOCALE_DATE_FORMAT_IDS = [
  [27, 36],
  [50, 58],
  [71, 81],
];

function isLocaleDateStyle(styleElement) {
  const formatId = Number(styleElement?.getAttribute("numFmtId"));
  return LOCALE_DATE_FORMAT_IDS.some(([first, last]) => formatId >= first && formatId <= last);
}

const { content, stylesXml } = workerData;
const { sheets, styles } = await convertBinary(content, "tasks.xlsx", { skipMerged: false });
const styleElements = parseXML(stylesXml).querySelectorAll("cellXfs > xf");

parentPort.postMessage({
  sheets: sheets
    .filter(({ hidden }) => !hidden)
    .map(({ name, cells, merges }) => ({ name, cells, merges })),
  numberFormats: styles.map(({ numberFormat }, index) =>
    isLocaleDateStyle(styleElements[index]) ? "yyyy-mm-dd" : numberFormat,
  ),
});
