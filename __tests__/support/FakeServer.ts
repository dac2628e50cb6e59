import { randomUUID } from "node:crypto";

import type { ErrorCode } from "../../api/schema.generated";
import {
  readSnapshotFile,
  readSnapshotForest,
  readSnapshotWords,
} from "../../dev/node/contentSnapshot";
import { THEMED_FOREST_IDS, type JlptLevel, type Word } from "../../domain/content";
import type { Locale } from "../../domain/locale";
import { MINUTE_MS } from "../../domain/time/duration";
import { FakeAccount, isNewer } from "./FakeAccount";

export const SIGN_IN_CODE = "123456";

type Query = { level: JlptLevel; locale: Locale } & Record<string, string>;
type RouteContext = { account: FakeAccount; query: Query; body: ReturnType<typeof JSON.parse> };

export function createErrorResponse(status: number, code: ErrorCode) {
  return new Response(JSON.stringify({ error: { code, message: code, details: [] } }), { status });
}

/** An in-memory server with the real routes and the real word bank. */
export class FakeServer {
  /** `METHOD /path` of every request that arrived. */
  requests: string[] = [];
  /** The server's clock minus the device's. */
  clockOffsetMs = 0;
  accounts = new Map<string, FakeAccount>();
  sessions = new Map<string, FakeAccount>();
  contentVersions = readSnapshotFile<Record<string, number>>("versions");
  /** Only N5 and N4 have words by default, which keeps a launch quick. */
  listWords = (level: JlptLevel, locale: Locale): Word[] =>
    level === "N5" || level === "N4" ? readSnapshotWords(level, locale) : [];

  /** A test can add or replace a route. A route returns a Response or a JSON body. */
  routes: Record<string, (context: RouteContext) => unknown> = {
    "POST /auth/email/code": () => null,
    "POST /auth/email/verify": ({ body }) =>
      body.code === SIGN_IN_CODE
        ? this.createSession(body.email)
        : createErrorResponse(400, "invalid_code"),
    "DELETE /auth/session": ({ account }) => this.revokeSessions(account),
    "DELETE /account": ({ account }) => {
      this.accounts.delete(account.user.email);
      this.revokeSessions(account);
    },
    "POST /events": ({ account, body }) =>
      this.acceptBatch(account, account.events.merge(body.events)),
    "PUT /progress": ({ account, body }) =>
      this.acceptBatch(account, account.progress.merge(body.records)),
    "PUT /trees": ({ account, body }) =>
      this.acceptBatch(account, account.memberships.merge(body.records)),
    "POST /verifications": ({ account, body }) =>
      this.acceptBatch(account, account.verifications.merge(body.records)),
    "POST /rewards": ({ account, body }) =>
      this.acceptBatch(account, account.rewardClaims.merge(body.records)),
    "POST /mock-tests": ({ account, body }) =>
      this.acceptBatch(account, account.mockTests.merge(body.records)),
    "PUT /game-scores": ({ account, body }) =>
      this.acceptBatch(account, account.gameScores.merge(body.records)),
    "GET /sync": ({ account }) => ({
      ...account.listChanges(this.getTime()),
      contentVersions: this.contentVersions,
    }),
    "POST /billing/verify": ({ account, body }) => {
      const [, , userId, , expiresAt] = body.receipt.split(":");
      if (userId !== account.user.id) {
        return createErrorResponse(409, "receipt_belongs_to_other_account");
      }
      account.vipExpiresAt = Math.max(account.vipExpiresAt ?? 0, Number(expiresAt));
      return account.getVipStatus(this.getTime());
    },
    "GET /words": ({ query }) => this.getWordPage(query),
    "GET /forests": ({ query }) => readSnapshotFile(`${query.locale}/forests`),
    "GET /kanji": ({ query }) => readSnapshotFile(`${query.locale}/kanji`),
    "GET /kanji/strokes": ({ query }) => {
      const { strokes } = readSnapshotFile<{ strokes: { character: string }[] }>("strokes");
      return { strokes: strokes.filter(({ character }) => query.characters!.includes(character)) };
    },
    "GET /exam-items": ({ query }) => readSnapshotFile(`exam-items-${query.level}`),
    "GET /sources": () => readSnapshotFile("sources"),
  };

  constructor() {
    for (const name of ["settings", "plan", "diagnosis"] as const) {
      this.routes[`PUT /${name}`] = ({ account, body }) => {
        account[name] = isNewer(body, account[name]) ? body : account[name];
        return { revision: ++account.revision };
      };
    }
    for (const forestId of ["beginner", ...THEMED_FOREST_IDS] as const) {
      this.routes[`GET /forests/${forestId}`] = ({ account, query }) =>
        forestId === "beginner" || account.getVipStatus(this.getTime()).isVip
          ? readSnapshotForest(forestId, query.locale)
          : createErrorResponse(403, "vip_required");
    }
  }

  getTime() {
    return Date.now() + this.clockOffsetMs;
  }

  getAccount(email = "learner@example.com") {
    const account =
      this.accounts.get(email) ?? new FakeAccount({ id: randomUUID(), email, displayName: null });
    this.accounts.set(email, account);
    return account;
  }

  createSession(email?: string) {
    const account = this.getAccount(email);
    const token = randomUUID();
    this.sessions.set(token, account);
    return { token, user: account.user };
  }

  revokeSessions(account: FakeAccount) {
    this.sessions = new Map([...this.sessions].filter(([, owner]) => owner !== account));
  }

  fetch = async (request: Request) => {
    const result = await this.routeRequest(request);
    const response =
      result instanceof Response
        ? result
        : new Response(result ? JSON.stringify(result) : null, { status: result ? 200 : 204 });
    response.headers.set("X-Server-Time", String(this.getTime()));
    return response;
  };

  private async routeRequest(request: Request) {
    const { pathname, searchParams } = new URL(request.url);
    const routeName = `${request.method} ${pathname}`;
    this.requests.push(routeName);
    const account = this.sessions.get(
      request.headers.get("Authorization")?.replace("Bearer ", "") ?? ""
    );
    if (!account && !routeName.startsWith("POST /auth/")) {
      return createErrorResponse(401, "unauthorized");
    }
    const clientTime = Number(request.headers.get("X-Client-Time") ?? this.getTime());
    if (Math.abs(clientTime - this.getTime()) > 5 * MINUTE_MS) {
      return createErrorResponse(409, "clock_skew");
    }
    const route = this.routes[routeName] ?? (() => createErrorResponse(404, "not_found"));
    return route({
      account: account!,
      query: Object.fromEntries(searchParams) as Query,
      body: JSON.parse((await request.text()) || "null"),
    });
  }

  private acceptBatch(account: FakeAccount, acceptedIds: string[]) {
    return { acceptedIds, rejected: [], revision: ++account.revision };
  }

  private getWordPage({ level, locale, offset, limit }: Query) {
    const words = this.listWords(level, locale);
    const end = Number(offset) + Number(limit);
    return {
      version: this.contentVersions[`words:${level}`],
      totalCount: words.length,
      nextOffset: end < words.length ? end : null,
      words: words.slice(Number(offset), end),
    };
  }
}
