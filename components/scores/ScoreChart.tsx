import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { JlptLevel } from "../../domain/content";
import { getGoalScore } from "../../domain/exam/scoring";
import type { MockTest } from "../../domain/learner";
import { clamp } from "../../domain/math";
import { MAX_SCORE } from "../../domain/plan";
import { toLocalDate } from "../../domain/time/localDate";
import { MONTH_AND_DAY, useFormatters } from "../../hooks/useFormatters";
import { usePlan } from "../../hooks/useLearnerData";
import { LineChart } from "../chart/LineChart";

const MAX_POINT_COUNT = 12;
const AXIS_STEP = 20;

/** Returns the nearest multiples of AXIS_STEP below and above all `scores`. */
function getAxisBounds(scores: number[]): number[] {
  return [
    Math.ceil(Math.min(...scores) / AXIS_STEP) - 1,
    Math.floor(Math.max(...scores) / AXIS_STEP) + 1,
  ].map((stepCount) => clamp(stepCount * AXIS_STEP, 0, MAX_SCORE));
}

/** `mockTests` are those of `level`, oldest first. */
type ScoreChartProps = { level: JlptLevel; mockTests: MockTest[] };

/** The latest scores against the goal. */
export function ScoreChart({ level, mockTests }: ScoreChartProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const goalScore = getGoalScore(level, usePlan());
  const goalLabel = t("exam.history.goalLine", { level, score: goalScore });
  const results = mockTests
    .slice(-MAX_POINT_COUNT)
    .map(({ score, at }) => ({ score, date: formatDate(toLocalDate(at), MONTH_AND_DAY) }));
  const lastIndex = results.length - 1;
  const axisBounds = getAxisBounds([goalScore, ...results.map(({ score }) => score)]);
  return (
    <LineChart
      points={results.map(({ score, date }, index) => ({
        value: score,
        label: index === lastIndex ? String(score) : undefined,
        tick: index === 0 || index === lastIndex ? date : undefined,
      }))}
      gridLines={axisBounds.map((value) => ({ value, label: String(value) }))}
      goalLine={{ value: goalScore, label: goalLabel }}
      description={[goalLabel, ...results.map(({ score, date }) => `${date}: ${score}`)].join("; ")}
    />
  );
}
