import { Fragment, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { MIN_TOUCH_SIZE, Spacing } from "../../constants/Layout";
import { romanizeKana } from "../../domain/beginner/romanization";
import type { KanaItem } from "../../domain/content";
import { JapaneseText } from "../text/JapaneseText";
import { Text } from "../text/Text";
import { AudioButton } from "../word/AudioButton";

/** The example word of `item` with romaji, meaning and audio. A combo is its own example. */
export function ExampleWordRow({ item }: { item: KanaItem }): ReactElement | null {
  if (!item.example) {
    return null;
  }
  const { kana, meaning } = item.example;
  const isCombo = item.kind === "combo";
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <JapaneseText>
          {kana.split(item.char).map((run, index) => (
            <Fragment key={index}>
              {index > 0 && (
                <JapaneseText color={isCombo ? "foreground" : "accent"}>{item.char}</JapaneseText>
              )}
              {run}
            </Fragment>
          ))}
        </JapaneseText>
        <Text variant="subhead" color="foregroundMuted">
          {`${romanizeKana(kana)} · ${meaning}`}
        </Text>
      </View>
      <View style={styles.audio}>
        <AudioButton
          pronunciation={{ kana, audioUrl: isCombo ? item.audioUrl : null }}
          size={MIN_TOUCH_SIZE}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: Spacing.medium, paddingVertical: 10 },
  texts: { flex: 1 },
  audio: { maxWidth: 72 },
});
