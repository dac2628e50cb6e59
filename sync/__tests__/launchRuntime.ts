import { randomUUID } from "node:crypto";

import type { FakeServer } from "../../__tests__/support/FakeServer";
import { TestDevice } from "../../__tests__/support/TestDevice";
import { prepareContentCache } from "../../storage/content/schema";
import { commitPendingAnswer, recordAnswer } from "../../storage/learner/answers";
import type { LearnerStore } from "../../storage/learner/LearnerStore";
import { openLearnerStore } from "../../storage/learner/openLearnerStore";
import { startLearnerRuntime } from "../learnerRuntime";

// TestDevice imports these components, which do not load in plain Node.
jest.mock("../../services/DateTimePicker", () => ({}));
jest.mock("../../services/TabNavigator", () => ({}));

type LaunchOptions = { device?: TestDevice; email?: string; getDeviceTime?: () => number };

export async function flushBackgroundWork() {
  await jest.advanceTimersByTimeAsync(0);
}

/** Signs in and starts the learner runtime without any screen. Needs fake timers. */
export async function launchRuntime(
  server: FakeServer,
  { device = new TestDevice(server), email, getDeviceTime = () => Date.now() }: LaunchOptions = {}
) {
  const { services } = device;
  const { token, user } = server.createSession(email);
  const database = await device.database;
  await prepareContentCache(database);
  const store = await openLearnerStore(services.keyValueStorage, user.id, getDeviceTime);
  const onSessionRefused = jest.fn();
  const runtime = startLearnerRuntime({
    services,
    store,
    database,
    token,
    onSessionRefused,
    onContentChanged: jest.fn(),
  });
  await flushBackgroundWork();
  return { ...runtime, device, onSessionRefused };
}

/** Answers each word once, and returns the event ids. */
export function reviewWords(store: LearnerStore, wordIds: string[], isCorrect = true) {
  return wordIds.map((wordId) => {
    const eventId = randomUUID();
    recordAnswer(store, { wordId, isCorrect, mode: "meaning" }, eventId);
    commitPendingAnswer(store);
    return eventId;
  });
}
