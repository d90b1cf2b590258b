import Bell from "lucide-react-native/icons/bell";
import BellOff from "lucide-react-native/icons/bell-off";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { SwitchRow } from "@/components/ui/list";
import { Notice } from "@/components/ui/notice";
import { useNotificationSettings } from "@/shared/notifications/use-notification-settings";
import { useDevice } from "@/shared/providers/device.provider";

/** A row for a `ListGroup`. While the system permission is missing, a notice follows it. */
export function NotificationsSwitchRow(): ReactElement {
  const { systemSettings } = useDevice();
  const { isEnabled, setEnabled, permission, requestPermission } = useNotificationSettings();
  const isPermissionMissing = permission !== undefined && permission.status !== "granted";

  function handleChange(isOn: boolean): void {
    setEnabled(isOn);
    if (isOn && isPermissionMissing && permission.canAskAgain) void requestPermission();
  }

  return (
    <>
      <SwitchRow
        label="Notifications"
        description="Hunt reminders, rewards and comments"
        icon={Bell}
        isOn={isEnabled}
        onChange={handleChange}
      />
      {isEnabled && isPermissionMissing && (
        <Notice
          tone="warning"
          icon={BellOff}
          message="Your phone isn’t allowing notifications from Waypost, so you’ll only see them in the app."
          className="mx-2 mb-2 rounded-tile"
        >
          <Button
            label={permission.canAskAgain ? "Allow" : "Open Settings"}
            variant="secondary"
            size="small"
            onPress={
              permission.canAskAgain ? requestPermission : () => systemSettings.openAppSettings()
            }
          />
        </Notice>
      )}
    </>
  );
}
