import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import type { IconComponent } from "@/components/ui/icon";
import { Notice } from "@/components/ui/notice";
import type { PermissionControl } from "@/shared/hooks/use-permission";
import { useDevice } from "@/shared/providers/device.provider";

interface PermissionNoticeProps extends PermissionControl {
  icon: IconComponent;
  title: string;
  /** Why the task needs the permission. */
  message: string;
  allowLabel: string;
}

/** Explains a missing permission, and offers the prompt or, after a denial, the system settings. */
export function PermissionNotice({
  permission,
  requestPermission,
  allowLabel,
  ...content
}: PermissionNoticeProps): ReactElement | null {
  const { systemSettings } = useDevice();
  if (!permission || permission.status === "granted") return null;
  const isDenied = permission.status === "denied";
  return (
    <Notice tone={isDenied ? "warning" : "info"} {...content}>
      {permission.canAskAgain && (
        <Button label={allowLabel} size="small" onPress={requestPermission} />
      )}
      {isDenied && (
        <Button
          label="Open Settings"
          size="small"
          variant="secondary"
          onPress={systemSettings.openAppSettings}
        />
      )}
    </Notice>
  );
}
