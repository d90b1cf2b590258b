import { zodResolver } from "@hookform/resolvers/zod";
import ImagePlus from "lucide-react-native/icons/image-plus";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { View } from "react-native";
import { z } from "zod";

import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { useToast } from "@/components/ui/toast.provider";
import { FormTextField } from "@/components/widgets/form/form-fields";
import { useDiscardGuard } from "@/components/widgets/form/use-discard-guard";
import { getImageActionLabel, useImageField } from "@/components/widgets/media/use-image-field";
import { UserAvatar } from "@/components/widgets/user/user-avatar";
import { getErrorMessage } from "@/shared/api/error-messages";
import {
  DISPLAY_NAME_LIMITS,
  displayNameSchema,
  useUpdateProfile,
} from "@/shared/api/profile.queries";
import { useBackButton } from "@/shared/hooks/use-header-buttons";
import { useCurrentUser } from "@/shared/providers/user-services.provider";

import { ProfileBackground } from "./profile-background";

const profileSchema = z.object({
  displayName: displayNameSchema,
  avatarKey: z.string().nullable(),
});

export function EditProfileScreen(): ReactElement {
  const user = useCurrentUser();
  const showToast = useToast();
  const updateProfile = useUpdateProfile();
  const form = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: { displayName: user.displayName, avatarKey: user.avatarKey },
    mode: "onChange",
  });
  const { control, handleSubmit, formState } = form;
  const avatar = useImageField({ form, name: "avatarKey", label: "photo", format: "logo" });
  const { leaveScreen } = useDiscardGuard(formState.isDirty);

  const saveProfile = handleSubmit((profile) =>
    updateProfile.mutate(profile, {
      onSuccess() {
        showToast({ tone: "success", message: "Profile saved" });
        leaveScreen();
      },
    }),
  );

  return (
    <Screen
      title="Edit profile"
      left={useBackButton()}
      isFrosted
      background={<ProfileBackground />}
      footer={
        <View className="gap-3">
          {updateProfile.error && (
            <Notice tone="danger" message={getErrorMessage(updateProfile.error)} />
          )}
          <Button
            label="Save"
            isLoading={updateProfile.isPending}
            isDisabled={avatar.progress !== null}
            disabledReason={`Uploading your photo: ${Math.round((avatar.progress ?? 0) * 100)}%`}
            onPress={saveProfile}
          />
        </View>
      }
    >
      <View className="items-center gap-4 pb-3">
        <View className="rounded-full border-4 border-white">
          <UserAvatar user={{ ...user, avatarKey: avatar.mediaKey }} size={136} />
        </View>
        <View className="flex-row flex-wrap justify-center gap-2">
          <Button
            label={getImageActionLabel(avatar)}
            icon={ImagePlus}
            variant="secondary"
            size="small"
            onPress={avatar.pickImage}
          />
          {avatar.mediaKey && (
            <Button
              label="Remove"
              accessibilityLabel="Remove photo"
              variant="secondary"
              size="small"
              onPress={avatar.removeImage}
            />
          )}
        </View>
      </View>
      {avatar.errorMessage && <Notice tone="danger" message={avatar.errorMessage} />}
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
