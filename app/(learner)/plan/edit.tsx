import { Redirect } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PlanForm } from "../../../components/plan/PlanForm";
import { useLearner } from "../../../contexts/LearnerContext";
import { closeScreen } from "../../../hooks/navigation";
import { usePersonalForestWordIds, usePlan } from "../../../hooks/useLearnerData";
import { savePlan, type PlanInput } from "../../../storage/learner/profile";

export default function EditPlanScreen(): ReactElement {
  const { t } = useTranslation();
  const { store } = useLearner();
  const plan = usePlan();
  const wordIds = usePersonalForestWordIds();

  function updatePlan(input: PlanInput): void {
    savePlan(store, input);
    closeScreen();
  }

  if (!plan) {
    return <Redirect href="/level" />;
  }
  return (
    <PlanForm
      targetLevel={plan.targetLevel}
      wordIds={wordIds}
      savedPlan={plan}
      submitLabel={t("plan.save")}
      onSubmit={updatePlan}
    />
  );
}
