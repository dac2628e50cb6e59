import type { UseQueryResult } from "@tanstack/react-query";

import { useLearner } from "../contexts/LearnerContext";
import { buildCourse, type CourseUnit } from "../domain/beginner/course";
import { trackUnits, type TrackedUnit } from "../domain/beginner/courseProgress";
import type { BeginnerContent } from "../domain/beginner/kana";
import { readBeginnerContent } from "../storage/content/beginnerContent";
import { useContentQuery } from "./useContentQuery";
import { useProgress } from "./useLearnerData";
import { useSnapshot } from "./useSnapshot";

export function useBeginnerCourse(): UseQueryResult<BeginnerContent & { units: CourseUnit[] }> {
  return useContentQuery(["beginnerCourse"], async (database) => {
    const content = await readBeginnerContent(database);
    return { ...content, units: buildCourse(content) };
  });
}

/** Returns the course's units with the learner's status. Empty until the course is loaded. */
export function useTrackedUnits(): TrackedUnit[] {
  const { data: course } = useBeginnerCourse();
  const progress = useProgress();
  const completionDates = useSnapshot(useLearner().store.unitCompletionDates);
  return trackUnits(course?.units ?? [], progress, completionDates);
}
