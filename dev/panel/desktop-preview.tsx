import { useFonts } from "expo-font";
import { useEffect, useRef, useState, type ReactElement } from "react";
import { ScrollView, View } from "react-native";

import { Text } from "@/components/ui/text";
import { fonts } from "@/shared/theme/fonts";

import type { DevControls } from "../controls";
import { Panel } from "./panel";

/** The framed page posts this message when its `window.waypostDev` is defined. */
export const CONTROLS_READY_MESSAGE = "waypost-dev:ready";

/** Shows the panel beside the app. The iframe gives the app and its modals a phone-sized window. */
export function DesktopPreview(): ReactElement {
  useFonts(fonts);
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [controls, setControls] = useState<DevControls>();

  useEffect(() => {
    function handleMessage({ data }: MessageEvent): void {
      const frameWindow = frameRef.current?.contentWindow;
      if (data !== CONTROLS_READY_MESSAGE || !frameWindow) return;
      window.waypostDev = frameWindow.waypostDev;
      setControls(frameWindow.waypostDev);
    }

    window.addEventListener("message", handleMessage);
    return () => window.removeEventListener("message", handleMessage);
  }, []);

  return (
    <View className="flex-1 flex-row items-center justify-center gap-9 bg-surfaceRaised p-4">
      <iframe
        ref={frameRef}
        title="Waypost"
        src={location.href}
        className="h-full max-h-[844px] w-[390px] rounded-panel bg-background shadow-2xl"
      />
      <View className="h-full max-h-[844px] w-[380px] overflow-hidden rounded-card bg-background">
        <ScrollView contentContainerClassName="gap-5 p-5">
          <Text role="heading" variant="subheading">
            Developer panel
          </Text>
          {controls && <Panel controls={controls} />}
        </ScrollView>
      </View>
    </View>
  );
}
