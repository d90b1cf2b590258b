import type { ReactElement } from "react";
import { View } from "react-native";

import { mergeClasses } from "@/shared/theme/merge-classes";
import { applyOpacity, COMPACT_FONT_SCALE_LIMIT } from "@/shared/theme/tokens";

import { Icon, type IconComponent } from "./icon";
import { type Tone, usePalette } from "./surface";
import { Text } from "./text";

interface StatusPillProps {
  label: string;
  tone?: Tone;
  /** Replaces the dot. */
  icon?: IconComponent;
  /** `frosted` is for use over imagery, `tinted` in a row, `plain` under a screen title. */
  variant?: "frosted" | "tinted" | "plain";
  className?: string;
}

export function StatusPill({
  label,
  tone = "primary",
  icon,
  variant = "frosted",
  className,
}: StatusPillProps): ReactElement {
  const color = usePalette()[tone];
  const labelTones = { frosted: "primary", tinted: tone, plain: "secondary" } as const;
  return (
    <View
      className={mergeClasses(
        "max-w-full flex-row items-center gap-1.5 rounded-full",
        variant !== "plain" && "min-h-7 px-3 py-1",
        variant === "frosted" && "bg-black/60",
        className,
      )}
      style={variant === "tinted" && { backgroundColor: applyOpacity(color, 0.13) }}
    >
      {icon ? (
        <Icon icon={icon} tone={tone} size={15} />
      ) : (
        <View className="size-[7px] rounded-full" style={{ backgroundColor: color }} />
      )}
      <Text
        variant="caption"
        tone={labelTones[variant]}
        isTabular
        maxFontSizeMultiplier={variant === "tinted" ? undefined : COMPACT_FONT_SCALE_LIMIT}
        className="shrink text-[13px] leading-[18px]"
      >
        {label}
      </Text>
    </View>
  );
}
