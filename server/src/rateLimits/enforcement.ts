import { getTableName } from "drizzle-orm";
import type { Request } from "express";
import ipaddr from "ipaddr.js";
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";

import type { Dependencies } from "../dependencies.ts";
import { ApiError } from "../http/errors.ts";
import { computeKeyedHash } from "../keyedHash.ts";
import type { RateLimits } from "./limits.ts";
import { rateLimitCounters } from "./tables.ts";

/** Counts one request of `subject`, and throws `rate_limited` when it exceeds the limit. */
export async function enforceRateLimit(
  limitName: keyof RateLimits,
  subject: string,
  { database, rateLimits, secretKey }: Dependencies
): Promise<void> {
  const { requestCount, windowMs } = rateLimits[limitName];
  const limiter = new RateLimiterPostgres({
    storeClient: database.$client,
    storeType: "pool",
    tableName: getTableName(rateLimitCounters),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limitName,
    points: requestCount,
    duration: windowMs / 1000,
  });
  try {
    await limiter.consume(computeKeyedHash(subject, secretKey));
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) {
      throw error;
    }
    throw new ApiError("rate_limited", `Rate limit ${limitName} exceeded`, {
      retryAfterSec: Math.ceil(error.msBeforeNext / 1000),
    });
  }
}

/** An IPv6 subscriber controls a whole /64, so that network counts as one address. */
function getClientNetwork({ ip = "" }: Request): string {
  if (!ipaddr.IPv6.isValid(ip)) {
    return ip;
  }
  const address = ipaddr.IPv6.parse(ip);
  if (address.isIPv4MappedAddress()) {
    return address.toIPv4Address().toString();
  }
  return address.parts.slice(0, 4).join(":");
}

export function enforceIpRateLimit(request: Request, dependencies: Dependencies): Promise<void> {
  return enforceRateLimit("signInPerIp", getClientNetwork(request), dependencies);
}
