import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent, useState, type ReactElement } from "react";
import { Platform } from "react-native";

import type { DateTimePickerProps } from "@/shared/interfaces/date-time-picker";
import { colors } from "@/shared/theme/tokens";

import { DateTimeSheet } from "./date-time-sheet";

function truncateToMinute(date: Date): Date {
  const result = new Date(date);
  result.setSeconds(0, 0);
  return result;
}

/** Android has no combined dialog, so the time dialog follows the date dialog. */
function AndroidDateTimePicker({
  initialValue,
  minimumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): null {
  const confirmValue = useEffectEvent((value: Date) => onConfirm(truncateToMinute(value)));
  const cancelSelection = useEffectEvent(() => onCancel());
  const [initialOptions] = useState({ value: initialValue, minimumDate });

  useEffect(() => {
    const cancelHandlers = { onDismiss: () => cancelSelection(), onError: () => cancelSelection() };
    DateTimePickerAndroid.open({
      mode: "date",
      ...initialOptions,
      ...cancelHandlers,
      onValueChange: (_dateEvent, day) =>
        DateTimePickerAndroid.open({
          mode: "time",
          value: day,
          ...cancelHandlers,
          onValueChange: (_timeEvent, value) => confirmValue(value),
        }),
    });
  }, [initialOptions]);

  return null;
}

function IosDateTimePicker({
  title,
  initialValue,
  minimumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  // The wheels show minimumDate in place of an earlier value, without a change event.
  const [value, setValue] = useState(
    minimumDate && initialValue < minimumDate ? minimumDate : initialValue,
  );

  return (
    <DateTimeSheet
      title={title}
      onConfirm={() => onConfirm(truncateToMinute(value))}
      onCancel={onCancel}
    >
      <NativeDateTimePicker
        mode="datetime"
        display="spinner"
        themeVariant="dark"
        textColor={colors.text}
        style={{ alignSelf: "center" }}
        value={value}
        minimumDate={minimumDate}
        onValueChange={(_event, nextValue) => setValue(nextValue)}
      />
    </DateTimeSheet>
  );
}

export const DateTimePicker = Platform.OS === "android" ? AndroidDateTimePicker : IosDateTimePicker;
