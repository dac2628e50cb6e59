import { KANJI_CLASS } from "./japaneseText";

export type Segment = { text: string; furigana: string | null; isTarget: boolean };
export type Phrase = Segment[];

const TOKEN_PATTERN = new RegExp(`(${KANJI_CLASS}+\\[[^\\]]+\\]|[{}])`, "u");

/**
 * Parses `友[とも]だちと {約束[やくそく]}を しました。`: spaces separate phrases, furigana follows
 * each run of kanji, and braces enclose the target word.
 */
export function parseSentence(markup: string): Phrase[] {
  let isTarget = false;
  return markup.split(" ").map((phraseMarkup) => {
    const phrase: Phrase = [];
    for (const token of phraseMarkup.split(TOKEN_PATTERN)) {
      const [text, furigana = null] = token.split(/[[\]]/);
      if (token === "{" || token === "}") {
        isTarget = token === "{";
      } else if (text) {
        phrase.push({ text, furigana, isTarget });
      }
    }
    return phrase;
  });
}

export function joinSegmentText(segments: Segment[]): string {
  return segments.map((segment) => segment.text).join("");
}

export function joinSegmentReadings(segments: Segment[]): string {
  return segments.map(({ text, furigana }) => furigana ?? text).join("");
}

/** Stands in for the target word in a cloze question. */
export const GAP_TEXT = "（　　）";

export function listTargetSegments(phrases: Phrase[]): Segment[] {
  return phrases.flat().filter((segment) => segment.isTarget);
}

/** Replaces the target word with `text`, which gets no furigana. */
export function replaceTarget(phrases: Phrase[], text: string): Phrase[] {
  const [firstTargetSegment] = listTargetSegments(phrases);
  return phrases.map((phrase) =>
    phrase
      .filter((segment) => !segment.isTarget || segment === firstTargetSegment)
      .map((segment) => (segment.isTarget ? { text, furigana: null, isTarget: true } : segment))
  );
}
