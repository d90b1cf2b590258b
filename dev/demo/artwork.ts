import path from "node:path";

import sharp from "sharp";

import type { Gradient } from "../../src/shared/theme/tokens";
import { ROOT_DIRECTORY } from "../scripts/environment";

const EMOJI_DIRECTORY = path.join(ROOT_DIRECTORY, "node_modules/@lobehub/fluent-emoji-3d/assets");

const TRANSPARENT = "#00000000";

/** Fluent emoji files are named after their code points. */
function renderEmoji(emoji: string, size: number): Promise<Buffer> {
  const codePoints = Array.from(emoji, (character) => character.codePointAt(0)?.toString(16));
  return sharp(path.join(EMOJI_DIRECTORY, `${codePoints.join("-")}.webp`))
    .resize(size, size)
    .png()
    .toBuffer();
}

/** A gradient sky with a sun and two hills. */
function createLandscapeSvg(width: number, height: number, [start, end]: Gradient): Buffer {
  return Buffer.from(`
    <svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
      viewBox="0 0 100 100" preserveAspectRatio="xMidYMid slice">
      <linearGradient id="sky" x2="0.3" y2="1">
        <stop stop-color="${start}"/><stop offset="1" stop-color="${end}"/>
      </linearGradient>
      <rect width="100" height="100" fill="url(#sky)"/>
      <circle cx="70" cy="30" r="22" fill="#fff" opacity="0.08"/>
      <circle cx="70" cy="30" r="12" fill="#fff" opacity="0.14"/>
      <path d="M0 66Q25 52 52 66T100 60V100H0Z" fill="${start}" opacity="0.3"/>
      <path d="M0 80Q30 68 60 78T100 74V100H0Z" fill="${start}" opacity="0.45"/>
    </svg>`);
}

/** A square PNG with a transparent margin of `padding` pixels, for a logo or a reward. */
export async function drawIcon(emoji: string, padding = 0): Promise<Buffer> {
  const margins = { top: padding, bottom: padding, left: padding, right: padding };
  return sharp(await renderEmoji(emoji, 256))
    .extend({ ...margins, background: TRANSPARENT })
    .png()
    .toBuffer();
}

/** A portrait JPEG that stands in for a player's photo. */
export async function drawPhoto(emoji: string, gradient: Gradient): Promise<Buffer> {
  return sharp(createLandscapeSvg(720, 960, gradient))
    .composite([{ input: await renderEmoji(emoji, 400) }])
    .jpeg()
    .toBuffer();
}

/** A landscape JPEG. The emoji is at the right, clear of the logo and the title. */
export async function drawBackground(emoji: string, gradient: Gradient): Promise<Buffer> {
  return sharp(createLandscapeSvg(1200, 900, gradient))
    .composite([{ input: await renderEmoji(emoji, 300), left: 740, top: 250 }])
    .jpeg()
    .toBuffer();
}
