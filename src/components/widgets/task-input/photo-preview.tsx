import { Image } from "expo-image";
import CameraIcon from "lucide-react-native/icons/camera";
import Images from "lucide-react-native/icons/images";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/button";
import { Chip } from "@/components/ui/chip";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { MediaFrame } from "@/components/ui/task-frame";
import { TextField } from "@/components/ui/text-field";
import { useDiscardGuard } from "@/components/widgets/form/use-discard-guard";
import { UploadProgress } from "@/components/widgets/outbox/upload-progress";
import { createOptionalTextSchema } from "@/shared/api/field-schemas";
import { REQUEST_LIMITS } from "@/shared/api/limits.generated";
import type { Task } from "@/shared/api/types";
import { useBackButton } from "@/shared/hooks/use-header-buttons";
import { useHuntOutboxEntries } from "@/shared/outbox/use-outbox";

import type { TaskSubmission } from "./use-task-submission";

const CAPTION_LIMITS = REQUEST_LIMITS.createCompletion.caption;
const captionSchema = createOptionalTextSchema(CAPTION_LIMITS);
const BACKDROP_BLUR_RADIUS = 40;

interface PhotoPreviewProps {
  task: Task;
  photoUri: string;
  caption: string;
  submission: TaskSubmission;
  onChangeCaption: (caption: string) => void;
  /** Undefined if the camera is denied. */
  onRetake?: () => unknown;
  onOpenGallery: () => void;
}

export function PhotoPreview({
  task,
  photoUri,
  caption,
  submission,
  onChangeCaption,
  onRetake,
  onOpenGallery,
}: PhotoPreviewProps): ReactElement {
  const { isSubmitting, errorMessage } = submission;
  const entries = useHuntOutboxEntries(task.huntId, "completion");
  const entry = entries.find(({ subjectId }) => subjectId === task.id);
  const parsedCaption = captionSchema.safeParse(caption);
  useDiscardGuard(!isSubmitting);

  async function submitPhoto(): Promise<void> {
    if (!parsedCaption.success) return;
    await submission.submit({ caption: parsedCaption.data || undefined }, photoUri);
  }

  return (
    <Screen
      layout="fill"
      title={task.title}
      left={useBackButton()}
      contentClassName="gap-4"
      footer={
        <>
          <UploadProgress clientId={entry?.clientId} />
          <Button label="Submit" isDisabled={!parsedCaption.success} onPress={submitPhoto} />
        </>
      }
    >
      <MediaFrame className="mx-2 justify-end">
        <Image
          source={photoUri}
          accessibilityLabel=""
          blurRadius={BACKDROP_BLUR_RADIUS}
          style={StyleSheet.absoluteFill}
        />
        <Image
          accessible
          source={photoUri}
          accessibilityLabel="Your photo"
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
        {!isSubmitting && (
          <View className="flex-row flex-wrap justify-center gap-x-2 p-3">
            {onRetake && <Chip label="Retake" icon={CameraIcon} isFrosted onPress={onRetake} />}
            <Chip label="Choose another" icon={Images} isFrosted onPress={onOpenGallery} />
          </View>
        )}
      </MediaFrame>
      <View className="gap-3 px-gutter">
        <TextField
          label="Caption"
          placeholder="Optional"
          value={caption}
          error={parsedCaption.error?.issues[0]?.message}
          characterLimit={CAPTION_LIMITS.maxLength}
          isDisabled={isSubmitting}
          onChangeText={onChangeCaption}
          returnKeyType="done"
        />
        {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
      </View>
    </Screen>
  );
}
