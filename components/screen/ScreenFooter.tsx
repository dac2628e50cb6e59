import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Spacing } from "../../constants/Layout";

/** Keeps a screen's main actions within thumb reach, below its scrolling content. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.footer}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: { gap: Spacing.small, paddingHorizontal: Spacing.screen, paddingTop: Spacing.small },
});
