import { hash, randomBytes } from "node:crypto";

import { and, eq, gt } from "drizzle-orm";
import type { Request } from "express";

import { users } from "../accounts/tables.ts";
import type { Dependencies } from "../dependencies.ts";
import { ApiError } from "../http/errors.ts";
import { sessions } from "./tables.ts";

export interface Session {
  tokenHash: string;
  userId: string;
  isVip: boolean;
}

export async function createSession(
  userId: string,
  { database, getTime }: Dependencies,
): Promise<string> {
  const token = randomBytes(32).toString("base64url");
  await database
    .insert(sessions)
    .values({ tokenHash: hash("sha256", token), userId, expiresAt: getTime() + 90 * 86_400_000 });
  return token;
}

export async function authenticateRequest(
  request: Request,
  { database, getTime }: Dependencies,
): Promise<Session> {
  const tokenHash = hash("sha256", request.headers.authorization?.slice("Bearer ".length) ?? "");
  const [row] = await database
    .select({ userId: users.id, vipExpiresAt: users.vipExpiresAt })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(eq(sessions.tokenHash, tokenHash), gt(sessions.expiresAt, getTime())));
  if (!row) throw new ApiError("unauthorized", "The session token is missing, unknown or expired");
  return { tokenHash, userId: row.userId, isVip: (row.vipExpiresAt ?? 0) > getTime() };
}
