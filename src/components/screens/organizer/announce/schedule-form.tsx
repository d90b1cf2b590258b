import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactElement, useState } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";

import { useEditorAction } from "@/components/screens/editor/common/use-editor-action";
import { Button, type ButtonProps } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { FormTextField } from "@/components/widgets/form/form-fields";
import { createOptionalTextSchema } from "@/shared/api/field-schemas";
import { REQUEST_LIMITS } from "@/shared/api/limits.generated";
import { useDevice } from "@/shared/providers/device.provider";
import { useVocabulary } from "@/shared/providers/vocabulary.provider";

const noteSchema = z.object({ text: createOptionalTextSchema(REQUEST_LIMITS.endHunt.text) });

export interface ScheduleRequest {
  clientId: string;
  text?: string;
}

interface ScheduleFormProps extends Omit<ButtonProps, "onPress"> {
  placeholder: string;
  /** A rejection is shown. */
  onSubmit: (request: ScheduleRequest) => Promise<void>;
}

/** The note and button of a schedule sheet. All attempts share a `clientId`, so one applies. */
export function ScheduleForm({
  placeholder,
  onSubmit,
  ...buttonProps
}: ScheduleFormProps): ReactElement {
  const words = useVocabulary();
  const { random } = useDevice();
  const [clientId] = useState(() => random.createUuid());
  const action = useEditorAction();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(noteSchema),
    defaultValues: { text: "" },
  });
  const submitForm = handleSubmit(({ text }) =>
    action.runAction(() => onSubmit({ clientId, text: text || undefined })),
  );
  return (
    <>
      <FormTextField
        control={control}
        name="text"
        label={`Note to ${words.players} (optional)`}
        placeholder={placeholder}
        returnKeyType="done"
      />
      {action.errorMessage && <Notice tone="danger" message={action.errorMessage} />}
      <Button {...buttonProps} onPress={() => submitForm()} />
    </>
  );
}
