import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";

import type { Palette } from "../../constants/Colors";
import { Radius, Spacing } from "../../constants/Layout";
import { useColors } from "../../hooks/useColors";
import { JapaneseText } from "../text/JapaneseText";

export type TileState = "available" | "empty" | "placed" | "wrong" | "taken";

type TileProps = {
  text?: string;
  state?: TileState;
  size?: number;
  textSize?: number;
  children?: ReactNode;
};

function getStateStyle(state: TileState, colors: Palette): ViewStyle {
  const stateStyles: Record<TileState, ViewStyle> = {
    available: { backgroundColor: colors.tile, borderColor: colors.tileEdge, borderBottomWidth: 3 },
    empty: { borderColor: colors.outline, borderWidth: 2 },
    placed: {
      backgroundColor: colors.primaryContainer,
      borderColor: colors.primary,
      borderWidth: 2,
    },
    wrong: { backgroundColor: colors.errorContainer, borderColor: colors.error, borderWidth: 2 },
    taken: { backgroundColor: colors.canvas },
  };
  return stateStyles[state];
}

/** A kana, kanji or phrase tile. It is at least `size` square and widens with its content. */
export function Tile({
  text,
  state = "available",
  size = 60,
  textSize,
  children,
}: TileProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.tile, { minWidth: size, minHeight: size }, getStateStyle(state, colors)]}>
      {text ? (
        <JapaneseText
          size={textSize ?? Math.round(size * 0.46)}
          color={state === "taken" ? "outline" : "foreground"}
          allowFontScaling={false}
        >
          {text}
        </JapaneseText>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: Spacing.small,
    borderRadius: Radius.field,
  },
});
