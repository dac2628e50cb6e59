import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Radius, Spacing } from "../../constants/Layout";
import { getKanaPronunciation, listContrastSet } from "../../domain/beginner/kana";
import type { KanaItem } from "../../domain/content";
import type { KanaDrill } from "../../domain/studySession";
import { IconButton } from "../button/IconButton";
import { Card } from "../card/Card";
import { Section } from "../card/Section";
import { ListGroup } from "../list-group/ListGroup";
import { FocusedHeading } from "../text/FocusedHeading";
import { JapaneseText } from "../text/JapaneseText";
import { Text } from "../text/Text";
import { AudioButton } from "../word/AudioButton";
import { ExampleWordRow } from "./ExampleWordRow";
import { KanaComparison } from "./KanaComparison";
import { KanaHeading } from "./KanaRecap";
import { TracingPad } from "./TracingPad";

/** Leaves a margin beside the pad in which a drag scrolls the screen. */
const MAX_PAD_SIZE = 210;

function WritingPractice({ strokes }: Pick<KanaItem, "strokes">): ReactElement {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const [resetCount, setResetCount] = useState(0);
  const availableWidth = width - 4 * Spacing.screen - Spacing.small;
  const padSize = Math.min(MAX_PAD_SIZE, Math.floor(availableWidth / strokes.length));
  return (
    <View>
      <View key={resetCount} style={styles.row}>
        {strokes.map((paths, index) => (
          <TracingPad
            key={index}
            paths={paths}
            size={padSize}
            precedingStrokeCount={strokes.slice(0, index).flat().length}
          />
        ))}
      </View>
      <View style={styles.row}>
        <Text variant="footnote" color="foregroundMuted" style={styles.instruction}>
          {t("beginner.card.trace")}
        </Text>
        <IconButton
          icon="replay"
          color="primary"
          label={t("beginner.card.reset")}
          onPress={() => setResetCount(resetCount + 1)}
        />
      </View>
    </View>
  );
}

type KanaCardProps = {
  item: KanaItem;
  kanaItems: KanaItem[];
  drill?: KanaDrill;
  caption?: string;
  autoplay?: boolean;
};

/** A kana item with its audio, strokes and example, as consecutive children of a ScrollContent. */
export function KanaCard({
  item,
  kanaItems,
  drill,
  caption,
  autoplay,
}: KanaCardProps): ReactElement {
  const { t } = useTranslation();
  const isCombo = item.kind === "combo";
  const exampleItems = isCombo
    ? listContrastSet(item, kanaItems).filter(({ id }) => id !== item.id)
    : [item];
  const audioButton = (
    <AudioButton pronunciation={getKanaPronunciation(item)} autoplay={autoplay} />
  );
  return (
    <>
      {drill && drill !== "mixed" && (
        <KanaComparison item={item} kanaItems={kanaItems} drill={drill} />
      )}
      <Card style={[styles.card, !isCombo && styles.writingCard]}>
        <FocusedHeading variant="sectionHeader" color="foregroundMuted" isCentered>
          {[caption, t(`beginner.scripts.${item.script}`)].filter(Boolean).join(" · ")}
        </FocusedHeading>
        {isCombo ? (
          <>
            <KanaHeading item={item} />
            {audioButton}
          </>
        ) : (
          <>
            <View style={styles.heading}>
              <JapaneseText size={44}>{item.char}</JapaneseText>
              <Text variant="largeTitle">{item.romaji}</Text>
              {audioButton}
            </View>
            <WritingPractice strokes={item.strokes} />
          </>
        )}
      </Card>
      {item.example && (
        <Section title={t(isCombo ? "beginner.card.compare" : "beginner.card.example")}>
          <ListGroup>
            {exampleItems.map((exampleItem) => (
              <ExampleWordRow key={exampleItem.id} item={exampleItem} />
            ))}
          </ListGroup>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: Radius.wordCard },
  writingCard: { gap: Spacing.small, paddingBottom: Spacing.tiny },
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    columnGap: Spacing.large,
  },
  row: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: Spacing.small },
  instruction: { flexShrink: 1 },
});
