import { createCanvas } from "@napi-rs/canvas";
import { type Browser, expect, type Page } from "@playwright/test";
import jsQR from "jsqr";
import sharp from "sharp";

/** 144 dots per inch, which is coarser than any printer. */
const RASTER_SCALE = 2;

export type PaperFormat = "A4" | "Letter";

/** Waits until the app has printed once, and returns the HTML that it gave the printing service. */
export async function readPrintedHtml(phone: Page): Promise<string> {
  const listDocuments = (): Promise<string[]> =>
    phone.evaluate(() => window.waypostDev.getState().printedDocuments.map(({ html }) => html));
  await expect.poll(async () => (await listDocuments()).length).toBe(1);
  return (await listDocuments()).join("");
}

async function printToPdf(browser: Browser, html: string, format: PaperFormat): Promise<Buffer> {
  const page = await browser.newPage();
  await page.setContent(html);
  const pdf = await page.pdf({ format });
  await page.close();
  return pdf;
}

/** Prints `html` to a PDF with Chromium, and returns a PNG of each page. */
export async function rasterizePages(
  browser: Browser,
  html: string,
  format: PaperFormat,
): Promise<Buffer[]> {
  // pdfjs-dist is an ES module, and Playwright loads this file as CommonJS.
  const { getDocument } = await import("pdfjs-dist/legacy/build/pdf.mjs");
  const data = new Uint8Array(await printToPdf(browser, html, format));
  const document = await getDocument({ data }).promise;
  const images = [];
  for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber += 1) {
    const page = await document.getPage(pageNumber);
    const viewport = page.getViewport({ scale: RASTER_SCALE });
    const canvas = createCanvas(Math.ceil(viewport.width), Math.ceil(viewport.height));
    // The native context implements the part of the DOM's interface that pdf.js uses.
    const canvasContext: object = canvas.getContext("2d");
    await page.render({ canvasContext: canvasContext as CanvasRenderingContext2D, viewport })
      .promise;
    images.push(await canvas.encode("png"));
  }
  await document.destroy();
  return images;
}

/** Returns the payload of the QR code in `image`, if it has exactly one. */
export async function decodeQrCode(image: Buffer): Promise<string | undefined> {
  const { data, info } = await sharp(image)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data;
}

/** Cuts each page into quarters, as an organizer does, and returns their payloads in reading order. */
export async function decodeTaskCards(pages: Buffer[]): Promise<string[]> {
  const payloads = [];
  for (const page of pages) {
    const pageSize = await sharp(page).metadata();
    const width = Math.floor(pageSize.width / 2);
    const height = Math.floor(pageSize.height / 2);
    for (const top of [0, height]) {
      for (const left of [0, width]) {
        const card = await sharp(page).extract({ left, top, width, height }).toBuffer();
        payloads.push(await decodeQrCode(card));
      }
    }
  }
  return payloads.filter((payload) => payload !== undefined);
}
