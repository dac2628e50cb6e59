import type { TrackId } from "../../domain/beginner/course";
import { getButton, signInAs } from "../support/app";
import { chooseOption, completeRound } from "../support/study";
import { defineScreenshots } from "./capture";

defineScreenshots("beginner", async ({ page, locale, t, captureScreen }) => {
  const pressButton = (name: string | RegExp) => getButton(page, name).first().click();

  async function captureLesson(trackId: TrackId, number: number, name: string) {
    await page
      .getByRole("group", { name: t(`beginner.tracks.${trackId}.title`) })
      .getByRole("button", { name: t("beginner.viewTrack") })
      .click();
    await pressButton(new RegExp(t("beginner.units.lesson", { number })));
    await getButton(page, t("study.introduce")).waitFor();
    await captureScreen(`${name}-card`);
    await pressButton(t("study.introduce"));
    await getButton(page, t("study.unknown")).waitFor();
    await captureScreen(`${name}-question`);
    await pressButton(t("common.close"));
    await pressButton(t("common.back"));
  }

  await signInAs(page, "New");
  await pressButton(new RegExp(t("onboarding.level.beginner")));
  await getButton(page, t("forest.today.start")).waitFor();
  await captureScreen("beginner-01-first-day");
  await pressButton(t("forest.today.start"));
  const pad = page.getByRole("img", { name: t("beginner.card.pad", { count: 3 }) });
  await pad.waitFor();
  await captureScreen("beginner-02-kana-card");
  await pad.hover({ position: { x: 60, y: 64 } });
  await page.mouse.down();
  await pad.hover({ position: { x: 100, y: 64 } });
  await pad.hover({ position: { x: 140, y: 57 } });
  await page.mouse.up();
  await captureScreen("beginner-03-tracing");
  await pressButton(t("study.introduce"));
  await chooseOption(page, { isCorrect: false, locale });
  await captureScreen("beginner-04-wrong-answer");
  await completeRound(page, { locale });
  await captureScreen("beginner-05-summary");
  await pressButton(t("common.done"));

  await pressButton(t("beginner.chart.title"));
  await captureScreen("beginner-06-chart");
  await getButton(page, /^ぴょ,/).scrollIntoViewIfNeeded();
  await captureScreen("beginner-07-chart-yoon");
  await pressButton(/^は,/);
  await captureScreen("beginner-08-chart-card");
  await pressButton(t("common.back"));
  await pressButton(t("common.back"));

  await pressButton(t("beginner.allTracks"));
  await captureScreen("beginner-09-tracks");
  await pressButton(t("beginner.viewTrack"));
  await captureScreen("beginner-10-track");
  await pressButton(t("common.back"));
  await captureLesson("dakuonYoon", 11, "beginner-11-yoon");
  await captureLesson("combos", 1, "beginner-12-combo");
  await captureLesson("contrast", 1, "beginner-13-script-pair");
  await captureLesson("contrast", 8, "beginner-14-look-alike");
  await captureLesson("starter", 2, "beginner-15-starter-word");
  await pressButton(new RegExp(t("beginner.invitation.open")));
  await captureScreen("beginner-16-invitation");
  await pressButton(t("common.back"));
  await pressButton(t("common.back"));

  await page.getByTestId("forest-row").getByRole("button").first().click();
  await captureScreen("beginner-17-tree-panel");
});
