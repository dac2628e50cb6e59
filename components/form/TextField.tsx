import type { ReactElement } from "react";
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native";

import { Radius, Spacing } from "../../constants/Layout";
import { useColors } from "../../hooks/useColors";
import { Text, useTextStyle } from "../text/Text";
import { ErrorText } from "./ErrorText";

type TextFieldProps = TextInputProps & { label: string; error?: string };

export function TextField({ label, error, style, ...props }: TextFieldProps): ReactElement {
  const colors = useColors();
  // A line height would push the text off centre on iOS.
  const { fontFamily, fontSize } = useTextStyle("body");
  return (
    <View style={styles.field}>
      <Text variant="footnote" color="foregroundMuted">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        maxFontSizeMultiplier={1.5}
        selectionColor={colors.primary}
        placeholderTextColor={colors.foregroundMuted}
        style={[
          styles.input,
          {
            fontFamily,
            fontSize,
            color: colors.foreground,
            backgroundColor: colors.surface,
            borderColor: error ? colors.error : colors.outline,
          },
          style,
        ]}
        {...props}
      />
      <ErrorText message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: Spacing.tiny },
  input: {
    minHeight: 52,
    borderWidth: 1.5,
    borderRadius: Radius.field,
    paddingHorizontal: Spacing.large,
  },
});
