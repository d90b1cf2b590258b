import ImageIcon from "lucide-react-native/icons/image";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { View } from "react-native";

import { Chip } from "@/components/ui/chip";
import { ContourBackground } from "@/components/ui/contour-background";
import { ImageFieldStatus } from "@/components/widgets/media/image-field-status";
import { getImageActionLabel, type ImageField } from "@/components/widgets/media/use-image-field";
import { RewardImage } from "@/components/widgets/reward/reward-image";
import { gradients } from "@/shared/theme/tokens";

import type { RewardFormControl } from "./reward-form.schema";

interface RewardImageSectionProps {
  control: RewardFormControl;
  image: ImageField;
}

export function RewardImageSection({ control, image }: RewardImageSectionProps): ReactElement {
  const [condition, topRank] = useWatch({ control, name: ["condition", "topRank"] });
  const preview = {
    imageKey: image.mediaKey,
    topRank: condition === "rank" ? Number(topRank) : null,
  };
  return (
    <View className="gap-2">
      <View className="h-[132px] flex-row items-end justify-between gap-3 overflow-hidden rounded-card pb-2 pl-5 pr-3.5">
        <ContourBackground seed="reward" gradient={gradients.indigo} />
        <View className="pb-2.5">
          <RewardImage reward={preview} size={96} />
        </View>
        <Chip
          label={getImageActionLabel(image)}
          icon={ImageIcon}
          isFrosted
          onPress={image.editImage}
        />
      </View>
      <ImageFieldStatus field={image} />
    </View>
  );
}
