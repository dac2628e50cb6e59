import { GAME_ROUND_SIZE } from "../../domain/games/round";
import type { GameId } from "../../domain/learner";
import { getButton, openTab, signInAs } from "../support/app";
import { answerItem, getGameCard, placeTiles } from "../support/games";
import { defineScreenshots } from "./capture";

/** Gives the browser a silent Japanese voice, so that dictation shows its audio form. */
function stubSpeechSynthesis() {
  Object.assign(window, { SpeechSynthesisUtterance: EventTarget });
  Object.assign(speechSynthesis, {
    getVoices: () => [{ voiceURI: "stub", lang: "ja-JP" }],
    speak: (utterance: EventTarget) => utterance.dispatchEvent(new Event("start")),
  });
}

defineScreenshots("games", async ({ page, locale, t, captureScreen }) => {
  async function openGame(gameId: GameId) {
    await getGameCard(page, gameId, locale).getByText(t("games.noScore")).click();
    await getButton(page, t("study.unknown")).waitFor();
    await captureScreen(`games-${gameId}-1-open`);
  }

  async function captureGrades(gameId: GameId) {
    await answerItem(page, gameId, { locale });
    await captureScreen(`games-${gameId}-3-correct`);
    await getButton(page, t("common.continue")).click();
    await answerItem(page, gameId, { locale, isCorrect: false });
    await captureScreen(`games-${gameId}-4-wrong`);
  }

  await page.addInitScript(stubSpeechSynthesis);
  await signInAs(page, "N4, day 45");
  await openTab(page, t("common.tabs.games"));
  for (const gameId of ["spelling", "kanji", "sentenceBuilding", "cloze"] as const) {
    await openGame(gameId);
    if (gameId !== "cloze") {
      await placeTiles(page, gameId, { locale });
      await captureScreen(`games-${gameId}-2-placed`);
      await getButton(page, t("common.check")).click();
      await getButton(page, t("common.continue")).click();
    }
    await captureGrades(gameId);
    await getButton(page, t("common.close")).click();
  }

  await openGame("dictation");
  await getButton(page, t("study.audio.showText")).click();
  page.once("dialog", (dialog) => void dialog.accept("ぬぬぬ"));
  await getButton(page, t("games.speech.start")).click();
  await captureScreen("games-dictation-2-transcript");
  page.once("dialog", (dialog) => void dialog.dismiss());
  await getButton(page, t("games.speech.start")).click();
  await captureScreen("games-dictation-2-denied");
  await captureGrades("dictation");
  await getButton(page, t("common.close")).click();

  await openGame("rockPaperScissors");
  await captureGrades("rockPaperScissors");
  for (let itemIndex = 2; itemIndex < GAME_ROUND_SIZE; itemIndex += 1) {
    await getButton(page, t("common.continue")).click();
    await answerItem(page, "rockPaperScissors", { locale, isCorrect: itemIndex > 2 });
  }
  await getButton(page, t("common.continue")).click();
  await captureScreen("games-summary");
  await getButton(page, t("common.done")).click();
  await captureScreen("games-tab");
});

defineScreenshots("games with too few words", async ({ page, locale, t, captureScreen }) => {
  await signInAs(page, "New");
  await getButton(page, new RegExp(t("onboarding.level.beginner"))).click();
  await openTab(page, t("common.tabs.games"));
  await getGameCard(page, "spelling", locale).waitFor();
  await captureScreen("games-locked-1-tab");
  await getGameCard(page, "spelling", locale).click();
  await captureScreen("games-locked-2-game");
});
