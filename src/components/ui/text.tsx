import { cva, type VariantProps } from "class-variance-authority";
import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import { mergeClasses } from "@/shared/theme/merge-classes";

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
    tone: {
      primary: "text-text",
      secondary: "text-textSecondary",
      accent: "text-accentText",
      success: "text-success",
      warning: "text-warning",
      danger: "text-danger",
    },
  },
  defaultVariants: { variant: "body", tone: "primary" },
});

export type TextProps = NativeTextProps & VariantProps<typeof getTextClasses>;

export function Text({ variant, tone, className, ...props }: TextProps): ReactElement {
  return (
    <NativeText className={mergeClasses(getTextClasses({ variant, tone }), className)} {...props} />
  );
}
