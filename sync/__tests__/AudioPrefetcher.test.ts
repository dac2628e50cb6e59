import { FakeServer } from "../../__tests__/support/FakeServer";
import { createProgress, createWord, createWordIds, NOW } from "../../__tests__/support/fixtures";
import { seedLearner, type LearnerSeed } from "../../__tests__/support/seedLearner";
import { readSnapshotForest } from "../../dev/node/contentSnapshot";
import { DAY_MS } from "../../domain/time/duration";
import { flushBackgroundWork, launchRuntime } from "./launchRuntime";

const WORD_IDS = createWordIds(500);
const BEGINNER_FOREST = readSnapshotForest("beginner");

function getAudioUrl(id: string) {
  return `/audio/${id}.mp3`;
}

function addRecording<Item extends { id: string }>(item: Item) {
  return { ...item, audioUrl: getAudioUrl(item.id) };
}

/** Every word and kana item has a recording. The text is cached, and no recording is yet. */
async function launchWithRecordings(seed: LearnerSeed = { forestWordIds: WORD_IDS.slice(0, 10) }) {
  const server = new FakeServer();
  server.contentVersions = { "words:N5": 1, "forest:beginner": 1 };
  server.listWords = () =>
    WORD_IDS.map((id) => addRecording(createWord({ id, kana: "ねこ", meanings: [id] })));
  server.routes["GET /forests/beginner"] = () => ({
    ...BEGINNER_FOREST,
    kanaItems: BEGINNER_FOREST.kanaItems.map(addRecording),
    words: BEGINNER_FOREST.words.map(addRecording),
  });
  seedLearner(server.getAccount(), seed);
  const { device, content, scheduler, stop } = await launchRuntime(server);
  await content.setLocale("en");

  async function syncAndListRecordings() {
    await scheduler.syncNow();
    await flushBackgroundWork();
    return [...device.recordings.keys()];
  }
  return { audioFiles: jest.mocked(device.services.audioFiles), syncAndListRecordings, stop };
}

function stallDownload(_audioUrl: string, _source: unknown, signal: AbortSignal) {
  return new Promise<never>((_resolve, reject) => signal.addEventListener("abort", reject));
}

beforeEach(() => jest.useFakeTimers({ now: NOW }));

test("the coming week's reviews are prefetched, earliest first, then its new words", async () => {
  const { syncAndListRecordings } = await launchWithRecordings({
    plan: { newPerDay: 5 },
    forestWordIds: WORD_IDS,
    progress: [
      createProgress("w00001", { dueAt: NOW + 6 * DAY_MS }),
      createProgress("w00002", { dueAt: NOW + 9 * DAY_MS }),
      createProgress("w00003"),
    ],
  });
  expect(await syncAndListRecordings()).toEqual(
    ["w00003", "w00001", ...createWordIds(35, 4)].map(getAudioUrl)
  );
});

test("a backlog is prefetched up to 400 reviews", async () => {
  const { syncAndListRecordings } = await launchWithRecordings({
    progress: WORD_IDS.map((wordId) => createProgress(wordId)),
  });
  expect(await syncAndListRecordings()).toHaveLength(400);
});

test("a beginner gets the kana, then the starter words", async () => {
  const { syncAndListRecordings } = await launchWithRecordings({ plan: null });
  const { kanaItems, groups } = BEGINNER_FOREST;
  expect(await syncAndListRecordings()).toEqual(
    [...kanaItems.map(({ id }) => id), ...groups[0]!.wordIds].map(getAudioUrl)
  );
});

test("a run ends after three failures, and the next one tries the failed recordings last", async () => {
  const { audioFiles, syncAndListRecordings } = await launchWithRecordings();
  const error = new Error("Injected failure");
  audioFiles.downloadRecording
    .mockRejectedValueOnce(error)
    .mockRejectedValueOnce(error)
    .mockRejectedValueOnce(error);
  expect(await syncAndListRecordings()).toEqual([]);
  expect(await syncAndListRecordings()).toEqual(
    [...createWordIds(7, 4), ...createWordIds(3)].map(getAudioUrl)
  );
});

test("a stalled download times out, and only that recording is requested again", async () => {
  const { audioFiles, syncAndListRecordings } = await launchWithRecordings();
  audioFiles.downloadRecording.mockImplementationOnce(stallDownload);
  await syncAndListRecordings();
  await jest.advanceTimersByTimeAsync(8000);
  expect(await syncAndListRecordings()).toHaveLength(10);
  expect(audioFiles.downloadRecording).toHaveBeenCalledTimes(11);
});

test("stopping aborts the active download and starts no other", async () => {
  const { audioFiles, syncAndListRecordings, stop } = await launchWithRecordings();
  audioFiles.downloadRecording.mockImplementation(stallDownload);
  await syncAndListRecordings();
  await stop();
  expect(audioFiles.downloadRecording).toHaveBeenCalledTimes(1);
});

test("nothing is prefetched when the disk is nearly full", async () => {
  const { audioFiles, syncAndListRecordings } = await launchWithRecordings();
  audioFiles.getAvailableBytes.mockResolvedValue(2 ** 20);
  expect(await syncAndListRecordings()).toEqual([]);
});
