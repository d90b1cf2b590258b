import { Type } from "typebox";

const ExportSize = Type.Object(
  { itemCount: Type.Integer(), estimatedBytes: Type.Integer() },
  { title: "ExportSize" },
);

export const ExportSizes = Type.Object(
  { results: ExportSize, completions: ExportSize, photos: ExportSize },
  { title: "ExportSizes" },
);
