import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Spacing } from "../../constants/Layout";
import { getColumnCount, type PuzzleTile, type TilePuzzle } from "../../domain/games/tilePuzzle";
import { TileButton } from "./TileButton";
import { TILE_GAP, useTileSize } from "./useTileSize";

/** The answer card's margin and padding. */
const SIDE_INSET = Spacing.medium + Spacing.screen;

type TileBankProps = {
  puzzle: TilePuzzle;
  placedTiles: PuzzleTile[];
  onSelect: (tile: PuzzleTile) => void;
};

/** Characters form a grid. Phrases wrap at the full width. */
export function TileBank({ puzzle, placedTiles, onSelect }: TileBankProps): ReactElement {
  const columnCount = getColumnCount(puzzle);
  const size = useTileSize(columnCount, SIDE_INSET);
  return (
    <View
      testID="tile-bank"
      style={[styles.bank, !puzzle.context && { maxWidth: columnCount * (size + TILE_GAP) }]}
    >
      {puzzle.tiles.map((tile, index) => (
        <TileButton
          key={index}
          tile={tile}
          state={placedTiles.includes(tile) ? "taken" : "available"}
          size={size}
          disabled={placedTiles.includes(tile)}
          onPress={() => onSelect(tile)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bank: {
    width: "100%",
    alignSelf: "center",
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    gap: TILE_GAP,
    paddingBottom: Spacing.tiny,
  },
});
