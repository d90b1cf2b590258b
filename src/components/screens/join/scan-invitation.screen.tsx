import CameraIcon from "lucide-react-native/icons/camera";
import Keyboard from "lucide-react-native/icons/keyboard";
import { type ReactElement, useState } from "react";

import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { TaskFrame } from "@/components/ui/task-frame";
import { Text } from "@/components/ui/text";
import { PermissionNotice } from "@/components/widgets/permission/permission-notice";
import { ScannerView } from "@/components/widgets/scanner/scanner-view";
import { TaskArtwork } from "@/components/widgets/task/task-artwork";
import { findLinkedJoinCode } from "@/shared/domain/invitation";
import { isTaskPayload } from "@/shared/domain/qr-payload";
import { useBackButton } from "@/shared/hooks/use-header-buttons";
import { usePermission } from "@/shared/hooks/use-permission";
import type { RootScreenProps } from "@/shared/interfaces/routes";
import { useDevice } from "@/shared/providers/device.provider";

/** No hunt is known yet, so the artwork has a fixed gradient. */
const DEFAULT_COVER = { id: "invitation", backgroundKey: null };

const PROBLEMS = {
  taskCode: {
    title: "That’s a task code",
    message: "Join first with your organizer’s invitation, then scan this code from its task.",
  },
  otherCode: {
    title: "That’s not a Waypost invitation",
    message: "Try another QR code, or type the 6-character code.",
  },
  cameraFailed: { title: "The camera didn’t start", message: "Type the code instead." },
};

export function ScanInvitationScreen({
  navigation,
}: RootScreenProps<"ScanInvitation">): ReactElement {
  const { camera, haptics } = useDevice();
  const cameraAccess = usePermission(camera);
  const backButton = useBackButton();
  const [problem, setProblem] = useState<keyof typeof PROBLEMS | null>(null);
  const { permission } = cameraAccess;
  const isCameraUnavailable =
    problem === "cameraFailed" || (permission !== null && permission.status !== "granted");

  function handleScan(payload: string): void {
    const code = findLinkedJoinCode(payload);
    if (code) {
      haptics.playLightImpact();
      navigation.popTo("JoinHunt", { code });
    } else {
      haptics.playError();
      setProblem(isTaskPayload(payload) ? "taskCode" : "otherCode");
    }
  }

  return (
    <TaskFrame
      left={backButton}
      isMediaEssential={!isCameraUnavailable}
      media={
        isCameraUnavailable ? (
          <TaskArtwork hunt={DEFAULT_COVER} illustration="camera" />
        ) : (
          <ScannerView
            isCameraAllowed={permission !== null}
            onScan={handleScan}
            onError={() => setProblem("cameraFailed")}
          />
        )
      }
      footer={
        <Button
          label="Type the code"
          icon={Keyboard}
          variant="secondary"
          onPress={() => navigation.popTo("JoinHunt")}
        />
      }
    >
      <Text variant="title" role="heading">
        Scan an invitation
      </Text>
      <Text tone="secondary">It’s on your organizer’s poster, screen or phone.</Text>
      {problem && <Notice tone="warning" {...PROBLEMS[problem]} />}
      <PermissionNotice
        {...cameraAccess}
        icon={CameraIcon}
        title="Scanning needs the camera"
        message="Allow it to scan the invitation, or type its code."
        allowLabel="Allow camera"
      />
    </TaskFrame>
  );
}
