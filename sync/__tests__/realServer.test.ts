import { mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { createProgress } from "../../__tests__/support/fixtures";
import { createMemoryStorage } from "../../dev/memoryStorage";
import { openSqlJsDatabase } from "../../dev/node/sqlJsDatabase";
import { MINUTE_MS, SECOND_MS } from "../../domain/time/duration";
import { prepareContentCache } from "../../storage/content/schema";
import { readWords } from "../../storage/content/words";
import { openLearnerStore } from "../../storage/learner/openLearnerStore";
import { ContentUpdater } from "../ContentUpdater";
import { synchronizeStore } from "../synchronize";
import { Scenario } from "./simulation/Scenario";
import { ServerCluster } from "./simulation/ServerCluster";
import { NETWORK_FAULTS } from "./simulation/SimulatedNetwork";
import { simulateSeed } from "./simulation/simulateSeed";

const QUICK_SEED_COUNT = 20;
const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? QUICK_SEED_COUNT);
const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const CONCURRENT_SEED_COUNT = 4;
const SIMULATION_TIMEOUT_MS = MINUTE_MS + SEED_COUNT * 10 * SECOND_MS;

const cluster = new ServerCluster();
beforeAll(() => cluster.start(2));
afterAll(() => cluster.stop());

/** Imports the first bundled word, w00001, with `meaning` as its English meaning. */
async function importEditedMeaning(meaning: string) {
  const table = await readFile(join(__dirname, "../../server/content/words/n5-01.tsv"), "utf8");
  const [header = [], row = []] = table.split("\n", 2).map((line) => line.split("\t"));
  row[header.indexOf("meaning_en")] = meaning;
  const directory = await mkdtemp(join(tmpdir(), "mebae-edit-"));
  try {
    await writeFile(join(directory, "words.tsv"), `${header.join("\t")}\n${row.join("\t")}\n`);
    await cluster.runScript("src/content/cli.ts", "import", directory);
  } finally {
    await rm(directory, { recursive: true });
  }
}

test(
  `three devices converge under faults, with every event stored once (${SEED_COUNT} seeds)`,
  async () => {
    const seeds = Array.from({ length: SEED_COUNT }, (_, index) => FIRST_SEED + index);
    const counters: Record<string, number> = {};
    const failures: string[] = [];
    async function runWorker() {
      while (seeds.length > 0) {
        const seed = seeds.shift()!;
        await simulateSeed(seed, new Scenario(cluster, counters)).catch((error) =>
          failures.push(`Seed ${seed}: ${error.stack}`)
        );
      }
    }
    await Promise.all(Array.from({ length: CONCURRENT_SEED_COUNT }, runWorker));

    process.stdout.write(`Simulated ${SEED_COUNT} seeds: ${JSON.stringify(counters)}\n`);
    expect(failures).toEqual([]);
    const expectedCounters =
      SEED_COUNT < QUICK_SEED_COUNT
        ? ["storedEvent"]
        : [...NETWORK_FAULTS, "kill", "status401", "status409"];
    expect(Object.keys(counters)).toEqual(expect.arrayContaining(expectedCounters));
  },
  SIMULATION_TIMEOUT_MS
);

test("an imported meaning reaches the cached word at the next sync, and progress stays", async () => {
  const { token, user } = await cluster.createSession("editor@example.com");
  const api = cluster.createClient(token);
  const store = await openLearnerStore(createMemoryStorage(), user.id, Date.now);
  const database = await openSqlJsDatabase();
  await prepareContentCache(database);
  const onPackInstalled = jest.fn();
  const content = new ContentUpdater({
    api,
    database,
    store,
    onPackInstalled,
    onError: console.error,
  });
  const progress = createProgress("w00001", { updatedAt: store.getTime() });
  store.saveRecords(store.progress, [progress]);
  await synchronizeStore(store, api);
  await content.setLocale("en");
  const [originalWord] = await readWords(database, [progress.wordId]);
  onPackInstalled.mockClear();

  await importEditedMeaning("edited meaning");
  await synchronizeStore(store, api);
  await content.updatePacks();

  const meanings = ["edited meaning"];
  expect(await readWords(database, [progress.wordId])).toEqual([
    { ...originalWord, meanings, englishMeanings: meanings },
  ]);
  expect(onPackInstalled).toHaveBeenCalledTimes(1);
  expect(store.progress.list()).toEqual([progress]);
});
