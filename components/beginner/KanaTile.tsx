import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { MIN_TOUCH_SIZE, Spacing } from "../../constants/Layout";
import type { KanaItem } from "../../domain/content";
import { Text } from "../text/Text";
import { Tile, type TileState } from "../tile/Tile";

type KanaTileProps = { item: KanaItem; state: TileState; textSize: number; children?: ReactNode };

/** A kana over its romaji. */
export function KanaTile({ item, state, textSize, children }: KanaTileProps): ReactElement {
  return (
    <Tile text={item.char} state={state} size={MIN_TOUCH_SIZE} textSize={textSize}>
      <View style={styles.caption}>
        <Text variant="footnote" maxFontSizeMultiplier={1.3}>
          {item.romaji}
        </Text>
        {children}
      </View>
    </Tile>
  );
}

const styles = StyleSheet.create({
  caption: { alignItems: "center", marginTop: -Spacing.tiny, paddingBottom: Spacing.tiny },
});
