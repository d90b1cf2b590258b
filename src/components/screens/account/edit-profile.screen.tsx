import { zodResolver } from "@hookform/resolvers/zod";
import ImagePlus from "lucide-react-native/icons/image-plus";
import { type ReactElement, useState } from "react";
import { useForm } from "react-hook-form";
import { View } from "react-native";
import { z } from "zod";

import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { useToast } from "@/components/ui/toast.provider";
import { FormTextField } from "@/components/widgets/form/form-fields";
import { useDiscardGuard } from "@/components/widgets/form/use-discard-guard";
import { getErrorMessage } from "@/shared/api/error-messages";
import { useUploadImage } from "@/shared/api/media.queries";
import {
  DISPLAY_NAME_LIMITS,
  displayNameSchema,
  useUpdateProfile,
} from "@/shared/api/profile.queries";
import { useBackButton } from "@/shared/hooks/use-header-buttons";
import { useMediaSource } from "@/shared/hooks/use-media-source";
import type { LocalImage } from "@/shared/interfaces/image-processor";
import { useDevice } from "@/shared/providers/device.provider";
import { useCurrentUser } from "@/shared/providers/user-services.provider";

import { ProfileBackground } from "./profile-background";

const profileSchema = z.object({ displayName: displayNameSchema });

export function EditProfileScreen(): ReactElement {
  const user = useCurrentUser();
  const { gallery, imageProcessor } = useDevice();
  const showToast = useToast();
  const uploadImage = useUploadImage();
  const updateProfile = useUpdateProfile();
  /** Undefined keeps the saved avatar, and null removes it. */
  const [newAvatar, setNewAvatar] = useState<LocalImage | null>();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: { displayName: user.displayName },
    mode: "onChange",
  });
  const { leaveScreen } = useDiscardGuard(formState.isDirty || newAvatar !== undefined);
  const savedSource = useMediaSource(user.avatarKey, "thumbnail");
  const avatarSource = newAvatar === undefined ? savedSource : newAvatar && { uri: newAvatar.uri };

  async function pickAvatar(): Promise<void> {
    try {
      const uri = await gallery.pickImage();
      if (uri) setNewAvatar(await imageProcessor.prepareLogo(uri));
      setErrorMessage(null);
    } catch {
      setErrorMessage("We couldn’t read this image. Choose another one.");
    }
  }

  const saveProfile = handleSubmit(async ({ displayName }) => {
    try {
      const avatarKey = newAvatar && (await uploadImage.mutateAsync(newAvatar));
      await updateProfile.mutateAsync({ displayName, avatarKey });
      showToast({ tone: "success", message: "Profile saved" });
      leaveScreen();
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  });

  return (
    <Screen
      title="Edit profile"
      left={useBackButton()}
      isFrosted
      background={<ProfileBackground />}
      footer={
        <View className="gap-3">
          {errorMessage && <Notice tone="danger" message={errorMessage} />}
          <Button label="Save" onPress={saveProfile} />
        </View>
      }
    >
      <View className="items-center gap-4 pb-3">
        <View className="rounded-full border-4 border-white">
          <Avatar seed={user.id} name={user.displayName} source={avatarSource} size={136} />
        </View>
        <View className="flex-row flex-wrap justify-center gap-2">
          <Button
            label={avatarSource ? "Change photo" : "Add a photo"}
            icon={ImagePlus}
            variant="secondary"
            size="small"
            onPress={pickAvatar}
          />
          {avatarSource ? (
            <Button
              label="Remove"
              accessibilityLabel="Remove photo"
              variant="secondary"
              size="small"
              onPress={() => setNewAvatar(null)}
            />
          ) : null}
        </View>
      </View>
      <FormTextField
        control={control}
        name="displayName"
        label="Display name"
        hint="Other players see it on leaderboards, photos and comments."
        characterLimit={DISPLAY_NAME_LIMITS.maxLength}
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="done"
      />
    </Screen>
  );
}
