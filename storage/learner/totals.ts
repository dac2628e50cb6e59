import { addEventsToTotals, type TotalsByDate } from "../../domain/dailyTotals";
import type { ServerState } from "./deviceValues";
import type { OutboxEvent } from "./tupleCodecs";

/** Returns the server's daily totals plus the local events that they do not include yet. */
export function combineDailyTotals(
  serverState: ServerState,
  outbox: ReadonlyMap<string, OutboxEvent>
): TotalsByDate {
  const uncountedEvents = [...outbox.values()].filter(
    ({ revision }) => revision === null || revision > serverState.revision
  );
  return addEventsToTotals(serverState.dailyTotals, uncountedEvents);
}
