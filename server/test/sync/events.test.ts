import { expect, test } from "vitest";

import { MINUTE_MS } from "../../src/time.ts";
import { buildEvent, exportAccount, pullChanges, uploadRecords } from "../support/records.ts";
import { getOutcome } from "../support/responses.ts";
import { START_TIME, startTestServer } from "../support/server.ts";

const server = await startTestServer();

const buildEvents = (length) =>
  Array.from({ length }, (_, index) => buildEvent({ at: START_TIME - index }));

test("events are stored in order of upload, across batches", async () => {
  const { client } = await server.createLearner();
  const events = buildEvents(501);
  await uploadRecords(client, "events", ...events.slice(0, 500));
  await uploadRecords(client, "events", events[500]);
  expect((await exportAccount(client)).events).toEqual(events);
});

test("a repeated event is accepted again", async () => {
  const { client } = await server.createLearner();
  const event = buildEvent();
  await uploadRecords(client, "events", event);
  const { body } = await uploadRecords(client, "events", event);
  expect(body).toEqual({ acceptedIds: [event.id], rejected: [], revision: 2 });
});

test("repeats within a batch and in parallel batches count once", async () => {
  const { client } = await server.createLearner();
  const events = buildEvents(20);
  await Promise.all(
    [events, events.toReversed(), [...events, ...events]].map((batch) =>
      uploadRecords(client, "events", ...batch)
    )
  );
  expect((await pullChanges(client)).dailyTotals).toEqual([
    { localDate: "2027-01-10", answerCount: 20, correctCount: 20 },
  ]);
});

test("a pull brings the full totals of only the local dates that changed", async () => {
  const { client } = await server.createLearner();
  const { body } = await uploadRecords(
    client,
    "events",
    buildEvent({ localDate: "2027-01-09" }),
    buildEvent()
  );
  await uploadRecords(client, "events", buildEvent({ correct: false }));
  expect((await pullChanges(client, body.revision)).dailyTotals).toEqual([
    { localDate: "2027-01-10", answerCount: 2, correctCount: 1 },
  ]);
});

test("two users can use the same event id", async () => {
  const event = buildEvent();
  await uploadRecords((await server.createLearner()).client, "events", event);
  const { client } = await server.createLearner();
  await uploadRecords(client, "events", event);
  expect((await exportAccount(client)).events).toEqual([event]);
});

test.each([
  [{ wordId: "w\0" }, "invalid_request"],
  [{ localDate: "0000-01-01" }, "invalid_request"],
  [{ localDate: "2027-02-29" }, "invalid_request"],
  [{ at: 1.5 }, "invalid_request"],
  [{ at: START_TIME + 5 * MINUTE_MS + 1 }, "timestamp_in_future"],
])("an event with %j is rejected alone as %s", async (values, code) => {
  const { client } = await server.createLearner();
  const events = [buildEvent(), buildEvent(values), buildEvent({ at: START_TIME + 5 * MINUTE_MS })];
  const { body } = await uploadRecords(client, "events", ...events);
  expect(body.rejected).toEqual([
    { index: 1, id: events[1].id, code, message: expect.stringContaining(Object.keys(values)[0]) },
  ]);
  expect((await exportAccount(client)).events).toEqual([events[0], events[2]]);
});

test("a record without a readable id is rejected by its index", async () => {
  const { client } = await server.createLearner();
  const { body } = await uploadRecords(client, "events", null);
  expect(body.rejected).toMatchObject([{ index: 0, id: null }]);
});

test.each([0, 501])("a batch of %i events is refused", async (eventCount) => {
  const { client } = await server.createLearner();
  const response = await uploadRecords(client, "events", ...buildEvents(eventCount));
  expect(getOutcome(response)).toBe("400 invalid_request");
});
