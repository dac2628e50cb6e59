import { randomUUID } from "node:crypto";

import { START_TIME } from "./server.ts";

const DATE = "2027-01-10";

export const buildEvent = (values = {}) => ({
  id: randomUUID(),
  wordId: "w00001",
  mode: "meaning",
  correct: true,
  at: START_TIME,
  localDate: DATE,
  ...values,
});

export const buildProgress = (values = {}) => ({
  wordId: "w00001",
  stage: 3,
  dueAt: START_TIME + 1000,
  correctCount: 3,
  wrongCount: 1,
  lastWrongAt: null,
  introducedOn: DATE,
  wasKnown: false,
  updatedAt: START_TIME,
  ...values,
});

export const buildMembership = (values = {}) => ({
  forestId: "personal",
  wordId: "w00001",
  sortKey: Number.MAX_SAFE_INTEGER,
  isRemoved: false,
  updatedAt: START_TIME,
  ...values,
});

export const buildVerification = (values = {}) => ({ wordId: "w00002", at: START_TIME, ...values });

export const buildRewardClaim = (values = {}) => ({
  kind: "chest",
  localDate: DATE,
  fruit: 12,
  shards: 0,
  at: START_TIME,
  ...values,
});

export const buildMockTest = (values = {}) => ({
  id: "0c0ffee0-0000-4000-8000-000000000001",
  level: "N4",
  score: 110,
  max: 180,
  durationSec: 900,
  at: START_TIME,
  ...values,
});

export const buildGameScore = (values = {}) => ({ gameId: "cloze", bestScore: 7, ...values });

export const buildSettings = (values = {}) => ({
  uiLocale: "th",
  studyPath: "jlpt",
  autoplayOn: true,
  typedReadingsOn: false,
  remindersOn: true,
  reminderTime: "19:00",
  hasSeenReminderOffer: true,
  companionId: "fox",
  treeSpecies: "cedar",
  updatedAt: START_TIME,
  ...values,
});

export const buildPlan = (values = {}) => ({
  targetLevel: "N4",
  examDate: "2027-07-04",
  goalType: "pass",
  goalScore: null,
  newPerDay: 10,
  startDate: DATE,
  reviewBufferDays: 7,
  updatedAt: START_TIME,
  ...values,
});

export const buildDiagnosis = (values = {}) => ({
  id: "0c0ffee0-0000-4000-8000-000000000002",
  level: "N4",
  knownWordIds: ["w00009", "w00002"],
  unknownWordIds: [],
  updatedAt: START_TIME,
  ...values,
});

/** The upload route of each kind of learner data, under the kind's name in responses. */
const UPLOAD_ROUTES = {
  events: { method: "post", path: "/events", bodyKey: "events", buildRecord: buildEvent },
  progress: { method: "put", path: "/progress", bodyKey: "records", buildRecord: buildProgress },
  memberships: { method: "put", path: "/trees", bodyKey: "records", buildRecord: buildMembership },
  verifications: {
    method: "post",
    path: "/verifications",
    bodyKey: "records",
    buildRecord: buildVerification,
  },
  rewardClaims: {
    method: "post",
    path: "/rewards",
    bodyKey: "records",
    buildRecord: buildRewardClaim,
  },
  mockTests: {
    method: "post",
    path: "/mock-tests",
    bodyKey: "records",
    buildRecord: buildMockTest,
  },
  gameScores: {
    method: "put",
    path: "/game-scores",
    bodyKey: "records",
    buildRecord: buildGameScore,
  },
  settings: { method: "put", path: "/settings", buildRecord: buildSettings },
  plan: { method: "put", path: "/plan", buildRecord: buildPlan },
  diagnosis: { method: "put", path: "/diagnosis", buildRecord: buildDiagnosis },
};

export function uploadRecords(client, kind, ...records) {
  const { method, path, bodyKey } = UPLOAD_ROUTES[kind];
  return client[method](path).send(bodyKey ? { [bodyKey]: records } : records[0]);
}

/** Uploads one record of every kind, and returns them as an export lists them. */
export async function uploadEveryKind(client) {
  const uploaded: Record<string, unknown> = {};
  for (const [kind, route] of Object.entries(UPLOAD_ROUTES)) {
    const record = route.buildRecord();
    await uploadRecords(client, kind, record).expect(200);
    uploaded[kind] = "bodyKey" in route ? [record] : record;
  }
  return uploaded;
}

export async function pullChanges(client, since = 0) {
  return (await client.get("/sync").query({ since }).expect(200)).body;
}

export async function exportAccount(client) {
  return (await client.get("/account/export").expect(200)).body;
}
