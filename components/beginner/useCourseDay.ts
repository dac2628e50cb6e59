import {
  planCourseDay,
  type CourseDay,
  type TrackedUnit,
} from "../../domain/beginner/courseProgress";
import { usePersonalForestWordIds, usePlan, useProgress } from "../../hooks/useLearnerData";
import { useNow } from "../../hooks/useNow";
import { useWordAvailability } from "../../hooks/useWordAvailability";

/** Without a plan the personal forest is not shown, so its words are reviewed with the course. */
export function useCourseDay(units: TrackedUnit[]): CourseDay {
  const plan = usePlan();
  const progress = useProgress();
  const now = useNow();
  const personalWordIds = usePersonalForestWordIds();
  const isAvailable = useWordAvailability();
  return planCourseDay(units, progress, now, plan ? [] : personalWordIds.filter(isAvailable));
}
