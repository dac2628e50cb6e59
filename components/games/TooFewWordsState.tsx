import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { countMissingWords, GAME_ROUND_SIZE, WORD_REQUIREMENTS } from "../../domain/games/round";
import type { GameId } from "../../domain/learner";
import { getStudyHref, returnToForest } from "../../hooks/navigation";
import { usePersonalForestWordIds, usePlan, useProgress } from "../../hooks/useLearnerData";
import type { ButtonProps } from "../button/Button";
import { MessageState } from "../status/MessageState";
import { GameHost } from "./GameHost";

const HOST_WIDTH = 140;

type TooFewWordsStateProps = {
  gameId: GameId;
  isEligible: (wordId: string) => boolean;
  /** Offered once a lesson or a download has supplied the missing words. */
  onStart: () => void;
};

export function TooFewWordsState({
  gameId,
  isEligible,
  onStart,
}: TooFewWordsStateProps): ReactElement {
  const { t } = useTranslation();
  const plan = usePlan();
  const progress = useProgress();
  const forestWordIds = usePersonalForestWordIds();
  const requirement = WORD_REQUIREMENTS[gameId];
  const missingCount = countMissingWords(progress, isEligible);

  function selectAction(): ButtonProps {
    const wordIds = forestWordIds
      .filter((wordId) => !progress.has(wordId) && isEligible(wordId))
      .slice(0, missingCount);
    if (wordIds.length > 0) {
      return {
        label: t("forest.today.parts.newWords"),
        onPress: () => router.navigate(getStudyHref({ kind: "lesson", wordIds })),
      };
    }
    if (plan) {
      return { label: t("games.locked.browseWords"), onPress: () => router.dismissTo("/words") };
    }
    // The Beginner Forest has no word with kanji.
    return requirement === "kanji"
      ? { label: t("games.locked.chooseLevel"), onPress: () => router.navigate("/level") }
      : { label: t("games.locked.openForest"), onPress: returnToForest };
  }

  if (missingCount === 0) {
    return (
      <MessageState
        art={<GameHost gameId={gameId} mood="happy" width={HOST_WIDTH} />}
        title={t("games.ready")}
        message={t(`games.descriptions.${gameId}`)}
        actions={[{ label: t("games.play"), onPress: onStart }]}
      />
    );
  }
  return (
    <MessageState
      art={<GameHost gameId={gameId} mood="neutral" width={HOST_WIDTH} />}
      title={t("games.locked.title", { count: missingCount })}
      message={t(`games.locked.requirements.${requirement}`, { roundSize: GAME_ROUND_SIZE })}
      actions={[selectAction()]}
    />
  );
}
