/** Renders the PNG files in assets/ from assets/logo.svg. Run it from the repository root. */
import { readFileSync } from "node:fs";

import sharp from "sharp";

const HIDE_BACKGROUND = "#background { display: none }";

const icons = [
  { fileName: "icon.png", size: 1024, css: "", isOpaque: true },
  // Android masks an adaptive icon to as little as the central 61% of its width.
  {
    fileName: "adaptive-icon.png",
    size: 1024,
    css: "#mark { transform: matrix(0.72, 0, 0, 0.72, 143, 143) }",
  },
  // Android draws only the alpha channel of a notification icon.
  {
    fileName: "notification-icon.png",
    size: 96,
    css: `${HIDE_BACKGROUND} #lower-sign { fill: #FFFFFF } #mark { transform: matrix(1.4, 0, 0, 1.4, -205, -205) }`,
  },
  { fileName: "splash-icon.png", size: 1024, css: "#background { clip-path: url(#circle) }" },
];

async function renderIcons(): Promise<void> {
  const logo = readFileSync("assets/logo.svg", "utf8");
  for (const { fileName, size, css, isOpaque } of icons) {
    const image = sharp(Buffer.from(logo.replace("<defs>", `<defs><style>${css}</style>`)));
    // The App Store rejects an icon that has an alpha channel.
    if (isOpaque) image.removeAlpha();
    await image.resize(size).png({ compressionLevel: 9 }).toFile(`assets/${fileName}`);
  }
}

void renderIcons();
