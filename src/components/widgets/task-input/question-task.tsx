import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { Controller, useForm } from "react-hook-form";
import { z } from "zod";

import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { TaskArtwork } from "@/components/widgets/task/task-artwork";
import { createRequiredTextSchema } from "@/shared/api/field-schemas";
import { REQUEST_LIMITS } from "@/shared/api/limits.generated";

import { AttemptNotice } from "./attempt-notice";
import type { TaskInputProps } from "./task-input";
import { TaskInputPanel } from "./task-input-panel";

const answerSchema = z.object({
  answer: createRequiredTextSchema(REQUEST_LIMITS.createCompletion.answer, "Enter your answer"),
});

export function QuestionTask({ hunt, task, state, submission }: TaskInputProps): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(answerSchema),
    defaultValues: { answer: "" },
  });
  const submitAnswer = handleSubmit((values) => submission.submit(values));

  return (
    <TaskInputPanel
      hunt={hunt}
      submission={submission}
      task={task}
      media={<TaskArtwork hunt={hunt} illustration="thinkingFace" />}
      footer={<Button label="Submit" isLoading={submission.isSubmitting} onPress={submitAnswer} />}
    >
      <Text variant="bodyStrong" className="text-[18px] leading-[25px]">
        {task.question}
      </Text>
      {!submission.errorMessage && <AttemptNotice state={state} />}
      <Controller
        control={control}
        name="answer"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label="Your answer"
            value={field.value}
            error={fieldState.error?.message ?? submission.errorMessage ?? undefined}
            onChangeText={(text) => {
              field.onChange(text);
              submission.clearError();
            }}
            onSubmitEditing={() => void submitAnswer()}
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="send"
            submitBehavior="submit"
          />
        )}
      />
    </TaskInputPanel>
  );
}
