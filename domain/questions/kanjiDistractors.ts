import { JLPT_LEVELS, listSpellings, type Kanji, type Word } from "../content";
import { foldKatakana } from "../text/japaneseText";

export type KanjiReadingIndex = {
  readingsByCharacter: ReadonlyMap<string, string[]>;
  /** Easiest level first. */
  charactersByReading: ReadonlyMap<string, string[]>;
};

/** In hiragana, without okurigana and affix marks. */
function listReadingStems({ onReadings, kunReadings }: Kanji): string[] {
  const stems = [...onReadings, ...kunReadings].map((reading) =>
    foldKatakana(reading).replace(/-|\..*/g, "")
  );
  return [...new Set(stems)];
}

export function createKanjiReadingIndex(allKanji: readonly Kanji[]): KanjiReadingIndex {
  const readingsByCharacter = new Map(
    JLPT_LEVELS.flatMap((level) => allKanji.filter((kanji) => kanji.level === level)).map(
      (kanji) => [kanji.character, listReadingStems(kanji)]
    )
  );
  const charactersByReading = new Map<string, string[]>();
  for (const [character, readings] of readingsByCharacter) {
    for (const reading of readings) {
      const characters = charactersByReading.get(reading) ?? [];
      characters.push(character);
      charactersByReading.set(reading, characters);
    }
  }
  return { readingsByCharacter, charactersByReading };
}

function removeVoicing(kana: string): string {
  return kana.normalize("NFD").replace(/\u3099|\u309a/g, "");
}

/** Allows for the voicing and gemination of compounds, as in はなび (ひ) and がっこう (がく). */
function containsReading(kana: string, reading: string): boolean {
  return [reading, reading.replace(/(.)[きくちつ]$/, "$1っ")].some((variant) =>
    removeVoicing(kana).includes(removeVoicing(variant))
  );
}

/**
 * Returns the kanji that can be read as `character` is in `word`: those with the longest matching
 * reading first, then the easiest. None occurs in a valid spelling of `word`. The result is empty
 * for an irregular reading.
 */
export function listSameReadingKanji(
  character: string,
  word: Word,
  { readingsByCharacter, charactersByReading }: KanjiReadingIndex
): string[] {
  const validSpellings = listSpellings(word).join("");
  const candidates = (readingsByCharacter.get(character) ?? [])
    .filter((reading) => containsReading(word.kana, reading))
    .sort((first, second) => second.length - first.length)
    .flatMap((reading) => charactersByReading.get(reading) ?? []);
  return [...new Set(candidates)].filter((candidate) => !validSpellings.includes(candidate));
}
