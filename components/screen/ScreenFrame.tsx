import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Spacing } from "../../constants/Layout";
import { useHasLearner } from "../../contexts/LearnerContext";
import { useColors } from "../../hooks/useColors";
import { StatusBanners } from "../status/StatusBanners";

type ScreenFrameProps = {
  header?: ReactNode;
  /** The content scrolls under the bottom safe area and pads itself. */
  extendsToBottom?: boolean;
  children: ReactNode;
};

/** The canvas, safe areas, keyboard avoidance and status banners that every screen has. */
export function ScreenFrame({
  header,
  extendsToBottom = false,
  children,
}: ScreenFrameProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const hasLearner = useHasLearner();
  const paddingBottom = extendsToBottom ? 0 : Math.max(insets.bottom, Spacing.large);
  return (
    // Android draws edge to edge, so it needs the padding as iOS does.
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom safe area, so the content needs no padding for it.
      keyboardVerticalOffset={Spacing.small - paddingBottom}
      style={[styles.fill, { backgroundColor: colors.canvas }]}
    >
      <View style={[styles.fill, { paddingTop: insets.top + Spacing.small, paddingBottom }]}>
        {header}
        {hasLearner && <StatusBanners />}
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
