import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Spacing } from "../../constants/Layout";
import type { LabelledGroup } from "../../domain/themed/groups";
import { Text } from "../text/Text";
import { Tile } from "../tile/Tile";

/** The kanji or reading above its words in a list. */
export function GroupHeading({ group }: { group: LabelledGroup }): ReactElement {
  return (
    <View accessible role="heading" style={styles.heading}>
      <Tile text={group.label} size={36} />
      <Text variant="sectionHeader" color="foregroundMuted">
        {group.level}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: "row",
    alignItems: "center",
    gap: Spacing.small,
    paddingTop: Spacing.medium,
  },
});
