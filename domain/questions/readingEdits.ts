import type { Kanji, Word } from "../content";
import { foldKatakana, KANJI_CLASS } from "../text/japaneseText";

/** Replaces `reading.slice(start, end)` with `replacement`. */
export type ReadingEdit = { start: number; end: number; replacement: string };
export type KanjiByCharacter = ReadonlyMap<string, Kanji>;

/** A run of kanji and the part of the word's reading that belongs to it. */
type KanjiRun = { kanji: string; reading: string; offset: number };
type Mora = { text: string; start: number; end: number; nextKana: string };

const KANJI_RUN_PATTERN = new RegExp(`(?:${KANJI_CLASS}|[ヶヵ])+`, "gu");
const MORA_PATTERN = /.[ゃゅょ]?/g;
export const VOICING_GROUPS =
  "かが きぎ くぐ けげ こご さざ しじ すず せぜ そぞ ただ てで とど はばぱ ひびぴ ふぶぷ へべぺ ほぼぽ ちじ つず".split(
    " "
  );
export const CONSONANT_ROWS =
  "あいうえお かきくけこ がぎぐげご さしすせそ ざじずぜぞ たちつてと だでど なにぬねの はひふへほ ばびぶべぼ ぱぴぷぺぽ まみむめも やゆよわ らりるれろ ゃゅょ".split(
    " "
  );
export const VOWEL_COLUMNS = [
  "あかさたなはまやわ",
  "いきしちにひみ",
  "うくすつぬふむゆ",
  "えけせてねへめ",
  "おこそとのほもよ",
];

export function listOtherMembers(groups: string[], kana: string): string[] {
  const group = groups.find((members) => members.includes(kana)) ?? "";
  return group.split("").filter((member) => member !== kana);
}

/** Aligns the spelling with the reading, so that edits leave okurigana and other kana intact. */
function listKanjiRuns({ kanji, kana }: Word): KanjiRun[] {
  const spelling = kanji ?? "";
  const kanaParts = spelling
    .split(KANJI_RUN_PATTERN)
    .map((part) => foldKatakana(part).replace(/[^ぁ-ゖー]/g, ""));
  const readings =
    new RegExp(`^${kanaParts.join("(.+)")}$`).exec(foldKatakana(kana))?.slice(1) ?? [];
  const kanjiParts = spelling.match(KANJI_RUN_PATTERN) ?? [];
  return readings.map((reading, index) => ({
    kanji: kanjiParts[index] ?? "",
    reading,
    offset: [...kanaParts.slice(0, index + 1), ...readings.slice(0, index)].join("").length,
  }));
}

/** Returns the reading of a saying with its particle は as わ, or no reading if it has no particle. */
export function listParticleReadings(word: Word): string[] {
  if (!word.partsOfSpeech.includes("expression") || !word.kanji?.includes("は")) {
    return [];
  }
  const runs = listKanjiRuns(word);
  const isKanjiReading = (index: number): boolean =>
    runs.some(({ offset, reading }) => index >= offset && index < offset + reading.length);
  return [word.kana.replace(/は/g, (kana, index: number) => (isKanjiReading(index) ? kana : "わ"))];
}

function listMorae({ reading, offset }: KanjiRun): Mora[] {
  return [...reading.matchAll(MORA_PATTERN)].map(({ 0: text, index }) => ({
    text,
    start: offset + index,
    end: offset + index + text.length,
    nextKana: reading.charAt(index + text.length),
  }));
}

function listVoicingEdits({ text, start, end }: Mora): ReadingEdit[] {
  return listOtherMembers(VOICING_GROUPS, text.charAt(0)).map((kana) => ({
    start,
    end,
    replacement: kana + text.slice(1),
  }));
}

/** Removes `kana` if it follows the mora, and inserts it otherwise. */
function toggleFollowingKana({ text, start, end, nextKana }: Mora, kana: string): ReadingEdit {
  return nextKana === kana
    ? { start, end: end + 1, replacement: text }
    : { start, end, replacement: text + kana };
}

