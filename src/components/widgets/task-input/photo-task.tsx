import { useMutation } from "@tanstack/react-query";
import CameraIcon from "lucide-react-native/icons/camera";
import Images from "lucide-react-native/icons/images";
import { type ReactElement, useState } from "react";

import { Button } from "@/components/ui/button";
import { PermissionNotice } from "@/components/widgets/permission/permission-notice";
import { TaskArtwork } from "@/components/widgets/task/task-artwork";
import { usePermission } from "@/shared/hooks/use-permission";
import { useGallery } from "@/shared/hooks/use-system-picker";
import { useDevice } from "@/shared/providers/device.provider";

import { AttemptNotice } from "./attempt-notice";
import { PhotoCamera } from "./photo-camera";
import { PhotoPreview } from "./photo-preview";
import type { TaskInputProps } from "./task-input";
import { TaskInputPanel } from "./task-input-panel";

const UNREADABLE_PHOTO_MESSAGE = "We couldn’t read that photo. Try another one.";
const CAMERA_FAILURE_MESSAGE = "The camera didn’t work. Try again, or choose from your gallery.";

/** Three steps on one route: the instructions, the camera, and the preview with its caption. */
export function PhotoTask({ hunt, task, state, submission }: TaskInputProps): ReactElement {
  const { camera, imageProcessor } = useDevice();
  const cameraAccess = usePermission(camera);
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [photoUri, setPhotoUri] = useState<string | null>(null);
  const [caption, setCaption] = useState("");
  const isCameraDenied = cameraAccess.permission?.status === "denied";

  const { mutate: loadPhoto, isPending: isLoadingPhoto } = useMutation({
    async mutationFn(getSourceUri: () => Promise<string | null> | string | null) {
      const sourceUri = await getSourceUri();
      return sourceUri ? imageProcessor.preparePhoto(sourceUri) : null;
    },
    onMutate: submission.clearError,
    onSuccess(photo) {
      if (!photo) return;
      setPhotoUri(photo.uri);
      submission.markDraft();
    },
    onError: () => submission.showError(UNREADABLE_PHOTO_MESSAGE),
    onSettled: () => setIsCameraOpen(false),
  });

  const pickPhoto = useGallery<string>("photo", (recoveredUri, recoveredCaption) => {
    setCaption(recoveredCaption);
    loadPhoto(() => recoveredUri);
  });

  async function openCamera(): Promise<void> {
    submission.clearError();
    const { status } = await cameraAccess.requestPermission();
    setIsCameraOpen(status === "granted");
  }

  function handleCameraError(): void {
    setIsCameraOpen(false);
    submission.showError(CAMERA_FAILURE_MESSAGE);
  }

  const openGallery = (): void => loadPhoto(() => pickPhoto(caption));

  if (isCameraOpen) {
    return (
      <PhotoCamera
        title={task.title}
        isBusy={isLoadingPhoto}
        onCapture={loadPhoto}
        onOpenGallery={openGallery}
        onError={handleCameraError}
        onClose={() => setIsCameraOpen(false)}
      />
    );
  }

  if (photoUri) {
    return (
      <PhotoPreview
        task={task}
        photoUri={photoUri}
        caption={caption}
        submission={submission}
        onChangeCaption={setCaption}
        onRetake={isCameraDenied ? undefined : openCamera}
        onOpenGallery={openGallery}
      />
    );
  }

  return (
    <TaskInputPanel
      hunt={hunt}
      submission={submission}
      task={task}
      media={<TaskArtwork hunt={hunt} illustration="camera" />}
      footer={
        <>
          {!isCameraDenied && <Button label="Open camera" icon={CameraIcon} onPress={openCamera} />}
          <Button
            label="Choose from gallery"
            icon={Images}
            variant={isCameraDenied ? "primary" : "secondary"}
            isLoading={isLoadingPhoto}
            onPress={openGallery}
          />
        </>
      }
    >
      {isCameraDenied && (
        <PermissionNotice
          {...cameraAccess}
          icon={CameraIcon}
          title="The camera isn’t allowed"
          message="A photo from your gallery counts just the same."
          allowLabel="Allow camera"
        />
      )}
      <AttemptNotice state={state} errorMessage={submission.errorMessage} />
    </TaskInputPanel>
  );
}
