import { zodResolver } from "@hookform/resolvers/zod";
import CameraIcon from "lucide-react-native/icons/camera";
import Flashlight from "lucide-react-native/icons/flashlight";
import FlashlightOff from "lucide-react-native/icons/flashlight-off";
import Keyboard from "lucide-react-native/icons/keyboard";
import { type ReactElement, useState } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";

import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { Notice } from "@/components/ui/notice";
import { FormTextField } from "@/components/widgets/form/form-fields";
import { PermissionNotice } from "@/components/widgets/permission/permission-notice";
import { ScannerView } from "@/components/widgets/scanner/scanner-view";
import { TaskArtwork } from "@/components/widgets/task/task-artwork";
import { TaskPanel } from "@/components/widgets/task/task-panel";
import { getErrorCodeMessage } from "@/shared/api/error-messages";
import { isPayloadOfTask, QR_SECRET_LENGTH } from "@/shared/domain/qr-payload";
import { getVocabulary } from "@/shared/domain/vocabulary";
import { usePermission } from "@/shared/hooks/use-permission";
import { useDevice } from "@/shared/providers/device.provider";

import { AttemptNotice } from "./attempt-notice";
import type { TaskInputProps } from "./task-input";
import { TaskInputPanel } from "./task-input-panel";

const secretSchema = z.object({
  qrSecret: z
    .string()
    .transform((text) => text.replace(/[\s-]/g, ""))
    .pipe(z.string().length(QR_SECRET_LENGTH, `Enter all ${QR_SECRET_LENGTH} characters`)),
});

/** Shows the scanner, or the typed entry if the user asks for it or the camera is unavailable. */
export function QrTask(props: TaskInputProps): ReactElement {
  const cameraAccess = usePermission(useDevice().camera);
  const [mode, setMode] = useState<"scan" | "type" | "cameraFailed">("scan");
  const { permission } = cameraAccess;
  const isGranted = permission?.status === "granted";

  function changeMode(nextMode: typeof mode): void {
    props.submission.clearError();
    setMode(nextMode);
  }

  if (!permission) return <TaskPanel task={props.task} media={null} isMediaInteractive />;
  if (isGranted && mode === "scan") {
    return (
      <QrScannerPanel
        {...props}
        onTypeCode={() => changeMode("type")}
        onCameraError={() => changeMode("cameraFailed")}
      />
    );
  }
  return (
    <QrSecretPanel {...props} onScanCode={isGranted ? () => changeMode("scan") : undefined}>
      {mode === "cameraFailed" ? (
        <Notice tone="warning" message="The camera didn’t start. Type the code instead." />
      ) : (
        <PermissionNotice
          {...cameraAccess}
          icon={CameraIcon}
          title="Scanning needs the camera"
          message="Allow it to scan the code, or type the code below."
          allowLabel="Allow camera"
        />
      )}
    </QrSecretPanel>
  );
}

interface QrScannerPanelProps extends TaskInputProps {
  onTypeCode: () => void;
  onCameraError: () => void;
}

function QrScannerPanel({
  hunt,
  task,
  state,
  submission,
  onTypeCode,
  onCameraError,
}: QrScannerPanelProps): ReactElement {
  const [isTorchOn, setIsTorchOn] = useState(false);

  function handleScan(qrPayload: string): void {
    if (isPayloadOfTask(qrPayload, task)) void submission.submit({ qrPayload });
    else submission.showError(getErrorCodeMessage("qr_mismatch", getVocabulary(hunt)));
  }

  return (
    <TaskInputPanel
      hunt={hunt}
      submission={submission}
      task={task}
      isMediaInteractive
      isMediaEssential
      media={
        <ScannerView
          label={submission.isSubmitting ? "Checking the code…" : undefined}
          isTorchOn={isTorchOn}
          isPaused={submission.isSubmitting}
          onScan={handleScan}
          onError={onCameraError}
        />
      }
      headerRight={
        <IconButton
          icon={isTorchOn ? FlashlightOff : Flashlight}
          label={isTorchOn ? "Turn torch off" : "Turn torch on"}
          variant={isTorchOn ? "accent" : "frosted"}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      }
      footer={
        <>
          <AttemptNotice state={state} errorMessage={submission.errorMessage} />
          <Button
            label="Type the code"
            icon={Keyboard}
            variant="secondary"
            isLoading={submission.isSubmitting}
            onPress={onTypeCode}
          />
        </>
      }
    />
  );
}

interface QrSecretPanelProps extends TaskInputProps {
  onScanCode?: () => void;
  children: ReactElement;
}

function QrSecretPanel({
  hunt,
  task,
  state,
  submission,
  onScanCode,
  children,
}: QrSecretPanelProps): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(secretSchema),
    defaultValues: { qrSecret: "" },
  });
  const submitSecret = handleSubmit((values) => submission.submit(values));

  return (
    <TaskInputPanel
      hunt={hunt}
      submission={submission}
      task={task}
      media={<TaskArtwork hunt={hunt} illustration="magnifier" />}
      footer={
        <>
          <Button label="Submit" isLoading={submission.isSubmitting} onPress={submitSecret} />
          {onScanCode && <Button label="Scan instead" variant="plain" onPress={onScanCode} />}
        </>
      }
    >
      {children}
      <FormTextField
        control={control}
        name="qrSecret"
        label="Code"
        hint={`The ${QR_SECRET_LENGTH} characters printed under the QR code`}
        onSubmitEditing={() => void submitSecret()}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="send"
        inputClassName="font-display tracking-[3px]"
      />
      <AttemptNotice state={state} errorMessage={submission.errorMessage} />
    </TaskInputPanel>
  );
}
