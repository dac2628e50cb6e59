import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CourseGate } from "../../components/beginner/CourseGate";
import { KanaChart } from "../../components/beginner/KanaChart";
import { StackScreen } from "../../components/screen/StackScreen";

export default function KanaChartScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <StackScreen title={t("beginner.chart.title")}>
      <CourseGate>{({ kanaItems }) => <KanaChart kanaItems={kanaItems} />}</CourseGate>
    </StackScreen>
  );
}
