/** A modal picker that is open while mounted. Unmount it from `onConfirm` and `onCancel`. */
export interface DateTimePickerProps {
  title: string;
  initialValue: Date;
  /** Android applies it to the day only, so the caller still validates the result. */
  minimumDate?: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}
