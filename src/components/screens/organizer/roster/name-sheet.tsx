import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";

import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { FormTextField } from "@/components/widgets/form/form-fields";
import { useSheetDiscardGuard } from "@/components/widgets/form/use-discard-guard";
import { getErrorMessage } from "@/shared/api/error-messages";
import { createRequiredTextSchema } from "@/shared/api/field-schemas";
import { useVocabulary } from "@/shared/providers/vocabulary.provider";

interface NameSheetProps {
  title: string;
  message: string;
  label: string;
  limits: { maxLength: number };
  initialName?: string;
  submitLabel: string;
  /** A rejection is shown under the field. */
  onSubmit: (name: string) => Promise<unknown>;
  onClose: () => void;
}

/** Asks for the name of a player or team. It is open while it is mounted. */
export function NameSheet({
  title,
  message,
  label,
  limits,
  initialName = "",
  submitLabel,
  onSubmit,
  onClose,
}: NameSheetProps): ReactElement {
  const words = useVocabulary();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(z.object({ name: createRequiredTextSchema(limits, "Enter a name") })),
    defaultValues: { name: initialName },
  });
  const { isDirty, isSubmitting } = formState;
  const requestClose = useSheetDiscardGuard(isDirty);

  const submitName = handleSubmit(async ({ name }) => {
    try {
      if (name !== initialName) await onSubmit(name);
      onClose();
    } catch (error) {
      setError("name", { message: getErrorMessage(error, words) });
    }
  });

  return (
    <Sheet isOpen title={title} message={message} onClose={() => requestClose(onClose)}>
      <FormTextField
        control={control}
        name="name"
        label={label}
        characterLimit={limits.maxLength}
        autoCapitalize="words"
        returnKeyType="done"
        autoFocus
        onSubmitEditing={() => !isSubmitting && void submitName()}
      />
      <Button label={submitLabel} isLoading={isSubmitting} onPress={submitName} />
    </Sheet>
  );
}
