import {
  readDailyTotals,
  RECORD_KINDS,
  serializeServerData,
  serializeStore,
} from "../../../__tests__/support/syncedRecords";
import type { AccountExport } from "../../../api/schema.generated";
import { addEventsToTotals, calculateFruit } from "../../../domain/dailyTotals";
import { sumBy } from "../../../domain/math";
import { MINUTE_MS } from "../../../domain/time/duration";
import { toLocalDate } from "../../../domain/time/localDate";
import type { Scenario } from "./Scenario";
import type { SimulatedDevice } from "./SimulatedDevice";

const MAX_CLOCK_ERROR_MS = 5 * MINUTE_MS;

/** Holds after every step: a device counts the events of its last pull and of its outbox, once each. */
export function expectEventsCountedOnce({ store, scenario }: SimulatedDevice) {
  const pulledIds = [...scenario.revisionsByEventId]
    .filter(([, revision]) => revision <= store.serverState.getSnapshot().revision)
    .map(([id]) => id);
  const knownIds = new Set([...pulledIds, ...store.outbox.getSnapshot().keys()]);
  expect(sumBy(readDailyTotals(store).values(), (total) => total.answerCount)).toBe(knownIds.size);
}

export function expectEventsStoredOnce(
  { answers }: Scenario,
  { events, dailyTotals }: AccountExport
) {
  const storedIds = new Set(events.map(({ id }) => id));
  const expectedAnswers = answers.filter(
    ({ id, outcome }) => outcome === "required" || (outcome === "open" && storedIds.has(id))
  );
  const formatAnswer = (answer: { id: string; wordId: string; correct: boolean }) =>
    `${answer.id} ${answer.wordId} ${answer.correct}`;
  expect(events.map(formatAnswer).sort()).toEqual(expectedAnswers.map(formatAnswer).sort());
  expect(addEventsToTotals(dailyTotals, [])).toEqual(addEventsToTotals([], events));
}

/** A wrong answer always changes progress, so no older state of its word may win. */
export function expectTrueTimes({ answers }: Scenario, { events, progress }: AccountExport) {
  const eventsById = new Map(events.map((event) => [event.id, event]));
  const updateTimes = new Map(progress.map(({ wordId, updatedAt }) => [wordId, updatedAt]));
  const timedAnswers = answers.filter(
    ({ outcome, isTimeRecoverable }) => outcome === "required" && isTimeRecoverable
  );
  expect({
    wrongTime: timedAnswers.filter(
      ({ id, trueTime }) => Math.abs(eventsById.get(id)!.at - trueTime) > MAX_CLOCK_ERROR_MS
    ),
    wrongDate: events.filter(({ at, localDate }) => localDate !== toLocalDate(at)),
    overwritten: timedAnswers.filter(
      ({ wordId, correct, trueTime }) =>
        !correct && (updateTimes.get(wordId) ?? 0) < trueTime - MAX_CLOCK_ERROR_MS
    ),
  }).toEqual({ wrongTime: [], wrongDate: [], overwritten: [] });
}

export function expectOneClaimPerDay({ rewardClaims }: AccountExport) {
  const claimKeys = rewardClaims.map(({ kind, at }) => `${kind}:${toLocalDate(at)}`);
  expect(claimKeys).toEqual([...new Set(claimKeys)]);
}

export function expectConvergence({ store }: SimulatedDevice, serverData: AccountExport) {
  expect(serializeStore(store)).toEqual(serializeServerData(serverData));
  expect(store.outbox.list()).toEqual([]);
  expect(RECORD_KINDS.filter((kind) => store[kind].listUnsynced().length > 0)).toEqual([]);
  expect(calculateFruit(readDailyTotals(store), store.rewardClaims.list())).toBe(
    serverData.events.filter(({ correct }) => correct).length +
      sumBy(serverData.rewardClaims, ({ fruit }) => fruit)
  );
}

export function expectNoLostRecord({ store, scenario }: SimulatedDevice) {
  expect([
    ...scenario.answers.filter(
      ({ wordId, outcome }) => outcome === "required" && !store.progress.get(wordId)
    ),
    ...scenario.requiredKeys.filter(({ kind, key }) => !store[kind].get(key)),
    ...scenario.requiredScores.filter(
      ({ gameId, bestScore }) => (store.gameScores.get(gameId)?.bestScore ?? -1) < bestScore
    ),
  ]).toEqual([]);
}
