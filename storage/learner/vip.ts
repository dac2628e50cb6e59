import type { ServerState } from "./deviceValues";

/** Compares with the stored expiry, so a membership also ends while the device is offline. */
export function isVipActive({ vipExpiresAt }: ServerState, now: number): boolean {
  return vipExpiresAt !== null && vipExpiresAt > now;
}
