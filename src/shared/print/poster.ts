import type { Hunt } from "@/shared/api/types";
import { formatTimeWindow } from "@/shared/domain/format-time";
import { getVocabulary } from "@/shared/domain/vocabulary";
import { CONTOUR_VIEW_SIZE, createContourPath } from "@/shared/theme/contour-path";

import { BRAND_MARKUP, escapeHtml, renderQrCode } from "./markup";
import type { PrintAssets } from "./print-assets";

const LONG_TITLE_LENGTH = 32;
/** As the current time, it yields full dates. A poster must not say "Today". */
const EPOCH_MS = 0;

export interface PosterInvitation {
  joinCode: string;
  url: string;
}

function renderCover(huntId: string, backgroundUri: string | undefined): string {
  if (backgroundUri) {
    return `<img class="cover" src="${backgroundUri}" alt=""><div class="cover shade"></div>`;
  }
  return `
    <svg class="cover" viewBox="0 0 ${CONTOUR_VIEW_SIZE} ${CONTOUR_VIEW_SIZE}" preserveAspectRatio="xMidYMid slice">
      <path d="${createContourPath(huntId)}" fill="none" stroke="#FFFFFF" stroke-opacity="0.2" stroke-width="0.7"/>
    </svg>`;
}

function renderSteps(hunt: Hunt): string {
  const { task, tasks } = getVocabulary(hunt);
  const steps = [
    ["Scan", "Point your phone’s camera at the QR code."],
    ["Join", "Open Waypost. The code is filled in for you."],
    hunt.format === "tour"
      ? ["Explore", `Follow the route from ${task} to ${task}.`]
      : ["Play", `Complete the ${tasks} and collect points.`],
  ];
  const items = steps.map(
    ([title, text], index) =>
      `<li><h2><span class="badge">${index + 1}</span>${title}</h2><p>${text}</p></li>`,
  );
  return `<ol class="steps">${items.join("")}</ol>`;
}

export async function renderPoster(
  hunt: Hunt,
  { joinCode, url }: PosterInvitation,
  { logoUri, backgroundUri }: PrintAssets,
): Promise<string> {
  const titleClass = hunt.title.length > LONG_TITLE_LENGTH ? "long" : "short";
  return `
    <section class="page"><div class="poster">
      <header class="hero">
        ${renderCover(hunt.id, backgroundUri)}
        <div class="hero-top">
          ${BRAND_MARKUP}
          ${logoUri ? `<img class="logo" src="${logoUri}" alt="">` : ""}
        </div>
        <div class="hero-text">
          <h1 class="${titleClass}" dir="auto">${escapeHtml(hunt.title)}</h1>
          <p>${formatTimeWindow(hunt, EPOCH_MS)}</p>
        </div>
      </header>
      <div class="join">
        <div class="qr">${await renderQrCode(url)}</div>
        <div class="join-text">
          <h2>Scan to join the ${getVocabulary(hunt).hunt}</h2>
          <p>Or enter this code in the app</p>
          <strong class="code">${escapeHtml(joinCode)}</strong>
          <p class="address">${escapeHtml(url.replace(/^https:\/\//, ""))}</p>
        </div>
      </div>
      ${renderSteps(hunt)}
    </div></section>`;
}
