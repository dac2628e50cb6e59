import { JLPT_LEVELS } from "../../schemas.ts";
import { EXAM_ITEM_TYPES, type ExamItem } from "../schemas.ts";
import type { TableRow } from "../spreadsheets/TableRow.ts";
import type { ContentFormat } from "./format.ts";
import { getPlainText, readDistractors, readMarkup, readTarget } from "./markup.ts";
import { readWordId } from "./word.ts";

function checkTargets(row: TableRow, { type, prompt, answer, distractors }: ExamItem): void {
  if (type === "usage") {
    readTarget(row, "answer", answer);
    for (const distractor of distractors) {
      readTarget(row, "distractors", distractor);
    }
    return;
  }
  const target = readTarget(row, "prompt", prompt);
  if (target === undefined || row.hasError("answer")) {
    return;
  }
  const isTargetAnswer = getPlainText(target) === getPlainText(answer);
  if (type === "word_formation" && !isTargetAnswer) {
    row.reportError("answer", `expected the prompt's affix ${target}, found "${answer}"`);
  }
  if (type === "paraphrase" && isTargetAnswer) {
    row.reportError("answer", `${answer} repeats the prompt's target`);
  }
}

export const examItemFormat: ContentFormat<ExamItem> = {
  columns: ["id", "level", "type", "word_id", "prompt", "answer", "distractors"],

  parseRow(row) {
    const item = {
      id: row.readMatchingText("id", /^e\d{5,6}$/, "an exam item id such as e00001"),
      level: row.readChoice("level", JLPT_LEVELS),
      type: row.readChoice("type", EXAM_ITEM_TYPES),
      wordId: row.getText("word_id") === "" ? null : readWordId(row, "word_id"),
      prompt: readMarkup(row, "prompt"),
      answer: readMarkup(row, "answer"),
      distractors: readDistractors(row, "distractors", row.getText("answer")),
    };
    if (!row.hasError("type")) {
      checkTargets(row, item);
    }
    return item;
  },

  formatRow: ({ wordId, ...item }) => ({ ...item, word_id: wordId }),
};
