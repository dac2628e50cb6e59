import { router, type Href } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { type TrackedUnit } from "../../domain/beginner/courseProgress";
import { getCourseStudyHref } from "../../hooks/navigation";
import { usePlan } from "../../hooks/useLearnerData";
import { TodayCard } from "../forest/TodayCard";
import { useCourseDay } from "./useCourseDay";
import { useUnitLinks } from "./useUnitLinks";

/** Its one button leads to due reviews, then to the next unit, and at the end to N5. */
export function CourseTodayCard({ units }: { units: TrackedUnit[] }): ReactElement {
  const { t } = useTranslation();
  const plan = usePlan();
  const getUnitLink = useUnitLinks();
  const { dueItemIds, nextUnit, ...counts } = useCourseDay(units);
  const unitLink = nextUnit && getUnitLink(nextUnit);

  function selectNextStep(): { label: string; href: Href } | undefined {
    const hasWork = counts.newCount + counts.reviewCount > 0;
    const label = t(hasWork ? "forest.today.start" : "beginner.keepLearning");
    if (dueItemIds.length > 0) {
      return { label, href: getCourseStudyHref({ kind: "review", wordIds: dueItemIds }) };
    }
    if (unitLink) {
      return { label, href: unitLink.href };
    }
    return plan
      ? undefined
      : { label: t("beginner.invitation.open"), href: "/beginner/invitation" };
  }

  const step = selectNextStep();
  return (
    <TodayCard
      {...counts}
      detail={unitLink?.label ?? t("beginner.courseComplete")}
      action={step && { label: step.label, onPress: () => router.navigate(step.href) }}
    />
  );
}
