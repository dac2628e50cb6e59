import { act, fireEvent, screen } from "@testing-library/react-native";

import { readSnapshotForest } from "../../dev/node/contentSnapshot";
import { DAY_MS } from "../../domain/time/duration";
import { installStagedWords, stageWords } from "../../storage/content/wordInstallation";
import {
  createLearnerContext,
  killApp,
  launchApp,
  launchLearner,
  layOutLists,
  navigateTo,
  pressButton,
  settleScreen,
  waitForSync,
} from "../support/app";
import { createErrorResponse } from "../support/FakeServer";
import { createProgress, createWord, createWordIds, NOW } from "../support/fixtures";
import { findN5Word } from "../support/seedLearner";
import { answerQuestions, completeLesson } from "../support/study";

const SCHOOL = findN5Word("学校");
const WATER = findN5Word("水");
const IDIOM = readSnapshotForest("idioms").words[0]!;

async function openList(href) {
  await navigateTo(href);
  await layOutLists();
}

async function typeSearchText(text) {
  fireEvent.changeText(screen.getByLabelText("Search words"), text);
  await layOutLists();
}

/** The cache of a learner whose membership has expired. */
async function launchWithCachedIdiom() {
  const { device } = await createLearnerContext();
  await launchApp(device);
  const database = await device.database;
  const pack = { id: "forest:idioms", locale: "en", version: 1 } as const;
  await stageWords(database, pack, [IDIOM]);
  await installStagedWords(database, pack, { requiredLevels: [], groups: [], kanaItems: [] });
  await killApp(device);
  await launchApp(device);
}

test("the search field keeps exactly what an IME sends while it finds the word offline", async () => {
  const { device } = await launchLearner();
  await act(async () => device.setConnected(false));
  await openList("/words");

  for (const text of ["が", "がｋ", "がっこう", "学校"]) {
    await typeSearchText(text);

    expect(screen.getByLabelText("Search words").props.value).toBe(text);
    expect(screen.getByText("がっこう")).toBeOnTheScreen();
  }
});

test("browsing 10,000 words mounts one screen of rows and reads one page of words", async () => {
  const { device, server } = await createLearnerContext();
  const words = createWordIds(10_000).map((id) => createWord({ id, kana: "あ", meanings: [id] }));
  server.listWords = (level) => (level === "N5" ? words : []);
  await launchApp(device);
  const querySpy = jest.spyOn(await device.database, "query");

  await openList("/words");

  const rows = await Promise.all(querySpy.mock.results.map((result) => result.value));
  expect(screen.getByText("10,000 words")).toBeOnTheScreen();
  expect(screen.getAllByTestId("word-list-row").length).toBeLessThan(30);
  expect(rows.flat().length).toBeLessThan(100);
});

test("the browser names the levels that are not cached", async () => {
  const { device, server } = await createLearnerContext();
  const getWordPage = server.routes["GET /words"]!;
  server.routes["GET /words"] = (context) =>
    context.query.level === "N2"
      ? createErrorResponse(503, "service_unavailable")
      : getWordPage(context);
  await launchApp(device);

  await openList("/words");

  expect(screen.getByText("Not on this phone yet: N2, N1")).toBeOnTheScreen();
});

test("a search without matches in a filter offers all words", async () => {
  await launchLearner({ forestWordIds: [WATER.id] });
  await openList("/words");
  await pressButton("My forest", "radio");
  await typeSearchText("gakkou");

  await pressButton("Look in all words");
  await layOutLists();

  expect(screen.getByText("学校")).toBeOnTheScreen();
});

test("a cached VIP word is hidden from a non-member's search and its detail is locked", async () => {
  await launchWithCachedIdiom();
  await openList("/words");

  await typeSearchText(IDIOM.kana);
  expect(screen.getByText("No words found")).toBeOnTheScreen();

  await navigateTo(`/word/${IDIOM.id}`);
  expect(screen.getByText("This word is for VIP members")).toBeOnTheScreen();
});

test("a themed forest filter leads a non-member to Membership", async () => {
  await launchLearner();
  await openList("/words");

  await pressButton("Idioms", "radio");

  expect(screen).toHavePathname("/membership");
});

test("a beginner without a plan can plant a word manually", async () => {
  const { account } = await launchLearner({ plan: null });
  await navigateTo(`/word/${SCHOOL.id}`);

  await pressButton("Plant this word");
  await completeLesson(1);
  await pressButton("Done");
  await waitForSync();

  expect(screen.getByText("In 4 hours")).toBeOnTheScreen();
  expect(account.memberships.list()).toMatchObject([{ forestId: "personal", wordId: SCHOOL.id }]);
});

test("a kanji is plain text offline and gains its stroke order on reconnection", async () => {
  const { device } = await launchLearner();
  await act(async () => device.setConnected(false));
  await openList("/kanji/校");
  expect(screen.getByText("校")).toBeOnTheScreen();
  expect(screen.getByText("学校")).toBeOnTheScreen();

  await act(async () => device.setConnected(true));
  await settleScreen();

  expect(screen.getByRole("button", { name: "Replay stroke order" })).toBeOnTheScreen();
});

test("Mistakes lists the most often failed word first and reviews the listed words", async () => {
  const lastWrongAt = NOW - DAY_MS;
  const { account } = await launchLearner({
    progress: [
      createProgress(WATER.id, { wrongCount: 1, lastWrongAt }),
      createProgress(SCHOOL.id, { wrongCount: 3, lastWrongAt }),
    ],
  });
  await openList("/mistakes");
  expect(screen.getByText("Missed 3 times")).toBeOnTheScreen();

  await pressButton("Review these");
  await answerQuestions(2);
  await waitForSync();

  expect(account.events.list().map((event) => event.wordId)).toEqual([SCHOOL.id, WATER.id]);
});
