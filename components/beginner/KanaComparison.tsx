import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Spacing } from "../../constants/Layout";
import { findLookAlikeSet, listContrastSet, listScriptPair } from "../../domain/beginner/kana";
import type { KanaItem } from "../../domain/content";
import { KanaTile } from "./KanaTile";
import { Note } from "./Note";

type KanaComparisonProps = {
  item: KanaItem;
  kanaItems: KanaItem[];
  drill: "scriptPair" | "lookAlike";
};

/** `item` beside its counterpart in the other script, or beside its look-alikes with a note. */
export function KanaComparison({ item, kanaItems, drill }: KanaComparisonProps): ReactElement {
  const { t } = useTranslation();
  const lookAlikeSet = drill === "lookAlike" && findLookAlikeSet(item);
  const members = lookAlikeSet ? listContrastSet(item, kanaItems) : listScriptPair(item, kanaItems);
  return (
    <View style={styles.comparison}>
      <View style={styles.tiles}>
        {members.map((member) => (
          <View key={member.id} style={styles.tile}>
            <KanaTile
              item={member}
              state={member.id === item.id ? "placed" : "available"}
              textSize={44}
            />
          </View>
        ))}
      </View>
      {lookAlikeSet && <Note text={t(`beginner.lookAlikes.${lookAlikeSet.key}`)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  comparison: { gap: Spacing.medium },
  tiles: { flexDirection: "row", justifyContent: "center", gap: Spacing.medium },
  tile: { flex: 1, maxWidth: 108 },
});
