import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../button/Button";
import { Card } from "../card/Card";
import { Section } from "../card/Section";
import { StageChart } from "./StageChart";

/** The words per stage, with a link to all statistics. */
export function StatsSummarySection(): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t("stats.stages.title")}>
      <Card>
        <StageChart />
        <Button
          variant="secondary"
          label={t("stats.showAll")}
          onPress={() => router.navigate("/stats")}
        />
      </Card>
    </Section>
  );
}
