import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Spacing } from "../../constants/Layout";

type HeaderRowProps = { paddingBottom: number; children: ReactNode };

/** A screen header whose first child is an IconButton. */
export function HeaderRow({ paddingBottom, children }: HeaderRowProps): ReactElement {
  return <View style={[styles.row, { paddingBottom }]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: Spacing.tiny,
    paddingLeft: Spacing.small,
    paddingRight: Spacing.screen,
  },
});
