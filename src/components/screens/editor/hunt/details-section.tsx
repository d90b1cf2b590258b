import type { ReactElement } from "react";
import type { Control } from "react-hook-form";

import { FormTextField } from "@/components/widgets/form/form-fields";
import type { Vocabulary } from "@/shared/domain/vocabulary";

import { HUNT_LIMITS, type HuntFormValues } from "./hunt-form.schema";

interface DetailsSectionProps {
  control: Control<HuntFormValues>;
  words: Vocabulary;
  isDisabled: boolean;
}

export function DetailsSection({ control, words, isDisabled }: DetailsSectionProps): ReactElement {
  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder={`Name your ${words.hunt}`}
        characterLimit={HUNT_LIMITS.title.maxLength}
        isDisabled={isDisabled}
      />
      <FormTextField
        control={control}
        name="description"
        label="Description"
        placeholder={`What should ${words.players} know before they join?`}
        characterLimit={HUNT_LIMITS.description.maxLength}
        multiline
        inputClassName="min-h-20"
        isDisabled={isDisabled}
      />
    </>
  );
}
