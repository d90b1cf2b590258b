import type { ReactElement } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Illustration } from "@/components/ui/illustration";
import { Text } from "@/components/ui/text";
import { useNotificationSettings } from "@/shared/notifications/use-notification-settings";
import { useUserServices } from "@/shared/providers/user-services.provider";
import { mergeClasses } from "@/shared/theme/merge-classes";

/** Explains notifications before the system asks. It renders nothing once the user has answered. */
export function NotificationPermissionCard({
  className,
}: {
  className?: string;
}): ReactElement | null {
  const { notificationStore } = useUserServices();
  const { isEnabled, permission, requestPermission } = useNotificationSettings();
  const isDismissed = useStore(notificationStore, (state) => state.isPermissionCardDismissed);
  const canAsk = permission?.status !== "granted" && permission?.canAskAgain;
  if (!isEnabled || isDismissed || !canAsk) return null;

  const dismissCard = (): void =>
    void notificationStore.setState({ isPermissionCardDismissed: true });

  return (
    <Card className={mergeClasses("gap-3", className)}>
      <View className="flex-row items-center gap-3">
        <Illustration name="bell" size={48} />
        <View className="flex-1 gap-0.5">
          <Text variant="label">Don’t miss a moment</Text>
          <Text variant="detail" tone="secondary">
            Get a reminder when a hunt starts and before time runs out.
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Notify me"
          size="small"
          className="grow"
          onPress={() => requestPermission().then(dismissCard)}
        />
        <Button
          label="Not now"
          variant="secondary"
          size="small"
          className="grow"
          onPress={dismissCard}
        />
      </View>
    </Card>
  );
}
