import { createProgress, indexByWordId, NOW, TODAY } from "../../../__tests__/support/fixtures";
import type { WordProgress } from "../../learner";
import { ROUND_SIZES } from "../../studySession";
import { DAY_MS, HOUR_MS } from "../../time/duration";
import { buildCourse, getItemKana, listItemIds, TRACK_IDS } from "../course";
import {
  createUnitActivity,
  findFollowingUnit,
  planCourseDay,
  trackUnits,
} from "../courseProgress";
import { listKanaInText } from "../kana";
import { buildChartRows } from "../kanaChart";
import { CONTENT } from "./content";

const UNITS = buildCourse(CONTENT);

function findUnit(unitId: string) {
  return UNITS.find((unit) => unit.id === unitId)!;
}

/** Returns the progress directly after the lessons that introduce the items of `unitIds`. */
function startUnits(unitIds: string[], overrides: Partial<WordProgress> = {}) {
  const state = { stage: 1, correctCount: 1, updatedAt: NOW, dueAt: NOW + 4 * HOUR_MS };
  return indexByWordId(
    listItemIds(unitIds.map(findUnit)).map((itemId) =>
      createProgress(itemId, { ...state, ...overrides })
    )
  );
}

describe("the course", () => {
  test.each([
    ["hiragana", 46],
    ["katakana", 46],
    ["dakuonYoon", 2 * (25 + 33)],
  ])("track %s has %d kana", (trackId, expectedCount) => {
    expect(listItemIds(UNITS.filter((unit) => unit.trackId === trackId))).toHaveLength(
      expectedCount
    );
  });

  test("covers every kana item and starter word", () => {
    const expectedIds = [...CONTENT.kanaItems, ...CONTENT.words].map((item) => item.id);
    expect(listItemIds(UNITS).sort()).toEqual(expectedIds.sort());
  });

  test.each(TRACK_IDS)("track %s has a quiz after at most three lessons", (trackId) => {
    const kinds = UNITS.filter((unit) => unit.trackId === trackId).map((unit) => unit.kind);
    expect(kinds.join("")).toMatch(/^((lesson){1,3}quiz)+$/);
  });

  test("fits each unit into one round", () => {
    expect(UNITS.filter(({ kind, items }) => items.length > ROUND_SIZES[kind])).toEqual([]);
  });

  test("teaches the kana of a word or combo before it", () => {
    const itemIds = listItemIds(UNITS);
    const prematureItems = UNITS.flatMap((unit) => unit.items).filter((item) =>
      listKanaInText(getItemKana(item), CONTENT.kanaItems).some(
        ({ id }) => itemIds.indexOf(id) > itemIds.indexOf(item.id)
      )
    );
    expect(prematureItems).toEqual([]);
  });

  test("has starter words before katakana, and ends with them", () => {
    const trackIds = UNITS.map((unit) => unit.trackId);
    expect(trackIds.indexOf("starter")).toBeLessThan(trackIds.indexOf("katakana"));
    expect(trackIds.at(-1)).toBe("starter");
  });

  test("is empty before the pack is installed", () => {
    expect(buildCourse({ kanaItems: [], words: [] })).toEqual([]);
  });
});

describe("a beginner's day", () => {
  test("starts with the first two rows", () => {
    expect(planCourseDay(trackUnits(UNITS, new Map(), {}), new Map(), NOW)).toMatchObject({
      newCount: 10,
      reviewCount: 0,
      nextUnit: { id: "hiragana-lesson-1" },
    });
  });

  test("continues with the quiz after its lessons", () => {
    const progress = startUnits(["hiragana-quiz-1"]);
    expect(planCourseDay(trackUnits(UNITS, progress, {}), progress, NOW)).toMatchObject({
      newCount: 0,
      reviewCount: 10,
      nextUnit: { id: "hiragana-quiz-1" },
    });
  });

  test("ends with the quiz, and the next day has reviews and new items", () => {
    const progress = startUnits(["hiragana-quiz-1"]);
    const units = trackUnits(UNITS, progress, { "hiragana-quiz-1": TODAY });
    expect(planCourseDay(units, progress, NOW)).toMatchObject({ newCount: 0, reviewCount: 0 });
    const nextDay = planCourseDay(units, progress, NOW + DAY_MS);
    expect(nextDay.dueItemIds).toHaveLength(10);
    expect(nextDay.newCount).toBeGreaterThan(0);
  });
});

describe("unit status", () => {
  test("following the offered unit visits the whole course in order", () => {
    const visitedIds: string[] = [];
    let unit = UNITS[0];
    while (unit && visitedIds.length <= UNITS.length) {
      visitedIds.push(unit.id);
      const completionDates = Object.fromEntries(visitedIds.map((unitId) => [unitId, TODAY]));
      unit = findFollowingUnit(trackUnits(UNITS, startUnits(visitedIds), completionDates), unit.id);
    }
    expect(visitedIds).toEqual(UNITS.map(({ id }) => id));
  });

  test("a learner who skipped ahead stays in the chosen track", () => {
    const units = trackUnits(UNITS, startUnits(["katakana-lesson-1"]), {});
    expect(findFollowingUnit(units, "katakana-lesson-1")?.id).toBe("katakana-lesson-2");
  });

  test("a quiz is locked until all its items are started", () => {
    const units = trackUnits(UNITS, startUnits(["hiragana-lesson-1"]), {});
    expect(units.slice(0, 3).map((unit) => unit.status)).toEqual(["complete", "open", "locked"]);
  });

  test("reviewed katakana do not complete their contrast lesson", () => {
    const units = trackUnits(UNITS, startUnits(["katakana-quiz-1"], { correctCount: 3 }), {});
    expect(units.find((unit) => unit.id === "contrast-lesson-1")?.status).toBe("open");
  });

  test("another device derives a finished course from the progress records", () => {
    const progress = startUnits(
      UNITS.map(({ id }) => id),
      { correctCount: 2 }
    );
    expect(trackUnits(UNITS, progress, {}).filter((unit) => unit.status !== "complete")).toEqual(
      []
    );
  });

  test("an interrupted lesson resumes at its first unstarted kana", () => {
    const progress = indexByWordId([createProgress("hira-a"), createProgress("hira-i")]);
    expect(createUnitActivity(findUnit("hiragana-lesson-1"), progress).wordIds).toEqual([
      "hira-u",
      "hira-e",
      "hira-o",
    ]);
  });
});

test("the chart aligns kana by vowel and gives ん its own row", () => {
  const rows = buildChartRows(CONTENT.kanaItems, "hira", "basic").slice(-4);
  expect(rows.map((cells) => cells.map((item) => item?.char ?? "_").join(""))).toEqual([
    "や_ゆ_よ",
    "らりるれろ",
    "わ___を",
    "ん____",
  ]);
});
