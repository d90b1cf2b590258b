import Maximize from "lucide-react-native/icons/maximize";
import { type ReactElement, useState } from "react";
import { Pressable, StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { FullScreenImage } from "@/components/widgets/media/full-screen-image";
import { MediaImage } from "@/components/widgets/media/media-image";
import { capitalizeText } from "@/shared/domain/vocabulary";
import { useVocabulary } from "@/shared/providers/vocabulary.provider";

const OPEN_LABEL = "View image full screen";

interface TaskImageProps {
  imageKey: string;
}

function TaskImageViewer({
  imageKey,
  onClose,
}: TaskImageProps & { onClose: () => void }): ReactElement {
  const words = useVocabulary();
  const [aspectRatio, setAspectRatio] = useState(1);
  return (
    <FullScreenImage
      label={`${capitalizeText(words.task)} image`}
      aspectRatio={aspectRatio}
      onClose={onClose}
    >
      <MediaImage
        mediaKey={imageKey}
        size="full"
        contentFit="contain"
        allowDownscaling={false}
        onLoad={({ source }) => setAspectRatio(source.width / source.height)}
        style={StyleSheet.absoluteFill}
      />
    </FullScreenImage>
  );
}

/** The header button over a task's image. */
export function TaskImageButton({ imageKey }: TaskImageProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={Maximize}
        label={OPEN_LABEL}
        variant="frosted"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <TaskImageViewer imageKey={imageKey} onClose={() => setIsOpen(false)} />}
    </>
  );
}

/** The image inside the panel, for a task whose map or scanner takes the area above it. */
export function TaskImageRow({ imageKey }: TaskImageProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label={OPEN_LABEL}
        onPress={() => setIsOpen(true)}
        className="flex-row items-center gap-3 rounded-row bg-surfaceInverseRaised p-2 pr-4 active:opacity-70"
      >
        <View className="h-14 w-20 overflow-hidden rounded-tile bg-black/10">
          <MediaImage mediaKey={imageKey} size="full" style={StyleSheet.absoluteFill} />
        </View>
        <Text variant="bodyStrong" className="flex-1">
          View image
        </Text>
        <Icon icon={Maximize} tone="secondary" size={18} />
      </Pressable>
      {isOpen && <TaskImageViewer imageKey={imageKey} onClose={() => setIsOpen(false)} />}
    </>
  );
}
