import type { ServerState } from "./deviceValues";
import type { LearnerStore } from "./LearnerStore";

/** Compares with the stored expiry, so a membership also ends while the device is offline. */
export function isVipActive({ vipExpiresAt }: ServerState, now: number): boolean {
  return vipExpiresAt !== null && vipExpiresAt > now;
}

export function isLearnerVip(store: LearnerStore): boolean {
  return isVipActive(store.serverState.getSnapshot(), store.getTime());
}
