import { useState, type ReactElement } from "react";

import { useLearner } from "../../contexts/LearnerContext";
import type { Word } from "../../domain/content";
import type { ReviewMode } from "../../domain/learner";
import type { AnswerOutcome } from "../../domain/studySession";
import { buildScheduledQuestion, type QuestionSource } from "../../domain/wordQuestion";
import { useAnswerRecorder } from "../../hooks/useAnswerRecorder";
import { useSettings } from "../../hooks/useSettings";
import type { RecordedAnswer } from "../../storage/learner/answers";
import { GradedQuestion } from "../question/GradedQuestion";
import { ScheduleNote } from "../question/ScheduleNote";
import { WordRecap } from "../word/WordRecap";

type ReviewStepProps = {
  word: Word;
  source: QuestionSource;
  isClaimedKnown?: boolean;
  onComplete: (outcome: AnswerOutcome) => void;
};

/** A question whose answer is a review event: a lesson's check, a review or practice. */
export function ReviewStep({
  word,
  source,
  isClaimedKnown,
  onComplete,
}: ReviewStepProps): ReactElement {
  const { store } = useLearner();
  const { settings } = useSettings();
  const { recordAnswer, undoAnswer, commitAnswer } = useAnswerRecorder();
  const [question] = useState(() =>
    buildScheduledQuestion(word, store.progress.get(word.id), source, settings.typedReadingsOn)
  );
  const [answer, setAnswer] = useState<RecordedAnswer | null>(null);

  function handleAnswer(isCorrect: boolean, mode: ReviewMode): void {
    setAnswer(recordAnswer({ wordId: word.id, mode, isCorrect, isClaimedKnown }));
  }

  function handleContinue(): void {
    if (answer) {
      commitAnswer();
      onComplete({
        wordId: word.id,
        isCorrect: answer.isCorrect,
        previousStage: answer.previousProgress?.stage ?? 0,
        stage: answer.progress?.stage ?? 0,
      });
    }
  }

  return (
    <GradedQuestion
      question={question}
      renderRecap={(isCorrect) => <WordRecap word={word} isCorrect={isCorrect} />}
      note={answer && <ScheduleNote answer={answer} />}
      onAnswer={handleAnswer}
      onUndo={undoAnswer}
      onContinue={handleContinue}
    />
  );
}
