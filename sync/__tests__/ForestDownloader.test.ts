import { FakeServer } from "../../__tests__/support/FakeServer";
import { createWord, createWordIds, NOW } from "../../__tests__/support/fixtures";
import { seedLearner } from "../../__tests__/support/seedLearner";
import type { TestDevice } from "../../__tests__/support/TestDevice";
import { REQUEST_TIMEOUT_MS } from "../../api/client";
import { DAY_MS } from "../../domain/time/duration";
import { readStrokes } from "../../storage/content/kanji";
import { readWords } from "../../storage/content/words";
import { flushBackgroundWork, launchRuntime, reviewWords } from "./launchRuntime";

const JLPT_IDS = createWordIds(4);
const IDIOM_IDS = createWordIds(20, 100);
const SIZE_BYTES = 240_000;

function getAudioUrl(name: string) {
  return `/audio/${name}.mp3`;
}

/** The Idioms forest lists IDIOM_IDS and JLPT_IDS; the Kanji forest lists the first two JLPT_IDS. */
function createServer() {
  const server = new FakeServer();
  const createRecordedWord = (id: string, meaning: string, audioName = id) =>
    createWord({
      id,
      kanji: "猫",
      kana: "ねこ",
      meanings: [meaning],
      audioUrl: getAudioUrl(audioName),
    });
  const createOutline = (wordIds: string[]) => ({
    requiredLevels: ["N5"],
    groups: [{ label: null, level: null, wordIds }],
    kanaItems: [],
  });
  server.contentVersions = { "words:N5": 1, kanji: 1, "forest:idioms": 1, "forest:kanji": 1 };
  server.listWords = () => JLPT_IDS.map((id) => createRecordedWord(id, id));
  server.routes["GET /kanji"] = () => ({ version: 1, kanji: [] });
  server.routes["GET /forests/kanji"] = () => ({
    ...createOutline(JLPT_IDS.slice(0, 2)),
    version: 1,
    words: [],
  });
  server.routes["GET /forests/idioms"] = ({ query }) => {
    const version = server.contentVersions["forest:idioms"];
    const words = IDIOM_IDS.map((id, index) =>
      createRecordedWord(id, query.locale, index === 0 ? `version-${version}` : id)
    );
    return { ...createOutline([...IDIOM_IDS, ...JLPT_IDS]), version, words };
  };
  seedLearner(server.getAccount(), {});
  server.getAccount().vipExpiresAt = NOW + DAY_MS;
  return server;
}

async function launchMember(server = createServer(), existingDevice?: TestDevice) {
  const runtime = await launchRuntime(server, { device: existingDevice });
  const audioFiles = jest.mocked(runtime.device.services.audioFiles);
  await runtime.content.setLocale("en");

  /** Lets `successCount` recordings arrive, and handles the next request with `handleRequest`. */
  function interceptRecording(
    successCount: number,
    handleRequest: (signal: AbortSignal) => Promise<never>
  ) {
    const downloadRecording = audioFiles.downloadRecording.getMockImplementation();
    for (let index = 0; index < successCount; index += 1) {
      audioFiles.downloadRecording.mockImplementationOnce(downloadRecording!);
    }
    audioFiles.downloadRecording.mockImplementationOnce((_audioUrl, _source, signal) =>
      handleRequest(signal)
    );
  }

  async function syncAndFlush() {
    await runtime.scheduler.syncNow();
    await flushBackgroundWork();
  }

  const getState = () => runtime.downloader.states.getSnapshot().idioms;
  const downloadIdioms = () => runtime.downloader.startDownload("idioms", SIZE_BYTES);
  return {
    ...runtime,
    server,
    audioFiles,
    interceptRecording,
    syncAndFlush,
    getState,
    downloadIdioms,
  };
}

function stallUntilAborted(signal: AbortSignal) {
  return new Promise<never>((_resolve, reject) => signal.addEventListener("abort", reject));
}

function failRequest() {
  return Promise.reject(new Error("The connection was reset"));
}

beforeEach(() => jest.useFakeTimers({ now: NOW }));

test("a download stores the text, the required level, the strokes and every recording", async () => {
  const { database, device, downloadIdioms, getState } = await launchMember();
  await downloadIdioms();
  expect(getState()).toEqual({ status: "complete" });
  expect(await readWords(database, [...IDIOM_IDS, ...JLPT_IDS])).toHaveLength(24);
  expect(await readStrokes(database, ["猫"])).toHaveLength(1);
  expect(device.recordings.size).toBe(24);
});

test("a stalled recording shows the progress so far, and interrupts the download at the timeout", async () => {
  const { downloadIdioms, getState, interceptRecording } = await launchMember();
  interceptRecording(12, stallUntilAborted);
  void downloadIdioms();
  await flushBackgroundWork();
  // The text, the strokes and two of the four batches of recordings have arrived.
  expect(getState()).toEqual({ status: "downloading", ratio: 4 / 6 });
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);
  expect(getState()).toEqual({ status: "interrupted" });
});

