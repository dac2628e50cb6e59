import { eq, sql } from "drizzle-orm";
import type { Request } from "express";

import { users } from "../accounts/tables.ts";
import { getVipStatus, type VipStatus } from "../accounts/vipStatus.ts";
import type { Database } from "../database/database.ts";
import { cacheStatement } from "../database/statements.ts";
import type { Dependencies } from "../dependencies.ts";
import { ApiError } from "../http/errors.ts";
import { DAY_MS } from "../time.ts";
import { sessions } from "./tables.ts";
import { generateToken, hashToken } from "./tokens.ts";

const SESSION_LIFETIME_MS = 90 * DAY_MS;
const SESSION_RENEWAL_INTERVAL_MS = DAY_MS;

export interface Session extends VipStatus {
  tokenHash: string;
  userId: string;
}

/** Returns the session's token, of which only the hash is stored. */
export async function createSession(
  userId: string,
  { database, getTime }: Pick<Dependencies, "database" | "getTime">
): Promise<string> {
  const token = generateToken();
  await database
    .insert(sessions)
    .values({ tokenHash: hashToken(token), userId, expiresAt: getTime() + SESSION_LIFETIME_MS });
  return token;
}

const getSessionStatement = cacheStatement((database) =>
  database
    .select({ userId: users.id, vipExpiresAt: users.vipExpiresAt, expiresAt: sessions.expiresAt })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.tokenHash, sql.placeholder("tokenHash")))
    .prepare("read_session")
);

/** Returns the session of the request's Bearer token, and extends it at most once a day. */
export async function authenticateRequest(
  request: Request,
  { database, getTime }: Dependencies
): Promise<Session> {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? "")?.[1];
  if (!token) {
    throw new ApiError("unauthorized", "The Authorization header has no Bearer token");
  }

  const now = getTime();
  const tokenHash = hashToken(token);
  const [session] = await getSessionStatement(database).execute({ tokenHash });
  if (!session || session.expiresAt <= now) {
    throw new ApiError("unauthorized", "The session token is unknown or expired");
  }

  const expiresAt = now + SESSION_LIFETIME_MS;
  if (expiresAt - session.expiresAt >= SESSION_RENEWAL_INTERVAL_MS) {
    await database.update(sessions).set({ expiresAt }).where(eq(sessions.tokenHash, tokenHash));
  }
  return { tokenHash, userId: session.userId, ...getVipStatus(session.vipExpiresAt, now) };
}

export async function revokeSession(database: Database, { tokenHash }: Session): Promise<void> {
  await database.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}
