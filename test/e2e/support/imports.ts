import type { Page } from "@playwright/test";

import { getButton } from "./editor";

/** A teacher's file as Excel saves it in much of Europe: 30 questions and 10 QR tasks. */
export const CLASS_SPREADSHEET = [
  "\uFEFFTimes tables trail;;;;",
  ";;;;",
  "TYPE;Title;Points;Question;Answer",
  ...Array.from({ length: 40 }, (_, index) => {
    const number = index + 1;
    return number % 4 === 0
      ? `QR code;Station ${number / 4};20;;`
      : `Question;Sum ${number};10,0;What is ${number} × 7?;${number * 7}`;
  }),
].join("\r\n");

export const INVALID_SPREADSHEET = `Type,Title,Points,Question,Answers
photo,Team photo,100,,
photo,The big one,1.000,,
video,Dance,50,,
question,Fractions,50,What is half of one?,2-Jan
`;

/** Picks a file on the Import screen. */
export async function chooseFile(phone: Page, name: string, text: string): Promise<void> {
  await phone.evaluate((document) => window.waypostDev.setNextDocument(document), { name, text });
  await getButton(phone, "Choose a file").click();
}
