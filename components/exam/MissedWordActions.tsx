import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useLearner } from "../../contexts/LearnerContext";
import { getStudyHref } from "../../hooks/navigation";
import { useProgress } from "../../hooks/useLearnerData";
import { addWordsToForest } from "../../storage/learner/profile";
import { Button } from "../button/Button";
import { ButtonRow } from "../button/ButtonRow";
import { ScreenFooter } from "../screen/ScreenFooter";

/** Starts a lesson of the unstarted words among `wordIds`, or practice of the started ones. */
export function MissedWordActions({ wordIds }: { wordIds: string[] }): ReactElement {
  const { t } = useTranslation();
  const { store } = useLearner();
  const progress = useProgress();
  const startedIds = wordIds.filter((wordId) => progress.has(wordId));
  const unstartedIds = wordIds.filter((wordId) => !progress.has(wordId));

  function startLesson(): void {
    addWordsToForest(store, unstartedIds);
    router.navigate(getStudyHref({ kind: "lesson", wordIds: unstartedIds }));
  }

  return (
    <ScreenFooter>
      <ButtonRow>
        {startedIds.length > 0 && (
          <Button
            variant={unstartedIds.length > 0 ? "surface" : "primary"}
            label={t("exam.result.practice", { wordCount: startedIds.length })}
            onPress={() => router.navigate(getStudyHref({ kind: "review", wordIds: startedIds }))}
          />
        )}
        {unstartedIds.length > 0 && (
          <Button
            label={t("exam.result.introduce", { wordCount: unstartedIds.length })}
            onPress={startLesson}
          />
        )}
      </ButtonRow>
    </ScreenFooter>
  );
}
