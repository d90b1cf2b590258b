import { useState, type ReactElement } from "react";

import { DateTimeSheet } from "@/device/date-time-sheet";
import type { DateTimePickerProps } from "@/shared/interfaces/date-time-picker";

/** Formats `date` in local time as `2030-01-31T14:00`. */
function formatInputValue(date: Date): string {
  const localDate = new Date(date.getTime() - date.getTimezoneOffset() * 60_000);
  return localDate.toISOString().slice(0, 16);
}

export function FakeDateTimePicker({
  title,
  initialValue,
  minimumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const [inputValue, setInputValue] = useState(formatInputValue(initialValue));

  return (
    <DateTimeSheet
      title={title}
      onConfirm={() => onConfirm(inputValue ? new Date(inputValue) : initialValue)}
      onCancel={onCancel}
    >
      <input
        type="datetime-local"
        aria-label="Date and time"
        className="my-2 h-16 rounded-row bg-background px-5 font-body-strong text-[18px] text-text"
        style={{ colorScheme: "dark" }}
        value={inputValue}
        min={minimumDate && formatInputValue(minimumDate)}
        onChange={(event) => setInputValue(event.target.value)}
      />
    </DateTimeSheet>
  );
}
