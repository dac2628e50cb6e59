import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { MIN_TOUCH_SIZE } from "../../constants/Layout";
import { useContentQuery } from "../../hooks/useContentQuery";
import { readForestOutline } from "../../storage/content/packs";
import { Card } from "../card/Card";
import { JapaneseText } from "../text/JapaneseText";
import { Text } from "../text/Text";

export function MissedKana({ kanaIds }: { kanaIds: string[] }): ReactElement {
  const { data: outline } = useContentQuery(["forestOutline", "beginner"], (database) =>
    readForestOutline(database, "beginner")
  );
  const kanaItems = kanaIds.flatMap(
    (id) => outline?.kanaItems.find((item) => item.id === id) ?? []
  );
  return (
    <Card style={styles.card}>
      {kanaItems.map(({ id, char, romaji }) => (
        <View key={id} style={styles.item}>
          <JapaneseText size={28}>{char}</JapaneseText>
          <Text variant="footnote" color="foregroundMuted">
            {romaji}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", flexWrap: "wrap" },
  item: { minWidth: MIN_TOUCH_SIZE, alignItems: "center" },
});
