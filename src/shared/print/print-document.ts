import type { Hunt, Task } from "@/shared/api/types";
import { selectGradient } from "@/shared/theme/seed";

import { escapeHtml } from "./markup";
import { type PosterInvitation, renderPoster } from "./poster";
import type { PrintAssets } from "./print-assets";
import { renderStyles } from "./print-styles";
import { renderTaskSheets } from "./task-sheets";

interface PrintContent {
  hunt: Hunt;
  tasks: Task[];
  /** Without one, the document has no poster. */
  invitation: PosterInvitation | undefined;
  assets: PrintAssets;
}

/** Resolves with self-contained HTML: the join poster, then the QR tasks' cards. */
export async function renderPrintDocument({
  hunt,
  tasks,
  invitation,
  assets,
}: PrintContent): Promise<string> {
  return `<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8">
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <title>${escapeHtml(hunt.title)}</title>
        <style>${renderStyles(selectGradient(hunt.id), assets)}</style>
      </head>
      <body>
        ${invitation ? await renderPoster(hunt, invitation, assets) : ""}
        ${await renderTaskSheets(hunt, tasks)}
      </body>
    </html>`;
}
