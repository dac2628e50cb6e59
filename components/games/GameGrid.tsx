import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Radius, Spacing } from "../../constants/Layout";
import { useLearner } from "../../contexts/LearnerContext";
import { countMissingWords, GAME_ROUND_SIZE } from "../../domain/games/round";
import { GAME_IDS, type GameId } from "../../domain/learner";
import { useColors } from "../../hooks/useColors";
import { useProgress } from "../../hooks/useLearnerData";
import { useSnapshot } from "../../hooks/useSnapshot";
import { Touchable } from "../button/Touchable";
import { Icon } from "../icon/Icon";
import { Text } from "../text/Text";
import { GameScene } from "./GameScene";

/** At a font scale of 1. A narrower card makes the grid a single column. */
const MIN_CARD_WIDTH = 150;

type GameStatusProps = { missingCount: number; bestScore: number | undefined };

function GameStatus({ missingCount, bestScore }: GameStatusProps): ReactElement {
  const { t } = useTranslation();
  const isLocked = missingCount > 0;
  const color = isLocked ? "foregroundMuted" : "primary";
  const scoreText =
    bestScore === undefined
      ? t("games.noScore")
      : t("games.bestScore", { bestScore, maxScore: GAME_ROUND_SIZE });
  return (
    <View style={styles.status}>
      <Icon name={isLocked ? "lock" : "flag"} size={16} color={color} />
      <Text variant="footnote" color={color} style={styles.statusText}>
        {isLocked ? t("games.locked.status", { count: missingCount }) : scoreText}
      </Text>
    </View>
  );
}

type GameGridProps = { isEligible: (gameId: GameId, wordId: string) => boolean };

export function GameGrid({ isEligible }: GameGridProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const progress = useProgress();
  const scores = useSnapshot(useLearner().store.gameScores);
  const { width, fontScale } = useWindowDimensions();
  const gridWidth = width - 2 * Spacing.screen;
  const columnWidth = Math.floor((gridWidth - Spacing.medium) / 2);
  const cardWidth = columnWidth >= MIN_CARD_WIDTH * fontScale ? columnWidth : gridWidth;
  return (
    <View style={styles.grid}>
      {GAME_IDS.map((gameId) => (
        <Touchable
          key={gameId}
          onPress={() => router.navigate({ pathname: "/game/[id]", params: { id: gameId } })}
          style={[styles.card, { width: cardWidth, backgroundColor: colors.surface }]}
        >
          <GameScene gameId={gameId} width={cardWidth} />
          <View style={styles.texts}>
            <Text variant="headline" maxFontSizeMultiplier={1.6}>
              {t(`games.names.${gameId}`)}
            </Text>
            <Text variant="footnote" color="foregroundMuted" style={styles.description}>
              {t(`games.descriptions.${gameId}`)}
            </Text>
            <GameStatus
              missingCount={countMissingWords(progress, (wordId) => isEligible(gameId, wordId))}
              bestScore={scores.get(gameId)?.bestScore}
            />
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: Spacing.medium },
  card: { borderRadius: Radius.option, overflow: "hidden" },
  texts: { flexGrow: 1, padding: Spacing.medium, paddingTop: Spacing.small },
  description: { flexGrow: 1 },
  status: { flexDirection: "row", alignItems: "center", gap: Spacing.tiny, marginTop: 6 },
  statusText: { flexShrink: 1 },
});
