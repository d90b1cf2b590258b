import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import { View } from "react-native";
import { z } from "zod";

import { Chip } from "@/components/ui/chip";
import { FormTextField } from "@/components/widgets/form/form-fields";
import { createRequiredTextSchema } from "@/shared/api/field-schemas";
import { REQUEST_LIMITS } from "@/shared/api/limits.generated";
import type { Decision } from "@/shared/api/review.queries";
import type { TaskType } from "@/shared/api/types";
import { useVocabulary } from "@/shared/providers/vocabulary.provider";

import { type CompletionSheetProps, DecisionSheet } from "./decision-sheet";

const REASON_LIMITS = REQUEST_LIMITS.decideCompletion.reason;

const TASK_REASONS: Record<TaskType, string[]> = {
  photo: ["We can’t see anything", "It shows something else"],
  question: ["The answer was shared"],
  qr: ["The code was shared"],
  gps: ["You weren’t at the spot"],
  info: [],
};
const COMMON_REASONS = ["It came too late", "Against the rules"];

const rejectionSchema = z
  .object({ reason: createRequiredTextSchema(REASON_LIMITS, "Pick a reason or write one") })
  .transform(({ reason }): Decision => ({ status: "rejected", reason }));

export function RejectionSheet(props: CompletionSheetProps): ReactElement {
  const words = useVocabulary();
  const { displayName, taskType } = props.completion;
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(rejectionSchema),
    defaultValues: { reason: "" },
  });
  const reason = useWatch({ control, name: "reason" });
  const quickReasons = [...TASK_REASONS[taskType], ...COMMON_REASONS];

  return (
    <DecisionSheet
      {...props}
      title="Reject this?"
      message={`The points go. ${displayName} sees your reason and can try again while the ${words.hunt} runs.`}
      submitLabel="Reject completion"
      isDestructive
      hasTypedText={reason !== "" && !quickReasons.includes(reason)}
      handleSubmit={handleSubmit}
    >
      <View role="radiogroup" className="-my-2 flex-row flex-wrap gap-x-2">
        {quickReasons.map((quickReason) => (
          <Chip
            key={quickReason}
            label={quickReason}
            isSelected={quickReason === reason}
            onPress={() => setValue("reason", quickReason, { shouldValidate: true })}
          />
        ))}
      </View>
      <FormTextField
        control={control}
        name="reason"
        label="Reason"
        placeholder="Or write your own"
        characterLimit={REASON_LIMITS.maxLength}
      />
    </DecisionSheet>
  );
}
