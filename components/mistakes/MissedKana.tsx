import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { MIN_TOUCH_SIZE } from "../../constants/Layout";
import { openKanaCard } from "../../hooks/navigation";
import { useForestOutline } from "../../hooks/useForestOutline";
import { Touchable } from "../button/Touchable";
import { Card } from "../card/Card";
import { JapaneseText } from "../text/JapaneseText";
import { Text } from "../text/Text";

export function MissedKana({ kanaIds }: { kanaIds: string[] }): ReactElement {
  const outline = useForestOutline("beginner");
  const kanaItems = kanaIds.flatMap((id) => outline.kanaItems.find((item) => item.id === id) ?? []);
  return (
    <Card style={styles.card}>
      {kanaItems.map(({ id, char, romaji }) => (
        <Touchable key={id} style={styles.item} onPress={() => openKanaCard(id)}>
          <JapaneseText size={28}>{char}</JapaneseText>
          <Text variant="footnote" color="foregroundMuted">
            {romaji}
          </Text>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", flexWrap: "wrap" },
  item: { minWidth: MIN_TOUCH_SIZE, alignItems: "center" },
});
