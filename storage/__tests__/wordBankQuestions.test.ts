// Builds questions for the whole bank as the app does: from the SQLite cache, a round at a time.
import { listAllWords } from "../../dev/node/answerKey";
import { installSnapshot } from "../../dev/node/installSnapshot";
import { openSqlJsDatabase } from "../../dev/node/sqlJsDatabase";
import { createSeededRandom } from "../../dev/seededRandom";
import { listForms, listReadings } from "../../domain/content";
import { LOCALES } from "../../domain/locale";
import { sumBy } from "../../domain/math";
import { buildWordQuestion, QUESTION_MODES } from "../../domain/questions/wordQuestion";
import { groupIntoTrees } from "../../domain/tree";
import { readStudyMaterial } from "../content/studyMaterial";

async function buildAllQuestions(locale, modes) {
  const database = await openSqlJsDatabase();
  await installSnapshot(database, locale);
  const random = createSeededRandom(LOCALES.indexOf(locale));
  const questions = [];
  for (const { wordIds } of groupIntoTrees(listAllWords(locale).map((word) => word.id))) {
    const material = await readStudyMaterial(database, wordIds);
    questions.push(
      ...material.words.flatMap((word) =>
        modes.map((mode) => buildWordQuestion(word, mode, { ...material, random }))
      )
    );
  }
  return questions;
}

function indexWordsByForm(words) {
  const wordsByForm = new Map();
  for (const word of words) {
    for (const form of listForms(word)) {
      wordsByForm.set(form, [...(wordsByForm.get(form) ?? []), word]);
    }
  }
  return wordsByForm;
}

/** Judges from the displayed text alone, against every word of the bank that this text can be. */
function isValidOption({ type, prompt }, option, wordsByForm) {
  if (type === "reading") {
    return wordsByForm.get(prompt.text).some((word) => listReadings(word).includes(option.text));
  }
  const [japanese, meanings] = prompt.isJapanese
    ? [prompt.text, option.text]
    : [option.text, prompt.text];
  return wordsByForm
    .get(japanese)
    .some((word) => meanings.split(/; |；/).some((meaning) => word.meanings.includes(meaning)));
}

function calculateEditDistance(first, second) {
  let row = Array.from({ length: second.length + 1 }, (_, index) => index);
  for (const [firstIndex, character] of first.split("").entries()) {
    const nextRow = [firstIndex + 1];
    for (const [index, other] of second.split("").entries()) {
      nextRow.push(
        Math.min(row[index + 1] + 1, nextRow[index] + 1, row[index] + Number(character !== other))
      );
    }
    row = nextRow;
  }
  return row.at(-1);
}

test.each(LOCALES)(
  "every question on every word has four options and one valid answer in %s",
  async (locale) => {
    const wordsByForm = indexWordsByForm(listAllWords(locale));
    const questions = await buildAllQuestions(locale, QUESTION_MODES);

    const faultyQuestions = questions.filter((question) => {
      const validOptions = question.options.filter((option) =>
        isValidOption(question, option, wordsByForm)
      );
      return (
        new Set(question.options.map(({ text }) => text)).size !== 4 ||
        validOptions.length !== 1 ||
        !validOptions[0].isCorrect
      );
    });

    expect(questions).toHaveLength(listAllWords(locale).length * QUESTION_MODES.length);
    expect(
      faultyQuestions.map(
        ({ prompt, options }) => `${prompt.text}: ${options.map(({ text }) => text).join(" / ")}`
      )
    ).toEqual([]);
  }
);

test("picking the reading most similar to the other three is no better than chance", async () => {
  const questions = (await buildAllQuestions("en", ["reading"])).filter(
    ({ type }) => type === "reading"
  );

  const successCount = sumBy(questions, ({ options }) => {
    const distances = options.map(({ text }) =>
      sumBy(options, (other) => calculateEditDistance(text, other.text))
    );
    const picks = options.filter((_, index) => distances[index] === Math.min(...distances));
    return picks.some((option) => option.isCorrect) ? 1 / picks.length : 0;
  });

  expect(successCount / questions.length).toBeLessThan(0.26);
});
