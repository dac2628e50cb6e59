import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useLearner } from "../../contexts/LearnerContext";
import { useServices } from "../../contexts/ServicesContext";
import type { Word } from "../../domain/content";
import {
  createSteps,
  deferKnownWord,
  type Activity,
  type AnswerOutcome,
  type SessionStep,
} from "../../domain/studySession";
import { closeScreen } from "../../hooks/navigation";
import type { StudyMaterial } from "../../storage/content/studyMaterial";
import { Button } from "../button/Button";
import { ExerciseScreen } from "../screen/ExerciseScreen";
import { CardStep } from "./CardStep";
import { ReviewStep } from "./ReviewStep";
import { VerificationStep } from "./VerificationStep";

type StudyRoundProps = {
  round: Activity;
  /** Unstarted words that can follow "I know this" on the round's last card. */
  reserveWordIds: string[];
  material: StudyMaterial;
  renderSummary: (outcomes: AnswerOutcome[]) => ReactNode;
};

export function StudyRound({
  round,
  reserveWordIds,
  material,
  renderSummary,
}: StudyRoundProps): ReactNode {
  const { t } = useTranslation();
  const { store } = useLearner();
  const { random } = useServices();
  const findWord = (wordId: string): Word | undefined =>
    material.words.find((word) => word.id === wordId);
  const [steps, setSteps] = useState(() =>
    createSteps({ ...round, wordIds: round.wordIds.filter(findWord) }, store.progress.get)
  );
  const [outcomes, setOutcomes] = useState<AnswerOutcome[]>([]);

  function completeQuestion(outcome: AnswerOutcome): void {
    setOutcomes([...outcomes, outcome]);
    setSteps(steps.slice(1));
  }

  function renderStep({ type, isClaimedKnown }: SessionStep, word: Word): ReactElement {
    if (type === "card") {
      const isNew = round.kind === "lesson";
      const usedWordIds = [...outcomes, ...steps].map(({ wordId }) => wordId);
      const reserveWordId = reserveWordIds.find(
        (wordId) => findWord(wordId) && !usedWordIds.includes(wordId)
      );
      const stepsAfterClaim = isNew ? deferKnownWord(steps, reserveWordId) : undefined;
      return (
        <CardStep
          key={word.id}
          word={word}
          isNew={isNew}
          onClaimKnown={stepsAfterClaim && (() => setSteps(stepsAfterClaim))}
          onContinue={() => setSteps(steps.slice(1))}
        />
      );
    }
    const source = { ...material, random };
    if (round.kind === "verification") {
      return (
        <VerificationStep key={word.id} word={word} source={source} onComplete={completeQuestion} />
      );
    }
    return (
      <ReviewStep
        key={word.id}
        word={word}
        source={source}
        isClaimedKnown={isClaimedKnown}
        onComplete={completeQuestion}
      />
    );
  }

  const [step] = steps;
  const word = step && findWord(step.wordId);
  if (!step || !word) {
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
      {renderStep(step, word)}
    </ExerciseScreen>
  );
}
