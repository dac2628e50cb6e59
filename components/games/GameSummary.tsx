import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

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
import { ResultHeader } from "../progress/ResultHeader";
import { SummaryScreen } from "../screen/SummaryScreen";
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
  const totalCount = score + missedWords.length;
  const rating = rateScore(score, previousBestScore);
  const actions = (
    <ButtonRow>
      <Button variant="surface" label={t("common.done")} onPress={closeScreen} />
      <Button label={t("games.summary.replay")} onPress={onReplay} />
    </ButtonRow>
  );

  return (
    <SummaryScreen actions={actions}>
      <ResultHeader
        art={<GameHost gameId={gameId} mood={rating === "low" ? "neutral" : "happy"} width={128} />}
        ring={{ ratio: score / totalCount, label: t("study.summary.accuracy") }}
        caption={t(`games.names.${gameId}`)}
        title={t(`games.summary.titles.${rating}`)}
        message={
          gameId === "rockPaperScissors"
            ? t("games.throw.finalScore", { playerScore: score, hostScore: missedWords.length })
            : t("study.summary.score", { correctCount: score, totalCount })
        }
      />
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
    </SummaryScreen>
  );
}
