import type { ReactElement } from "react";
import { View } from "react-native";

import { ContourBackground } from "@/components/ui/contour-background";
import { gradients } from "@/shared/theme/tokens";

export function ProfileBackground(): ReactElement {
  return (
    <View className="absolute inset-x-0 top-0 h-[300px]">
      <ContourBackground seed="profile" gradient={gradients.violet} hasFade />
    </View>
  );
}
