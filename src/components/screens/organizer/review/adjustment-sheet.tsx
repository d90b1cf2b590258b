import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useController, useForm } from "react-hook-form";
import { z } from "zod";

import { SegmentedTabs } from "@/components/ui/segmented-tabs";
import { FormNumberField, FormTextField } from "@/components/widgets/form/form-fields";
import { createIntegerSchema, createOptionalTextSchema } from "@/shared/api/field-schemas";
import { REQUEST_LIMITS } from "@/shared/api/limits.generated";
import type { Decision } from "@/shared/api/review.queries";
import { useVocabulary } from "@/shared/providers/vocabulary.provider";

import { type CompletionSheetProps, DecisionSheet } from "./decision-sheet";

const LIMITS = REQUEST_LIMITS.decideCompletion;
const POINT_STEP = 10;

// A phone's number pad has no minus sign, so the sign is a choice of its own.
const KIND_OPTIONS = [
  { value: "bonus", label: "Bonus" },
  { value: "penalty", label: "Penalty" },
] as const;

const adjustmentSchema = z
  .object({
    kind: z.enum(["bonus", "penalty"]),
    points: createIntegerSchema({ minimum: 0, maximum: LIMITS.adjustment.maximum }),
    reason: createOptionalTextSchema(LIMITS.reason),
  })
  .transform(({ kind, points, reason }): Decision => ({
    adjustment: kind === "bonus" ? points : -points,
    reason,
  }));

export function AdjustmentSheet(props: CompletionSheetProps): ReactElement {
  const words = useVocabulary();
  const { displayName, taskTitle, adjustment } = props.completion;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(adjustmentSchema),
    mode: "onTouched",
    defaultValues: {
      kind: adjustment < 0 ? ("penalty" as const) : ("bonus" as const),
      points: String(Math.abs(adjustment) || POINT_STEP),
      reason: "",
    },
  });
  const { value: kind, onChange: changeKind } = useController({ control, name: "kind" }).field;

  return (
    <DecisionSheet
      {...props}
      title="Adjust points"
      message={`${displayName} · ${taskTitle}`}
      submitLabel={`Save ${kind}`}
      hasTypedText={Boolean(formState.dirtyFields.reason)}
      handleSubmit={handleSubmit}
    >
      <SegmentedTabs options={KIND_OPTIONS} value={kind} onChange={changeKind} />
      <FormNumberField
        control={control}
        name="points"
        label="Points"
        hint={
          adjustment === 0
            ? `A penalty never takes a ${words.task} below 0.`
            : "This replaces the earlier adjustment. Enter 0 to remove it."
        }
        min={0}
        max={LIMITS.adjustment.maximum}
        step={POINT_STEP}
      />
      <FormTextField
        control={control}
        name="reason"
        label="Reason"
        placeholder="Optional, for the audit log"
        characterLimit={LIMITS.reason.maxLength}
      />
    </DecisionSheet>
  );
}
