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
} as const;

export type ColorName = keyof typeof colors;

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
