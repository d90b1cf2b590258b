import { MEDIA_PATH } from "../../src/gateways/pages/display/protocol.js";
import { getElement } from "./dom.js";

const DOWNLOAD_TIMEOUT_MS = 30_000;

export function getMediaPath(key: string): string {
  return `${MEDIA_PATH}/${key}`;
}

/** Resolves with an object URL that the caller revokes, or with undefined on any failure. */
export async function downloadImage(token: string, path: string): Promise<string | undefined> {
  try {
    const response = await fetch(path, {
      headers: { authorization: `Bearer ${token}` },
      signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS),
    });
    return response.ok ? URL.createObjectURL(await response.blob()) : undefined;
  } catch {
    return undefined;
  }
}

/** Shows the image at `path` in an `img` element. After a failure, the next call tries again. */
export async function showImage(token: string, id: string, path: string | null): Promise<void> {
  const image = getElement(id) as HTMLImageElement;
  if (image.dataset.path === (path ?? "")) return;
  image.dataset.path = path ?? "";
  image.hidden = true;
  URL.revokeObjectURL(image.src);
  if (path === null) return;

  const url = await downloadImage(token, path);
  if (image.dataset.path !== path) {
    if (url) URL.revokeObjectURL(url);
  } else if (url) {
    image.src = url;
    image.hidden = false;
  } else {
    delete image.dataset.path;
  }
}
