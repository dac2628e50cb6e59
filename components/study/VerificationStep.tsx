import { useEffect, useEffectEvent, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useLearner } from "../../contexts/LearnerContext";
import type { Word } from "../../domain/content";
import { buildWordQuestion, type QuestionSource } from "../../domain/questions/wordQuestion";
import type { AnswerOutcome } from "../../domain/studySession";
import { recordVerification } from "../../storage/learner/profile";
import { GradedQuestion } from "../question/GradedQuestion";
import { Text } from "../text/Text";
import { WordRecap } from "../word/WordRecap";

type VerificationStepProps = {
  word: Word;
  source: QuestionSource;
  onComplete: (outcome: AnswerOutcome) => void;
};

/** Tests a word that the diagnosis presumed known. Like the diagnosis, it writes no review event. */
export function VerificationStep({
  word,
  source,
  onComplete,
}: VerificationStepProps): ReactElement {
  const { t } = useTranslation();
  const { store } = useLearner();
  const [question] = useState(() => buildWordQuestion(word, "meaning", source));
  const [answer, setAnswer] = useState<{ isCorrect: boolean } | null>(null);
  const isCorrect = answer?.isCorrect ?? false;

  // Continue and leaving the screen both unmount the step. Until then the answer can be undone.
  const commitAnswer = useEffectEvent(() => {
    if (answer) {
      recordVerification(store, word.id, answer.isCorrect);
    }
  });
  useEffect(() => () => commitAnswer(), []);

  return (
    <GradedQuestion
      question={question}
      renderRecap={() => <WordRecap word={word} isCorrect={isCorrect} />}
      note={
        <Text variant="subhead" color="foregroundMuted" maxFontSizeMultiplier={1.3} isCentered>
          {t(isCorrect ? "study.verification.known" : "study.verification.added")}
        </Text>
      }
      onAnswer={(isAnswerCorrect) => setAnswer({ isCorrect: isAnswerCorrect })}
      onUndo={() => setAnswer(null)}
      onContinue={() => onComplete({ wordId: word.id, isCorrect, previousStage: 0, stage: 0 })}
    />
  );
}
