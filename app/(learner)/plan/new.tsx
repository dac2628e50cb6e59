import { Redirect } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PlanForm } from "../../../components/plan/PlanForm";
import { StackScreen } from "../../../components/screen/StackScreen";
import { ContentGate } from "../../../components/status/ContentGate";
import { useLearner } from "../../../contexts/LearnerContext";
import { useServices } from "../../../contexts/ServicesContext";
import { useDiagnosisResult } from "../../../hooks/useDiagnosisResult";
import { useStudyPath } from "../../../hooks/useStudyPath";
import { listDiagnosisPackIds } from "../../../storage/content/packs";
import type { DiagnosisDraft } from "../../../storage/learner/deviceValues";
import { saveDiagnosis, savePlan, type PlanInput } from "../../../storage/learner/profile";

function DiagnosedPlanForm({ draft }: { draft: DiagnosisDraft }): ReactElement {
  const { t } = useTranslation();
  const { store } = useLearner();
  const { createId } = useServices();
  const startStudyPath = useStudyPath();
  const { knownWordIds, unknownWordIds } = useDiagnosisResult(draft);

  function createForest(plan: PlanInput): void {
    saveDiagnosis(store, {
      id: createId(),
      level: draft.targetLevel,
      knownWordIds,
      unknownWordIds,
    });
    savePlan(store, plan);
    startStudyPath("jlpt");
  }

  return (
    <PlanForm
      targetLevel={draft.targetLevel}
      wordIds={unknownWordIds}
      submitLabel={t("plan.create")}
      onSubmit={createForest}
    />
  );
}

export default function NewPlanScreen(): ReactElement {
  // Read once: saving the plan clears the draft while this screen is still mounted.
  const [draft] = useState(useLearner().store.diagnosisDraft.getSnapshot);
  if (!draft) {
    return <Redirect href="/level" />;
  }
  return (
    <ContentGate packIds={listDiagnosisPackIds(draft.targetLevel)} Frame={StackScreen}>
      <DiagnosedPlanForm draft={draft} />
    </ContentGate>
  );
}
