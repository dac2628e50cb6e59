import {
  createProgress,
  createWordIds,
  indexByWordId,
  NOW,
  TODAY,
} from "../../../__tests__/support/fixtures";
import type { WordProgress } from "../../learner";
import { DAY_MS } from "../../time/duration";
import { planThemedWork } from "../themedWork";

const WORD_IDS = createWordIds(30);

function planWork(records: WordProgress[]) {
  return planThemedWork(WORD_IDS, indexByWordId(records), NOW);
}

function introduceWords(count: number) {
  return WORD_IDS.slice(0, count).map((wordId) =>
    createProgress(wordId, { introducedOn: TODAY, updatedAt: NOW, dueAt: NOW + DAY_MS })
  );
}

test("the forest's own due words come before its new words", () => {
  expect(planWork([createProgress("w00001"), createProgress("w00999")])).toMatchObject({
    newCount: 10,
    nextActivity: { kind: "review", wordIds: ["w00001"] },
  });
});

test("words introduced today count toward the ten new words", () => {
  expect(planWork(introduceWords(4))).toMatchObject({
    newCount: 6,
    completedCount: 4,
    nextActivity: { kind: "lesson", wordIds: WORD_IDS.slice(4, 10) },
  });
});

test("an optional lesson follows today's work until every word is started", () => {
  expect(planWork(introduceWords(10))).toMatchObject({
    newCount: 0,
    nextActivity: { kind: "lesson", wordIds: WORD_IDS.slice(10, 20) },
  });
  expect(planWork(introduceWords(30)).nextActivity).toBeUndefined();
});
