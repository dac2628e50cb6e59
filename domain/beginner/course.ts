import { chunkItems } from "../chunk";
import type { KanaItem } from "../content";
import { isKanaItem, type StudyItem } from "../studyItem";
import type { KanaDrill } from "../studySession";
import { listKanaInText, LOOK_ALIKE_SETS, SCRIPTS, type BeginnerContent } from "./kana";

export const TRACK_IDS = [
  "hiragana",
  "katakana",
  "dakuonYoon",
  "combos",
  "contrast",
  "starter",
] as const;
export type TrackId = (typeof TRACK_IDS)[number];

const WORDS_PER_LESSON = 6;

export type CourseUnit = {
  id: string;
  trackId: TrackId;
  kind: "lesson" | "quiz";
  /** From 1, among the track's units of this kind. */
  number: number;
  items: StudyItem[];
  drill?: KanaDrill;
};

/** A few lessons and the quiz on their items. */
type Chapter = { trackId: TrackId; lessons: StudyItem[][]; drill?: KanaDrill };

export function isTrackId(value: unknown): value is TrackId {
  return TRACK_IDS.some((trackId) => trackId === value);
}

export function getItemKana(item: StudyItem): string {
  return isKanaItem(item) ? item.char : item.kana;
}

type ChapterOptions = { groupsPerLesson?: number; lessonsPerQuiz?: number; drill?: KanaDrill };

function createChapters(
  trackId: TrackId,
  groups: StudyItem[][],
  { groupsPerLesson = 1, lessonsPerQuiz = 2, drill }: ChapterOptions = {}
): Chapter[] {
  const allLessons = chunkItems(groups, groupsPerLesson).map((chunk) => chunk.flat());
  return chunkItems(allLessons, lessonsPerQuiz).map((lessons) => ({ trackId, lessons, drill }));
}

/** Returns the chart rows, or the sets of combos, of one script and kind. */
export function listKanaGroups(
  kanaItems: readonly KanaItem[],
  script: KanaItem["script"],
  kind: KanaItem["kind"]
): KanaItem[][] {
  const items = kanaItems.filter((item) => item.script === script && item.kind === kind);
  return [...new Set(items.map((item) => item.group))].map((group) =>
    items.filter((item) => item.group === group)
  );
}

function createKanaChapters(kanaItems: KanaItem[]): Chapter[] {
  const katakanaRows = listKanaGroups(kanaItems, "kata", "basic");
  const lookAlikeSets = LOOK_ALIKE_SETS.map((set) => listKanaInText(set.characters, kanaItems));
  return [
    ...createChapters("hiragana", listKanaGroups(kanaItems, "hira", "basic")),
    ...createChapters("katakana", katakanaRows),
    ...createChapters("contrast", katakanaRows, { groupsPerLesson: 2, drill: "scriptPair" }),
    ...SCRIPTS.flatMap((script) =>
      createChapters(
        "contrast",
        lookAlikeSets.filter(([item]) => item?.script === script),
        { groupsPerLesson: 3, drill: "lookAlike" }
      )
    ),
    ...SCRIPTS.flatMap((script) =>
      createChapters("dakuonYoon", listKanaGroups(kanaItems, script, "dakuon"), {
        lessonsPerQuiz: 3,
      })
    ),
    ...SCRIPTS.flatMap((script) =>
      createChapters("dakuonYoon", listKanaGroups(kanaItems, script, "yoon"), {
        groupsPerLesson: 2,
        lessonsPerQuiz: 3,
      })
    ),
    ...SCRIPTS.flatMap((script) =>
      createChapters("combos", listKanaGroups(kanaItems, script, "combo"), { groupsPerLesson: 2 })
    ),
  ];
}

function listCharacters({ lessons }: Chapter): string[] {
  return lessons.flat().flatMap((item) => getItemKana(item).split(""));
}

/** Puts each chapter of starter words directly after the kana chapter that makes it readable. */
function orderChapters({ kanaItems, words }: BeginnerContent): Chapter[] {
  const kanaChapters = createKanaChapters(kanaItems);
  const characterSets = kanaChapters.map((chapter) => new Set(listCharacters(chapter)));
  const sequences = kanaChapters.map((chapter) => [chapter]);
  const starterChapters = createChapters("starter", chunkItems(words, WORDS_PER_LESSON));
  let sequenceIndex = 0;
  for (const chapter of starterChapters) {
    const requiredIndexes = listCharacters(chapter).map((character) =>
      characterSets.findIndex((characters) => characters.has(character))
    );
    sequenceIndex = Math.max(sequenceIndex, ...requiredIndexes);
    sequences[sequenceIndex]?.push(chapter);
  }
  return sequences.flat();
}

/** Returns the units of all tracks in the recommended order. */
export function buildCourse(content: BeginnerContent): CourseUnit[] {
  const units: CourseUnit[] = [];
  function appendUnit(unit: Omit<CourseUnit, "id" | "number">): void {
    const number =
      units.filter(({ trackId, kind }) => trackId === unit.trackId && kind === unit.kind).length +
      1;
    units.push({ ...unit, id: `${unit.trackId}-${unit.kind}-${number}`, number });
  }
  for (const { trackId, lessons, drill } of orderChapters(content)) {
    lessons.forEach((items) => appendUnit({ trackId, kind: "lesson", items, drill }));
    appendUnit({ trackId, kind: "quiz", items: lessons.flat(), drill: drill ?? "mixed" });
  }
  return units;
}

/** Returns the ids of the items of `units` in teaching order, once each. */
export function listItemIds(units: readonly CourseUnit[]): string[] {
  return [...new Set(units.flatMap((unit) => unit.items.map((item) => item.id)))];
}
