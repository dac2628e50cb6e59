import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { MIN_TOUCH_SIZE, Radius } from "../../constants/Layout";
import { useColors } from "../../hooks/useColors";
import { useStrokes } from "../../hooks/useStrokes";
import { IconButton } from "../button/IconButton";
import { StrokeOrder } from "../strokes/StrokeOrder";
import { JapaneseText } from "../text/JapaneseText";

const BOX_SIZE = 176;
const CHARACTER_SIZE = 124;

/** The animated stroke order with a replay button, or the plain character without strokes. */
export function KanjiStrokes({ character }: { character: string }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { paths, isLoading } = useStrokes(character);
  const [replayCount, setReplayCount] = useState(0);
  return (
    <View style={styles.row}>
      <View style={styles.side} />
      <View
        accessible
        role="img"
        accessibilityLanguage="ja"
        aria-label={character}
        style={[styles.box, { backgroundColor: colors.canvas }]}
      >
        {paths ? (
          <StrokeOrder key={`${character}:${replayCount}`} paths={paths} size={BOX_SIZE} />
        ) : (
          <JapaneseText size={CHARACTER_SIZE} color={isLoading ? "outline" : "foreground"}>
            {character}
          </JapaneseText>
        )}
      </View>
      <View style={styles.side}>
        {paths && (
          <IconButton
            icon="replay"
            color="primary"
            label={t("words.kanji.replay")}
            onPress={() => setReplayCount(replayCount + 1)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-end", justifyContent: "center" },
  side: { width: MIN_TOUCH_SIZE },
  box: {
    width: BOX_SIZE,
    height: BOX_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: Radius.card,
  },
});
