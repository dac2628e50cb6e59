import { and, eq, gt } from "drizzle-orm";

import type { Dependencies } from "../dependencies.ts";
import { ApiError } from "../http/errors.ts";
import { MINUTE_MS } from "../time.ts";
import { appleNonces } from "./tables.ts";
import { generateToken, hashToken } from "./tokens.ts";

const NONCE_LIFETIME_MS = 10 * MINUTE_MS;

export async function issueNonce({ database, getTime }: Dependencies): Promise<string> {
  const nonce = generateToken();
  await database
    .insert(appleNonces)
    .values({ nonceHash: hashToken(nonce), expiresAt: getTime() + NONCE_LIFETIME_MS });
  return nonce;
}

export async function consumeNonce(
  nonce: string,
  { database, getTime }: Dependencies
): Promise<void> {
  const { rowCount } = await database
    .delete(appleNonces)
    .where(and(eq(appleNonces.nonceHash, hashToken(nonce)), gt(appleNonces.expiresAt, getTime())));
  if (!rowCount) {
    throw new ApiError("invalid_identity_token", "The nonce is unknown, expired or used");
  }
}
