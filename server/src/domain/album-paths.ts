import type { ExportedPhoto } from "./exports.js";
import type { Vocabulary } from "./vocabulary.js";

/** At 4 bytes a code point, this leaves room for a suffix within the usual limit of 255 bytes. */
const MAX_NAME_CODE_POINTS = 60;
const FORBIDDEN_CHARACTERS = /[<>:"/\\|?*\p{Control}\p{Bidi_Control}]/gu;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|conin\$|conout\$|(com|lpt)[0-9¹²³]) *(\.|$)/i;
const EXTENSIONS = { jpeg: "jpg", png: "png" };

/** Returns `text` as one path segment that Windows, macOS and Linux accept and do not hide. */
export function sanitizeFileName(text: string): string {
  const codePoints = Array.from(text.normalize("NFC").replace(FORBIDDEN_CHARACTERS, "_"));
  const name = codePoints
    .slice(0, MAX_NAME_CODE_POINTS)
    .join("")
    .replace(/^[.\s]+|[.\s]+$/g, "");
  return name === "" || WINDOWS_DEVICE_NAME.test(name) ? `_${name}` : name;
}

/** Names the photos of one album, so that no two collide on a case-insensitive file system. */
export class AlbumPaths {
  private readonly usedPaths = new Set<string>();

  constructor(private readonly words: Vocabulary) {}

  createPath({ taskNumber, taskTitle, teamName, playerName, format }: ExportedPhoto): string {
    const directory =
      taskTitle === null
        ? `Deleted ${this.words.tasks}`
        : `${String(taskNumber).padStart(2, "0")} ${taskTitle}`;
    const name = teamName === null ? playerName : `${teamName} - ${playerName}`;
    const stem = `${sanitizeFileName(directory)}/${sanitizeFileName(name)}`;

    for (let copyNumber = 1; ; copyNumber++) {
      const path = `${stem}${copyNumber === 1 ? "" : ` (${copyNumber})`}.${EXTENSIONS[format]}`;
      const foldedPath = path.toLowerCase().toUpperCase();
      if (this.usedPaths.has(foldedPath)) continue;
      this.usedPaths.add(foldedPath);
      return path;
    }
  }
}
