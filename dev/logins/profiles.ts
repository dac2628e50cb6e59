import { JLPT_LEVELS } from "../../domain/content";
import type { LearnerProfile } from "./populateLearner";

export const N4_PROFILE: LearnerProfile = {
  targetLevel: "N4",
  levels: ["N5", "N4"],
  forestWordCount: 900,
  newPerDay: 10,
  studiedDayCount: 45,
  daysToExam: 52,
};

/** 10,000 words with progress and two years of history. */
export const LARGE_PROFILE: LearnerProfile = {
  targetLevel: "N1",
  levels: JLPT_LEVELS,
  forestWordCount: 10_000,
  newPerDay: 14,
  studiedDayCount: 730,
  daysToExam: 30,
};
