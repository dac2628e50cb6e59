import { MINUTE_MS } from "./duration";

/** Below the server's limit of 5 minutes, so that latency cannot put a tolerated clock over it. */
const CLOCK_TOLERANCE_MS = 4 * MINUTE_MS;

/**
 * Returns the `updatedAt` for a record that replaces `previous`. The change must win its conflict
 * even when `previous` came from a device whose clock is ahead within the tolerance.
 */
export function getUpdateTime(previous: { updatedAt: number } | undefined, now: number): number {
  const leadMs = (previous?.updatedAt ?? 0) - now;
  return leadMs >= 0 && leadMs <= 2 * CLOCK_TOLERANCE_MS ? now + leadMs + 1 : now;
}

/** Returns the offset to apply from now on. It changes only when the device clock really has. */
export function selectClockOffset(currentOffsetMs: number, measuredOffsetMs: number): number {
  if (Math.abs(measuredOffsetMs - currentOffsetMs) <= CLOCK_TOLERANCE_MS) {
    return currentOffsetMs;
  }
  return Math.abs(measuredOffsetMs) <= CLOCK_TOLERANCE_MS ? 0 : measuredOffsetMs;
}

type TimestampContext = {
  /** The current clock offset minus the one under which the record was written. */
  offsetChangeMs: number;
  lastSyncedAt: number;
  now: number;
};

/**
 * Returns the true time of an unsynced record. It was written between the last sync and now, either
 * after the device clock changed, which `offsetChangeMs` corrects, or before.
 */
export function correctTimestamp(
  timestamp: number,
  { offsetChangeMs, lastSyncedAt, now }: TimestampContext
): number {
  const isPossible = (time: number): boolean =>
    time >= lastSyncedAt - 2 * CLOCK_TOLERANCE_MS && time <= now + CLOCK_TOLERANCE_MS;
  return (
    [timestamp + offsetChangeMs, timestamp].find(isPossible) ??
    Math.min(timestamp + offsetChangeMs, now)
  );
}
