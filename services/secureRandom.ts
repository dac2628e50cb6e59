import { getRandomValues } from "expo-crypto";

/** Returns a number in [0, 1). */
export function drawSecureRandom(): number {
  const [value = 0] = getRandomValues(new Uint32Array(1));
  return value / 2 ** 32;
}
