import type { KanaItem } from "../content";
import { OPTION_COUNT, type Question, type QuestionOption } from "../questions/question";
import { pickRandom, shuffleItems, type Random } from "../random";
import type { KanaDrill } from "../studySession";
import {
  getKanaPronunciation,
  getSoundKey,
  listContrastSet,
  listScriptPair,
  type IsStarted,
} from "./kana";

const CHART_FORMS = ["reading", "spelling", "listening"] as const;
const COMBO_FORMS = ["listening", "reading"] as const;
type QuestionForm = (typeof CHART_FORMS)[number];

export type KanaQuestionSource = {
  kanaItems: readonly KanaItem[];
  isStarted: IsStarted;
  random: Random;
  drill?: KanaDrill;
};

/** Picks kana of the script and kind of `answer`, no two with one sound, the most confusable first. */
function selectKanaDistractors(
  answer: KanaItem,
  { kanaItems, isStarted, random, drill }: KanaQuestionSource
): KanaItem[] {
  const peers = shuffleItems(
    kanaItems.filter(({ script, kind }) => script === answer.script && kind === answer.kind),
    random
  );
  const rowPeers = peers.filter(({ group }) => group === answer.group);
  const contrastSet = listContrastSet(answer, kanaItems);
  const rankedPeers = [...contrastSet, ...rowPeers.slice(0, 2), ...peers];
  const candidates = [
    // The card has shown these with their romaji, so they need not be started.
    ...(answer.kind === "combo" || drill === "lookAlike" ? contrastSet : []),
    ...(answer.kind === "combo" ? peers.filter(({ char }) => char[0] === answer.char[0]) : []),
    ...rankedPeers.filter(({ id }) => isStarted(id)),
    ...rowPeers,
    ...peers,
  ];
  const itemsBySound = new Map([[getSoundKey(answer), answer]]);
  for (const candidate of candidates) {
    if (!itemsBySound.has(getSoundKey(candidate))) {
      itemsBySound.set(getSoundKey(candidate), candidate);
    }
  }
  return [...itemsBySound.values()].slice(1, OPTION_COUNT);
}

function selectForm(
  item: KanaItem,
  rotationIndex: number,
  { drill, random }: KanaQuestionSource
): QuestionForm | undefined {
  if (item.kind === "combo") {
    return drill ? "listening" : COMBO_FORMS[rotationIndex % COMBO_FORMS.length];
  }
  return drill ? pickRandom(CHART_FORMS, random) : CHART_FORMS[rotationIndex % CHART_FORMS.length];
}

/** Builds a four-option question. Without `source.drill`, the form rotates with `rotationIndex`. */
export function buildKanaQuestion(
  item: KanaItem,
  rotationIndex: number,
  source: KanaQuestionSource
): Question {
  const { kanaItems, isStarted, random, drill } = source;
  const [answer = item, counterpart] =
    drill === "scriptPair" ? shuffleItems(listScriptPair(item, kanaItems), random) : [];
  const distractors = selectKanaDistractors(answer, source);

  function buildOptions(field: "char" | "romaji"): QuestionOption[] {
    return shuffleItems([answer, ...distractors], random).map((option) => ({
      text: option[field],
      isJapanese: field === "char",
      isCorrect: option === answer,
      source: { spelling: option.char, meaning: option.romaji },
    }));
  }

  const base = { wordId: item.id, mode: "reading" } as const;
  if (counterpart) {
    return {
      ...base,
      type: answer.script === "hira" ? "toHiragana" : "toKatakana",
      prompt: { text: counterpart.char, isJapanese: true },
      options: buildOptions("char"),
    };
  }
  const form = selectForm(item, rotationIndex, source);
  // Romaji hints on unstarted chart kana would identify the answer by elimination.
  const hasUnreadableOption = item.kind !== "combo" && distractors.some(({ id }) => !isStarted(id));
  if (form === "reading" || hasUnreadableOption) {
    const prompt = { text: item.char, isJapanese: true };
    return { ...base, type: "reading", prompt, options: buildOptions("romaji") };
  }
  return {
    ...base,
    type: "romajiToKana",
    prompt: { text: item.romaji, isJapanese: false },
    options: buildOptions("char"),
    ...(form === "listening" && { mode: "listening", pronunciation: getKanaPronunciation(item) }),
  };
}
