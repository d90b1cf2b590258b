import type { IllustrationName } from "@/components/ui/illustrations";
import type { ExportKind } from "@/shared/api/exports.queries";

interface ExportFormat {
  title: string;
  description: string;
  illustration: IllustrationName;
  /** The singular noun of what `itemCount` counts. */
  itemName: string;
  /** Why there is nothing to export. */
  emptyText: string;
  extension: string;
  mimeType: string;
}

export const exportFormats: Record<ExportKind, ExportFormat> = {
  results: {
    title: "Results",
    description: "Everyone’s rank and points, as a spreadsheet.",
    illustration: "trophy",
    itemName: "row",
    emptyText: "Nobody has joined yet",
    extension: "csv",
    mimeType: "text/csv",
  },
  completions: {
    title: "Completions",
    description: "Who did what and when, as a spreadsheet.",
    illustration: "memo",
    itemName: "row",
    emptyText: "No completions yet",
    extension: "csv",
    mimeType: "text/csv",
  },
  photos: {
    title: "Photo album",
    description: "Every photo that isn’t hidden, sorted into folders.",
    illustration: "camera",
    itemName: "photo",
    emptyText: "No photos yet",
    extension: "zip",
    mimeType: "application/zip",
  },
};
