import { readBody } from "../../../api/client";
import { createSeededRandom } from "../../../dev/seededRandom";
import { pickRandom } from "../../../domain/random";
import { HOUR_MS, MINUTE_MS } from "../../../domain/time/duration";
import {
  expectConvergence,
  expectEventsCountedOnce,
  expectEventsStoredOnce,
  expectNoLostRecord,
  expectOneClaimPerDay,
  expectTrueTimes,
} from "./invariants";
import { performRandomAction } from "./learnerActions";
import type { Scenario } from "./Scenario";
import { SimulatedDevice } from "./SimulatedDevice";

const DEVICE_COUNT = 3;
const STEP_COUNT = 20;
const STEP_DURATIONS_MS = [1, MINUTE_MS, 20 * MINUTE_MS, 5 * HOUR_MS, 24 * HOUR_MS];
const MAX_WRITES_BEFORE_KILL = 30;
const PROBABILITIES = {
  kill: 0.25,
  clockChange: 0.04,
  revocation: 0.02,
  action: 0.7,
  sync: 0.3,
  actionDuringSync: 0.15,
  delayedDelivery: 0.3,
};

/**
 * A killed device runs on to the end of the step without storage. That also covers slow storage,
 * where an upload leaves the phone before the writes that precede it.
 */
async function simulateStep(device: SimulatedDevice) {
  const shouldRun = (name: keyof typeof PROBABILITIES) => device.random() < PROBABILITIES[name];
  if (shouldRun("kill")) {
    device.storage.remainingWriteCount = device.drawInteger(MAX_WRITES_BEFORE_KILL);
  }
  if (shouldRun("clockChange")) {
    device.changeClock();
  }
  if (shouldRun("revocation")) {
    await device.revokeSession();
  }
  if (shouldRun("action")) {
    await performRandomAction(device);
  }
  if (shouldRun("sync")) {
    await device.synchronize(async () => {
      if (shouldRun("actionDuringSync")) {
        await performRandomAction(device);
      }
    });
  }
  if (shouldRun("delayedDelivery")) {
    await device.network.deliverDelayedRequests();
  }
  if (!(await device.flushWrites())) {
    device.scenario.incrementCounter("kill");
    await device.launchApp();
  }
}

/** Ends the faults, and syncs: to renew the session, to upload, to pull. */
async function convergeDevices(devices: SimulatedDevice[]) {
  for (const device of devices) {
    device.network.hasFaults = false;
    await device.launchApp();
    await device.network.deliverDelayedRequests();
  }
  for (let round = 0; round < 3; round += 1) {
    await Promise.all(devices.map((device) => device.synchronize()));
  }
  for (const device of devices) {
    await device.flushWrites();
    await device.launchApp();
  }
}

/** The seed fixes every action and fault. The devices run concurrently, so their interleaving varies. */
export async function simulateSeed(seed: number, scenario: Scenario) {
  const devices = Array.from(
    { length: DEVICE_COUNT },
    (_, index) => new SimulatedDevice(scenario, createSeededRandom(seed * DEVICE_COUNT + index))
  );
  for (const device of devices) {
    await device.signIn();
  }
  const firstDevice = devices[0]!;
  for (let step = 0; step < STEP_COUNT; step += 1) {
    scenario.trueTime += pickRandom(STEP_DURATIONS_MS, firstDevice.random)!;
    await Promise.all(devices.map(simulateStep));
    devices.forEach(expectEventsCountedOnce);
  }
  await convergeDevices(devices);

  const serverData = await readBody(
    scenario.cluster.createClient(firstDevice.session.token).GET("/account/export")
  );
  scenario.incrementCounter("storedEvent", serverData.events.length);
  expect(scenario.unexpectedResponses).toEqual([]);
  expectEventsStoredOnce(scenario, serverData);
  expectTrueTimes(scenario, serverData);
  expectOneClaimPerDay(serverData);
  for (const device of devices) {
    expectConvergence(device, serverData);
    expectNoLostRecord(device);
  }
}
