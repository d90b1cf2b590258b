import type { Coordinates } from "@/shared/interfaces/location";

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
/** Captures the sign, degrees, minutes, seconds and hemisphere. */
const ANGLE = `([+-]?)(${NUMBER})(?: ?°(?: ?(${NUMBER})'(?: ?(${NUMBER})")?)?)?(?: ?([NSEW]))?`;
const ANGLE_GROUP_COUNT = 5;
const PAIR_PATTERN = new RegExp(`^${ANGLE}(?: ?[,;] ?| )${ANGLE}$`);
/** `38,7` is one number with a decimal comma, not a pair. */
const SINGLE_NUMBER_PATTERN = new RegExp(`^[+-]?${NUMBER}$`);

/** Six decimals resolve about 0.1 m. */
const DECIMAL_COUNT = 6;

function normalizeText(text: string): string {
  return text
    .toUpperCase()
    .replace(/[()]/g, "")
    .replace(/[−–]/g, "-")
    .replace(/[′’]/g, "'")
    .replace(/[″”]/g, '"')
    .replace(/\s+/g, " ")
    .trim();
}

function parseDecimal(text = "0"): number {
  return Number(text.replace(",", "."));
}

/** Returns NaN if the angle names a hemisphere that is not one of `hemispheres`. */
function parseAngle(groups: (string | undefined)[], hemispheres: "NS" | "EW"): number {
  const [sign, degrees, minutes, seconds, hemisphere] = groups;
  if (hemisphere && !hemispheres.includes(hemisphere)) return NaN;
  const angle = parseDecimal(degrees) + parseDecimal(minutes) / 60 + parseDecimal(seconds) / 3600;
  return sign === "-" || hemisphere === "S" || hemisphere === "W" ? -angle : angle;
}

/**
 * Parses a latitude followed by a longitude: `38.7075, -9.1364`, `38,7075 -9,1364` or
 * `38°42'27"N 9°08'11"W`. Returns null if `text` is not such a pair or is out of range.
 */
export function parseCoordinates(text: string): Coordinates | null {
  const normalizedText = normalizeText(text);
  const groups = PAIR_PATTERN.exec(normalizedText)?.slice(1);
  if (!groups || SINGLE_NUMBER_PATTERN.test(normalizedText)) return null;
  const lat = parseAngle(groups.slice(0, ANGLE_GROUP_COUNT), "NS");
  const lng = parseAngle(groups.slice(ANGLE_GROUP_COUNT), "EW");
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}

/** `38.7075, -9.1364` */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  return [lat, lng].map((angle) => Number(angle.toFixed(DECIMAL_COUNT))).join(", ");
}
