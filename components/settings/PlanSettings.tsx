import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormatters } from "../../hooks/useFormatters";
import { usePlan } from "../../hooks/useLearnerData";
import { Section } from "../card/Section";
import { ListGroup } from "../list-group/ListGroup";
import { ListRow } from "../list-group/ListRow";

export function PlanSettings(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const plan = usePlan();
  return (
    <Section title={t("settings.plan")}>
      <ListGroup>
        <ListRow
          label={t("settings.level")}
          value={plan?.targetLevel ?? t("onboarding.level.beginner")}
          onPress={() => router.navigate("/level")}
        />
        {plan && (
          <ListRow
            label={t("settings.dateAndGoal")}
            value={plan.examDate ? formatDate(plan.examDate) : t("plan.noExam")}
            onPress={() => router.navigate("/plan/edit")}
          />
        )}
      </ListGroup>
    </Section>
  );
}
