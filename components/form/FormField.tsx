import type { ReactElement } from "react";
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from "react-hook-form";
import type { TextInputProps } from "react-native";

import { TextField } from "./TextField";

type FormFieldProps<Values extends FieldValues, Output> = TextInputProps & {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  label: string;
  /** Shown while the field fails its schema. */
  invalidMessage: string;
};

/** A text field bound to a form. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  invalidMessage,
  ...props
}: FormFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.invalid ? invalidMessage : undefined}
      {...props}
    />
  );
}
