import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { countCompleteUnits } from "../../domain/beginner/courseProgress";
import type { JlptLevel } from "../../domain/content";
import { getPlanStatus } from "../../domain/stats/planStatus";
import { addDays, toLocalDate } from "../../domain/time/localDate";
import { useTrackedUnits } from "../../hooks/useBeginnerCourse";
import { useDailyWork } from "../../hooks/useDailyWork";
import { useFormatters } from "../../hooks/useFormatters";
import { usePlan } from "../../hooks/useLearnerData";
import { useLevelCounts } from "../../hooks/useLevelCounts";
import { useNow } from "../../hooks/useNow";
import { StatusCard, type StatusContent } from "./StatusCard";

function useStatusContent(): StatusContent {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = toLocalDate(useNow());
  const status = getPlanStatus(useDailyWork());
  switch (status.kind) {
    case "onTrack":
      return {
        title: t("stats.status.onTrack"),
        message: t("stats.status.lastWordBeforeExam", { count: status.daysBeforeExam }),
      };
    case "allStarted":
      return { title: t("stats.status.onTrack"), message: t("stats.status.allStarted") };
    case "backlog":
      return {
        title: t("stats.status.backlog"),
        message: t("stats.status.dueCount", { count: status.dueCount }),
      };
    case "behind":
      return {
        title: t("stats.status.behind"),
        message: t("stats.status.beyondPlanCount", { count: status.beyondPlanCount }),
        action: { label: t("stats.status.editPlan"), href: "/plan/edit" },
      };
    case "noExam":
      return {
        title: t("stats.status.noExam"),
        message: t("stats.status.lastWordDate", {
          date: formatDate(addDays(today, status.daysToLastWord)),
        }),
        action: { label: t("stats.status.setExamDate"), href: "/plan/edit" },
      };
    case "afterExam":
      return {
        title: t("stats.status.afterExam"),
        message: t("forest.today.afterExam"),
        action: { label: t("forest.today.nextGoal"), href: "/level" },
      };
  }
}

function LevelStatusCard({ level }: { level: JlptLevel }): ReactElement {
  const { t } = useTranslation();
  const content = useStatusContent();
  const getLevelCounts = useLevelCounts();
  const counts = getLevelCounts(level);
  const label = t("stats.status.knownShare", { level });
  return (
    <StatusCard
      {...content}
      ring={counts && { ratio: counts.knownCount / counts.totalCount, label }}
    />
  );
}

function BeginnerStatusCard(): ReactElement {
  const { t } = useTranslation();
  const units = useTrackedUnits();
  const ratio = countCompleteUnits(units) / units.length;
  return (
    <StatusCard
      ring={{ ratio, label: t("stats.status.courseShare") }}
      title={t("forest.names.beginner")}
      message={t("stats.status.noPlan")}
      action={{ label: t("stats.status.createPlan"), href: "/level" }}
    />
  );
}

/** Whether the plan is on track or, without a plan, how far the beginner course is. */
export function PlanStatusCard(): ReactElement {
  const plan = usePlan();
  return plan ? <LevelStatusCard level={plan.targetLevel} /> : <BeginnerStatusCard />;
}
