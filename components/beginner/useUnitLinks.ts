import type { Href } from "expo-router";
import { useTranslation } from "react-i18next";

import type { CourseUnit } from "../../domain/beginner/course";
import { createUnitActivity } from "../../domain/beginner/courseProgress";
import { getCourseStudyHref } from "../../hooks/navigation";
import { useProgress } from "../../hooks/useLearnerData";

/** `title` names the unit within its track; `label` names the track too. */
type UnitLink = { title: string; label: string; href: Href };

export function useUnitLinks(): (unit: CourseUnit) => UnitLink {
  const { t } = useTranslation();
  const progress = useProgress();
  return (unit) => {
    const title = t(`beginner.units.${unit.kind}`, { number: unit.number });
    return {
      title,
      label: `${t(`beginner.tracks.${unit.trackId}.title`)} · ${title}`,
      href: getCourseStudyHref(createUnitActivity(unit, progress), unit.id),
    };
  };
}
