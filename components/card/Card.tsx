import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { Radius, Spacing } from "../../constants/Layout";
import { useColors } from "../../hooks/useColors";

export function Card({ style, ...props }: ViewProps): ReactElement {
  const colors = useColors();
  return <View style={[styles.card, { backgroundColor: colors.surface }, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: {
    borderRadius: Radius.card,
    paddingHorizontal: Spacing.screen,
    paddingVertical: Spacing.large,
    gap: Spacing.medium,
  },
});
