import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Radius, Spacing } from "../../constants/Layout";
import { formatMeanings, getSpelling, isJlptLevel, type Word } from "../../domain/content";
import { Card } from "../card/Card";
import { Section } from "../card/Section";
import { FocusedHeading } from "../text/FocusedHeading";
import { Headword } from "../text/Headword";
import { Text } from "../text/Text";
import { AudioButton } from "./AudioButton";
import { ExampleCard } from "./ExampleCard";
import { KanjiLinks } from "./KanjiLinks";
import { WordReading } from "./WordReading";

/** A word's reading, spelling and meanings, centered. */
export function WordHeading({ word, maxSize }: { word: Word; maxSize?: number }): ReactElement {
  return (
    <View>
      <WordReading word={word} isCentered />
      <Headword text={getSpelling(word)} maxSize={maxSize} />
      <Text variant="title" isCentered>
        {formatMeanings(word)}
      </Text>
    </View>
  );
}

type WordCardProps = { word: Word; caption?: string; autoplay?: boolean };

/** The word with its audio, example and kanji, as consecutive children of a ScrollContent. */
export function WordCard({ word, caption, autoplay }: WordCardProps): ReactElement {
  const { t } = useTranslation();
  const [partOfSpeech] = word.partsOfSpeech;
  const level = word.forestId === "personal" && isJlptLevel(word.level) && word.level;
  const captionParts = [caption, level, partOfSpeech && t(`study.partsOfSpeech.${partOfSpeech}`)];
  return (
    <>
      <Card style={styles.card}>
        <FocusedHeading variant="sectionHeader" color="foregroundMuted" isCentered>
          {captionParts.filter(Boolean).join(" · ")}
        </FocusedHeading>
        <WordHeading word={word} />
        <AudioButton pronunciation={word} autoplay={autoplay} />
      </Card>
      <Section title={t("study.example")}>
        <ExampleCard word={word} />
      </Section>
      <KanjiLinks spelling={getSpelling(word)} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: Radius.wordCard, paddingVertical: Spacing.section, gap: Spacing.large },
});
