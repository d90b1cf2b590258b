import { extendTailwindMerge } from "tailwind-merge";

import { radii } from "./tokens";

/** Joins Tailwind class names; a later class replaces an earlier one for the same property. */
export const mergeClasses = extendTailwindMerge({
  extend: { theme: { borderRadius: Object.keys(radii), spacing: ["gutter"] } },
});
