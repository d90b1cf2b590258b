import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm, type UseFormReturn, useWatch } from "react-hook-form";
import { View } from "react-native";
import { z } from "zod";

import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { FormTextField } from "@/components/widgets/form/form-fields";
import { useDiscardGuard } from "@/components/widgets/form/use-discard-guard";
import { getErrorMessage } from "@/shared/api/error-messages";
import { displayNameSchema, useUpdateProfile } from "@/shared/api/profile.queries";
import type { Vocabulary } from "@/shared/domain/vocabulary";
import { useCurrentUser } from "@/shared/providers/user-services.provider";

const schema = z.object({ displayName: displayNameSchema });

type DetailsForm = UseFormReturn<z.infer<typeof schema>>;

/** Call it outside the sheet, whose content unmounts while another screen covers it. */
export function useJoinDetailsForm(): DetailsForm {
  const { displayName } = useCurrentUser();
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { displayName } });
  const typedName = useWatch({ control: form.control, name: "displayName" });
  const { isSubmitting } = form.formState;
  useDiscardGuard(typedName.trim() !== displayName && !isSubmitting);
  return form;
}

interface JoinDetailsFormProps {
  form: DetailsForm;
  words: Vocabulary;
  submitLabel: string;
  /** Called once a changed display name is saved. A rejection is shown. */
  onSubmit: () => Promise<void> | void;
  onChangeCode: () => void;
}

export function JoinDetailsForm({
  form,
  words,
  submitLabel,
  onSubmit,
  onChangeCode,
}: JoinDetailsFormProps): ReactElement {
  const user = useCurrentUser();
  const updateProfile = useUpdateProfile();
  const { control, handleSubmit, reset, setError, formState } = form;

  const submitForm = handleSubmit(async ({ displayName }) => {
    try {
      if (displayName !== user.displayName) await updateProfile.mutateAsync({ displayName });
      await onSubmit();
    } catch (error) {
      setError("root", { message: getErrorMessage(error, words) });
    }
  });

  function changeCode(): void {
    reset({ displayName: user.displayName });
    onChangeCode();
  }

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
        <Button label="Use another code" variant="plain" size="small" onPress={changeCode} />
      </View>
    </>
  );
}
