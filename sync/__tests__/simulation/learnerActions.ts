// What a learner does on a device. An action adds an expectation once its writes are in storage.
import { randomUUID } from "node:crypto";

import { createPlan, createWordIds } from "../../../__tests__/support/fixtures";
import { GAME_IDS, REVIEW_MODES } from "../../../domain/learner";
import { LOCALES } from "../../../domain/locale";
import { pickRandom } from "../../../domain/random";
import { toLocalDate } from "../../../domain/time/localDate";
import {
  commitPendingAnswer,
  discardPendingAnswer,
  recordAnswer,
} from "../../../storage/learner/answers";
import {
  addWordsToForest,
  recordVerification,
  saveDiagnosis,
  savePlan,
  saveSettings,
} from "../../../storage/learner/profile";
import { SINGLETON_KEY } from "../../../storage/learner/schemaCodecs";
import type { ExpectedAnswer, RecordKind } from "./Scenario";
import type { SimulatedDevice } from "./SimulatedDevice";

/** More words than one storage chunk holds. */
const WORD_IDS = createWordIds(150);
const CONTENDED_WORD_COUNT = 5;
const LONG_SESSION_ANSWER_COUNT = 110;

function pickWordId(device: SimulatedDevice) {
  return WORD_IDS[
    device.drawInteger(device.random() < 0.6 ? CONTENDED_WORD_COUNT : WORD_IDS.length)
  ]!;
}

async function requireKey(device: SimulatedDevice, kind: RecordKind, key = SINGLETON_KEY) {
  if (await device.flushWrites()) {
    device.scenario.requiredKeys.push({ kind, key });
  }
}

/** Leaves the answer pending. */
async function answerQuestion(device: SimulatedDevice, wordId = pickWordId(device)) {
  const { store, scenario, random } = device;
  const answer: ExpectedAnswer = {
    id: randomUUID(),
    wordId,
    correct: random() < 0.7,
    trueTime: scenario.trueTime,
    outcome: "open",
    isTimeRecoverable: true,
  };
  scenario.answers.push(answer);
  device.answers.push(answer);
  recordAnswer(
    store,
    { wordId, isCorrect: answer.correct, mode: pickRandom(REVIEW_MODES, random)! },
    answer.id
  );
  if (await device.flushWrites()) {
    answer.outcome = "required";
  }
  return answer;
}

async function answerAndContinue(device: SimulatedDevice) {
  await answerQuestion(device);
  commitPendingAnswer(device.store);
}

async function answerAndUndo(device: SimulatedDevice) {
  const answer = await answerQuestion(device);
  discardPendingAnswer(device.store);
  answer.outcome = (await device.flushWrites()) ? "undone" : "open";
}

async function completeSession(device: SimulatedDevice) {
  const answerCount = device.random() < 0.15 ? LONG_SESSION_ANSWER_COUNT : CONTENDED_WORD_COUNT;
  for (const wordId of WORD_IDS.slice(0, answerCount)) {
    await answerQuestion(device, wordId);
  }
  commitPendingAnswer(device.store);
}

async function addWord(device: SimulatedDevice) {
  const wordId = pickWordId(device);
  addWordsToForest(device.store, [wordId]);
  await requireKey(device, "memberships", `personal:${wordId}`);
}

async function verifyWord(device: SimulatedDevice) {
  const wordId = pickWordId(device);
  recordVerification(device.store, wordId, device.random() < 0.5);
  await requireKey(device, "verifications", wordId);
}

/** Requires no key, because a clock correction can move a claim to another date. */
async function claimRewards(device: SimulatedDevice) {
  const { store } = device;
  const time = { at: store.getTime(), localDate: toLocalDate(store.getTime()) };
  const chest =
    device.random() < 0.5
      ? { fruit: 0, shards: 1 }
      : { fruit: 5 + device.drawInteger(21), shards: 0 };
  const claims = [
    { kind: "checkIn", fruit: 5, shards: 0, ...time },
    { kind: "chest", ...chest, ...time },
  ] as const;
  store.saveRecords(
    store.rewardClaims,
    claims.filter((claim) => !store.rewardClaims.get(store.rewardClaims.codec.getKey(claim)))
  );
}

async function finishMockTest(device: SimulatedDevice) {
  const { store } = device;
  const id = randomUUID();
  const score = device.drawInteger(181);
  store.saveRecords(store.mockTests, [
    { id, level: "N4", score, max: 180, durationSec: 600, at: store.getTime() },
  ]);
  await requireKey(device, "mockTests", id);
}

async function finishGame(device: SimulatedDevice) {
  const { store, scenario, random } = device;
  const gameId = pickRandom(GAME_IDS.slice(0, 2), random)!;
  const bestScore = Math.max(device.drawInteger(11), store.gameScores.get(gameId)?.bestScore ?? 0);
  store.saveRecords(store.gameScores, [{ gameId, bestScore }]);
  if (await device.flushWrites()) {
    scenario.requiredScores.push({ gameId, bestScore });
  }
}

async function finishDiagnosis(device: SimulatedDevice) {
  const unknownCount = device.drawInteger(WORD_IDS.length);
  saveDiagnosis(device.store, {
    id: randomUUID(),
    level: "N4",
    unknownWordIds: WORD_IDS.slice(0, unknownCount),
    knownWordIds: WORD_IDS.slice(unknownCount),
  });
  await requireKey(device, "diagnosis");
}

async function changePlan(device: SimulatedDevice) {
  savePlan(device.store, createPlan({ newPerDay: 5 + device.drawInteger(36) }));
  await requireKey(device, "plan");
}

async function changeSettings(device: SimulatedDevice) {
  saveSettings(device.store, { uiLocale: pickRandom(LOCALES, device.random) }, "en");
  await requireKey(device, "settings");
}

const ACTIONS = [
  answerQuestion,
  answerAndContinue,
  answerAndUndo,
  completeSession,
  addWord,
  verifyWord,
  claimRewards,
  finishMockTest,
  finishGame,
  finishDiagnosis,
  changePlan,
  changeSettings,
];

export async function performRandomAction(device: SimulatedDevice) {
  await pickRandom(ACTIONS, device.random)!(device);
}
