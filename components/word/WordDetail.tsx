import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useLearner } from "../../contexts/LearnerContext";
import type { Word } from "../../domain/content";
import { createDuePredicate } from "../../domain/scheduling";
import { getStudyHref } from "../../hooks/navigation";
import { useFormatters } from "../../hooks/useFormatters";
import { useProgress } from "../../hooks/useLearnerData";
import { useNow } from "../../hooks/useNow";
import { addWordsToForest } from "../../storage/learner/profile";
import { Button } from "../button/Button";
import { Section } from "../card/Section";
import { ListGroup } from "../list-group/ListGroup";
import { ListRow } from "../list-group/ListRow";
import { formatStage, StageIndicator } from "../progress/StageIndicator";
import { ScreenFooter } from "../screen/ScreenFooter";
import { ScrollContent } from "../screen/ScrollContent";
import { WordCard } from "./WordCard";

/** A word's card and progress, with a button that starts its lesson or its review. */
export function WordDetail({ word }: { word: Word }): ReactElement {
  const { t } = useTranslation();
  const { store } = useLearner();
  const { formatDuration, formatNumber } = useFormatters();
  const record = useProgress().get(word.id);
  const now = useNow();
  const stage = record?.stage ?? 0;
  const isDue = record !== undefined && createDuePredicate(now)(record);

  function startLesson(): void {
    // A starter or themed word already has a tree in its own forest.
    if (word.forestId === "personal") {
      addWordsToForest(store, [word.id]);
    }
    router.navigate(getStudyHref({ kind: "lesson", wordIds: [word.id] }));
  }

  return (
    <>
      <ScrollContent>
        <WordCard word={word} />
        <Section title={t("common.tabs.progress")}>
          <ListGroup>
            <ListRow label={formatStage(stage, t)} trailing={<StageIndicator stage={stage} />} />
            {record && (
              <ListRow
                label={t("words.detail.nextReview")}
                value={
                  isDue
                    ? t("words.detail.dueNow")
                    : t("words.detail.dueIn", { duration: formatDuration(record.dueAt - now) })
                }
              />
            )}
            {record && (
              <ListRow
                label={t("words.detail.correctCount")}
                value={formatNumber(record.correctCount)}
              />
            )}
            {record && (
              <ListRow
                label={t("words.detail.wrongCount")}
                value={formatNumber(record.wrongCount)}
              />
            )}
          </ListGroup>
        </Section>
      </ScrollContent>
      <ScreenFooter>
        {record ? (
          <Button
            variant={isDue ? "primary" : "surface"}
            label={t(isDue ? "forest.tree.review" : "words.detail.practice")}
            onPress={() => router.navigate(getStudyHref({ kind: "review", wordIds: [word.id] }))}
          />
        ) : (
          <Button label={t("words.detail.introduce")} onPress={startLesson} />
        )}
      </ScreenFooter>
    </>
  );
}
