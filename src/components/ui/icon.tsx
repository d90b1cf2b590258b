import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { View } from "react-native";

import { applyOpacity } from "@/shared/theme/tokens";

import { type Tone, usePalette } from "./surface";

/** A lucide icon, imported singly: `import Camera from "lucide-react-native/icons/camera"`. */
export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  size?: number;
  tone?: Tone;
  /** Overrides `tone`. */
  color?: string;
  isFilled?: boolean;
}

/** A decorative icon. The enclosing control carries the accessible label. */
export function Icon({
  icon: Glyph,
  size = 22,
  tone = "primary",
  color,
  isFilled = false,
}: IconProps): ReactElement {
  const palette = usePalette();
  const strokeColor = color ?? palette[tone];
  return (
    <View aria-hidden>
      <Glyph size={size} color={strokeColor} fill={isFilled ? strokeColor : "none"} />
    </View>
  );
}

/** An icon on a 13% tint of its colour. `size` is the tile's edge. */
export function IconTile({
  icon,
  size = 48,
  tone = "accent",
  color,
}: Omit<IconProps, "isFilled">): ReactElement {
  const palette = usePalette();
  const iconColor = color ?? palette[tone];
  return (
    <View
      className="items-center justify-center rounded-tile"
      style={{ width: size, height: size, backgroundColor: applyOpacity(iconColor, 0.13) }}
    >
      <Icon icon={icon} color={iconColor} size={Math.round(size * 0.46)} />
    </View>
  );
}
