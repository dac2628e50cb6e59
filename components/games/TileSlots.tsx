import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { MIN_TOUCH_SIZE, Spacing } from "../../constants/Layout";
import type { PuzzleTile, TilePuzzle } from "../../domain/games/tilePuzzle";
import type { Phrase } from "../../domain/text/sentence";
import { Tile } from "../tile/Tile";
import { Sentence } from "../word/Sentence";
import { PHRASE_TEXT_SIZE, TileButton } from "./TileButton";
import { TILE_GAP, useTileSize } from "./useTileSize";

function FixedPhrases({ phrases = [] }: { phrases?: Phrase[] }): ReactElement[] {
  return phrases.map((phrase, index) => (
    <Sentence key={index} phrases={[phrase]} size={PHRASE_TEXT_SIZE} hasFuriganaLine />
  ));
}

type TileSlotsProps = {
  puzzle: TilePuzzle;
  placedTiles: PuzzleTile[];
  /** Undefined until the item is graded. */
  isCorrect: boolean | undefined;
  onRemove: (tile: PuzzleTile) => void;
};

/** The placed tiles, followed by an empty slot for each tile that the solution still needs. */
export function TileSlots({
  puzzle: { tiles, solution, context },
  placedTiles,
  isCorrect,
  onRemove,
}: TileSlotsProps): ReactElement {
  const { t } = useTranslation();
  const slotCount = Math.max(solution.length, placedTiles.length);
  const size = useTileSize(slotCount, Spacing.screen);
  const emptyCount = isCorrect ? 0 : slotCount - placedTiles.length;
  return (
    <View
      style={[styles.slots, size === MIN_TOUCH_SIZE && styles.dense, context && styles.sentence]}
    >
      <FixedPhrases phrases={context?.before} />
      {placedTiles.map((tile) => (
        <TileButton
          key={tiles.indexOf(tile)}
          tile={tile}
          state={isCorrect === false ? "wrong" : "placed"}
          size={size}
          hint={t("games.removeTileHint")}
          disabled={isCorrect !== undefined}
          onPress={() => onRemove(tile)}
        />
      ))}
      {Array.from({ length: emptyCount }, (_, index) => (
        <Tile key={index} state="empty" size={size} />
      ))}
      <FixedPhrases phrases={context?.after} />
    </View>
  );
}

const styles = StyleSheet.create({
  slots: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    gap: TILE_GAP,
  },
  // Six slots per row at a screen width of 320.
  dense: { gap: 3 },
  sentence: { justifyContent: "flex-start" },
});
