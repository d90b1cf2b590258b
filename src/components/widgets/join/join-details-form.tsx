import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { View } from "react-native";
import { z } from "zod";

import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { FormTextField } from "@/components/widgets/form/form-fields";
import { displayNameSchema, useUpdateProfile } from "@/shared/api/profile.queries";
import { getErrorMessage } from "@/shared/api/error-messages";
import type { Vocabulary } from "@/shared/domain/vocabulary";
import { useCurrentUser } from "@/shared/providers/user-services.provider";

const schema = z.object({ displayName: displayNameSchema });

interface JoinDetailsFormProps {
  words: Vocabulary;
  submitLabel: string;
  /** Called once a changed display name is saved. A rejection is shown. */
  onSubmit: () => Promise<void> | void;
  onChangeCode: () => void;
}

export function JoinDetailsForm({
  words,
  submitLabel,
  onSubmit,
  onChangeCode,
}: JoinDetailsFormProps): ReactElement {
  const user = useCurrentUser();
  const updateProfile = useUpdateProfile();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { displayName: user.displayName },
  });

  const submitForm = handleSubmit(async ({ displayName }) => {
    try {
      if (displayName !== user.displayName) await updateProfile.mutateAsync({ displayName });
      await onSubmit();
    } catch (error) {
      setError("root", { message: getErrorMessage(error, words) });
    }
  });

  const submitError = formState.errors.root?.message;
  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label="Your name"
        hint="Others who join see this name."
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="done"
        selectTextOnFocus
      />
      {submitError && <Notice tone="danger" message={submitError} />}
      <View className="gap-1">
        <Button label={submitLabel} onPress={submitForm} />
        <Button label="Use another code" variant="plain" size="small" onPress={onChangeCode} />
      </View>
    </>
  );
}
