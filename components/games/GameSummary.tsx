import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Spacing } from "../../constants/Layout";
import { useLearner } from "../../contexts/LearnerContext";
import type { Word } from "../../domain/content";
import { rateScore } from "../../domain/games/round";
import type { GameId } from "../../domain/learner";
import { closeScreen } from "../../hooks/navigation";
import { Button } from "../button/Button";
import { ButtonRow } from "../button/ButtonRow";
import { Card } from "../card/Card";
import { Metrics } from "../card/Metrics";
import { Section } from "../card/Section";
import { Icon } from "../icon/Icon";
import { ListGroup } from "../list-group/ListGroup";
import { ProgressRing } from "../progress/ProgressRing";
import { DoubleTapGuard } from "../screen/DoubleTapGuard";
import { ScreenFooter } from "../screen/ScreenFooter";
import { ScreenFrame } from "../screen/ScreenFrame";
import { ScrollContent } from "../screen/ScrollContent";
import { FocusedHeading } from "../text/FocusedHeading";
import { Text } from "../text/Text";
import { WordRow } from "../word/WordRow";
import { GameHost } from "./GameHost";

type GameSummaryProps = {
  gameId: GameId;
  score: number;
  previousBestScore: number;
  missedWords: Word[];
  onReplay: () => void;
};

export function GameSummary({
  gameId,
  score,
  previousBestScore,
  missedWords,
  onReplay,
}: GameSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { scheduler } = useLearner();
  useEffect(() => void scheduler.syncNow(), [scheduler]);

  const totalCount = score + missedWords.length;
  const rating = rateScore(score, previousBestScore);
  return (
    <ScreenFrame>
      <DoubleTapGuard>
        <ScrollContent>
          <View style={styles.figures}>
            <GameHost gameId={gameId} mood={rating === "low" ? "neutral" : "happy"} width={128} />
            <ProgressRing
              ratio={score / totalCount}
              size={132}
              label={t("study.summary.accuracy")}
            />
          </View>
          <View>
            <Text variant="sectionHeader" color="foregroundMuted" isCentered>
              {t(`games.names.${gameId}`)}
            </Text>
            <FocusedHeading variant="largeTitle" isCentered>
              {t(`games.summary.titles.${rating}`)}
            </FocusedHeading>
            <Text color="foregroundMuted" isCentered>
              {gameId === "rockPaperScissors"
                ? t("games.throw.finalScore", { playerScore: score, hostScore: missedWords.length })
                : t("study.summary.score", { correctCount: score, totalCount })}
            </Text>
          </View>
          <Card>
            <Metrics
              metrics={[
                { value: `+${score}`, label: t("study.summary.fruit") },
                {
                  value: String(Math.max(score, previousBestScore)),
                  label: t("games.summary.bestScore"),
                },
              ]}
            />
          </Card>
          {missedWords.length > 0 && (
            <Section title={t("study.summary.missed")}>
              <ListGroup>
                {missedWords.map((word) => (
                  <WordRow key={word.id} word={word} trailing={<Icon name="forward" size={18} />} />
                ))}
              </ListGroup>
            </Section>
          )}
        </ScrollContent>
        <ScreenFooter>
          <ButtonRow>
            <Button variant="surface" label={t("common.done")} onPress={closeScreen} />
            <Button label={t("games.summary.replay")} onPress={onReplay} />
          </ButtonRow>
        </ScreenFooter>
      </DoubleTapGuard>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: Spacing.large,
    paddingTop: Spacing.section,
  },
});