test("an interrupted download resumes after a restart and repeats only the failed request", async () => {
  const { server, device, audioFiles, downloadIdioms, interceptRecording, stop } =
    await launchMember();
  interceptRecording(12, failRequest);
  await downloadIdioms();
  await stop();
  const { getState } = await launchMember(server, device);
  expect(getState()).toEqual({ status: "complete" });
  expect(audioFiles.downloadRecording).toHaveBeenCalledTimes(25);
});

test.each(["GET /forests/idioms", "GET /kanji/strokes"])(
  "a connection reset during %s leaves the download interrupted",
  async (route) => {
    const { server, downloadIdioms, getState } = await launchMember();
    server.routes[route] = failRequest;
    await downloadIdioms();
    expect(getState()).toEqual({ status: "interrupted" });
  }
);

test("a download that starts offline completes when the connection returns", async () => {
  const { device, downloadIdioms, getState } = await launchMember();
  device.setConnected(false);
  await downloadIdioms();
  expect(getState()).toEqual({ status: "interrupted" });
  device.setConnected(true);
  await flushBackgroundWork();
  expect(getState()).toEqual({ status: "complete" });
});

test("cancelling deletes what has arrived, and the download does not resume", async () => {
  const {
    database,
    device,
    downloader,
    downloadIdioms,
    getState,
    interceptRecording,
    syncAndFlush,
  } = await launchMember();
  interceptRecording(12, stallUntilAborted);
  void downloadIdioms();
  await flushBackgroundWork();
  await downloader.removeDownload("idioms");
  await syncAndFlush();
  expect(getState()).toBeUndefined();
  expect(device.recordings.size).toBe(0);
  expect(await readWords(database, IDIOM_IDS)).toEqual([]);
});

test("a download that follows a cancellation at once completes", async () => {
  const { device, downloader, downloadIdioms, getState } = await launchMember();
  await Promise.all([downloadIdioms(), downloader.removeDownload("idioms"), downloadIdioms()]);
  expect(getState()).toEqual({ status: "complete" });
  expect(device.recordings.size).toBe(24);
});

test("a forest that does not fit is refused before any request", async () => {
  const { server, downloader, getState } = await launchMember();
  await downloader.startDownload("idioms", 2 ** 30);
  expect(getState()).toEqual({ status: "storageFull" });
  expect(server.requests).not.toContain("GET /forests/idioms");
});

test("storage that fills up stops the download until there is space again", async () => {
  const { device, audioFiles, downloadIdioms, getState } = await launchMember();
  audioFiles.getAvailableBytes.mockImplementation(async () =>
    device.recordings.size < 12 ? 2 ** 30 : 0
  );
  await downloadIdioms();
  expect(getState()).toEqual({ status: "storageFull" });
  audioFiles.getAvailableBytes.mockResolvedValue(2 ** 30);
  await downloadIdioms();
  expect(getState()).toEqual({ status: "complete" });
});

test("removal keeps progress, and the recordings of other downloads and of upcoming words", async () => {
  const server = createServer();
  seedLearner(server.getAccount(), { forestWordIds: JLPT_IDS.slice(2, 3) });
  const { store, device, downloader, downloadIdioms } = await launchMember(server);
  await Promise.all([downloadIdioms(), downloader.startDownload("kanji", SIZE_BYTES)]);
  reviewWords(store, IDIOM_IDS);
  await downloader.removeDownload("idioms");
  expect([...device.recordings.keys()]).toEqual(JLPT_IDS.slice(0, 3).map(getAudioUrl));
  expect(store.progress.list()).toHaveLength(20);
});

test("a new version replaces the changed recording, and a failed update is repeated", async () => {
  const { server, device, downloadIdioms, getState, interceptRecording, syncAndFlush } =
    await launchMember();
  await downloadIdioms();
  server.contentVersions["forest:idioms"] = 2;
  interceptRecording(0, failRequest);
  await syncAndFlush();
  expect(getState()).toEqual({ status: "outdated" });
  await syncAndFlush();
  expect(getState()).toEqual({ status: "complete" });
  expect([...device.recordings.keys()].filter((audioUrl) => audioUrl.includes("version"))).toEqual([
    getAudioUrl("version-2"),
  ]);
});

test("a new locale replaces the text and downloads no recording again", async () => {
  const { database, content, audioFiles, downloadIdioms, syncAndFlush } = await launchMember();
  await downloadIdioms();
  await content.setLocale("th");
  await syncAndFlush();
  expect((await readWords(database, IDIOM_IDS))[0]?.meanings).toEqual(["th"]);
  expect(audioFiles.downloadRecording).toHaveBeenCalledTimes(24);
});

test("an interrupted download does not resume after the membership has ended", async () => {
  const { server, downloadIdioms, getState, interceptRecording, syncAndFlush } =
    await launchMember();
  interceptRecording(0, failRequest);
  await downloadIdioms();
  server.getAccount().vipExpiresAt = NOW;
  await syncAndFlush();
  expect(getState()).toEqual({ status: "interrupted" });
});
