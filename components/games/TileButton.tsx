import { selectionAsync } from "expo-haptics";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { PuzzleTile } from "../../domain/games/tilePuzzle";
import { Touchable } from "../button/Touchable";
import { Tile, type TileState } from "../tile/Tile";
import { Sentence } from "../word/Sentence";

export const PHRASE_TEXT_SIZE = 19;

type TileButtonProps = {
  tile: PuzzleTile;
  state: TileState;
  size: number;
  hint?: string;
  disabled: boolean;
  onPress: () => void;
};

export function TileButton({
  tile: { text, phrase },
  state,
  size,
  hint,
  disabled,
  onPress,
}: TileButtonProps): ReactElement {
  function handlePress(): void {
    void selectionAsync();
    onPress();
  }

  return (
    <Touchable
      aria-label={phrase ? undefined : text}
      accessibilityLanguage="ja"
      accessibilityHint={hint}
      disabled={disabled}
      onPress={handlePress}
      style={styles.button}
    >
      <Tile text={phrase ? undefined : text} state={state} size={size}>
        {phrase && (
          <View style={[styles.phrase, state === "taken" && styles.taken]}>
            <Sentence phrases={[phrase]} size={PHRASE_TEXT_SIZE} hasFuriganaLine isInButton />
          </View>
        )}
      </Tile>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { maxWidth: "100%" },
  phrase: { maxWidth: "100%", padding: 2 },
  taken: { opacity: 0.2 },
});
