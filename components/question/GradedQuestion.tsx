import { useState, type ReactElement, type ReactNode } from "react";

import type { ReviewMode } from "../../domain/learner";
import type { Question, QuestionOption } from "../../domain/questions/question";
import { useGradeFeedback } from "../../hooks/useGradeFeedback";
import { AnswerOptions } from "./AnswerOptions";
import { GradedActions, UnknownAnswerButton } from "./QuestionActions";
import { QuestionLayout } from "./QuestionLayout";
import { QuestionPrompt } from "./QuestionPrompt";
import { TypedAnswerForm } from "./TypedAnswerForm";

type GradedQuestionProps = {
  question: Question;
  /** Replaces the prompt once the question is answered. */
  renderRecap: (isCorrect: boolean) => ReactNode;
  /** Says what the answer did. */
  note: ReactNode;
  onAnswer: (isCorrect: boolean, mode: ReviewMode) => void;
  onUndo: () => void;
  onContinue: () => void;
};

/** `option` is undefined for "I don't know". */
type Grade = { isCorrect: boolean; option?: QuestionOption };

/** A question that is graded at once. Give each question its own `key`. */
export function GradedQuestion({
  question,
  renderRecap,
  note,
  onAnswer,
  onUndo,
  onContinue,
}: GradedQuestionProps): ReactElement {
  const signalGrade = useGradeFeedback();
  const [grade, setGrade] = useState<Grade | null>(null);
  const [showsText, setShowsText] = useState(false);
  const { options, acceptedForms } = question;

  function gradeOption(option?: QuestionOption): void {
    const isCorrect = option?.isCorrect ?? false;
    setGrade({ isCorrect, option });
    signalGrade(
      isCorrect,
      options.find((candidate) => candidate.isCorrect)?.text ?? acceptedForms?.[0] ?? ""
    );
    onAnswer(isCorrect, showsText ? "text_fallback" : question.mode);
  }

  function undoGrade(): void {
    setGrade(null);
    onUndo();
  }

  if (grade) {
    const actions = <GradedActions note={note} onUndo={undoGrade} onContinue={onContinue} />;
    return (
      <QuestionLayout stateKey="graded" prompt={renderRecap(grade.isCorrect)} actions={actions}>
        <AnswerOptions
          options={acceptedForms && grade.option ? [grade.option] : options}
          isGraded
          chosenOption={grade.option}
          onChoose={gradeOption}
        />
      </QuestionLayout>
    );
  }

  return (
    <QuestionLayout
      stateKey="open"
      prompt={
        <QuestionPrompt
          question={question}
          showsText={showsText}
          onShowText={() => setShowsText(true)}
        />
      }
      actions={<UnknownAnswerButton onPress={() => gradeOption()} />}
    >
      {acceptedForms ? (
        <TypedAnswerForm
          acceptedForms={acceptedForms}
          onAnswer={(isCorrect, text) => gradeOption({ text, isJapanese: true, isCorrect })}
        />
      ) : (
        <AnswerOptions options={options} onChoose={gradeOption} />
      )}
    </QuestionLayout>
  );
}
