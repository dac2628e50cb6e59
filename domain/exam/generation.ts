import type { ExamItem, JlptLevel, Kanji, Word } from "../content";
import { createKanjiReadingIndex } from "../questions/kanjiDistractors";
import { iterateRandomly, shuffleItems, type Random } from "../random";
import { KANJI_CLASS } from "../text/japaneseText";
import { joinSegmentText, listTargetSegments, parseSentence } from "../text/sentence";
import {
  draftContextItem,
  draftExamItem,
  draftOrthographyItem,
  draftReadingItem,
} from "./itemDrafts";
import type { SpellingSource } from "./spellingDistractors";
import { listItemCounts, type ItemDraft, type ItemType, type TestItem } from "./testItem";

const MIN_ITEM_POINTS = 5;
const ITEMS_PER_POINT_VALUE = 10;
const KANJI_RUN_PATTERN = new RegExp(`${KANJI_CLASS}+`, "gu");

const WORD_DRAFTERS = {
  kanji_reading: draftReadingItem,
  orthography: draftOrthographyItem,
  context: draftContextItem,
};

export type TestMaterial = Pick<SpellingSource, "wordForms"> & {
  level: JlptLevel;
  words: Word[];
  examItems: ExamItem[];
  kanji: Kanji[];
};

export class InsufficientItemsError extends Error {}

function* iterateDrafts(
  type: ItemType,
  { words, examItems }: TestMaterial,
  source: SpellingSource
): Generator<ItemDraft> {
  if (type === "paraphrase" || type === "usage" || type === "word_formation") {
    const items = examItems.filter((item) => item.type === type);
    yield* shuffleItems(items, source.random).map(draftExamItem);
    return;
  }
  for (const word of iterateRandomly(words, source.random)) {
    const draft = WORD_DRAFTERS[type](word, source);
    if (draft) {
      yield draft;
    }
  }
}

/** Returns the runs of kanji whose reading or spelling the item asks for. */
function listTestedKanjiRuns({ type, prompt, answer }: ItemDraft): string[] {
  if (type === "kanji_reading") {
    return (
      joinSegmentText(listTargetSegments(parseSentence(prompt))).match(KANJI_RUN_PATTERN) ?? []
    );
  }
  return type === "orthography" ? (answer.match(KANJI_RUN_PATTERN) ?? []) : [];
}

/** The learner can go back, so the furigana of one item could answer another. */
function revealsAnswer(draft: ItemDraft, testedDraft: ItemDraft): boolean {
  const text = [draft.prompt, draft.answer, ...draft.distractors].join(" ");
  return listTestedKanjiRuns(testedDraft).some((run) => text.includes(run));
}

function areInConflict(first: ItemDraft, second: ItemDraft): boolean {
  const hasSameWord = first.wordId !== null && first.wordId === second.wordId;
  return hasSameWord || revealsAnswer(first, second) || revealsAnswer(second, first);
}

function selectDrafts(material: TestMaterial, source: SpellingSource): ItemDraft[] {
  const drafts: ItemDraft[] = [];
  // The last types have the fewest candidates, so they are selected first.
  for (const { type, count } of listItemCounts(material.level).reverse()) {
    let selectedCount = 0;
    for (const candidate of iterateDrafts(type, material, source)) {
      if (!drafts.some((draft) => areInConflict(draft, candidate))) {
        drafts.unshift(candidate);
        selectedCount += 1;
      }
      if (selectedCount === count) {
        break;
      }
    }
    if (selectedCount < count) {
      throw new InsufficientItemsError(
        `An ${material.level} test needs ${count} ${type} items, found ${selectedCount}`
      );
    }
  }
  return drafts;
}

/** Throws InsufficientItemsError when `material` cannot fill its level's mix of item types. */
export function buildTestItems(material: TestMaterial, random: Random): TestItem[] {
  const { words, kanji, wordForms } = material;
  const drafts = selectDrafts(material, {
    pool: words,
    kanjiByCharacter: new Map(kanji.map((entry) => [entry.character, entry])),
    readingIndex: createKanjiReadingIndex(kanji),
    wordForms,
    random,
  });
  const ranks = new Map<string | null, number>(words.map((word) => [word.id, word.rank]));
  // An item without a word of this level counts as the commonest.
  const getRank = (draft: ItemDraft): number => ranks.get(draft.wordId) ?? 0;
  const draftsByRarity = [...drafts].sort((first, second) => getRank(first) - getRank(second));
  return drafts.map((draft) => {
    const { type, wordId, prompt, answer, distractors } = draft;
    const options = shuffleItems([answer, ...distractors], random);
    const points =
      MIN_ITEM_POINTS + Math.floor(draftsByRarity.indexOf(draft) / ITEMS_PER_POINT_VALUE);
    return { type, wordId, prompt, options, answerIndex: options.indexOf(answer), points };
  });
}
