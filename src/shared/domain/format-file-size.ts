import { formatNumber } from "./format-number";

/** `12 KB`, `84 MB` or `1.2 GB`, in the decimal units that phones show. */
export function formatFileSize(byteCount: number): string {
  if (byteCount >= 1e9) return `${formatNumber(Math.round(byteCount / 1e8) / 10)} GB`;
  if (byteCount >= 1e6) return `${formatNumber(Math.round(byteCount / 1e6))} MB`;
  return `${formatNumber(Math.ceil(byteCount / 1e3))} KB`;
}
