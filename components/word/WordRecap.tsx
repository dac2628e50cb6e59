import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { Spacing } from "../../constants/Layout";
import { formatMeanings, getSpelling, type Word } from "../../domain/content";
import { Card } from "../card/Card";
import { JapaneseText } from "../text/JapaneseText";
import { Text } from "../text/Text";
import { RecapAudioButton } from "./AudioButton";
import { ExampleCard } from "./ExampleCard";
import { WordHeading } from "./WordCard";
import { WordReading } from "./WordReading";

type CompactWordCardProps = { word: Word; style?: StyleProp<ViewStyle> };

export function CompactWordCard({ word, style }: CompactWordCardProps): ReactElement {
  return (
    <Card style={[styles.card, style]}>
      <View style={styles.texts}>
        <WordReading word={word} size={16} />
        <JapaneseText size={30}>{getSpelling(word)}</JapaneseText>
        <Text>{formatMeanings(word)}</Text>
      </View>
      <View style={styles.audio}>
        <RecapAudioButton pronunciation={word} />
      </View>
    </Card>
  );
}

/** Replaces the prompt after an answer: the word alone, or its compact card after a mistake. */
export function WordRecap({ word, isCorrect }: { word: Word; isCorrect: boolean }): ReactElement {
  if (isCorrect) {
    return (
      <>
        <WordHeading word={word} maxSize={64} />
        <RecapAudioButton pronunciation={word} background="surface" />
      </>
    );
  }
  return (
    <>
      <CompactWordCard word={word} />
      <ExampleCard word={word} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", paddingVertical: Spacing.medium },
  texts: { flex: 1 },
  audio: { maxWidth: 72 },
});
