import type { Locator, Page } from "@playwright/test";

import { findCorrectOptionIndex } from "../../dev/node/answerKey";
import {
  findClozeOptionIndex,
  findTileSolution,
  listPromptWords,
} from "../../dev/node/gameAnswerKey";
import type { GameId } from "../../domain/learner";
import type { Locale } from "../../domain/locale";
import { CATALOGS } from "../../locales";
import { getButton } from "./app";

/** Omits furigana. */
function readTexts(elements: Locator) {
  return elements.evaluateAll((nodes) =>
    nodes.map((node) => node.querySelector("[role=group]")?.ariaLabel ?? node.textContent)
  );
}

async function readPrompt(page: Page) {
  const [translation] = await page.getByTestId("prompt-translation").allTextContents();
  const [japanese] = await page.getByTestId("prompt-japanese").allTextContents();
  return { translation, japanese };
}

export function getGameCard(page: Page, gameId: GameId, locale: Locale = "en") {
  return page.getByRole("button", { name: CATALOGS[locale].games.descriptions[gameId] });
}

/** The order of the bank is never correct, so it serves as the incorrect arrangement. */
export async function placeTiles(
  page: Page,
  gameId: GameId,
  { isCorrect = true, locale = "en" as Locale } = {}
) {
  const bank = page.getByTestId("tile-bank");
  const bankTexts = await readTexts(bank.getByRole("button"));
  const solution = findTileSolution(gameId, await readPrompt(page), bankTexts, locale);
  for (const name of isCorrect ? solution : bankTexts.slice(0, solution.length)) {
    await bank.getByRole("button", { name, exact: true, disabled: false }).last().click();
  }
}

async function typeReading(page: Page, isCorrect: boolean, locale: Locale) {
  const { study } = CATALOGS[locale];
  // One synchronous call, because a playback failure removes the button at any moment.
  await getButton(page, study.audio.showText).evaluateAll((buttons: HTMLElement[]) =>
    buttons[0]?.click()
  );
  await page.getByTestId("prompt-translation").waitFor();
  const [word] = listPromptWords(await readPrompt(page), locale);
  await page.getByLabel(study.typed.label).fill(isCorrect ? word!.kana : `${word!.kana}ぬ`);
}

async function findOptionIndex(page: Page, gameId: GameId, locale: Locale) {
  const options = page.getByTestId("answer-option");
  if (gameId === "cloze") {
    const [sentence] = await readTexts(page.getByTestId("cloze-sentence"));
    return findClozeOptionIndex(sentence!, await readTexts(options));
  }
  const { translation, japanese } = await readPrompt(page);
  return findCorrectOptionIndex((japanese ?? translation)!, await options.allInnerTexts(), locale);
}

/** Answers the open item, and stops at its graded state. */
export async function answerItem(
  page: Page,
  gameId: GameId,
  { isCorrect = true, locale = "en" as Locale } = {}
) {
  const { common, study } = CATALOGS[locale];
  await getButton(page, study.unknown).waitFor();
  if (gameId === "cloze" || gameId === "rockPaperScissors") {
    const correctIndex = await findOptionIndex(page, gameId, locale);
    await page
      .getByTestId("answer-option")
      .nth(isCorrect ? correctIndex : correctIndex - 1)
      .click();
    return;
  }
  if (gameId === "dictation") {
    await typeReading(page, isCorrect, locale);
  } else {
    await placeTiles(page, gameId, { isCorrect, locale });
  }
  await getButton(page, common.check).click();
}
