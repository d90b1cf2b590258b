import { zodResolver } from "@hookform/resolvers/zod";
import CameraIcon from "lucide-react-native/icons/camera";
import KeyboardIcon from "lucide-react-native/icons/keyboard";
import { type ReactElement, type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";
import { Keyboard } from "react-native";
import { z } from "zod";

import { EditorGate } from "@/components/screens/editor/common/editor-gate";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { TaskFrame } from "@/components/ui/task-frame";
import { Text } from "@/components/ui/text";
import { FormTextField } from "@/components/widgets/form/form-fields";
import { PermissionNotice } from "@/components/widgets/permission/permission-notice";
import { ScannerView } from "@/components/widgets/scanner/scanner-view";
import { TaskArtwork } from "@/components/widgets/task/task-artwork";
import type { Hunt } from "@/shared/api/types";
import { CLAIM_CODE_LENGTH, parseClaimPayload } from "@/shared/domain/claim-code";
import { normalizeJoinCode } from "@/shared/domain/join-code";
import { useBackButton } from "@/shared/hooks/use-header-buttons";
import { usePermission } from "@/shared/hooks/use-permission";
import type { RootScreenProps } from "@/shared/interfaces/routes";
import { useDevice } from "@/shared/providers/device.provider";

import { PrizeSheet } from "./prize-sheet";

const TITLE = "Hand out a prize";

const codeSchema = z.object({
  claimCode: z
    .string()
    .transform(normalizeJoinCode)
    .pipe(z.string().length(CLAIM_CODE_LENGTH, `Enter all ${CLAIM_CODE_LENGTH} characters`)),
});

export function PrizeScannerScreen({ route }: RootScreenProps<"PrizeScanner">): ReactElement {
  return (
    <EditorGate huntId={route.params.huntId} title={TITLE}>
      {(hunt) => <PrizeScanner hunt={hunt} />}
    </EditorGate>
  );
}

function PrizeScanner({ hunt }: { hunt: Hunt }): ReactElement {
  const cameraAccess = usePermission(useDevice().camera);
  const [mode, setMode] = useState<"scan" | "type" | "cameraFailed">("scan");
  const [claimCode, setClaimCode] = useState<string | null>(null);
  const isGranted = cameraAccess.permission?.status === "granted";

  return (
    <>
      {mode === "scan" && (isGranted || !cameraAccess.permission) ? (
        <ScanPanel
          isCameraAllowed={isGranted}
          isPaused={claimCode !== null}
          onCode={setClaimCode}
          onTypeCode={() => setMode("type")}
          onCameraError={() => setMode("cameraFailed")}
        />
      ) : (
        <TypePanel
          hunt={hunt}
          onCode={setClaimCode}
          onScanCode={isGranted ? () => setMode("scan") : undefined}
        >
          {mode === "cameraFailed" && (
            <Notice tone="warning" message="The camera didn’t start. Type the code instead." />
          )}
          <PermissionNotice
            {...cameraAccess}
            icon={CameraIcon}
            title="Scanning needs the camera"
            message="Allow it to scan winners’ codes, or type a code below."
            allowLabel="Allow camera"
          />
        </TypePanel>
      )}
      {claimCode && (
        <PrizeSheet hunt={hunt} claimCode={claimCode} onClose={() => setClaimCode(null)} />
      )}
    </>
  );
}

interface ScanPanelProps {
  isCameraAllowed: boolean;
  isPaused: boolean;
  onCode: (claimCode: string) => void;
  onTypeCode: () => void;
  onCameraError: () => void;
}

function ScanPanel({
  isCameraAllowed,
  isPaused,
  onCode,
  onTypeCode,
  onCameraError,
}: ScanPanelProps): ReactElement {
  const { haptics } = useDevice();
  const [isOtherCode, setIsOtherCode] = useState(false);

  function handleScan(payload: string): void {
    const claimCode = parseClaimPayload(payload);
    setIsOtherCode(claimCode === null);
    if (claimCode === null) return haptics.playError();
    haptics.playLightImpact();
    onCode(claimCode);
  }

  return (
    <TaskFrame
      left={useBackButton()}
      isMediaEssential
      media={
        <ScannerView
          isCameraAllowed={isCameraAllowed}
          isPaused={isPaused}
          onScan={handleScan}
          onError={onCameraError}
        />
      }
      footer={
        <Button
          label="Type the code"
          icon={KeyboardIcon}
          variant="secondary"
          onPress={onTypeCode}
        />
      }
    >
      <Text variant="title" role="heading">
        {TITLE}
      </Text>
      <Text tone="secondary">Ask the winner to open Rewards and tap “Show to collect”.</Text>
      {isOtherCode && <Notice tone="danger" message="That isn’t a Waypost prize code." />}
    </TaskFrame>
  );
}

interface TypePanelProps {
  hunt: Hunt;
  onCode: (claimCode: string) => void;
  onScanCode?: () => void;
  children: ReactNode;
}

function TypePanel({ hunt, onCode, onScanCode, children }: TypePanelProps): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(codeSchema),
    defaultValues: { claimCode: "" },
  });
  const submitCode = handleSubmit(({ claimCode }) => {
    Keyboard.dismiss();
    onCode(claimCode);
  });

  return (
    <TaskFrame
      left={useBackButton()}
      media={<TaskArtwork hunt={hunt} illustration="ticket" />}
      footer={
        <>
          <Button label="Look up" onPress={() => submitCode()} />
          {onScanCode && <Button label="Scan instead" variant="plain" onPress={onScanCode} />}
        </>
      }
    >
      <Text variant="title" role="heading">
        {TITLE}
      </Text>
      {children}
      <FormTextField
        control={control}
        name="claimCode"
        label="Claim code"
        hint={`The ${CLAIM_CODE_LENGTH} characters under the winner’s QR code`}
        onSubmitEditing={() => void submitCode()}
        selectTextOnFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        inputClassName="font-display tracking-[3px]"
      />
    </TaskFrame>
  );
}
