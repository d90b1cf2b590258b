import AsyncStorage from "@react-native-async-storage/async-storage";
import { CommonActions, useNavigation, useRoute } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef } from "react";
import { createStore } from "zustand";

import { useDevice } from "@/shared/providers/device.provider";
import { useCurrentUser } from "@/shared/providers/user-services.provider";

import { useIsPreview } from "./use-play-actions";

// Android can destroy the app while a system picker is open. The screen and its draft are stored
// first, so that the next start can reopen them.

interface PickTarget {
  routeName: string;
  params?: object;
  fieldName: string;
}

interface PendingPick {
  target: PickTarget;
  draft: unknown;
}

const recoveredPickStore = createStore<(PendingPick & { imageUri: string | null }) | null>(
  () => null,
);

function useStorageKey(): string {
  return `pendingPick.${useCurrentUser().id}`;
}

type RunPicker<Draft> = <Result>(
  openPicker: () => Promise<Result>,
  draft: Draft,
) => Promise<Result>;

/**
 * Returns a function that runs `openPicker`. If the app is destroyed meanwhile, the screen reopens
 * and `onRecover` receives `draft`. Only the gallery keeps its result, so `imageUri` may be null.
 */
export function useSystemPicker<Draft>(
  fieldName: string,
  onRecover: (imageUri: string | null, draft: Draft) => void,
): RunPicker<Draft> {
  const { name: routeName, params } = useRoute();
  const isPreview = useIsPreview();
  const storageKey = useStorageKey();
  const target: PickTarget = { routeName, params, fieldName };

  const takeRecoveredPick = useEffectEvent(() => {
    const pick = recoveredPickStore.getState();
    if (!pick || JSON.stringify(pick.target) !== JSON.stringify(target)) return;
    recoveredPickStore.setState(null, true);
    onRecover(pick.imageUri, pick.draft as Draft);
  });
  useEffect(() => takeRecoveredPick(), []);

  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  return async (openPicker, draft) => {
    // A preview does not survive a restart, and its route would reopen as the real task.
    if (isPreview) return openPicker();
    const pendingPick: PendingPick = { target, draft };
    await AsyncStorage.setItem(storageKey, JSON.stringify(pendingPick));
    try {
      return await openPicker();
    } finally {
      // If only the activity was destroyed, the document picker still answers the unmounted screen.
      if (isMountedRef.current) await AsyncStorage.removeItem(storageKey);
    }
  };
}

/** Returns a function that opens the gallery and resolves with the image's URI, or null on cancellation. */
export function useGallery<Draft>(
  fieldName: string,
  onRecover: (imageUri: string | null, draft: Draft) => void,
): (draft: Draft) => Promise<string | null> {
  const { gallery } = useDevice();
  const runPicker = useSystemPicker(fieldName, onRecover);
  return (draft) => runPicker(() => gallery.pickImage(), draft);
}

/** Reopens the screen whose picker was open when the app was destroyed. Call it once per session. */
export function usePickRecovery(): void {
  const { gallery } = useDevice();
  const navigation = useNavigation();
  const storageKey = useStorageKey();

  useEffect(() => {
    async function recoverPick(): Promise<void> {
      const json = await AsyncStorage.getItem(storageKey);
      if (!json) return;
      await AsyncStorage.removeItem(storageKey);
      const imageUri = await gallery.takePendingImage();

      const pick = JSON.parse(json) as PendingPick;
      recoveredPickStore.setState({ ...pick, imageUri }, true);
      navigation.dispatch(CommonActions.navigate(pick.target.routeName, pick.target.params));
    }

    recoverPick().catch((error: unknown) => console.error("Failed to recover a pick", error));
  }, [gallery, navigation, storageKey]);
}
