import { FaultyStorage } from "../../../__tests__/support/FaultyStorage";
import { ConnectionError, hasErrorCode } from "../../../api/errors";
import type { Session } from "../../../api/schema.generated";
import { pickRandom, type Random } from "../../../domain/random";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../../domain/time/duration";
import type { LearnerStore } from "../../../storage/learner/LearnerStore";
import { openLearnerStore } from "../../../storage/learner/openLearnerStore";
import { createLearnerApi } from "../../learnerApi";
import { synchronizeStore } from "../../synchronize";
import type { ExpectedAnswer, Scenario } from "./Scenario";
import { SimulatedNetwork } from "./SimulatedNetwork";

const CLOCK_ERRORS_MS = [0, 3 * MINUTE_MS, 6 * MINUTE_MS, 3 * HOUR_MS, 30 * DAY_MS, 365 * DAY_MS];

/** The app's store and sync code on faulty storage, a faulty network and a wrong clock. */
export class SimulatedDevice {
  store!: LearnerStore;
  session!: Session;
  readonly storage = new FaultyStorage();
  readonly network: SimulatedNetwork;
  readonly answers: ExpectedAnswer[] = [];
  private clockErrorMs = 0;

  constructor(
    readonly scenario: Scenario,
    readonly random: Random
  ) {
    this.network = new SimulatedNetwork(scenario, random);
    this.changeClock();
  }

  drawInteger(exclusiveMaximum: number) {
    return Math.floor(this.random() * exclusiveMaximum);
  }

  changeClock() {
    this.clockErrorMs = pickRandom(CLOCK_ERRORS_MS, this.random)! * (this.random() < 0.5 ? -1 : 1);
    for (const answer of this.answers) {
      // For an unsynced record, a device cannot always tell whether it predates the clock change.
      answer.isTimeRecoverable &&=
        this.scenario.revisionsByEventId.has(answer.id) &&
        !this.store.progress.listUnsynced().some(({ record }) => record.wordId === answer.wordId);
    }
  }

  async signIn() {
    this.session = await this.scenario.cluster.createSession(this.scenario.email);
    await this.launchApp();
  }

  async revokeSession() {
    // A session that is already revoked answers 401.
    await Promise.allSettled([
      this.scenario.cluster.createClient(this.session.token).DELETE("/auth/session"),
    ]);
  }

  async launchApp() {
    this.storage.remainingWriteCount = Infinity;
    const getDeviceTime = () => this.scenario.trueTime + this.clockErrorMs;
    this.store = await openLearnerStore(this.storage, this.session.user.id, getDeviceTime);
    await this.flushWrites();
  }

  /** Returns whether every change so far has reached storage. */
  async flushWrites() {
    await this.store.queue.flush();
    return !this.store.queue.hasFailed.getSnapshot();
  }

  /** `beforeResponse` runs while each response is in transit. */
  async synchronize(beforeResponse = async () => {}) {
    const api = createLearnerApi(this.store, {
      baseUrl: this.scenario.cluster.urls[0]!,
      token: this.session.token,
      fetch: (request) => this.network.sendRequest(request).finally(beforeResponse),
    });
    try {
      await synchronizeStore(this.store, api);
    } catch (error) {
      if (hasErrorCode(error, "unauthorized")) {
        await this.store.queue.close();
        await this.signIn();
      } else if (!(error instanceof ConnectionError && this.network.hasFaults)) {
        throw error;
      }
    }
  }
}
