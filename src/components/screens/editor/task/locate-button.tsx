import LocateFixed from "lucide-react-native/icons/locate-fixed";
import { type ReactElement, useState } from "react";

import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { SECOND_MS } from "@/shared/domain/duration";
import type { Coordinates, Location, Position } from "@/shared/interfaces/location";
import type { SystemSettings } from "@/shared/interfaces/system-settings";
import { useDevice } from "@/shared/providers/device.provider";

const POSITION_TIMEOUT_MS = 15 * SECOND_MS;

type LocationFailure = "denied" | "approximate" | "servicesOff" | "timeout";

interface FailureNotice {
  title: string;
  message: string;
  settingsMethod?: keyof SystemSettings;
}

const failureNotices: Record<LocationFailure, FailureNotice> = {
  denied: {
    title: "Location access is off",
    message: "Allow it to put the point where you stand, or enter coordinates below.",
    settingsMethod: "openAppSettings",
  },
  approximate: {
    title: "Your location is only approximate",
    message: "Allow precise location, or enter coordinates below.",
    settingsMethod: "openAppSettings",
  },
  servicesOff: {
    title: "Location services are off",
    message: "Turn them on and try again, or enter coordinates below.",
    settingsMethod: "openLocationSettings",
  },
  timeout: {
    title: "We couldn’t find you",
    message: "Try again under open sky, or enter coordinates below.",
  },
};

async function findPosition(location: Location): Promise<Position | LocationFailure> {
  if (!(await location.areServicesEnabled())) return "servicesOff";
  const permission = await location.requestPermission();
  if (permission.status !== "granted") return "denied";
  if (permission.isApproximate) return "approximate";
  return location.getCurrentPosition(POSITION_TIMEOUT_MS);
}

export function LocateButton({
  onLocate,
}: {
  onLocate: (point: Coordinates) => void;
}): ReactElement {
  const { location, systemSettings } = useDevice();
  const [notice, setNotice] = useState<FailureNotice | null>(null);
  const settingsMethod = notice?.settingsMethod;

  async function locateUser(): Promise<void> {
    setNotice(null);
    const result = await findPosition(location).catch((): LocationFailure => "timeout");
    if (typeof result === "string") setNotice(failureNotices[result]);
    else onLocate(result);
  }

  return (
    <>
      <Button
        label="Use my location"
        icon={LocateFixed}
        variant="secondary"
        size="small"
        onPress={locateUser}
      />
      {notice && (
        <Notice tone="warning" title={notice.title} message={notice.message}>
          {settingsMethod && (
            <Button
              label="Open Settings"
              variant="secondary"
              size="small"
              onPress={() => systemSettings[settingsMethod]()}
            />
          )}
        </Notice>
      )}
    </>
  );
}
