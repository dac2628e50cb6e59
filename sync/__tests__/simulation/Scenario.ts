import { randomUUID } from "node:crypto";

import { startOfDay } from "date-fns/startOfDay";

import type { RECORD_KINDS } from "../../../__tests__/support/syncedRecords";
import type { GameId } from "../../../domain/learner";
import { DAY_MS } from "../../../domain/time/duration";
import type { ServerCluster } from "./ServerCluster";

/** Longer than any scenario, so that its true times are in the servers' past. */
const HISTORY_MS = 25 * DAY_MS;

export type RecordKind = (typeof RECORD_KINDS)[number];

export type ExpectedAnswer = {
  id: string;
  wordId: string;
  correct: boolean;
  trueTime: number;
  /** A kill before the deciding write leaves the outcome open. */
  outcome: "required" | "undone" | "open";
  /** False once the device clock has changed again: the error at `trueTime` is then unknowable. */
  isTimeRecoverable: boolean;
};

/** What the devices of one seed share: the account, the true time and the expected outcome. */
export class Scenario {
  readonly email = `${randomUUID()}@example.com`;
  trueTime = startOfDay(Date.now() - HISTORY_MS).getTime();
  readonly answers: ExpectedAnswer[] = [];
  readonly requiredKeys: { kind: RecordKind; key: string }[] = [];
  readonly requiredScores: { gameId: GameId; bestScore: number }[] = [];
  /** The revision at which the server first stored each event, read from its responses. */
  readonly revisionsByEventId = new Map<string, number>();
  readonly unexpectedResponses: string[] = [];

  constructor(
    readonly cluster: ServerCluster,
    private counters: Record<string, number>
  ) {}

  incrementCounter(name: string, amount = 1) {
    this.counters[name] = (this.counters[name] ?? 0) + amount;
  }
}
