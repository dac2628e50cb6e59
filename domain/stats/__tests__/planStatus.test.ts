import {
  createPlan,
  createProgress,
  createWordIds,
  indexByWordId,
  NOW,
  TODAY,
} from "../../../__tests__/support/fixtures";
import { planDailyWork } from "../../dailyWork";
import { addDays } from "../../time/localDate";
import { getPlanStatus } from "../planStatus";

test.each([
  [67, 600, 100, { kind: "onTrack", daysBeforeExam: 8 }],
  [67, 10, 0, { kind: "onTrack", daysBeforeExam: 66 }],
  [17, 400, 0, { kind: "onTrack", daysBeforeExam: 8 }],
  [17, 401, 0, { kind: "behind", beyondPlanCount: 1 }],
  [3, 20, 0, { kind: "behind", beyondPlanCount: 20 }],
  [67, 600, 101, { kind: "backlog", dueCount: 101 }],
  [0, 0, 20, { kind: "allStarted" }],
  [null, 50, 0, { kind: "noExam", daysToLastWord: 9 }],
  [-1, 50, 0, { kind: "afterExam" }],
])(
  "%s days to the exam with %i unstarted and %i due words is %j",
  (daysToExam, unstartedCount, dueCount, expected) => {
    const work = planDailyWork({
      plan: createPlan({ examDate: daysToExam === null ? null : addDays(TODAY, daysToExam) }),
      diagnosis: undefined,
      forestWordIds: createWordIds(dueCount + unstartedCount),
      progress: indexByWordId(createWordIds(dueCount).map((wordId) => createProgress(wordId))),
      verifications: new Map(),
      practiceTimes: new Map(),
      isAvailable: () => true,
      now: NOW,
    });

    expect(getPlanStatus(work)).toEqual(expected);
  }
);
