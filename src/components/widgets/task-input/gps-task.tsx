import LocateFixed from "lucide-react-native/icons/locate-fixed";
import LocateOff from "lucide-react-native/icons/locate-off";
import MapPin from "lucide-react-native/icons/map-pin";
import { type ReactElement, useEffect, useRef } from "react";

import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { Notice } from "@/components/ui/notice";
import { PermissionNotice } from "@/components/widgets/permission/permission-notice";
import { TaskMap } from "@/components/widgets/task/task-map";
import { getCheckInTarget, measureCheckIn } from "@/shared/domain/check-in";
import { getVocabulary } from "@/shared/domain/vocabulary";
import { usePermission } from "@/shared/hooks/use-permission";
import { usePosition } from "@/shared/hooks/use-position";
import type { MapHandle } from "@/shared/interfaces/maps";
import { useDevice } from "@/shared/providers/device.provider";

import { AttemptNotice } from "./attempt-notice";
import { DistanceCard } from "./distance-card";
import type { TaskInputProps } from "./task-input";
import { TaskInputPanel } from "./task-input-panel";

export function GpsTask({ hunt, task, state, submission }: TaskInputProps): ReactElement {
  const words = getVocabulary(hunt);
  const { location, maps } = useDevice();
  const locationAccess = usePermission(location);
  const isGranted = locationAccess.permission?.status === "granted";
  const positionState = usePosition(isGranted);
  const mapRef = useRef<MapHandle>(null);

  const target = getCheckInTarget(task);
  const position = positionState.status === "found" ? positionState.position : null;
  const measurement = position && measureCheckIn(target, position);
  const isInRange = measurement?.isInRange ?? false;
  const isImprecise = locationAccess.permission?.isApproximate || measurement?.isImprecise;
  const areServicesOff = positionState.status === "servicesOff";
  const hasPosition = position !== null;

  useEffect(() => {
    if (hasPosition) mapRef.current?.fitToContent();
  }, [hasPosition]);

  async function checkIn(): Promise<void> {
    if (!position) return;
    const { lat, lng, accuracyM, isMocked } = position;
    await submission.submit({ lat, lng, accuracyM, isLocationMocked: isMocked });
  }

  return (
    <TaskInputPanel
      hunt={hunt}
      submission={submission}
      task={task}
      isMediaInteractive={maps.isAvailable}
      isMediaEssential={maps.isAvailable && hasPosition && !isImprecise}
      media={<TaskMap ref={mapRef} hunt={hunt} task={task} userPosition={position} />}
      headerRight={
        maps.isAvailable && (
          <IconButton
            icon={LocateFixed}
            label="Recentre map"
            variant="frosted"
            onPress={() => mapRef.current?.fitToContent()}
          />
        )
      }
      footer={<Button label="Check In" isDisabled={!isInRange} onPress={checkIn} />}
    >
      <PermissionNotice
        {...locationAccess}
        icon={MapPin}
        title="Checking in needs your location"
        message={`Waypost uses it to see that you’ve reached this spot, and only while this ${words.task} is open.`}
        allowLabel="Allow location"
      />
      {areServicesOff && <ServicesOffNotice />}
      {isGranted && !areServicesOff && (
        <DistanceCard measurement={measurement} radiusM={target.radiusM} />
      )}
      {isImprecise && !isInRange && !areServicesOff && <PreciseLocationNotice />}
      <AttemptNotice state={state} errorMessage={submission.errorMessage} />
    </TaskInputPanel>
  );
}

function ServicesOffNotice(): ReactElement {
  const { systemSettings } = useDevice();
  return (
    <Notice
      tone="warning"
      icon={LocateOff}
      title="Location is switched off"
      message="Turn on your phone’s location services to check in."
    >
      <Button label="Open Settings" size="small" onPress={systemSettings.openLocationSettings} />
    </Notice>
  );
}

function PreciseLocationNotice(): ReactElement {
  const { systemSettings } = useDevice();
  return (
    <Notice
      tone="warning"
      title="Your location is approximate"
      message="Turn on precise location for Waypost. If it’s already on, step into the open."
    >
      <Button
        label="Open Settings"
        size="small"
        variant="secondary"
        onPress={systemSettings.openAppSettings}
      />
    </Notice>
  );
}
