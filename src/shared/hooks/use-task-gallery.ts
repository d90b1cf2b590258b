import AsyncStorage from "@react-native-async-storage/async-storage";
import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { createStore } from "zustand";

import type { Task } from "@/shared/api/types";
import { useDevice } from "@/shared/providers/device.provider";
import { useCurrentUser } from "@/shared/providers/user-services.provider";

// Android can destroy the app while the gallery is open. The task is stored first, so that the
// next start can reopen it with the picked image.

interface TaskReference {
  huntId: string;
  taskId: string;
}

const recoveredPhotoStore = createStore<{ taskId: string; uri: string } | null>(() => null);

function useStorageKey(): string {
  return `galleryTask.${useCurrentUser().id}`;
}

/** Returns a function that resolves with the picked image's URI, or null if the user cancels. */
export function usePickTaskPhoto(task: Task): () => Promise<string | null> {
  const { gallery } = useDevice();
  const storageKey = useStorageKey();
  return async () => {
    const reference: TaskReference = { huntId: task.huntId, taskId: task.id };
    await AsyncStorage.setItem(storageKey, JSON.stringify(reference));
    try {
      return await gallery.pickImage();
    } finally {
      await AsyncStorage.removeItem(storageKey);
    }
  };
}

/** Reopens the task whose gallery was open when the app was destroyed. Call it once per session. */
export function useTaskPhotoRecovery(): void {
  const { gallery } = useDevice();
  const navigation = useNavigation();
  const storageKey = useStorageKey();

  useEffect(() => {
    async function recoverPhoto(): Promise<void> {
      const json = await AsyncStorage.getItem(storageKey);
      if (!json) return;
      await AsyncStorage.removeItem(storageKey);
      const uri = await gallery.takePendingImage();
      if (!uri) return;
      const { huntId, taskId } = JSON.parse(json) as TaskReference;
      recoveredPhotoStore.setState({ taskId, uri }, true);
      navigation.navigate("TaskDetail", { huntId, taskId });
    }
    recoverPhoto().catch((error: unknown) => console.error("Failed to recover a photo", error));
  }, [gallery, navigation, storageKey]);
}

/** Returns, once, the URI that `useTaskPhotoRecovery` recovered for `taskId`. */
export function takeRecoveredPhoto(taskId: string): string | null {
  const photo = recoveredPhotoStore.getState();
  if (photo?.taskId !== taskId) return null;
  recoveredPhotoStore.setState(null, true);
  return photo.uri;
}
