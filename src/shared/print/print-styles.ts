import { colors, type Gradient } from "@/shared/theme/tokens";

import type { PrintAssets } from "./print-assets";

/*
 * Lengths are in `cqw`, hundredths of the page's width, because iOS and Android scale absolute
 * units differently. A page is slightly shorter than Letter and grows to fill A4.
 */
const PAGE_STYLES = `
  @page { margin: 0; }
  * { box-sizing: border-box; margin: 0; padding: 0; }
  html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
  body { color: ${colors.textInverse}; background: ${colors.surfaceInverse}; font-family: Body, system-ui, sans-serif; line-height: 1.3; overflow-wrap: anywhere; }
  h1, h2, .code, .badge, .brand { font-family: Display, system-ui, sans-serif; font-weight: 600; line-height: 1.2; }
  p, footer { color: ${colors.textInverseSecondary}; }
  .page { position: relative; container-type: inline-size; width: 100%; aspect-ratio: 100 / 128; min-height: 99vh; overflow: hidden; break-inside: avoid; }
  .page + .page { break-before: page; }
  .page > div { position: absolute; inset: 5cqw; }
  .qr svg { display: block; width: 100%; }
  .code { display: block; background: ${colors.surfaceInverseRaised}; text-align: center; white-space: nowrap; }
  .badge { color: ${colors.text}; background: var(--start); border-radius: 10cqw; white-space: nowrap; }
  .brand { display: inline-flex; align-items: center; gap: 0.4em; }
  .brand svg { width: 1.4em; height: 1.6em; }`;

const POSTER_STYLES = `
  .poster { display: flex; flex-direction: column; gap: 2cqw; }
  .hero { position: relative; flex: 1; min-height: 0; display: flex; flex-direction: column; justify-content: space-between; padding: 5cqw; overflow: hidden; border-radius: 5cqw; color: ${colors.text}; background: linear-gradient(50deg, var(--start) 25%, var(--end)); }
  .cover { position: absolute; inset: 0; width: 100%; height: 100%; object-fit: cover; }
  .shade { background: rgba(0, 0, 0, 0.45); }
  .hero-top { position: relative; display: flex; align-items: flex-start; justify-content: space-between; font-size: 2.8cqw; }
  .logo { width: 13cqw; height: 13cqw; padding: 1cqw; object-fit: contain; border-radius: 3cqw; background: ${colors.surfaceInverse}; }
  .hero-text { position: relative; }
  .hero h1 { font-size: 7cqw; }
  .hero h1.long { font-size: 4cqw; }
  .hero p { margin-top: 1.6cqw; font-size: 3cqw; color: inherit; }
  .join { display: flex; align-items: center; gap: 1cqw; }
  .join .qr { flex: none; width: 49cqw; }
  .join-text { flex: 1; min-width: 0; }
  .join h2 { margin-bottom: 3cqw; font-size: 4.4cqw; }
  .join p { font-size: 2.3cqw; }
  .join .code { margin: 1.4cqw 0; padding: 2.4cqw 0; border-radius: 2.6cqw; font-size: 4.8cqw; letter-spacing: 0.08em; }
  .join .address { font-size: 1.9cqw; }
  .steps { display: flex; gap: 1.6cqw; list-style: none; }
  .steps li { flex: 1; padding: 2.6cqw; border: 0.15cqw solid #DDDDDD; border-radius: 3cqw; }
  .steps h2 { display: flex; align-items: center; gap: 1.4cqw; font-size: 2.7cqw; }
  .steps .badge { width: 4.6cqw; font-size: 2.2cqw; line-height: 4.6cqw; text-align: center; }
  .steps p { margin-top: 1.4cqw; font-size: 2.1cqw; }`;

const TASK_SHEET_STYLES = `
  .sheet { display: grid; grid-template: 50% 50% / 50% 50%; }
  .card { display: flex; flex-direction: column; align-items: center; padding: 2.8cqw 3cqw 2.2cqw; text-align: center; border: 1px dashed ${colors.outlineInverse}; }
  .card:nth-child(even) { border-left: none; }
  .card:nth-child(n + 3) { border-top: none; }
  .card header { align-self: stretch; display: flex; align-items: center; justify-content: space-between; }
  .card .badge { padding: 0.8cqw 1.8cqw; font-size: 1.9cqw; }
  .card .brand { font-size: 1.5cqw; }
  .card h2 { flex: 1; display: flex; align-items: center; padding-top: 1cqw; font-size: 2.6cqw; }
  .card h2.long { font-size: 1.8cqw; }
  .card .qr { flex: none; width: 29cqw; }
  .card p { font-size: 1.6cqw; }
  .card .code { align-self: stretch; margin: 0.8cqw 0 1.4cqw; padding: 1.2cqw 0; border-radius: 1.8cqw; font-size: 3cqw; letter-spacing: 0.12em; }
  .card footer { max-width: 100%; overflow: hidden; font-size: 1.5cqw; text-overflow: ellipsis; white-space: nowrap; }`;

/** With `swap`, text prints in the system font if the web view has not decoded this one yet. */
function renderFontFace(family: string, weight: number, uri: string | undefined): string {
  if (!uri) return "";
  return `@font-face { font-family: ${family}; font-weight: ${weight}; font-display: swap; src: url("${uri}"); }`;
}

export function renderStyles([start, end]: Gradient, assets: PrintAssets): string {
  return [
    renderFontFace("Display", 600, assets.displayFontUri),
    renderFontFace("Body", 400, assets.bodyFontUri),
    `:root { --start: ${start}; --end: ${end}; }`,
    PAGE_STYLES,
    POSTER_STYLES,
    TASK_SHEET_STYLES,
  ].join("\n");
}
