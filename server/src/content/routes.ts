import { hash } from "node:crypto";

import type { Response } from "express";
import { z } from "zod";

import type { Database, Transaction } from "../database/database.ts";
import { ApiError } from "../http/errors.ts";
import { defineRoute, RESPONSE_SENT } from "../http/route.ts";
import { forestIdSchema, jlptLevelSchema, localeSchema } from "../schemas.ts";
import { audioRoute } from "./api/audioRoute.ts";
import { readExamItems, readKanji } from "./api/payloads.ts";
import {
  readForestContent,
  readForests,
  readKanjiStrokes,
  readRecordingSources,
  readWordPage,
} from "./api/queries.ts";
import {
  examItemSchema,
  forestContentSchema,
  forestSchema,
  isVipOnly,
  kanjiSchema,
  kanjiStrokesSchema,
  recordingSourceSchema,
  wordPageSchema,
} from "./schemas.ts";
import { readSnapshot } from "./snapshot.ts";
import { readPackVersion } from "./versions.ts";

export const MAX_PAGE_SIZE = 1000;
export const MAX_STROKE_CHARACTER_COUNT = 200;

const localeQuerySchema = z.object({ locale: localeSchema.default("en") });
const charactersSchema = z
  .string()
  .refine(
    (text) => new RegExp(`^\\P{Control}{1,${MAX_STROKE_CHARACTER_COUNT}}$`, "u").test(text),
    `Expected 1 to ${MAX_STROKE_CHARACTER_COUNT} printable characters`
  );

/** Reads a response body that the client may keep and must revalidate by its ETag. */
async function readCacheable<Body>(
  response: Response,
  database: Database,
  read: (transaction: Transaction) => Promise<Body>
): Promise<Body> {
  const body = await readSnapshot(database, read);
  response.setHeader("Cache-Control", "private, no-cache");
  response.setHeader("ETag", `W/"${hash("sha256", JSON.stringify(body), "base64url")}"`);
  return body;
}

export const contentRoutes = [
  defineRoute({
    method: "get",
    path: "/words",
    operationId: "listWords",
    summary: "List the JLPT words of a level by rank",
    request: {
      query: localeQuerySchema.extend({
        level: jlptLevelSchema,
        offset: z.coerce
          .number()
          .int()
          .min(0)
          .default(0)
          .meta({ type: "integer", minimum: 0, default: 0 }),
        limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(MAX_PAGE_SIZE),
      }),
    },
    response: wordPageSchema,
    handler: ({ query, response }, { database }) =>
      readCacheable(response, database, (transaction) => readWordPage(transaction, query)),
  }),

  defineRoute({
    method: "get",
    path: "/forests",
    operationId: "listForests",
    summary: "List the forests with their word counts and sizes",
    request: { query: localeQuerySchema },
    response: z.object({ forests: z.array(forestSchema) }),
    handler: ({ query, response }, { database }) =>
      readCacheable(response, database, async (transaction) => ({
        forests: await readForests(transaction, query.locale),
      })),
  }),

  defineRoute({
    method: "get",
    path: "/forests/{id}",
    operationId: "getForest",
    summary: "Get the content of a forest",
    request: {
      params: z.object({ id: forestIdSchema }),
      query: localeQuerySchema.extend({
        version: z.coerce.number().int().min(0).optional().meta({ type: "integer", minimum: 0 }),
      }),
    },
    response: forestContentSchema,
    otherResponses: { 304: { description: "The given version is current" } },
    errors: ["vip_required"],
    async handler({ params: { id }, query, response, session }, { database }) {
      if (isVipOnly(id) && !session.isVip) {
        throw new ApiError("vip_required", `The forest ${id} requires VIP`);
      }
      if (query.version === (await readPackVersion(database, `forest:${id}`))) {
        response.status(304).end();
        return RESPONSE_SENT;
      }
      return readCacheable(response, database, (transaction) =>
        readForestContent(transaction, id, query.locale)
      );
    },
  }),

  defineRoute({
    method: "get",
    path: "/kanji",
    operationId: "listKanji",
    summary: "List every kanji of the word bank",
    request: { query: localeQuerySchema },
    response: z.object({ version: z.int(), kanji: z.array(kanjiSchema) }),
    handler: ({ query, response }, { database }) =>
      readCacheable(response, database, async (transaction) => ({
        version: await readPackVersion(transaction, "kanji"),
        kanji: (await readKanji(transaction)).map((localize) => localize(query.locale)),
      })),
  }),

  defineRoute({
    method: "get",
    path: "/kanji/strokes",
    operationId: "listKanjiStrokes",
    summary: "List the stroke paths of the given kanji",
    request: { query: z.object({ characters: charactersSchema }) },
    response: z.object({ strokes: z.array(kanjiStrokesSchema) }),
    handler: ({ query, response }, { database }) =>
      readCacheable(response, database, async (transaction) => ({
        strokes: await readKanjiStrokes(transaction, [...new Set(query.characters)]),
      })),
  }),

  defineRoute({
    method: "get",
    path: "/exam-items",
    operationId: "listExamItems",
    summary: "List the paraphrase, usage and word formation items of a level",
    request: { query: z.object({ level: jlptLevelSchema }) },
    response: z.object({ version: z.int(), items: z.array(examItemSchema) }),
    handler: ({ query, response }, { database }) =>
      readCacheable(response, database, async (transaction) => ({
        version: await readPackVersion(transaction, `examItems:${query.level}`),
        items: await readExamItems(transaction, query.level),
      })),
  }),

  defineRoute({
    method: "get",
    path: "/sources",
    operationId: "listSources",
    summary: "List the credits of the imported recordings",
    request: {},
    response: z.object({ recordings: z.array(recordingSourceSchema) }),
    handler: ({ response }, { database }) =>
      readCacheable(response, database, async (transaction) => ({
        recordings: await readRecordingSources(transaction),
      })),
  }),

  audioRoute,
];
