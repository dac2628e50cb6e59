// How each kind of record moves when the clock that wrote it turns out to be wrong.
import type { WordProgress } from "../domain/learner";
import { parseLocalDate, toLocalDate, type LocalDate } from "../domain/time/localDate";

export type TimeShift<Item> = {
  getTime: (record: Item) => number;
  shiftRecord: (record: Item, time: number) => Item;
};

export const updatedAtShift = {
  getTime: (record: { updatedAt: number }): number => record.updatedAt,
  shiftRecord: <Item extends { updatedAt: number }>(record: Item, updatedAt: number): Item => ({
    ...record,
    updatedAt,
  }),
};

export const instantShift = {
  getTime: (record: { at: number }): number => record.at,
  shiftRecord: <Item extends { at: number; localDate?: LocalDate }>(
    record: Item,
    at: number
  ): Item => (record.localDate ? { ...record, at, localDate: toLocalDate(at) } : { ...record, at }),
};

export const progressShift: TimeShift<WordProgress> = {
  getTime: (record) => record.updatedAt,
  shiftRecord(record, updatedAt) {
    const { dueAt, lastWrongAt, introducedOn } = record;
    const shiftMs = updatedAt - record.updatedAt;
    const moved = { ...record, updatedAt, dueAt: dueAt + shiftMs };
    // These two can predate the wrong clock. They move when they belong to the last answer, or
    // when they would otherwise come after it.
    if (lastWrongAt !== null && (lastWrongAt === record.updatedAt || lastWrongAt > updatedAt)) {
      moved.lastWrongAt = lastWrongAt + shiftMs;
    }
    if (introducedOn === toLocalDate(record.updatedAt)) {
      moved.introducedOn = toLocalDate(updatedAt);
    } else if (introducedOn > toLocalDate(updatedAt)) {
      moved.introducedOn = toLocalDate(parseLocalDate(introducedOn).getTime() + shiftMs);
    }
    return moved;
  },
};
