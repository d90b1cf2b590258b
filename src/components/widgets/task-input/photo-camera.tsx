import { useIsFocused, usePreventRemove } from "@react-navigation/native";
import Images from "lucide-react-native/icons/images";
import SwitchCamera from "lucide-react-native/icons/switch-camera";
import { type ReactElement, useRef, useState } from "react";
import { ActivityIndicator, Pressable, StyleSheet, View } from "react-native";

import { IconButton } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/screen";
import { MediaFrame } from "@/components/ui/task-frame";
import type { CameraFacing, CameraHandle } from "@/shared/interfaces/camera";
import { useDevice } from "@/shared/providers/device.provider";
import { colors } from "@/shared/theme/tokens";

interface PhotoCameraProps {
  title: string;
  /** True while a photo is being captured or resized. */
  isBusy: boolean;
  /** Receives the function that takes the photo and resolves with its URI. */
  onCapture: (capturePhoto: () => Promise<string>) => void;
  onOpenGallery: () => void;
  onError: () => void;
  onClose: () => void;
}

export function PhotoCamera({
  title,
  isBusy,
  onCapture,
  onOpenGallery,
  onError,
  onClose,
}: PhotoCameraProps): ReactElement {
  const { camera, haptics } = useDevice();
  const isFocused = useIsFocused();
  const cameraRef = useRef<CameraHandle>(null);
  const [facing, setFacing] = useState<CameraFacing>("back");
  const [isReady, setIsReady] = useState(false);

  // Android's back button and the back gesture close the camera, not the task.
  usePreventRemove(isFocused, onClose);

  function pressShutter(): void {
    if (!cameraRef.current) return;
    haptics.playLightImpact();
    onCapture(cameraRef.current.capturePhoto);
  }

  return (
    <Screen
      layout="fill"
      title={title}
      left={{ type: "close", onPress: onClose }}
      contentClassName="px-2"
      footer={
        <View className="flex-row items-center justify-between px-5 py-3">
          <IconButton
            icon={Images}
            label="Choose from gallery"
            isDisabled={isBusy}
            onPress={onOpenGallery}
          />
          <Pressable
            role="button"
            aria-label="Take photo"
            disabled={!isReady || isBusy}
            onPress={pressShutter}
            className="size-[84px] rounded-full border-[3px] border-white p-1 active:opacity-70"
          >
            <View className="flex-1 items-center justify-center rounded-full bg-accentFill">
              {isBusy && <ActivityIndicator aria-hidden color={colors.text} />}
            </View>
          </Pressable>
          <IconButton
            icon={SwitchCamera}
            label="Switch camera"
            isDisabled={isBusy}
            onPress={() => setFacing(facing === "back" ? "front" : "back")}
          />
        </View>
      }
    >
      <MediaFrame>
        {isFocused && (
          <camera.Preview
            ref={cameraRef}
            facing={facing}
            onReady={() => setIsReady(true)}
            onError={onError}
            style={StyleSheet.absoluteFill}
          />
        )}
      </MediaFrame>
    </Screen>
  );
}
