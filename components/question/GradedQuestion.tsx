import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { ReviewMode } from "../../domain/learner";
import type { Question, QuestionOption } from "../../domain/question";
import { useGradeFeedback } from "../../hooks/useGradeFeedback";
import { Button } from "../button/Button";
import { ButtonRow } from "../button/ButtonRow";
import { AnswerOptions } from "./AnswerOptions";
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
  const { t } = useTranslation();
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
    const actions = (
      <>
        {note}
        <ButtonRow>
          <Button variant="secondary" label={t("study.undo")} onPress={undoGrade} />
          <Button label={t("common.continue")} onPress={onContinue} />
        </ButtonRow>
      </>
    );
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
      actions={<Button variant="plain" label={t("study.unknown")} onPress={() => gradeOption()} />}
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