function listVowelLengthEdits(mora: Mora): ReadingEdit[] {
  if (/[おこごそぞとどのほぼぽもよろょゅゆくすつふ]$/.test(mora.text)) {
    const isUnlikelyLongVowel =
      /[くすつふ]/.test(mora.text) && mora.start > 0 && mora.nextKana !== "う";
    return isUnlikelyLongVowel || mora.nextKana === "お" ? [] : [toggleFollowingKana(mora, "う")];
  }
  return /[えけげせぜてでねへべめれ]/.test(mora.text) ? [toggleFollowingKana(mora, "い")] : [];
}

function listGeminationEdits(mora: Mora): ReadingEdit[] {
  if (mora.text === "っ") {
    return [
      {
        start: mora.start,
        end: mora.end,
        replacement: mora.nextKana.match(/[かきくけこ]/) ? "く" : "つ",
      },
    ];
  }
  const canGeminate = !/[んうい]/.test(mora.text) && /[かけこさしせそたちてと]/.test(mora.nextKana);
  return canGeminate || mora.nextKana === "っ" ? [toggleFollowingKana(mora, "っ")] : [];
}

function listKanjiReadings(kanji: Kanji | undefined): string[] {
  // A longer kun reading is no plausible part of a compound: あんこころ for 安心.
  const nounReadings = kanji?.kunReadings.filter((reading) => /^[^.-]{1,2}$/.test(reading)) ?? [];
  const onReadings = kanji?.onReadings.filter((reading) => !reading.includes("-")) ?? [];
  return [...onReadings.slice(0, 2), ...nounReadings.slice(0, 1)].map(foldKatakana);
}

/** Only in compounds: another reading of a lone kanji is a valid reading of that spelling. */
function listKanjiReadingEdits(
  { kanji, reading, offset }: KanjiRun,
  kanjiByCharacter: KanjiByCharacter
): ReadingEdit[] {
  if (kanji.length < 2) {
    return [];
  }
  const firstReadings = listKanjiReadings(kanjiByCharacter.get(kanji.charAt(0)));
  const lastReadings = listKanjiReadings(kanjiByCharacter.get(kanji.slice(-1)));
  const prefix = firstReadings.find((candidate) => reading.startsWith(candidate));
  const suffix = lastReadings.find((candidate) => reading.endsWith(candidate));
  const listSwaps = (readings: string[], current: string, start: number): ReadingEdit[] =>
    readings
      .filter((other) => other !== current)
      .map((replacement) => ({ start, end: start + current.length, replacement }));
  return [
    ...(prefix ? listSwaps(firstReadings, prefix, offset) : []),
    ...(suffix ? listSwaps(lastReadings, suffix, offset + reading.length - suffix.length) : []),
  ];
}

/** The confusions that the exam tests: voicing, vowel length, gemination and other kanji readings. */
export function listPhoneticEdits(word: Word, kanjiByCharacter: KanjiByCharacter): ReadingEdit[] {
  return listKanjiRuns(word).flatMap((run) => [
    ...listMorae(run).flatMap((mora) => [
      ...listVoicingEdits(mora),
      ...listVowelLengthEdits(mora),
      ...listGeminationEdits(mora),
    ]),
    ...listKanjiReadingEdits(run, kanjiByCharacter),
  ]);
}

/** Changes of one vowel or one consonant, grouped by mora, for readings with few phonetic edits. */
export function listSubstitutionEdits(word: Word): ReadingEdit[][] {
  return listKanjiRuns(word)
    .flatMap(listMorae)
    .map(({ text, start, end }) => {
      const otherVowels = listOtherMembers(CONSONANT_ROWS, text.slice(-1)).map(
        (kana) => text.slice(0, -1) + kana
      );
      const otherConsonants = listOtherMembers(VOWEL_COLUMNS, text.charAt(0)).map(
        (kana) => kana + text.slice(1)
      );
      return [...otherVowels, ...otherConsonants].map((replacement) => ({
        start,
        end,
        replacement,
      }));
    });
}
