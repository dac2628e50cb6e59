// The collections that grow to thousands of records. Tuples keep them within Android's 6 MB
// AsyncStorage limit, and inline checks load them several times faster than a schema library.
import { FOREST_IDS } from "../../domain/content";
import {
  REVIEW_MODES,
  type ForestMembership,
  type ReviewEvent,
  type RewardClaim,
  type Verification,
  type WordProgress,
} from "../../domain/learner";
import { getClaimKey } from "../../domain/rewards";
import type { RecordCodec } from "./RecordCollection";

/** `revision` is null until the server acknowledges the event, then the revision that includes it. */
export type OutboxEvent = ReviewEvent & { revision: number | null };

function throwInvalidField(expectedType: string): never {
  throw new TypeError(`A stored field is not of type ${expectedType}`);
}

function readTuple(value: unknown): unknown[] {
  return Array.isArray(value) ? value : throwInvalidField("array");
}

function readString(value: unknown): string {
  return typeof value === "string" ? value : throwInvalidField("string");
}

function readNumber(value: unknown): number {
  return typeof value === "number" ? value : throwInvalidField("number");
}

function readBoolean(value: unknown): boolean {
  return typeof value === "boolean" ? value : throwInvalidField("boolean");
}

function readMember<Member>(members: readonly Member[], value: unknown): Member {
  return members.find((member) => member === value) ?? throwInvalidField(members.join(" | "));
}

export const progressCodec: RecordCodec<WordProgress> = {
  getKey: (record) => record.wordId,
  encode: (record) => [
    record.wordId,
    record.stage,
    record.dueAt,
    record.correctCount,
    record.wrongCount,
    record.lastWrongAt,
    record.introducedOn,
    record.wasKnown,
    record.updatedAt,
  ],
  decode(value) {
    const fields = readTuple(value);
    return {
      wordId: readString(fields[0]),
      stage: readNumber(fields[1]),
      dueAt: readNumber(fields[2]),
      correctCount: readNumber(fields[3]),
      wrongCount: readNumber(fields[4]),
      lastWrongAt: fields[5] === null ? null : readNumber(fields[5]),
      introducedOn: readString(fields[6]),
      wasKnown: readBoolean(fields[7]),
      updatedAt: readNumber(fields[8]),
    };
  },
};

export const membershipCodec: RecordCodec<ForestMembership> = {
  getKey: (record) => `${record.forestId}:${record.wordId}`,
  encode: (record) => [
    record.forestId,
    record.wordId,
    record.sortKey,
    record.isRemoved,
    record.updatedAt,
  ],
  decode(value) {
    const fields = readTuple(value);
    return {
      forestId: readMember(FOREST_IDS, fields[0]),
      wordId: readString(fields[1]),
      sortKey: readNumber(fields[2]),
      isRemoved: readBoolean(fields[3]),
      updatedAt: readNumber(fields[4]),
    };
  },
};

export const eventCodec: RecordCodec<OutboxEvent> = {
  getKey: (record) => record.id,
  encode: (record) => [
    record.id,
    record.wordId,
    record.mode,
    record.correct,
    record.at,
    record.localDate,
    record.revision,
  ],
  decode(value) {
    const fields = readTuple(value);
    return {
      id: readString(fields[0]),
      wordId: readString(fields[1]),
      mode: readMember(REVIEW_MODES, fields[2]),
      correct: readBoolean(fields[3]),
      at: readNumber(fields[4]),
      localDate: readString(fields[5]),
      revision: fields[6] === null ? null : readNumber(fields[6]),
    };
  },
};

/** For any record that is a word and an instant. */
export const wordTimeCodec: RecordCodec<Verification> = {
  getKey: (record) => record.wordId,
  encode: (record) => [record.wordId, record.at],
  decode(value) {
    const fields = readTuple(value);
    return { wordId: readString(fields[0]), at: readNumber(fields[1]) };
  },
};

export const rewardClaimCodec: RecordCodec<RewardClaim> = {
  getKey: (record) => getClaimKey(record.kind, record.localDate),
  encode: (record) => [record.kind, record.localDate, record.fruit, record.shards, record.at],
  decode(value) {
    const fields = readTuple(value);
    return {
      kind: readMember(["checkIn", "chest"] as const, fields[0]),
      localDate: readString(fields[1]),
      fruit: readNumber(fields[2]),
      shards: readNumber(fields[3]),
      at: readNumber(fields[4]),
    };
  },
};
