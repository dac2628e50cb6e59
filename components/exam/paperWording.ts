// The Japanese wording of the exam paper, which is the same in every interface locale.
import type { JlptLevel } from "../../domain/content";
import { isElementaryLevel, type ItemType } from "../../domain/exam/testItem";

export const JAPANESE_TYPE_NAMES: Record<ItemType, string> = {
  kanji_reading: "漢字読み",
  orthography: "表記",
  word_formation: "語形成",
  context: "文脈規定",
  paraphrase: "言い換え類義",
  usage: "用法",
};

const INSTRUCTIONS: Record<ItemType, { standard: string; elementary?: string }> = {
  kanji_reading: {
    standard: "＿＿の言葉の読み方として最もよいものを一つ選びなさい。",
    elementary: "＿＿の ことばは ひらがなで どう かきますか。",
  },
  orthography: {
    standard: "＿＿の言葉を漢字で書くとき、最もよいものを一つ選びなさい。",
    elementary: "＿＿の ことばは どう かきますか。",
  },
  word_formation: { standard: "（　）に入れるのに最もよいものを一つ選びなさい。" },
  context: {
    standard: "（　）に入れるのに最もよいものを一つ選びなさい。",
    elementary: "（　）に なにを いれますか。",
  },
  paraphrase: {
    standard: "＿＿の言葉に意味が最も近いものを一つ選びなさい。",
    elementary: "＿＿の ぶんと だいたい おなじ いみの ぶんは どれですか。",
  },
  usage: {
    standard: "次の言葉の使い方として最もよいものを一つ選びなさい。",
    elementary: "つぎの ことばの いちばん いい つかいかたは どれですか。",
  },
};

export function getJapaneseInstruction(type: ItemType, level: JlptLevel): string {
  const { standard, elementary = standard } = INSTRUCTIONS[type];
  return isElementaryLevel(level) ? elementary : standard;
}
