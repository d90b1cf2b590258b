import Check from "lucide-react-native/icons/check";
import Copy from "lucide-react-native/icons/copy";
import { type ReactElement, useRef, useState } from "react";
import { Image, View } from "react-native";

import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { formatShareText, type Photo } from "@/shared/domain/photos";
import { useDevice } from "@/shared/providers/device.provider";

interface CaptionedShareSheetProps {
  photo: Photo;
  huntTitle: string;
  /** The downloaded photo. */
  imageUri: string;
  onClose: () => void;
}

/** Where the share sheet takes no text, shares an image of the photo with its caption drawn on. */
export function CaptionedShareSheet({
  photo,
  huntTitle,
  imageUri,
  onClose,
}: CaptionedShareSheetProps): ReactElement {
  const { clipboard, sharing, viewCapture } = useDevice();
  const cardRef = useRef<View>(null);
  const [isImageLoaded, setIsImageLoaded] = useState(false);
  const [isCopied, setIsCopied] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const caption = formatShareText(photo, huntTitle);
  const headline = photo.caption ?? photo.taskTitle;

  async function shareCard(): Promise<void> {
    const uri = await viewCapture.captureView(cardRef, "image/jpeg");
    await sharing.shareImage({ uri, mimeType: "image/jpeg", caption });
    onClose();
  }

  async function copyCaption(): Promise<void> {
    await clipboard.setText(caption);
    setIsCopied(true);
  }

  return (
    <Sheet isOpen onClose={onClose} title="Share photo">
      <View className="w-4/5 self-center overflow-hidden rounded-row">
        <View ref={cardRef} collapsable={false} className="bg-background">
          <Image
            source={{ uri: imageUri }}
            fadeDuration={0}
            onLoad={() => setIsImageLoaded(true)}
            onError={() => setHasFailed(true)}
            style={{ width: "100%", aspectRatio: photo.width / photo.height }}
          />
          <View className="gap-1 px-4 py-3">
            {headline ? (
              <Text variant="detailStrong" allowFontScaling={false}>
                {headline}
              </Text>
            ) : null}
            <Text variant="label" tone="accent" allowFontScaling={false} className="text-[11px]">
              {huntTitle}
            </Text>
          </View>
        </View>
      </View>
      {hasFailed && <Notice tone="danger" message="We couldn’t share this photo. Try again." />}
      <View className="gap-2">
        <Button
          label="Share image"
          isDisabled={!isImageLoaded}
          onPress={() => shareCard().catch(() => setHasFailed(true))}
        />
        <Button
          label={isCopied ? "Caption copied" : "Copy caption"}
          icon={isCopied ? Check : Copy}
          variant="secondary"
          onPress={() => copyCaption().catch(() => setHasFailed(true))}
        />
      </View>
    </Sheet>
  );
}
