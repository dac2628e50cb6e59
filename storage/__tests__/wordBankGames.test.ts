// Builds game items for the whole bank as the app does: from the SQLite cache, in small batches.
import { listAllWords } from "../../dev/node/answerKey";
import { readSnapshotForest, readSnapshotKanji } from "../../dev/node/contentSnapshot";
import { installSnapshot } from "../../dev/node/installSnapshot";
import { openSqlJsDatabase } from "../../dev/node/sqlJsDatabase";
import { createSeededRandom } from "../../dev/seededRandom";
import { formatMeanings, listForms } from "../../domain/content";
import { selectSpokenAnswer } from "../../domain/games/dictation";
import { buildGameItems, formatSolution } from "../../domain/games/gameItem";
import { resolveThrow } from "../../domain/games/rockPaperScissors";
import { WORD_REQUIREMENTS } from "../../domain/games/round";
import { isCorrectArrangement } from "../../domain/games/tilePuzzle";
import { GAME_IDS, type GameId } from "../../domain/learner";
import { joinSegmentText, parseSentence, replaceTarget } from "../../domain/text/sentence";
import { groupIntoTrees } from "../../domain/tree";
import { readWordIdsByRequirement } from "../content/gameWords";
import { readStudyMaterial, type StudyMaterial } from "../content/studyMaterial";

const batches: StudyMaterial[] = [];
let wordIdsByRequirement;

beforeAll(async () => {
  const database = await openSqlJsDatabase();
  await installSnapshot(database, "en");
  wordIdsByRequirement = await readWordIdsByRequirement(database);
  for (const { wordIds } of groupIntoTrees(listAllWords().map((word) => word.id))) {
    batches.push(await readStudyMaterial(database, wordIds));
  }
});

function formatSentence(phrases) {
  return joinSegmentText(phrases.flat());
}

/** Uses each tile at most once, and requires that the bank's own order is not the answer. */
function canArrangeTiles(puzzle, minDistractorCount) {
  const remainingTiles = [...puzzle.tiles];
  const placedTiles = puzzle.solution.flatMap((text) => {
    const index = remainingTiles.findIndex((tile) => tile.text === text);
    return index === -1 ? [] : remainingTiles.splice(index, 1);
  });
  return (
    isCorrectArrangement(puzzle, placedTiles) &&
    !isCorrectArrangement(puzzle, puzzle.tiles.slice(0, placedTiles.length)) &&
    remainingTiles.length >= minDistractorCount
  );
}

const VALIDATORS: Record<GameId, (item) => boolean> = {
  spelling: (item) => formatSolution(item) === item.word.kana && canArrangeTiles(item.puzzle, 2),
  kanji: (item) => formatSolution(item) === item.word.kanji && canArrangeTiles(item.puzzle, 2),
  sentenceBuilding: ({ word, puzzle }) =>
    formatSentence(puzzle.context.before) +
      puzzle.solution.join("") +
      formatSentence(puzzle.context.after) ===
      formatSentence(parseSentence(word.exampleJa)) && canArrangeTiles(puzzle, 0),
  rockPaperScissors: ({ word, question }) => {
    const winners = question.options.filter(
      (option) => resolveThrow(question, option).result === "win"
    );
    return (
      new Set(question.options.map(({ text }) => text)).size === 3 &&
      winners.length === 1 &&
      [formatMeanings(word), ...listForms(word)].includes(winners[0].text)
    );
  },
  cloze: (item) => {
    const phrases = parseSentence(item.word.exampleJa);
    return (
      new Set(item.options.map(({ phrase }) => joinSegmentText(phrase))).size === 4 &&
      item.options.every(({ phrase }) => phrase.every((segment) => !segment.isTarget)) &&
      formatSentence(replaceTarget(phrases, formatSolution(item))) === formatSentence(phrases)
    );
  },
  dictation: ({ word, acceptedForms }) =>
    listForms(word).every((form) => selectSpokenAnswer([form], acceptedForms)?.isCorrect),
};

test.each(GAME_IDS)("every eligible word gives a solvable %s item", (gameId) => {
  const eligibleIds = wordIdsByRequirement[WORD_REQUIREMENTS[gameId]];
  const random = createSeededRandom(GAME_IDS.indexOf(gameId));
  const overrides =
    gameId === "kanji" ? { random, kanjiByCharacter: readSnapshotKanji() } : { random };

  const items = batches.flatMap((material) =>
    buildGameItems(
      gameId,
      material.words.filter((word) => eligibleIds.has(word.id)),
      { ...material, ...overrides }
    )
  );

  expect(items).toHaveLength(eligibleIds.size);
  expect(
    items
      .filter((item) => !VALIDATORS[gameId](item))
      .map(({ word }) => `${word.id} ${listForms(word).join()}`)
  ).toEqual([]);
});

test.each([
  ["none", () => true],
  ["kanji", (word) => word.kanji !== null],
  ["phraseRange", (word) => word.shufflePhraseRange !== null],
])("the requirement %s selects exactly the words that meet it", (requirement, isExpected) => {
  const expectedIds = listAllWords()
    .filter(isExpected)
    .map((word) => word.id);

  expect(Array.from<string>(wordIdsByRequirement[requirement]).sort()).toEqual(expectedIds.sort());
});

test("starter words are eligible and kana items are not", () => {
  const { words, kanaItems } = readSnapshotForest("beginner");

  expect(words.every(({ id }) => wordIdsByRequirement.none.has(id))).toBe(true);
  expect(kanaItems.some(({ id }) => wordIdsByRequirement.none.has(id))).toBe(false);
});
