import type { KanaItem, Pronunciation } from "../content";
import type { ReviewMode } from "../learner";
import type { Phrase } from "../text/sentence";

export const OPTION_COUNT = 4;
export const DISTRACTOR_COUNT = OPTION_COUNT - 1;

type QuestionType =
  | "meaning"
  | "reading"
  | "typedReading"
  | "meaningToWord"
  | "listening"
  | "homophone"
  | "romajiToKana"
  | "toHiragana"
  | "toKatakana";

/** Japanese text needs its own font, whatever the interface locale. */
export type QuestionText = { text: string; isJapanese: boolean };

export type QuestionOption = QuestionText & {
  isCorrect: boolean;
  /** The real word behind the option, shown when it is chosen by mistake. */
  source?: { spelling: string; meaning: string };
};

export type Question = {
  wordId: string;
  type: QuestionType;
  mode: ReviewMode;
  /** For a question with `pronunciation`, the text form that replaces the audio. */
  prompt: QuestionText;
  pronunciation?: Pronunciation;
  /** The sentence that `prompt` translates. */
  sentence?: Phrase[];
  /** Empty for a question with `acceptedForms`, whose answer is typed. */
  options: QuestionOption[];
  acceptedForms?: string[];
  /** Unstarted kana in the prompt and the options, to be shown with their romaji. */
  kanaHints?: KanaItem[];
};
