import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useColors } from "../../hooks/useColors";
import { Card } from "../card/Card";

/** Rows with dividers between them. */
export function DividedRows({ children }: { children: ReactNode }): ReactElement {
  const colors = useColors();
  return (
    <View>
      {Children.map(Children.toArray(children), (row, index) => (
        <View style={index > 0 && [styles.divider, { borderColor: colors.outline }]}>{row}</View>
      ))}
    </View>
  );
}

/** Divided rows in a card. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card style={styles.card}>
      <DividedRows>{children}</DividedRows>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
  divider: { borderTopWidth: StyleSheet.hairlineWidth },
});
