import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactElement, type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";

import { useEditorAction } from "@/components/screens/editor/common/use-editor-action";
import { Button, type ButtonProps } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { Sheet } from "@/components/ui/sheet";
import { FormTextField } from "@/components/widgets/form/form-fields";
import { useSheetDiscardGuard } from "@/components/widgets/form/use-discard-guard";
import { createOptionalTextSchema } from "@/shared/api/field-schemas";
import { REQUEST_LIMITS } from "@/shared/api/limits.generated";
import { useDevice } from "@/shared/providers/device.provider";
import { useVocabulary } from "@/shared/providers/vocabulary.provider";

const noteSchema = z.object({ text: createOptionalTextSchema(REQUEST_LIMITS.endHunt.text) });

export interface ScheduleRequest {
  clientId: string;
  text?: string;
}

interface ScheduleFormSheetProps {
  title: string;
  message?: string;
  notePlaceholder: string;
  submitButton: Omit<ButtonProps, "onPress">;
  /** A second button, which leaves the sheet. */
  exitButton?: { label: string; onPress: () => void };
  /** A rejection is shown. */
  onSubmit: (request: ScheduleRequest) => Promise<void>;
  onClose: () => void;
  children: ReactNode;
}

/** The frame of a schedule change, with its note. All attempts share a `clientId`, so one applies. */
export function ScheduleFormSheet({
  title,
  message,
  notePlaceholder,
  submitButton,
  exitButton,
  onSubmit,
  onClose,
  children,
}: ScheduleFormSheetProps): ReactElement {
  const words = useVocabulary();
  const { random } = useDevice();
  const [clientId] = useState(() => random.createUuid());
  const action = useEditorAction();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(noteSchema),
    defaultValues: { text: "" },
  });
  const requestClose = useSheetDiscardGuard(formState.isDirty);
  const submitForm = handleSubmit(({ text }) =>
    action.runAction(() => onSubmit({ clientId, text: text || undefined })),
  );
  return (
    <Sheet isOpen title={title} message={message} onClose={() => requestClose(onClose)}>
      {children}
      <FormTextField
        control={control}
        name="text"
        label={`Note to ${words.players} (optional)`}
        placeholder={notePlaceholder}
        returnKeyType="done"
      />
      {action.errorMessage && <Notice tone="danger" message={action.errorMessage} />}
      <Button {...submitButton} onPress={() => submitForm()} />
      {exitButton && (
        <Button
          label={exitButton.label}
          variant="secondary"
          className="-mt-3"
          onPress={() => requestClose(exitButton.onPress)}
        />
      )}
    </Sheet>
  );
}
