/** Design tokens. Tailwind classes and style props both read their values from this module. */

export const colors = {
  background: "#111111",
  surface: "#222222",
  surfaceRaised: "#2C2C2C",
  accent: "#975DFF",
  accentFill: "#8A4BF5",
  accentText: "#B18AFF",
  text: "#FFFFFF",
  textSecondary: "#B6B6B6",
  outline: "#676767",
  success: "#5FDD9D",
  warning: "#FFC566",
  danger: "#FF5D60",
  surfaceInverse: "#FFFFFF",
  surfaceInverseRaised: "#F2F2F2",
  outlineInverse: "#8A8A8A",
  textInverse: "#111111",
  textInverseSecondary: "#555555",
  accentInverse: "#7437E0",
  successInverse: "#13753F",
  warningInverse: "#8A5A00",
  dangerInverse: "#C9252B",
  taskPhoto: "#FF8FB8",
  taskQuestion: "#B18AFF",
  taskQr: "#7DC4FF",
  taskGps: "#FFC566",
  taskInfo: "#6FE0D0",
  gold: "#FFC566",
  silver: "#CDD3DC",
  bronze: "#E0925A",
} as const;

export type Gradient = readonly [start: string, end: string];

export const gradients = {
  violet: ["#5B2BD1", "#E5609B"],
  teal: ["#11707C", "#52C79A"],
  amber: ["#B8441F", "#F2B04A"],
  blue: ["#1F3FA8", "#6FA8FF"],
  berry: ["#7D1A6E", "#FF8A7A"],
  indigo: ["#2F2A7A", "#975DFF"],
} as const satisfies Record<string, Gradient>;

/** Appends an alpha channel to a `#RRGGBB` colour. `opacity` is between 0 and 1. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return `${color}${alpha.toString(16).padStart(2, "0")}`;
}

/** One family per weight: Android selects the system font for a weight that a family lacks. */
export const fontFamilies = {
  display: "Unbounded_500Medium",
  "display-strong": "Unbounded_600SemiBold",
  body: "Onest_400Regular",
  "body-strong": "Onest_500Medium",
} as const;

export const radii = { tile: 16, row: 20, card: 30, panel: 40 } as const;

export const GUTTER = 20;

export const TRANSITION_DURATION_MS = 280;

/** Font scale limit for text in a fixed-size control, such as a tab or a code box. */
export const COMPACT_FONT_SCALE_LIMIT = 1.3;
