export type Row = Record<string, string>;

const MEANINGS = {
  meaning_en: "promise",
  "meaning_zh-Hant": "約定",
  "meaning_zh-Hans": "约定",
  meaning_ko: "약속",
  meaning_th: "สัญญา",
  meaning_vi: "lời hứa",
  meaning_id: "janji",
};

/** Builds a valid word row from `headword`, written as `約束/やくそく` or as kana alone. */
export function createWordRow(number = 1, headword = "約束/やくそく", overrides: Row = {}): Row {
  const [kana = "", kanji = ""] = headword.split("/").toReversed();
  return {
    id: `w${String(number).padStart(5, "0")}`,
    level: "N5",
    forest_type: "personal",
    frequency_rank: String(number * 10),
    kanji,
    kana,
    alternate_spellings: "",
    alternate_readings: "",
    synonyms: "",
    part_of_speech: "noun",
    tags: "",
    ...MEANINGS,
    example_ja: `これは 私[わたし]の {${kanji ? `${kanji}[${kana}]` : kana}}です。`,
    cloze_distractors: "机[つくえ]|窓[まど]|りんご",
    shuffle_phrase_range: "1-3",
    example_en: "This is my promise.",
    "example_zh-Hant": "這是我的約定。",
    "example_zh-Hans": "这是我的约定。",
    example_ko: "이것은 제 약속입니다.",
    example_th: "นี่คือสัญญาของฉัน",
    example_vi: "Đây là lời hứa của tôi.",
    example_id: "Ini janji saya.",
    ...overrides,
  };
}

export function createKanjiRow(character = "約", overrides: Row = {}): Row {
  return { character, ...MEANINGS, ...overrides };
}

export function createKanaRow(id = "hira-ki", character = "き", overrides: Row = {}): Row {
  const [prefix, romaji = ""] = id.split("-");
  return {
    id,
    sort_order: "10",
    character,
    romaji,
    script: prefix === "kata" ? "kata" : "hira",
    kind: prefix === "combo" ? "combo" : "basic",
    group: "ka",
    example_kana: character,
    ...MEANINGS,
    ...overrides,
  };
}

export function createExamItemRow(overrides: Row = {}): Row {
  return {
    id: "e00001",
    level: "N5",
    type: "paraphrase",
    word_id: "",
    prompt: "この 本[ほん]は {やさしい}です。",
    answer: "簡単[かんたん]",
    distractors: "大変[たいへん]|便利[べんり]|大切[たいせつ]",
    ...overrides,
  };
}

export const STARTER = { level: "KANA", forest_type: "beginner" };
export const IDIOM = { level: "N1", forest_type: "idioms" };

/** Returns a header and the cells of `rows`. */
export function listCells(rows: Row[]): string[][] {
  return [Object.keys(rows[0] ?? {}), ...rows.map((row) => Object.values(row))];
}
