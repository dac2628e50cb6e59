import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useLearner } from "../../contexts/LearnerContext";
import { useServices } from "../../contexts/ServicesContext";
import { shuffleItems } from "../../domain/random";
import { isKanaItem, type StudyItem } from "../../domain/studyItem";
import {
  createSteps,
  deferKnownWord,
  type Activity,
  type AnswerOutcome,
  type SessionStep,
} from "../../domain/studySession";
import { closeScreen } from "../../hooks/navigation";
import type { RoundMaterial } from "../../hooks/useStudyMaterial";
import { Button } from "../button/Button";
import { ExerciseScreen } from "../screen/ExerciseScreen";
import { GroupStep } from "../themed/GroupStep";
import { CardStep } from "./CardStep";
import { ReviewStep } from "./ReviewStep";
import { VerificationStep } from "./VerificationStep";

type StudyRoundProps = {
  round: Activity;
  /** Unstarted words that can follow "I know this" on the round's last card. */
  reserveWordIds: string[];
  material: RoundMaterial;
  /** Called after the last answer. */
  onFinish?: () => void;
  renderSummary: (outcomes: AnswerOutcome[]) => ReactNode;
};

export function StudyRound({
  round,
  reserveWordIds,
  material,
  onFinish,
  renderSummary,
}: StudyRoundProps): ReactNode {
  const { t } = useTranslation();
  const { store } = useLearner();
  const { random } = useServices();
  const findItem = (itemId: string): StudyItem | undefined =>
    material.items.find((item) => item.id === itemId);
  const [steps, setSteps] = useState(() => {
    const itemIds = round.wordIds.filter(findItem);
    // In chart order, a quiz question would follow from the one before it.
    const wordIds = round.kind === "quiz" ? shuffleItems(itemIds, random) : itemIds;
    return createSteps({ ...round, wordIds }, store.progress.get);
  });
  const [outcomes, setOutcomes] = useState<AnswerOutcome[]>([]);
  const [pendingGroups, setPendingGroups] = useState(
    round.kind === "lesson" ? material.groups : []
  );

  function completeQuestion(outcome: AnswerOutcome): void {
    setOutcomes([...outcomes, outcome]);
    setSteps(steps.slice(1));
    if (steps.length === 1) {
      onFinish?.();
    }
  }

  function renderStep({ type, isClaimedKnown }: SessionStep, item: StudyItem): ReactElement {
    const group = pendingGroups.find(({ wordIds }) => wordIds.includes(item.id));
    if (group) {
      return (
        <GroupStep
          key={group.label}
          group={group}
          kanji={material.kanjiByCharacter.get(group.label)}
          onContinue={() => setPendingGroups(pendingGroups.filter((other) => other !== group))}
        />
      );
    }
    if (type === "card") {
      const usedWordIds = [...outcomes, ...steps].map(({ wordId }) => wordId);
      const reserveWordId = reserveWordIds.find(
        (wordId) => findItem(wordId) && !usedWordIds.includes(wordId)
      );
      const stepsAfterClaim =
        round.kind === "lesson" ? deferKnownWord(steps, reserveWordId) : undefined;
      return (
        <CardStep
          key={item.id}
          item={item}
          beginnerContent={material.beginnerContent}
          drill={round.drill}
          onClaimKnown={stepsAfterClaim && (() => setSteps(stepsAfterClaim))}
          onContinue={() => setSteps(steps.slice(1))}
        />
      );
    }
    const source = {
      ...material,
      kanaItems: material.beginnerContent.kanaItems,
      isStarted: (itemId: string) => store.progress.get(itemId) !== undefined,
      drill: round.drill,
      asksHomophones: round.forestId === "homophones" && material.groups.length > 0,
      random,
    };
    if (round.kind === "verification" && !isKanaItem(item)) {
      return (
        <VerificationStep key={item.id} word={item} source={source} onComplete={completeQuestion} />
      );
    }
    return (
      <ReviewStep
        key={item.id}
        item={item}
        source={source}
        isClaimedKnown={isClaimedKnown}
        onComplete={completeQuestion}
      />
    );
  }

  const [step] = steps;
  const item = step && findItem(step.wordId);
  if (!step || !item) {
    return renderSummary(outcomes);
  }
  return (
    <ExerciseScreen
      completedCount={outcomes.length}
      totalCount={outcomes.length + steps.filter(({ type }) => type === "question").length}
      accessory={
        round.kind === "verification" && (
          <Button variant="plain" label={t("common.skip")} onPress={closeScreen} />
        )
      }
    >
      {renderStep(step, item)}
    </ExerciseScreen>
  );
}
