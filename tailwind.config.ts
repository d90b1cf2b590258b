import type { Config } from "tailwindcss";

import { colors, fontFamilies, GUTTER, radii } from "./src/shared/theme/tokens";

function toPixels(values: Record<string, number>): Record<string, string> {
  return Object.fromEntries(Object.entries(values).map(([name, value]) => [name, `${value}px`]));
}

export default {
  content: ["./src/**/*.tsx"],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset's declaration file is not a module
  presets: [require("nativewind/preset")],
  theme: {
    colors: { ...colors, transparent: "transparent", black: "#000000", white: "#FFFFFF" },
    fontFamily: fontFamilies,
    extend: {
      borderRadius: toPixels(radii),
      spacing: toPixels({ gutter: GUTTER }),
    },
  },
} satisfies Config;
