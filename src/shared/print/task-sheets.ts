import type { Hunt, Task } from "@/shared/api/types";
import { getQrSecret } from "@/shared/domain/qr-secret";
import { capitalizeText, getVocabulary } from "@/shared/domain/vocabulary";

import { BRAND_MARKUP, escapeHtml, renderQrCode } from "./markup";

const CARDS_PER_SHEET = 4;
const LONG_TITLE_LENGTH = 36;

interface TaskCard {
  /** The task's position among all of the hunt's tasks, from 1. */
  number: number;
  title: string;
  qrPayload: string;
}

async function renderCard(hunt: Hunt, { number, title, qrPayload }: TaskCard): Promise<string> {
  const titleClass = title.length > LONG_TITLE_LENGTH ? "long" : "short";
  return `
    <article class="card">
      <header>
        <span class="badge">${capitalizeText(getVocabulary(hunt).task)} ${number}</span>
        ${BRAND_MARKUP}
      </header>
      <h2 class="${titleClass}" dir="auto">${escapeHtml(title)}</h2>
      <div class="qr">${await renderQrCode(qrPayload)}</div>
      <p>Scan it in the app, or type</p>
      <strong class="code">${escapeHtml(getQrSecret(qrPayload))}</strong>
      <footer dir="auto">${escapeHtml(hunt.title)}</footer>
    </article>`;
}

/** Renders a card for each QR task. `tasks` holds all of the hunt's tasks, in order. */
export async function renderTaskSheets(hunt: Hunt, tasks: Task[]): Promise<string> {
  const cards = await Promise.all(
    tasks.flatMap(({ title, qrPayload }, index) =>
      qrPayload ? [renderCard(hunt, { number: index + 1, title, qrPayload })] : [],
    ),
  );
  const sheets = [];
  for (let index = 0; index < cards.length; index += CARDS_PER_SHEET) {
    const sheetCards = cards.slice(index, index + CARDS_PER_SHEET).join("");
    sheets.push(`<section class="page"><div class="sheet">${sheetCards}</div></section>`);
  }
  return sheets.join("");
}
