import { describe, expect, test } from "vitest";

import { DAY_MS } from "../../src/time.ts";
import {
  buildDiagnosis,
  buildGameScore,
  buildMembership,
  buildMockTest,
  buildPlan,
  buildProgress,
  buildRewardClaim,
  buildSettings,
  buildVerification,
  pullChanges,
  uploadRecords,
} from "../support/records.ts";
import { getOutcome } from "../support/responses.ts";
import { START_TIME, startTestServer } from "../support/server.ts";

const server = await startTestServer();
const updatedAt = START_TIME + 1;

/** Uploads the batches as a new learner, and returns the stored records. */
async function mergeBatches(kind, ...batches) {
  const { client } = await server.createLearner();
  for (const batch of batches) {
    await uploadRecords(client, kind, ...batch).expect(200);
  }
  return [(await pullChanges(client))[kind]].flat();
}

describe.each([
  ["progress", buildProgress, { updatedAt, stage: 1, correctCount: 0, lastWrongAt: updatedAt }],
  ["progress", buildProgress, { wrongCount: 2, stage: 1 }],
  ["progress", buildProgress, { stage: 4, dueAt: 0 }],
  ["progress", buildProgress, { dueAt: START_TIME + DAY_MS }],
  ["memberships", buildMembership, { updatedAt, isRemoved: true }],
  ["gameScores", buildGameScore, { bestScore: 8 }],
  ["settings", buildSettings, { updatedAt, reminderTime: null }],
  ["plan", buildPlan, { updatedAt, examDate: null }],
  ["diagnosis", buildDiagnosis, { updatedAt, unknownWordIds: ["w00005"] }],
])("%s, case %#", (kind, buildRecord, winningValues) => {
  const loser = buildRecord();
  const winner = buildRecord(winningValues);

  test("the winning record replaces the stored one", async () => {
    expect(await mergeBatches(kind, [loser], [winner])).toEqual([winner]);
  });

  test("the next pull of a device whose record lost brings the winner", async () => {
    const { client } = await server.createLearner();
    const { body } = await uploadRecords(client, kind, winner);
    await uploadRecords(client, kind, loser);
    expect([(await pullChanges(client, body.revision))[kind]].flat()).toEqual([winner]);
  });
});

test.each([
  ["progress", buildProgress, { wasKnown: true }],
  ["memberships", buildMembership, { sortKey: 1 }],
  ["settings", buildSettings, { uiLocale: "ko" }],
  ["verifications", buildVerification, { at: START_TIME - 1 }],
  ["rewardClaims", buildRewardClaim, { fruit: 25, at: START_TIME + 1 }],
  ["mockTests", buildMockTest, { score: 180 }],
])("of two %s records of equal precedence the first stays", async (kind, buildRecord, values) => {
  expect(await mergeBatches(kind, [buildRecord()], [buildRecord(values)])).toEqual([buildRecord()]);
});

test("records with one key in one batch merge as if they were uploaded in turn", async () => {
  const winner = buildProgress({ updatedAt });
  const batch = [buildProgress(), winner, { ...winner, wasKnown: true }];
  expect(await mergeBatches("progress", batch)).toEqual([winner]);
});

test("progress from a clock that is a year ahead does not win", async () => {
  const skewed = buildProgress({ stage: 7, updatedAt: START_TIME + 365 * DAY_MS });
  expect(await mergeBatches("progress", [skewed], [buildProgress()])).toEqual([buildProgress()]);
});

test("a single record from the future is refused with 422", async () => {
  const { client } = await server.createLearner();
  const response = await uploadRecords(
    client,
    "plan",
    buildPlan({ updatedAt: START_TIME + DAY_MS })
  );
  expect(getOutcome(response)).toBe("422 timestamp_in_future");
});

test.each([
  ["memberships", "personal:w00001", buildMembership()],
  ["rewardClaims", "chest:2027-01-10", buildRewardClaim({ fruit: 0, shards: 1 })],
  ["rewardClaims", "checkIn:2027-01-10", buildRewardClaim({ kind: "checkIn", fruit: 5 })],
  ["gameScores", "cloze", buildGameScore()],
])("a %s record is accepted under the id %s", async (kind, expectedId, record) => {
  const { client } = await server.createLearner();
  expect((await uploadRecords(client, kind, record)).body.acceptedIds).toEqual([expectedId]);
});

test.each([
  { kind: "checkIn", fruit: 6 },
  { kind: "checkIn", fruit: 5, shards: 1 },
  { fruit: 4 },
  { fruit: 26 },
  { fruit: 5, shards: 1 },
])("the impossible reward %j is not stored", async (values) => {
  expect(await mergeBatches("rewardClaims", [buildRewardClaim(values)])).toEqual([]);
});
