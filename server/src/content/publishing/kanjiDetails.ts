import { uniq } from "es-toolkit";

import type { JlptLevel } from "../../schemas.ts";
import type { Headword } from "../headwords.ts";
import { listKanji } from "../japanese.ts";
import { readStrokePaths } from "../strokes.ts";
import type { KanjiRow } from "../tables.ts";

function findKanjiLevels(headwords: Headword[]): Map<string, JlptLevel> {
  const levelsByKanji = new Map<string, JlptLevel>();
  for (const { kanji, level } of headwords) {
    for (const character of listKanji(kanji ?? "")) {
      if (!levelsByKanji.has(character)) {
        levelsByKanji.set(character, level === "KANA" ? "N5" : level);
      }
    }
  }
  return levelsByKanji;
}

/** Looks up each kanji of `headwords` in KANJIDIC2 and KanjiVG. Its first word sets its level. */
export async function loadKanjiDetails(headwords: Headword[]): Promise<KanjiRow[]> {
  // Both packages hold megabytes of data, which only an import needs.
  const { default: dictionary } = await import("kanjidic2-json");
  const { convert: addToneMark } = await import("pinyin-pro");
  const entriesByKanji = new Map(dictionary.map((entry) => [entry.literal, entry]));

  return Array.from(findKanjiLevels(headwords), ([character, level]) => {
    const entry = entriesByKanji.get(character);
    const readings = entry?.readings ?? {};
    const strokePaths = readStrokePaths(character);
    // KANJIDIC2 writes ü as "u:" and the neutral tone as 5.
    const numberedPinyin = (readings.pinyin ?? []).map((reading) =>
      reading.replace("u:", "ü").replace("5", "0")
    );
    return {
      character,
      level,
      schoolGrade: entry?.grade ?? null,
      onReadings: readings.ja_on ?? [],
      kunReadings: readings.ja_kun ?? [],
      koreanReadings: readings.korean_h ?? [],
      vietnameseReadings: (readings.vietnam ?? []).map((reading) => reading.normalize("NFC")),
      pinyinReadings: uniq(numberedPinyin.map((reading) => addToneMark(reading))),
      strokeCount: entry?.strokeCounts[0] ?? strokePaths.length,
      strokePaths,
    };
  });
}
