import AsyncStorage from "@react-native-async-storage/async-storage";
import { CommonActions, useNavigation, useRoute } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { createStore } from "zustand";

import { useDevice } from "@/shared/providers/device.provider";
import { useCurrentUser } from "@/shared/providers/user-services.provider";

import { useIsPreview } from "./use-play-actions";

// Android can destroy the app while the gallery is open. The screen and its draft are stored
// first, so that the next start can reopen them with the picked image.

interface PickTarget {
  routeName: string;
  params?: object;
  fieldName: string;
}

interface PendingPick {
  target: PickTarget;
  draft: unknown;
}

const recoveredPickStore = createStore<(PendingPick & { uri: string }) | null>(() => null);

function useStorageKey(): string {
  return `pendingPick.${useCurrentUser().id}`;
}

/**
 * Returns a function that opens the gallery and resolves with the image's URI, or null if the user
 * cancels. If the app is destroyed meanwhile, `onRecover` receives the URI and `draft` afterwards.
 */
export function useGallery<Draft>(
  fieldName: string,
  onRecover: (uri: string, draft: Draft) => void,
): (draft: Draft) => Promise<string | null> {
  const { gallery } = useDevice();
  const { name: routeName, params } = useRoute();
  const isPreview = useIsPreview();
  const storageKey = useStorageKey();
  const target: PickTarget = { routeName, params, fieldName };

  const takeRecoveredPick = useEffectEvent(() => {
    const pick = recoveredPickStore.getState();
    if (!pick || JSON.stringify(pick.target) !== JSON.stringify(target)) return;
    recoveredPickStore.setState(null, true);
    onRecover(pick.uri, pick.draft as Draft);
  });
  useEffect(() => takeRecoveredPick(), []);

  return async (draft) => {
    // A preview does not survive a restart, and its route would reopen as the real task.
    if (isPreview) return gallery.pickImage();
    const pendingPick: PendingPick = { target, draft };
    await AsyncStorage.setItem(storageKey, JSON.stringify(pendingPick));
    try {
      return await gallery.pickImage();
    } finally {
      await AsyncStorage.removeItem(storageKey);
    }
  };
}

/** Reopens the screen whose gallery was open when the app was destroyed. Call it once per session. */
export function useGalleryRecovery(): void {
  const { gallery } = useDevice();
  const navigation = useNavigation();
  const storageKey = useStorageKey();

  useEffect(() => {
    async function recoverPick(): Promise<void> {
      const json = await AsyncStorage.getItem(storageKey);
      if (!json) return;
      await AsyncStorage.removeItem(storageKey);
      const uri = await gallery.takePendingImage();
      if (!uri) return;

      const pick = JSON.parse(json) as PendingPick;
      recoveredPickStore.setState({ ...pick, uri }, true);
      navigation.dispatch(CommonActions.navigate(pick.target.routeName, pick.target.params));
    }

    recoverPick().catch((error: unknown) => console.error("Failed to recover an image", error));
  }, [gallery, navigation, storageKey]);
}
