import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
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
      pickerStyleIOS={styles.picker}
      positiveButton={{ label: confirmLabel }}
      negativeButton={{ label: cancelLabel }}
    />
  );
}

// The native wheel has a fixed width, narrower than its sheet.
const styles = StyleSheet.create({ picker: { alignItems: "center" } });
