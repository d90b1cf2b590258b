import { toString as encodeQrCode } from "qrcode";

const QUIET_ZONE_MODULE_COUNT = 4;

const HTML_ENTITIES: Record<string, string> = {
  "&": "&amp;",
  "<": "&lt;",
  ">": "&gt;",
  '"': "&quot;",
  "'": "&#39;",
};

export function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => HTML_ENTITIES[character] ?? character);
}

/** Resolves with an inline SVG that includes the quiet zone and scales to its container. */
export function renderQrCode(payload: string): Promise<string> {
  return encodeQrCode(payload, { type: "svg", margin: QUIET_ZONE_MODULE_COUNT });
}

/** The signpost of `assets/logo.svg`, beside the app's name. */
export const BRAND_MARKUP = `
  <span class="brand">
    <svg viewBox="220 180 584 664" fill="currentColor">
      <path d="M476 226a36 36 0 0 1 72 0v574a36 36 0 0 1-72 0z"/>
      <path transform="rotate(-6 512 370)" d="M352 282h342q18 0 31 13l58 57q18 18 0 36l-58 57q-13 13-31 13H352q-40 0-40-40v-96q0-40 40-40z"/>
      <path transform="rotate(5 512 615)" fill="#FFC566" d="M646 539H332q-18 0-31 13l-46 45q-18 18 0 36l46 45q13 13 31 13h314q38 0 38-38v-76q0-38-38-38z"/>
    </svg>
    Waypost
  </span>`;
