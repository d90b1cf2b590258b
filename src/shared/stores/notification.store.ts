import AsyncStorage from "@react-native-async-storage/async-storage";
import { createStore, type Mutate, type StoreApi } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

interface NotificationState {
  /** When false, nothing is displayed or scheduled. The inbox still fills. */
  isEnabled: boolean;
  isPermissionCardDismissed: boolean;
  /** The notifications that must not be displayed again and the scheduled reminders, oldest first. */
  handledIds: string[];
}

export type NotificationStore = Mutate<
  StoreApi<NotificationState>,
  [["zustand/persist", NotificationState]]
>;

/** One user's notification state on this phone. `persist.rehydrate` loads it. */
export function createNotificationStore(userId: string): NotificationStore {
  return createStore<NotificationState>()(
    persist<NotificationState>(
      () => ({ isEnabled: true, isPermissionCardDismissed: false, handledIds: [] }),
      {
        name: `notifications:${userId}`,
        storage: createJSONStorage(() => AsyncStorage),
        skipHydration: true,
      },
    ),
  );
}
