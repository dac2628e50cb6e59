import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { findFollowingUnit } from "../../domain/beginner/courseProgress";
import { getCourseStudyHref } from "../../hooks/navigation";
import { useTrackedUnits } from "../../hooks/useBeginnerCourse";
import { usePlan } from "../../hooks/useLearnerData";
import { SummaryActions } from "../study/SummaryActions";
import { useCourseDay } from "./useCourseDay";
import { useUnitLinks } from "./useUnitLinks";

/** Offers the step after the unit `unitId`, or after a round of reviews when there is no `unitId`. */
export function CourseSummaryActions({ unitId }: { unitId?: string }): ReactElement {
  const { t } = useTranslation();
  const units = useTrackedUnits();
  const plan = usePlan();
  const getUnitLink = useUnitLinks();
  const day = useCourseDay(units);

  if (!unitId && day.dueItemIds.length > 0) {
    const href = getCourseStudyHref({ kind: "review", wordIds: day.dueItemIds });
    return <SummaryActions next={{ label: t("forest.today.parts.backlog"), href }} />;
  }
  const nextUnit = unitId ? findFollowingUnit(units, unitId) : day.nextUnit;
  if (nextUnit) {
    return <SummaryActions next={getUnitLink(nextUnit)} />;
  }
  if (units.length > 0 && !plan) {
    return (
      <SummaryActions
        next={{ label: t("beginner.invitation.open"), href: "/beginner/invitation" }}
      />
    );
  }
  return <SummaryActions />;
}
