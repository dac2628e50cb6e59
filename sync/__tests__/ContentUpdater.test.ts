import { FakeServer } from "../../__tests__/support/FakeServer";
import { createWord, createWordIds, NOW } from "../../__tests__/support/fixtures";
import type { SqlDatabase } from "../../services/sqlDatabase";
import { readLevelWords } from "../../storage/content/words";
import { flushBackgroundWork, launchRuntime } from "./launchRuntime";

const WORD_IDS = createWordIds(1200);

/** Serves one level of three pages. Each meaning names its locale and the level's version. */
function createContentServer() {
  const server = new FakeServer();
  server.contentVersions = { "words:N5": 1 };
  server.listWords = (_level, locale) =>
    WORD_IDS.map((id) =>
      createWord({
        id,
        kana: "ねこ",
        meanings: [`${locale} ${server.contentVersions["words:N5"]}`],
      })
    );
  const pages = { servedOffsets: [] as number[], failingOffset: -1 };
  const getWordPage = server.routes["GET /words"]!;
  server.routes["GET /words"] = (context) => {
    const offset = Number(context.query.offset);
    if (offset === pages.failingOffset) {
      pages.failingOffset = -1;
      throw new TypeError("Network request failed");
    }
    pages.servedOffsets.push(offset);
    return getWordPage(context);
  };
  return { server, pages };
}

async function expectCachedMeaning(database: SqlDatabase, meaning: string) {
  const words = await readLevelWords(database, "N5");
  expect(words.map((word) => word.meanings[0])).toEqual(WORD_IDS.map(() => meaning));
}

beforeEach(() => jest.useFakeTimers({ now: NOW }));

test("an interrupted download shows no partial level, and resumes after a restart", async () => {
  const { server, pages } = createContentServer();
  pages.failingOffset = 1000;
  const { device, database, content, stop } = await launchRuntime(server);
  await content.setLocale("en");
  expect(content.status.getSnapshot()).toBe("failed");
  expect(await readLevelWords(database, "N5")).toEqual([]);
  await stop();

  await (await launchRuntime(server, { device })).content.setLocale("en");
  expect(pages.servedOffsets).toEqual([0, 500, 1000]);
  await expectCachedMeaning(database, "en 1");
});

test("an interrupted download restarts when the level has changed", async () => {
  const { server, pages } = createContentServer();
  pages.failingOffset = 500;
  const { database, content } = await launchRuntime(server);
  await content.setLocale("en");
  server.contentVersions["words:N5"] = 2;
  await content.updatePacks();
  await expectCachedMeaning(database, "en 2");
});

test("an interrupted download restarts in a new locale", async () => {
  const { server, pages } = createContentServer();
  pages.failingOffset = 500;
  const { database, content } = await launchRuntime(server);
  await content.setLocale("en");
  await content.setLocale("th");
  await expectCachedMeaning(database, "th 1");
});

test("the cached level stays readable until its new version is complete", async () => {
  const { server, pages } = createContentServer();
  const { database, content, scheduler } = await launchRuntime(server);
  await content.setLocale("en");
  server.contentVersions["words:N5"] = 2;
  pages.failingOffset = 500;
  await scheduler.syncNow();
  await flushBackgroundWork();
  await expectCachedMeaning(database, "en 1");

  await jest.runOnlyPendingTimersAsync();
  await expectCachedMeaning(database, "en 2");
});

test("a locale chosen offline keeps the cached words until the connection returns", async () => {
  const { device, database, content } = await launchRuntime(createContentServer().server);
  await content.setLocale("en");
  device.setConnected(false);
  await content.setLocale("th");
  await expectCachedMeaning(database, "en 1");

  device.setConnected(true);
  await flushBackgroundWork();
  await expectCachedMeaning(database, "th 1");
});

test("a current level is not downloaded again", async () => {
  const { server, pages } = createContentServer();
  const { content } = await launchRuntime(server);
  await content.setLocale("en");
  await content.updatePacks();
  expect(pages.servedOffsets).toEqual([0, 500, 1000]);
});

test("a level older than the last pull announced is downloaded once, not in a loop", async () => {
  const { server, pages } = createContentServer();
  server.contentVersions["words:N5"] = 5;
  const { content } = await launchRuntime(server);
  server.contentVersions["words:N5"] = 3;
  await content.setLocale("en");
  expect(pages.servedOffsets).toEqual([0, 500, 1000]);
});

test("a version that a database restore has lowered replaces the cached level", async () => {
  const { server } = createContentServer();
  server.contentVersions["words:N5"] = 5;
  const { database, content, scheduler } = await launchRuntime(server);
  await content.setLocale("en");
  server.contentVersions["words:N5"] = 3;
  await scheduler.syncNow();
  await flushBackgroundWork();
  await expectCachedMeaning(database, "en 3");
});
