import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Spacing } from "../../constants/Layout";
import { formatMeanings, getSpelling, type Word } from "../../domain/content";
import { Touchable } from "../button/Touchable";
import { JapaneseText } from "../text/JapaneseText";
import { Text } from "../text/Text";
import { WordReading } from "./WordReading";

type WordRowProps = {
  word: Pick<Word, "id" | "kanji" | "kana" | "meanings">;
  trailing?: ReactNode;
};

/** A word in a list. It opens the word's details. */
export function WordRow({ word, trailing }: WordRowProps): ReactElement {
  return (
    <Touchable
      style={styles.row}
      onPress={() => router.navigate({ pathname: "/word/[id]", params: { id: word.id } })}
    >
      <View style={styles.texts}>
        <View style={styles.forms}>
          <JapaneseText>{getSpelling(word)}</JapaneseText>
          <WordReading word={word} size={15} />
        </View>
        <Text variant="subhead" color="foregroundMuted">
          {formatMeanings(word)}
        </Text>
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: Spacing.medium, paddingVertical: 10 },
  texts: { flex: 1 },
  forms: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: Spacing.small,
  },
});
