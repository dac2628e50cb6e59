import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import {
  joinSegmentText,
  listTargetSegments,
  type Phrase,
  type Segment,
} from "../../domain/text/sentence";
import { JapaneseText } from "../text/JapaneseText";

const MAX_SCALE = 1.5;

type RubySegmentProps = {
  segment: Segment;
  size: number;
  isUnderlined: boolean;
  hasFuriganaLine: boolean;
};

function RubySegment({
  segment,
  size,
  isUnderlined,
  hasFuriganaLine,
}: RubySegmentProps): ReactElement {
  return (
    <View style={styles.segment}>
      {hasFuriganaLine && (
        <JapaneseText size={size / 2} color="foregroundMuted" maxFontSizeMultiplier={MAX_SCALE}>
          {segment.furigana ?? " "}
        </JapaneseText>
      )}
      <JapaneseText
        size={size}
        color={segment.isTarget ? "accent" : "foreground"}
        maxFontSizeMultiplier={MAX_SCALE}
        style={[styles.base, isUnderlined && styles.underlined]}
      >
        {segment.text}
      </JapaneseText>
    </View>
  );
}

type SentenceProps = {
  phrases: Phrase[];
  size?: number;
  underlinesTarget?: boolean;
  /** Set it to align a phrase without furigana with its neighbours. */
  hasFuriganaLine?: boolean;
  /** A screen reader then reads the text as part of the button. */
  isInButton?: boolean;
};

/** Japanese text with furigana. Lines break between phrases. */
export function Sentence({
  phrases,
  size = 22,
  underlinesTarget = false,
  hasFuriganaLine = false,
  isInButton = false,
}: SentenceProps): ReactElement {
  const hasFurigana = phrases.flat().some((segment) => segment.furigana);
  return (
    <View
      accessible={!isInButton}
      collapsable={false}
      role="group"
      accessibilityLanguage="ja"
      aria-label={joinSegmentText(phrases.flat())}
      accessibilityHint={
        underlinesTarget ? joinSegmentText(listTargetSegments(phrases)) : undefined
      }
      style={styles.run}
    >
      {phrases.map((phrase, phraseIndex) => (
        <View key={phraseIndex} style={styles.run}>
          {phrase.map((segment, segmentIndex) => (
            <RubySegment
              key={segmentIndex}
              segment={segment}
              size={size}
              isUnderlined={underlinesTarget && segment.isTarget}
              hasFuriganaLine={hasFuriganaLine || hasFurigana}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  run: { flexDirection: "row", flexWrap: "wrap", flexShrink: 1 },
  segment: { alignItems: "center", flexShrink: 1 },
  base: { marginTop: -3 },
  underlined: { textDecorationLine: "underline" },
});
