import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Spacing } from "../../constants/Layout";

/** Buttons side by side, the last one widest. They stack when their labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  const buttons = Children.toArray(children);
  return (
    <View style={styles.row}>
      {buttons.map((button, index) => (
        <View key={index} style={{ flexGrow: index === buttons.length - 1 ? 3 : 1, flexShrink: 1 }}>
          {button}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: Spacing.medium, rowGap: Spacing.small },
});
