import type { JlptLevel, Word } from "../content";
import type { Question } from "../questions/question";
import { buildWordQuestion } from "../questions/wordQuestion";
import type { Random } from "../random";
import { selectDiagnosisWordId, type DiagnosisAnswer } from "./sampling";

/** The words of a level, commonest first. */
export type LevelWords = { level: JlptLevel; words: Word[] };
type DiagnosisItem = { level: JlptLevel; question: Question };

/** Returns the next question, or undefined when the diagnosis is complete. */
export function buildDiagnosisItem(
  levels: LevelWords[],
  answers: DiagnosisAnswer[],
  random: Random
): DiagnosisItem | undefined {
  const levelWordIds = levels.map(({ level, words }) => ({
    level,
    wordIds: words.map((word) => word.id),
  }));
  const wordId = selectDiagnosisWordId(levelWordIds, answers, random);
  for (const { level, words } of levels) {
    const word = words.find(({ id }) => id === wordId);
    if (word) {
      return {
        level,
        question: buildWordQuestion(word, "meaning", {
          pool: words,
          kanjiByCharacter: new Map(),
          random,
        }),
      };
    }
  }
  return undefined;
}
