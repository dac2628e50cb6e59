import { lightFormat } from "date-fns/lightFormat";
import { parse } from "date-fns/parse";
import { useState, type ReactElement } from "react";
import { Modal, StyleSheet, View } from "react-native";

import { Button } from "../../components/button/Button";
import { ButtonRow } from "../../components/button/ButtonRow";
import { Card } from "../../components/card/Card";
import type { DateTimePickerProps } from "../../services/DateTimePicker";

const INPUT_FORMATS = { date: "yyyy-MM-dd", time: "HH:mm" };

function PickerDialog({
  mode,
  date,
  minimumDate,
  maximumDate,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const format = INPUT_FORMATS[mode];
  const [input, setInput] = useState({ value: lightFormat(date, format), isValid: true });
  return (
    <Modal transparent onRequestClose={onCancel}>
      <View style={styles.backdrop}>
        <Card>
          <input
            required
            type={mode}
            aria-label={mode}
            value={input.value}
            min={minimumDate && lightFormat(minimumDate, format)}
            max={maximumDate && lightFormat(maximumDate, format)}
            onChange={({ target }) =>
              setInput({ value: target.value, isValid: target.validity.valid })
            }
            style={{ fontSize: 20, padding: 12 }}
          />
          <ButtonRow>
            <Button variant="secondary" label={cancelLabel} onPress={onCancel} />
            <Button
              label={confirmLabel}
              disabled={!input.isValid}
              onPress={() => onConfirm(parse(input.value, format, date))}
            />
          </ButtonRow>
        </Card>
      </View>
    </Modal>
  );
}

export function DateTimePicker(props: DateTimePickerProps): ReactElement | null {
  return props.isVisible ? <PickerDialog {...props} /> : null;
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: "flex-end", padding: 12, backgroundColor: "#0008" },
});
