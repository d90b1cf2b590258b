import { cva, type VariantProps } from "class-variance-authority";
import type { ReactElement } from "react";
import { PixelRatio, Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import { mergeClasses } from "@/shared/theme/merge-classes";
import { COMPACT_FONT_SCALE_LIMIT } from "@/shared/theme/tokens";

import { type Tone, useIsInverse } from "./surface";

const getTextClasses = cva("", {
  variants: {
    variant: {
      hero: "font-display-strong text-[60px] leading-[72px]",
      display: "font-display-strong text-[30px] leading-[38px]",
      title: "font-display text-[24px] leading-[31px]",
      heading: "font-display text-[20px] leading-[26px]",
      subheading: "font-display text-[18px] leading-[24px]",
      label: "font-display text-[14px] leading-[20px]",
      body: "font-body text-[16px] leading-[23px]",
      bodyStrong: "font-body-strong text-[16px] leading-[22px]",
      detail: "font-body text-[14px] leading-[20px]",
      detailStrong: "font-body-strong text-[14px] leading-[20px]",
      caption: "font-body-strong text-[12px] leading-[16px]",
    },
  },
});

const toneClasses: Record<Tone, { dark: string; inverse: string }> = {
  primary: { dark: "text-text", inverse: "text-textInverse" },
  secondary: { dark: "text-textSecondary", inverse: "text-textInverseSecondary" },
  accent: { dark: "text-accentText", inverse: "text-accentInverse" },
  success: { dark: "text-success", inverse: "text-successInverse" },
  warning: { dark: "text-warning", inverse: "text-warningInverse" },
  danger: { dark: "text-danger", inverse: "text-dangerInverse" },
};

/** The display typeface is wide: at twice their size, titles would break in the middle of a word. */
const fontScaleLimits: Partial<Record<NonNullable<TextProps["variant"]>, number>> = {
  hero: COMPACT_FONT_SCALE_LIMIT,
  display: COMPACT_FONT_SCALE_LIMIT,
  title: COMPACT_FONT_SCALE_LIMIT,
  heading: 1.5,
  subheading: 1.6,
  label: 1.7,
};

export interface TextProps extends NativeTextProps, VariantProps<typeof getTextClasses> {
  tone?: Tone;
  /** Gives all digits one width, for scores and countdowns. */
  isTabular?: boolean;
}

/** Scaled text gets more lines, so that it is truncated at about the same word. */
function scaleLineCount(lineCount: number, maxFontScale: number): number {
  return lineCount * Math.max(1, Math.round(Math.min(PixelRatio.getFontScale(), maxFontScale)));
}

export function Text({
  variant = "body",
  tone = "primary",
  isTabular = false,
  maxFontSizeMultiplier,
  numberOfLines,
  className,
  style,
  ...props
}: TextProps): ReactElement {
  const toneClass = toneClasses[tone][useIsInverse() ? "inverse" : "dark"];
  const maxFontScale = maxFontSizeMultiplier ?? fontScaleLimits[variant ?? "body"] ?? 2;
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      numberOfLines={numberOfLines && scaleLineCount(numberOfLines, maxFontScale)}
      className={mergeClasses(getTextClasses({ variant }), toneClass, className)}
      style={[isTabular && { fontVariant: ["tabular-nums"] }, style]}
      {...props}
    />
  );
}
