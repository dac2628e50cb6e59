import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Spacing } from "../../constants/Layout";
import { romanizeSentence } from "../../domain/beginner/romanization";
import type { Word } from "../../domain/content";
import { parseSentence } from "../../domain/text/sentence";
import { Card } from "../card/Card";
import { Text } from "../text/Text";
import { Sentence } from "./Sentence";

export function ExampleCard({ word }: { word: Word }): ReactElement {
  return (
    <Card style={styles.card}>
      <Sentence phrases={parseSentence(word.exampleJa)} />
      {word.level === "KANA" && <Text variant="subhead">{romanizeSentence(word.exampleJa)}</Text>}
      <Text variant="subhead" color="foregroundMuted">
        {word.exampleTranslation}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: Spacing.tiny } });
