import { createHmac } from "node:crypto";

/** Hashes a guessable value, such as a code or an address, so that a database dump hides it. */
export function computeKeyedHash(value: string, secretKey: string): string {
  return createHmac("sha256", secretKey).update(value).digest("base64url");
}
