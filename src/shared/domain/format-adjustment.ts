import { formatNumber } from "./format-number";

/** `+20 bonus` or `−20 penalty`, for an `adjustment` other than 0. */
export function formatAdjustment(adjustment: number): string {
  const points = formatNumber(Math.abs(adjustment));
  return adjustment > 0 ? `+${points} bonus` : `−${points} penalty`;
}
