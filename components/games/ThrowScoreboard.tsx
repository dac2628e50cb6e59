import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { Radius, Spacing } from "../../constants/Layout";
import type { HandShape, HandThrow } from "../../domain/games/rockPaperScissors";
import { useColors } from "../../hooks/useColors";
import { useIsShortScreen } from "../../hooks/useIsShortScreen";
import { HandArt } from "../art/HandArt";
import { Text } from "../text/Text";
import { useKeyframes } from "./useKeyframes";

/** Degrees above the horizontal: three beats of the fist before the throw, and one for the throw. */
const COUNTDOWN_KEYFRAMES = [35, 0, 35, 0, 35, 0];
const THROW_KEYFRAMES = [55, -10, 0];

type HandProps = {
  side: "host" | "player";
  /** Undefined before the throw. */
  shape: HandShape | undefined;
  isWinner: boolean;
};

function Hand({ side, shape, isWinner }: HandProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const size = useIsShortScreen() ? 48 : 84;
  const angleDeg = useKeyframes(shape ? THROW_KEYFRAMES : COUNTDOWN_KEYFRAMES);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: side === "host" ? 1 : -1 }, { rotate: `${90 - angleDeg.get()}deg` }],
  }));
  return (
    <View
      accessible
      role="img"
      aria-hidden={!shape}
      aria-label={shape && `${t(`games.throw.${side}`)}: ${t(`games.throw.shapes.${shape}`)}`}
      style={[
        styles.hand,
        {
          backgroundColor: colors.surface,
          borderColor: isWinner ? colors.primary : colors.surface,
        },
      ]}
    >
      <Animated.View style={animatedStyle}>
        <HandArt shape={shape ?? "rock"} size={size} />
      </Animated.View>
    </View>
  );
}

function Score({ label, value }: { label: string; value: number }): ReactElement {
  return (
    <View accessible role="group" aria-label={`${label} ${value}`} style={styles.score}>
      <Text variant="largeTitle" isCentered>
        {value}
      </Text>
      <Text variant="caption" color="foregroundMuted" isCentered maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </View>
  );
}

type ThrowScoreboardProps = {
  handThrow: HandThrow | undefined;
  playerScore: number;
  hostScore: number;
};

/** Both hands, with the match score between them and the result of the throw below. */
export function ThrowScoreboard({
  handThrow,
  playerScore,
  hostScore,
}: ThrowScoreboardProps): ReactElement {
  const { t } = useTranslation();
  const result = handThrow?.result;
  return (
    <View style={styles.scoreboard}>
      <View style={styles.row}>
        <Hand side="host" shape={handThrow?.hostShape} isWinner={result === "loss"} />
        <Score label={t("games.throw.host")} value={hostScore} />
        <Text aria-hidden variant="title" color="foregroundMuted" style={styles.separator}>
          :
        </Text>
        <Score label={t("games.throw.player")} value={playerScore} />
        <Hand side="player" shape={handThrow?.playerShape} isWinner={result === "win"} />
      </View>
      <Text
        variant={result ? "headline" : "body"}
        color={result ? "foreground" : "foregroundMuted"}
        isCentered
        maxFontSizeMultiplier={1.3}
      >
        {t(result ? `games.throw.results.${result}` : "games.throw.countdown")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  scoreboard: { gap: Spacing.tiny },
  row: { flexDirection: "row", alignItems: "center" },
  hand: { padding: Spacing.small, borderWidth: 2, borderRadius: Radius.pill },
  score: { flex: 1 },
  separator: { marginBottom: Spacing.large },
});
