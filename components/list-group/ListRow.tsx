import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { ColorName } from "../../constants/Colors";
import { Spacing } from "../../constants/Layout";
import { Touchable } from "../button/Touchable";
import { Icon } from "../icon/Icon";
import { Text } from "../text/Text";

type ListRowProps = {
  label: string;
  detail?: string;
  value?: string;
  color?: ColorName;
  leading?: ReactNode;
  /** Defaults to a chevron on a row with `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Makes the row a radio button. */
  isChecked?: boolean;
};

function getDefaultTrailing({ onPress, isChecked }: ListRowProps): ReactNode {
  if (isChecked !== undefined) {
    return isChecked && <Icon name="check" color="primary" />;
  }
  return onPress && <Icon name="forward" size={16} />;
}

export function ListRow(props: ListRowProps): ReactElement {
  const { label, detail, value, color, leading, trailing, onPress, isChecked } = props;
  const content = (
    <View style={styles.row}>
      {leading}
      <View style={styles.texts}>
        <View style={styles.labels}>
          <Text color={color}>{label}</Text>
          {detail ? (
            <Text variant="footnote" color="foregroundMuted">
              {detail}
            </Text>
          ) : null}
        </View>
        {value ? (
          <Text variant="subhead" color="foregroundMuted" style={styles.labels}>
            {value}
          </Text>
        ) : null}
      </View>
      {trailing === undefined ? getDefaultTrailing(props) : trailing}
    </View>
  );
  if (!onPress) {
    return content;
  }
  return (
    <Touchable
      role={isChecked === undefined ? "button" : "radio"}
      aria-checked={isChecked}
      onPress={onPress}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: "row",
    alignItems: "center",
    gap: Spacing.medium,
    paddingVertical: Spacing.medium,
  },
  texts: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: Spacing.medium,
  },
  labels: { flexShrink: 1 },
});
