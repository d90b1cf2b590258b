import { type ReactElement, useState } from "react";
import { useFormState, type UseFormReturn, useWatch } from "react-hook-form";
import { Keyboard, View } from "react-native";

import { PressableField } from "@/components/ui/pressable-field";
import { useIsLargeText } from "@/components/ui/use-is-large-text";
import { HOUR_MS } from "@/shared/domain/duration";
import { formatScheduleTime } from "@/shared/domain/format-time";
import { moveTimeWindow } from "@/shared/domain/time-window";
import { useNow } from "@/shared/hooks/use-now";
import { useDevice } from "@/shared/providers/device.provider";
import { mergeClasses } from "@/shared/theme/merge-classes";

import type { HuntFormValues } from "./hunt-form.schema";

type TimeFieldName = "startsAt" | "endsAt";

/** A longer value, such as a date with a year, would wrap in a field of half the width. */
const MAX_HALF_WIDTH_LENGTH = 13;
const SET_VALUE_OPTIONS = { shouldDirty: true, shouldValidate: true };

interface ScheduleSectionProps {
  form: UseFormReturn<HuntFormValues>;
  isDisabled: boolean;
}

export function ScheduleSection({ form, isDisabled }: ScheduleSectionProps): ReactElement {
  const { DateTimePicker } = useDevice();
  const now = useNow(HOUR_MS);
  const { control, setValue } = form;
  const [startsAt, endsAt] = useWatch({ control, name: ["startsAt", "endsAt"] });
  const { errors } = useFormState({ control });
  const [openFieldName, setOpenFieldName] = useState<TimeFieldName | null>(null);

  const startText = formatScheduleTime(startsAt, now);
  const endText = formatScheduleTime(endsAt, now);
  const isLargeText = useIsLargeText();
  const isStacked =
    isLargeText || Math.max(startText.length, endText.length) > MAX_HALF_WIDTH_LENGTH;
  const fieldClassName = isStacked ? undefined : "flex-1";

  function openPicker(fieldName: TimeFieldName): void {
    Keyboard.dismiss();
    setOpenFieldName(fieldName);
  }

  function setStart(date: Date): void {
    const timeWindow = moveTimeWindow({ startsAt, endsAt }, date.getTime());
    setValue("startsAt", timeWindow.startsAt, SET_VALUE_OPTIONS);
    setEnd(new Date(timeWindow.endsAt));
  }

  function setEnd(date: Date): void {
    setValue("endsAt", date.toISOString(), SET_VALUE_OPTIONS);
    setOpenFieldName(null);
  }

  return (
    <View className={mergeClasses("gap-2", !isStacked && "flex-row")}>
      <PressableField
        label="Starts"
        value={startText}
        className={fieldClassName}
        isDisabled={isDisabled}
        onPress={() => openPicker("startsAt")}
      />
      <PressableField
        label="Ends"
        value={endText}
        error={errors.endsAt?.message}
        className={fieldClassName}
        isDisabled={isDisabled}
        onPress={() => openPicker("endsAt")}
      />
      {openFieldName === "startsAt" && (
        <DateTimePicker
          title="Starts"
          initialValue={new Date(startsAt)}
          onConfirm={setStart}
          onCancel={() => setOpenFieldName(null)}
        />
      )}
      {openFieldName === "endsAt" && (
        <DateTimePicker
          title="Ends"
          initialValue={new Date(endsAt)}
          minimumDate={new Date(startsAt)}
          onConfirm={setEnd}
          onCancel={() => setOpenFieldName(null)}
        />
      )}
    </View>
  );
}
