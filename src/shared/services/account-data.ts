import AsyncStorage from "@react-native-async-storage/async-storage";
import { Image } from "expo-image";

import { CACHE_STORAGE_KEY } from "@/shared/api/query-persistence";
import type { DeviceServices } from "@/shared/interfaces/device-services";
import { deleteTourImages } from "@/shared/offline/tour-images";
import { type OutboxFiles, OutboxStorage } from "@/shared/outbox/outbox-storage";

/** Counts a user's outbox entries, whether or not the user is signed in. */
export async function countStoredOutboxEntries(
  userId: string,
  files: OutboxFiles,
): Promise<number> {
  const storage = new OutboxStorage(userId, files);
  await storage.restore();
  return storage.getEntries().length;
}

/** Clears every entry that has `userId` in its key. */
async function clearStorage(userId: string): Promise<void> {
  const userKeys = (await AsyncStorage.getAllKeys()).filter((key) => key.includes(userId));
  await AsyncStorage.multiRemove(userKeys);
}

/** Removes a user's outbox with its photos, their tours, caches and reminders from the phone. */
export async function clearAccountData(
  userId: string,
  {
    files,
    fileStore,
    notifications,
  }: Pick<DeviceServices, "files" | "fileStore" | "notifications">,
): Promise<void> {
  await new OutboxStorage(userId, files).remove(() => true);
  await deleteTourImages(userId, files);
  await clearStorage(userId);
  await fileStore.removeItem(CACHE_STORAGE_KEY);
  const reminderIds = await notifications.listScheduledIds();
  await Promise.all(reminderIds.map((reminderId) => notifications.cancel(reminderId)));
  await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
}
