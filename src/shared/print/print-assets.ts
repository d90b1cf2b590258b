import { Asset } from "expo-asset";

import type { MediaClient } from "@/shared/api/media-client";
import type { Hunt } from "@/shared/api/types";
import type { Files } from "@/shared/interfaces/files";
import { fonts } from "@/shared/theme/fonts";
import { fontFamilies } from "@/shared/theme/tokens";

/** Data URIs, because the web view that prints can neither read files nor send the session token. */
export interface PrintAssets {
  displayFontUri?: string;
  bodyFontUri?: string;
  logoUri?: string;
  backgroundUri?: string;
}

/** Omits an asset that fails to load: the document then uses the system font or the gradient. */
export async function loadPrintAssets(
  { logoKey, backgroundKey }: Partial<Pick<Hunt, "logoKey" | "backgroundKey">>,
  media: MediaClient,
  files: Files,
): Promise<PrintAssets> {
  async function loadFont(family: keyof typeof fonts): Promise<string> {
    const { localUri, uri } = await Asset.fromModule(fonts[family]).downloadAsync();
    return `data:font/ttf;base64,${await files.readBase64(localUri ?? uri)}`;
  }

  async function loadImage(mediaKey: string, mimeType: string): Promise<string> {
    const uri = await media.downloadImage(mediaKey, `print-${mediaKey}`);
    return `data:${mimeType};base64,${await files.readBase64(uri)}`;
  }

  const results = await Promise.allSettled([
    loadFont(fontFamilies["display-strong"]),
    loadFont(fontFamilies.body),
    logoKey ? loadImage(logoKey, "image/png") : undefined,
    backgroundKey ? loadImage(backgroundKey, "image/jpeg") : undefined,
  ]);
  const [displayFontUri, bodyFontUri, logoUri, backgroundUri] = results.map((result) =>
    result.status === "fulfilled" ? result.value : undefined,
  );
  return { displayFontUri, bodyFontUri, logoUri, backgroundUri };
}
