import ImageIcon from "lucide-react-native/icons/image";
import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { Chip } from "@/components/ui/chip";
import { Icon } from "@/components/ui/icon";
import { HuntCover } from "@/components/widgets/hunt/hunt-cover";
import { HuntLogo } from "@/components/widgets/hunt/hunt-logo";
import { ImageFieldStatus } from "@/components/widgets/media/image-field-status";
import { getImageActionLabel, type ImageField } from "@/components/widgets/media/use-image-field";

/** Selects the gradient and the landmark of a hunt that has no id yet. */
const NEW_HUNT_SEED = "new hunt";

interface BrandingSectionProps {
  huntId?: string;
  logo: ImageField;
  background: ImageField;
  isDisabled: boolean;
}

export function BrandingSection({
  huntId: id = NEW_HUNT_SEED,
  logo,
  background,
  isDisabled,
}: BrandingSectionProps): ReactElement {
  return (
    <View className="gap-2">
      <View className="h-[132px] flex-row items-end justify-between gap-3 overflow-hidden rounded-card px-3.5 pb-2">
        <HuntCover hunt={{ id, backgroundKey: background.mediaKey }} />
        <Pressable
          role="button"
          aria-label={getImageActionLabel(logo)}
          disabled={isDisabled}
          onPress={logo.editImage}
          className="mb-1.5 active:opacity-80"
        >
          <HuntLogo hunt={{ id, logoKey: logo.mediaKey }} size={60} />
          {!isDisabled && (
            <View className="absolute -right-2 -top-2 size-6 items-center justify-center rounded-full bg-background">
              <Icon icon={logo.mediaKey ? Pencil : Plus} size={13} />
            </View>
          )}
        </Pressable>
        {!isDisabled && (
          <Chip
            label="Background"
            accessibilityLabel={getImageActionLabel(background)}
            icon={ImageIcon}
            isFrosted
            onPress={background.editImage}
          />
        )}
      </View>
      <ImageFieldStatus field={logo} />
      <ImageFieldStatus field={background} />
    </View>
  );
}
