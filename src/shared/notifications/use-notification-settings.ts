import { useQuery } from "@tanstack/react-query";
import { useStore } from "zustand";

import type { Permission } from "@/shared/interfaces/permission";
import { useDevice } from "@/shared/providers/device.provider";
import { useUserServices } from "@/shared/providers/user-services.provider";

const PERMISSION_QUERY_KEY = ["notificationPermission"];

interface NotificationSettings {
  isEnabled: boolean;
  setEnabled: (isEnabled: boolean) => void;
  /** The system permission. Undefined until it has been read. */
  permission: Permission | undefined;
  requestPermission: () => Promise<void>;
}

export function useNotificationSettings(): NotificationSettings {
  const { notifications } = useDevice();
  const { notificationStore, queryClient } = useUserServices();
  // As a query, the permission is shared by all screens and read again in the foreground.
  const { data: permission } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => notifications.getPermission(),
    staleTime: 0,
    meta: { persistence: "none" },
  });

  return {
    isEnabled: useStore(notificationStore, (state) => state.isEnabled),
    setEnabled: (isEnabled) => notificationStore.setState({ isEnabled }),
    permission,
    async requestPermission() {
      queryClient.setQueryData(PERMISSION_QUERY_KEY, await notifications.requestPermission());
    },
  };
}
