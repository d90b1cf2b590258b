import LocateOff from "lucide-react-native/icons/locate-off";
import MapPin from "lucide-react-native/icons/map-pin";
import type { ReactElement } from "react";

import { Notice } from "@/components/ui/notice";
import { PermissionNotice } from "@/components/widgets/permission/permission-notice";
import type { PermissionControl } from "@/shared/hooks/use-permission";
import type { PositionState } from "@/shared/hooks/use-position";

export interface UserLocation {
  access: PermissionControl;
  state: PositionState;
}

/** Says why the user's position is unknown and how to change that. Renders nothing otherwise. */
export function LocationNotice({ access, state }: UserLocation): ReactElement {
  if (state.status === "servicesOff") {
    return (
      <Notice
        tone="warning"
        icon={LocateOff}
        message="Switch on location services to see distances."
      />
    );
  }
  return (
    <PermissionNotice
      {...access}
      icon={MapPin}
      title="See where you are"
      message="Your location is used only while this screen is open."
      allowLabel="Allow location"
    />
  );
}
