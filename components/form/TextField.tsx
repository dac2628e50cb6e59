import type { ReactElement } from "react";
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native";

import { CONTROL_HEIGHT, Radius, Spacing } from "../../constants/Layout";
import { useColors } from "../../hooks/useColors";
import { Text, useTextStyle } from "../text/Text";
import { ErrorText } from "./ErrorText";

type TextFieldProps = TextInputProps & { label: string; error?: string };

/** A text input in the app's style, without a visible label. */
export function BaseTextInput({ style, ...props }: TextInputProps): ReactElement {
  const colors = useColors();
  // A line height would push the text off center on iOS.
  const { fontFamily, fontSize } = useTextStyle("body");
  return (
    <TextInput
      autoCapitalize="none"
      autoCorrect={false}
      maxFontSizeMultiplier={1.5}
      selectionColor={colors.primary}
      placeholderTextColor={colors.foregroundMuted}
      style={[
        styles.input,
        { fontFamily, fontSize, color: colors.foreground, backgroundColor: colors.surface },
        style,
      ]}
      {...props}
    />
  );
}

export function TextField({ label, error, style, ...props }: TextFieldProps): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.field}>
      <Text variant="footnote" color="foregroundMuted">
        {label}
      </Text>
      <BaseTextInput
        aria-label={label}
        style={[{ borderColor: error ? colors.error : colors.outline }, style]}
        {...props}
      />
      <ErrorText message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: Spacing.tiny },
  input: {
    minHeight: CONTROL_HEIGHT,
    borderWidth: 1.5,
    borderRadius: Radius.field,
    paddingHorizontal: Spacing.large,
  },
});
