// Names and licenses are not translated. server/content/LICENSE.md has the same data credits.
const EDRDG = "Electronic Dictionary Research and Development Group";
const FONT_LICENSE = "SIL Open Font License 1.1";

export type Credit = {
  name: string;
  author: string;
  license: string;
  url: string | null;
  /** The message under `account.sources.uses` that says what Mebae uses the source for. */
  use: "headwords" | "levels" | "kanji" | "strokes" | "japaneseText" | "latinText";
};

export const CONTENT_LICENSE = {
  name: "CC BY-SA 4.0",
  url: "https://creativecommons.org/licenses/by-sa/4.0/",
};

export const DATA_CREDITS: Credit[] = [
  {
    name: "JMdict, EDICT",
    author: EDRDG,
    license: "CC BY-SA 4.0",
    url: "https://www.edrdg.org/",
    use: "headwords",
  },
  {
    name: "KANJIDIC2",
    author: EDRDG,
    license: "CC BY-SA 4.0",
    url: "https://www.edrdg.org/",
    use: "kanji",
  },
  {
    name: "KanjiVG",
    author: "Ulrich Apel",
    license: "CC BY-SA 3.0",
    url: "https://github.com/KanjiVG/kanjivg",
    use: "strokes",
  },
  {
    name: "JLPT vocabulary lists",
    author: "Jonathan Waller",
    license: "CC BY",
    url: null,
    use: "levels",
  },
];

export const FONT_CREDITS: Credit[] = [
  {
    name: "Klee One",
    author: "The Klee Project Authors",
    license: FONT_LICENSE,
    url: "https://github.com/fontworks-fonts/Klee",
    use: "japaneseText",
  },
  {
    name: "Literata",
    author: "The Literata Project Authors",
    license: FONT_LICENSE,
    url: "https://github.com/googlefonts/literata",
    use: "latinText",
  },
];
