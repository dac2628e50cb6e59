import { selectionAsync } from "expo-haptics";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useLearner } from "../../contexts/LearnerContext";
import { useServices } from "../../contexts/ServicesContext";
import type { JlptLevel } from "../../domain/content";
import { buildDiagnosisItem, type LevelWords } from "../../domain/diagnosis/item";
import { DIAGNOSIS_ITEM_COUNT, type DiagnosisAnswer } from "../../domain/diagnosis/sampling";
import { Button } from "../button/Button";
import { AnswerOptions } from "../question/AnswerOptions";
import { UnknownAnswerButton } from "../question/QuestionActions";
import { QuestionLayout } from "../question/QuestionLayout";
import { TextPrompt } from "../question/QuestionPrompt";
import { ExerciseScreen } from "../screen/ExerciseScreen";
import { DiagnosisResult } from "./DiagnosisResult";

type DiagnosisQuizProps = { targetLevel: JlptLevel; levels: LevelWords[] };

/** Stores every answer, so that an interrupted diagnosis resumes. */
export function DiagnosisQuiz({ targetLevel, levels }: DiagnosisQuizProps): ReactElement {
  const { t } = useTranslation();
  const { store } = useLearner();
  const { random, dialogs } = useServices();
  const [{ answers, item }, setState] = useState(() => {
    const draft = store.diagnosisDraft.getSnapshot();
    const storedAnswers = draft?.targetLevel === targetLevel ? draft.answers : [];
    return { answers: storedAnswers, item: buildDiagnosisItem(levels, storedAnswers, random) };
  });

  function saveAnswers(nextAnswers: DiagnosisAnswer[]): void {
    store.diagnosisDraft.set({ targetLevel, isSkipped: false, answers: nextAnswers });
    setState({ answers: nextAnswers, item: buildDiagnosisItem(levels, nextAnswers, random) });
  }

  function openPlan(isSkipped: boolean): void {
    store.diagnosisDraft.set({ targetLevel, isSkipped, answers });
    router.navigate("/plan/new");
  }

  async function confirmSkip(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: t("onboarding.diagnosis.skipTitle"),
      message: t("onboarding.diagnosis.skipMessage", { level: targetLevel }),
      confirmLabel: t("common.skip"),
      cancelLabel: t("common.cancel"),
    });
    if (isConfirmed) {
      openPlan(true);
    }
  }

  async function confirmRetake(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: t("onboarding.diagnosis.retakeTitle"),
      message: t("onboarding.diagnosis.retakeMessage"),
      confirmLabel: t("onboarding.diagnosis.retake"),
      cancelLabel: t("common.cancel"),
      isDestructive: true,
    });
    if (isConfirmed) {
      saveAnswers([]);
    }
  }

  if (!item) {
    return (
      <DiagnosisResult
        draft={{ targetLevel, isSkipped: false, answers }}
        onRetake={() => void confirmRetake()}
        onContinue={() => openPlan(false)}
      />
    );
  }

  const { question, level } = item;
  function submitAnswer(isCorrect: boolean): void {
    void selectionAsync();
    saveAnswers([...answers, { wordId: question.wordId, level, isCorrect }]);
  }

  return (
    <ExerciseScreen
      completedCount={answers.length}
      totalCount={DIAGNOSIS_ITEM_COUNT}
      accessory={
        <Button variant="plain" label={t("common.skip")} onPress={() => void confirmSkip()} />
      }
    >
      <QuestionLayout
        stateKey={question.wordId}
        prompt={<TextPrompt key={question.wordId} question={question} />}
        actions={<UnknownAnswerButton onPress={() => submitAnswer(false)} />}
      >
        <AnswerOptions
          options={question.options}
          onChoose={(option) => submitAnswer(option.isCorrect)}
        />
      </QuestionLayout>
    </ExerciseScreen>
  );
}
