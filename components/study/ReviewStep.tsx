import { useState, type ReactElement } from "react";

import { useLearner } from "../../contexts/LearnerContext";
import type { ReviewMode } from "../../domain/learner";
import { buildItemQuestion, type ItemQuestionSource } from "../../domain/questions/itemQuestion";
import { isKanaItem, type StudyItem } from "../../domain/studyItem";
import type { AnswerOutcome } from "../../domain/studySession";
import { useAnswerRecorder } from "../../hooks/useAnswerRecorder";
import { useSettings } from "../../hooks/useSettings";
import type { RecordedAnswer } from "../../storage/learner/answers";
import { KanaRecap } from "../beginner/KanaRecap";
import { GradedQuestion } from "../question/GradedQuestion";
import { ScheduleNote } from "../question/ScheduleNote";
import { WordRecap } from "../word/WordRecap";

type ReviewStepProps = {
  item: StudyItem;
  source: ItemQuestionSource;
  isClaimedKnown?: boolean;
  onComplete: (outcome: AnswerOutcome) => void;
};

/** A question whose answer is a review event: a lesson's check, a review or practice. */
export function ReviewStep({
  item,
  source,
  isClaimedKnown,
  onComplete,
}: ReviewStepProps): ReactElement {
  const { store } = useLearner();
  const { settings } = useSettings();
  const { recordAnswer, undoAnswer, commitAnswer } = useAnswerRecorder();
  const [question] = useState(() =>
    buildItemQuestion(item, store.progress.get(item.id), source, settings.typedReadingsOn)
  );
  const [answer, setAnswer] = useState<RecordedAnswer | null>(null);

  function handleAnswer(isCorrect: boolean, mode: ReviewMode): void {
    setAnswer(recordAnswer({ wordId: item.id, mode, isCorrect, isClaimedKnown }));
  }

  function handleContinue(): void {
    if (answer) {
      commitAnswer();
      onComplete({
        wordId: item.id,
        isCorrect: answer.isCorrect,
        previousStage: answer.previousProgress?.stage ?? 0,
        stage: answer.progress?.stage ?? 0,
      });
    }
  }

  return (
    <GradedQuestion
      question={question}
      renderRecap={(isCorrect) =>
        isKanaItem(item) ? (
          <KanaRecap item={item} />
        ) : (
          <WordRecap word={item} isCorrect={isCorrect} />
        )
      }
      note={answer && <ScheduleNote answer={answer} />}
      onAnswer={handleAnswer}
      onUndo={undoAnswer}
      onContinue={handleContinue}
    />
  );
}
