import Share from "lucide-react-native/icons/share-2";
import { type ReactElement, useState } from "react";

import { Button } from "@/components/ui/button";
import { useToast } from "@/components/ui/toast.provider";
import { getErrorMessage } from "@/shared/api/error-messages";
import { formatShareText, type Photo } from "@/shared/domain/photos";
import { useDevice } from "@/shared/providers/device.provider";
import { useUserServices } from "@/shared/providers/user-services.provider";

import { CaptionedShareSheet } from "./captioned-share-sheet";

interface SharePhotoButtonProps {
  photo: Photo;
  huntTitle: string;
}

export function SharePhotoButton({ photo, huntTitle }: SharePhotoButtonProps): ReactElement {
  const { media } = useUserServices();
  const { sharing } = useDevice();
  const showToast = useToast();
  const [previewUri, setPreviewUri] = useState<string | null>(null);

  async function sharePhoto(): Promise<void> {
    try {
      const uri = await media.downloadImage(photo.storageKey, `waypost-${photo.id}.jpg`);
      if (!sharing.canShareImageCaption) return setPreviewUri(uri);
      const caption = formatShareText(photo, huntTitle);
      await sharing.shareImage({ uri, mimeType: "image/jpeg", caption });
    } catch (error) {
      showToast({ tone: "danger", title: "Couldn’t share", message: getErrorMessage(error) });
    }
  }

  return (
    <>
      <Button label="Share" icon={Share} variant="secondary" size="small" onPress={sharePhoto} />
      {previewUri !== null && (
        <CaptionedShareSheet
          photo={photo}
          huntTitle={huntTitle}
          imageUri={previewUri}
          onClose={() => setPreviewUri(null)}
        />
      )}
    </>
  );
}
