import { type PartOfSpeech, PARTS_OF_SPEECH, WORD_FOREST_IDS, WORD_LEVELS } from "../schemas.ts";
import type { TableRow } from "../spreadsheets/TableRow.ts";
import type { WordRow } from "../tables.ts";
import type { ContentFormat } from "./format.ts";
import { KANA_TEXT } from "./markup.ts";
import {
  formatLocaleCells,
  listLocaleColumns,
  readMeaningLists,
  readTranslations,
} from "./translations.ts";
import { readWordExample } from "./wordExample.ts";

const MAX_SYNONYM_COUNT = 5;

export function readWordId(row: TableRow, column: string): string {
  return row.readMatchingText(column, /^w\d{5,6}$/, "a word id such as w00001");
}

function readLevelAndForest(row: TableRow): Pick<WordRow, "level" | "forestId"> {
  const level = row.readChoice("level", WORD_LEVELS);
  const forestId = row.readChoice("forest_type", WORD_FOREST_IDS);
  if (!row.hasError("level", "forest_type") && (level === "KANA") !== (forestId === "beginner")) {
    row.reportError(
      "level",
      `level KANA and forest_type beginner require each other, found ${level} and ${forestId}`
    );
  }
  return { level, forestId };
}

function readAlternateReadings(row: TableRow): string[] {
  const readings = row.getList("alternate_readings");
  for (const reading of readings) {
    if (!KANA_TEXT.test(reading)) {
      row.reportError("alternate_readings", `expected kana, found "${reading}"`);
    }
  }
  return readings;
}

function readSynonyms(row: TableRow): string[] {
  const synonyms = row.getList("synonyms");
  if (synonyms.length > MAX_SYNONYM_COUNT) {
    row.reportError(
      "synonyms",
      `expected at most ${MAX_SYNONYM_COUNT} synonyms, found ${synonyms.length}`
    );
  }
  return synonyms;
}

function readPartsOfSpeech(row: TableRow): PartOfSpeech[] {
  const names = row.getList("part_of_speech");
  if (names.length === 0) {
    row.reportError("part_of_speech", "expected at least one part of speech");
  }
  return names.map((name) => row.readChoice("part_of_speech", PARTS_OF_SPEECH, name));
}

export const wordFormat: ContentFormat<WordRow> = {
  columns: [
    "id",
    "level",
    "forest_type",
    "frequency_rank",
    "kanji",
    "kana",
    "alternate_spellings",
    "alternate_readings",
    "synonyms",
    "part_of_speech",
    "tags",
    ...listLocaleColumns("meaning"),
    "example_ja",
    "cloze_distractors",
    "shuffle_phrase_range",
    ...listLocaleColumns("example"),
  ],

  parseRow(row) {
    const word = {
      id: readWordId(row, "id"),
      ...readLevelAndForest(row),
      rank: row.readInteger("frequency_rank"),
      kanji: row.getText("kanji") || null,
      kana: row.readMatchingText("kana", KANA_TEXT, "kana"),
      alternateSpellings: row.getList("alternate_spellings"),
      alternateReadings: readAlternateReadings(row),
      synonyms: readSynonyms(row),
      partsOfSpeech: readPartsOfSpeech(row),
      tags: row.getList("tags").map((tag) => tag.toLowerCase()),
      meanings: readMeaningLists(row),
    };
    return {
      ...word,
      ...readWordExample(row, word),
      exampleTranslations: readTranslations(row, "example"),
    };
  },

  formatRow: ({ shufflePhraseRange: range, ...word }) => ({
    id: word.id,
    level: word.level,
    forest_type: word.forestId,
    frequency_rank: word.rank,
    kanji: word.kanji,
    kana: word.kana,
    alternate_spellings: word.alternateSpellings,
    alternate_readings: word.alternateReadings,
    synonyms: word.synonyms,
    part_of_speech: word.partsOfSpeech,
    tags: word.tags,
    ...formatLocaleCells("meaning", word.meanings),
    example_ja: word.exampleJa,
    cloze_distractors: word.clozeDistractors,
    shuffle_phrase_range: range && `${range.start}-${range.end}`,
    ...formatLocaleCells("example", word.exampleTranslations),
  }),
};
