import type { ReactElement } from "react";
import DateTimePickerModal from "react-native-modal-datetime-picker";

export type DateTimePickerProps = {
  isVisible: boolean;
  mode: "date" | "time";
  date: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  locale: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: (date: Date) => void;
  onCancel: () => void;
};

export function DateTimePicker({
  confirmLabel,
  cancelLabel,
  ...pickerProps
}: DateTimePickerProps): ReactElement {
  return (
    <DateTimePickerModal
      {...pickerProps}
      confirmTextIOS={confirmLabel}
      cancelTextIOS={cancelLabel}
    />
  );
}
