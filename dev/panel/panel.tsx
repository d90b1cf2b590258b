import { useState, useSyncExternalStore, type ReactElement } from "react";
import { View } from "react-native";

import type { DevControls } from "../controls";
import { DEFAULT_POSITION } from "../fakes/device-store";
import { LocationForm } from "./location-form";
import { OutputSection } from "./output-section";
import { PanelButton, PanelInput, PanelOptions, PanelSection } from "./panel-fields";
import { PushSection } from "./push-section";
import { UserSection } from "./user-section";

const ON_OFF_OPTIONS = { On: true, Off: false };
const PERMISSION_OPTIONS = {
  Allow: "granted",
  Ask: "undetermined",
  Deny: "denied",
  Block: "blocked",
} as const;

export function Panel({ controls }: { controls: DevControls }): ReactElement {
  const state = useSyncExternalStore(controls.subscribe, controls.getState);
  const [qrPayload, setQrPayload] = useState("");
  const position = state.position ?? DEFAULT_POSITION;

  function setHasMapsKey(hasMapsKey: boolean): void {
    controls.setHasMapsKey(hasMapsKey);
    // The key is part of a build, so the app does not watch it.
    controls.restartApp();
  }

  return (
    <>
      <UserSection
        onSelect={(login) => controls.signIn(login.deviceCredential, login.displayName)}
      />
      <PanelSection title="Sensors">
        <LocationForm
          key={JSON.stringify(position)}
          initialPosition={position}
          onSubmit={controls.setLocation}
        />
        <View className="flex-row items-end gap-1">
          <PanelInput
            label="QR payload, for the open scanner"
            value={qrPayload}
            onChange={setQrPayload}
          />
          <PanelButton label="Scan" onPress={() => controls.scanCode(qrPayload)} />
        </View>
      </PanelSection>
      <PanelSection title="Device">
        <PanelOptions
          label="Network"
          options={{ Online: false, Offline: true }}
          value={state.isOffline}
          onChange={controls.setOffline}
        />
        <PanelOptions
          label="Location services"
          options={ON_OFF_OPTIONS}
          value={state.areLocationServicesEnabled}
          onChange={controls.setLocationServicesEnabled}
        />
        <PanelOptions
          label="Maps key"
          options={ON_OFF_OPTIONS}
          value={state.hasMapsKey}
          onChange={setHasMapsKey}
        />
        <PanelOptions
          label="Share sheet"
          options={{ iOS: true, Android: false }}
          value={state.canShareImageCaption}
          onChange={controls.setCanShareImageCaption}
        />
      </PanelSection>
      <PanelSection title="Permissions">
        <PanelOptions
          label="Camera"
          options={PERMISSION_OPTIONS}
          value={state.permissions.camera}
          onChange={(setting) => controls.setPermission("camera", setting)}
        />
        <PanelOptions
          label="Location"
          options={{ ...PERMISSION_OPTIONS, Approximate: "approximate" } as const}
          value={state.permissions.location}
          onChange={(setting) => controls.setPermission("location", setting)}
        />
        <PanelOptions
          label="Notifications"
          options={PERMISSION_OPTIONS}
          value={state.permissions.notifications}
          onChange={(setting) => controls.setPermission("notifications", setting)}
        />
      </PanelSection>
      <PushSection onSend={controls.sendSampleNotification} />
      <OutputSection state={state} onNotificationPress={controls.pressNotification} />
    </>
  );
}
