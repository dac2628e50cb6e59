import type { ReactElement } from "react";

import { MONTH_AND_DAY, useFormatters } from "../../hooks/useFormatters";
import { usePlan } from "../../hooks/useLearnerData";
import { Text } from "../text/Text";

/** The plan's level and exam date. */
export function PlanTarget(): ReactElement | null {
  const plan = usePlan();
  const { formatDate } = useFormatters();
  if (!plan) {
    return null;
  }
  const { targetLevel, examDate } = plan;
  return (
    <Text variant="footnote" color="foregroundMuted" maxFontSizeMultiplier={1.4}>
      {examDate ? `${targetLevel} · ${formatDate(examDate, MONTH_AND_DAY)}` : targetLevel}
    </Text>
  );
}
