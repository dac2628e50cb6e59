import { z } from "zod";

import { getVipStatus, vipStatusSchema } from "../accounts/vipStatus.ts";
import { readContentVersions } from "../content/versions.ts";
import { defineRoute, type Route } from "../http/route.ts";
import { mergeWriters } from "./conflictRules.ts";
import { readChanges } from "./reads.ts";
import * as schemas from "./schemas.ts";
import {
  batchResultSchema,
  clockHeadersSchema,
  createBatchSchema,
  type RecordKind,
  requireAccurateClock,
  uploadBatch,
  type UploadedRecord,
  uploadRecord,
} from "./uploads.ts";
import { eventWriter } from "./writes.ts";

type UploadRoute<Item> = Pick<Route, "method" | "path" | "operationId" | "summary"> &
  RecordKind<Item>;

function defineBatchRoute<Item extends UploadedRecord>(route: UploadRoute<Item>): Route {
  return defineRoute({
    ...route,
    request: {
      headers: clockHeadersSchema,
      body: z.object({ records: createBatchSchema(route.schema) }),
    },
    response: batchResultSchema,
    errors: ["clock_skew"],
    handler({ headers, body, session }, dependencies) {
      requireAccurateClock(headers, dependencies.getTime());
      return uploadBatch(route, session.userId, body.records, dependencies);
    },
  });
}

function defineSingleRecordRoute<Item extends UploadedRecord>(route: UploadRoute<Item>): Route {
  return defineRoute({
    ...route,
    request: { headers: clockHeadersSchema, body: route.schema },
    response: z.object({ revision: schemas.revisionSchema }),
    errors: ["clock_skew", "timestamp_in_future"],
    async handler({ headers, body, session }, dependencies) {
      requireAccurateClock(headers, dependencies.getTime());
      return { revision: await uploadRecord(route.writer, session.userId, body, dependencies) };
    },
  });
}

const eventKind = { schema: schemas.reviewEventSchema, writer: eventWriter };

const cursorSchema = z.coerce
  .number()
  .int()
  .min(0)
  .default(0)
  .meta({ type: "integer", minimum: 0 });

const syncResponseSchema = schemas.learnerDataSchema
  .extend({ vip: vipStatusSchema, contentVersions: z.record(z.string(), z.int()) })
  .meta({ id: "SyncResponse" });

export const syncRoutes = [
  defineRoute({
    method: "get",
    path: "/sync",
    operationId: "getChanges",
    summary: "Get the learner data written after a revision",
    request: { query: z.object({ since: cursorSchema }) },
    response: syncResponseSchema,
    async handler({ query, session }, { database, getTime }) {
      const [changes, contentVersions] = await Promise.all([
        readChanges(database, session.userId, query.since),
        readContentVersions(database),
      ]);
      return { ...changes, vip: getVipStatus(session.vipExpiresAt, getTime()), contentVersions };
    },
  }),
  defineRoute({
    method: "post",
    path: "/events",
    operationId: "uploadEvents",
    summary: "Store review events in order; a repeated id is ignored",
    request: {
      headers: clockHeadersSchema,
      body: z.object({ events: createBatchSchema(eventKind.schema) }),
    },
    response: batchResultSchema,
    errors: ["clock_skew"],
    handler({ headers, body, session }, dependencies) {
      requireAccurateClock(headers, dependencies.getTime());
      return uploadBatch(eventKind, session.userId, body.events, dependencies);
    },
  }),
  defineBatchRoute({
    method: "put",
    path: "/progress",
    operationId: "uploadProgress",
    summary: "Merge word progress; the latest updatedAt wins",
    schema: schemas.wordProgressSchema,
    writer: mergeWriters.progress,
  }),
  defineBatchRoute({
    method: "put",
    path: "/trees",
    operationId: "uploadMemberships",
    summary: "Merge forest memberships; the latest updatedAt wins",
    schema: schemas.forestMembershipSchema,
    writer: mergeWriters.memberships,
  }),
  defineBatchRoute({
    method: "post",
    path: "/verifications",
    operationId: "uploadVerifications",
    summary: "Store verified words; the first write wins",
    schema: schemas.verificationSchema,
    writer: mergeWriters.verifications,
  }),
  defineBatchRoute({
    method: "post",
    path: "/rewards",
    operationId: "uploadRewardClaims",
    summary: "Store check-ins and chests; the first write of a kind and date wins",
    schema: schemas.rewardClaimSchema,
    writer: mergeWriters.rewardClaims,
  }),
  defineBatchRoute({
    method: "post",
    path: "/mock-tests",
    operationId: "uploadMockTests",
    summary: "Store mock test results; the first write wins",
    schema: schemas.mockTestSchema,
    writer: mergeWriters.mockTests,
  }),
  defineBatchRoute({
    method: "put",
    path: "/game-scores",
    operationId: "uploadGameScores",
    summary: "Merge game scores; the greater score wins",
    schema: schemas.gameScoreSchema,
    writer: mergeWriters.gameScores,
  }),
  defineSingleRecordRoute({
    method: "put",
    path: "/settings",
    operationId: "uploadSettings",
    summary: "Replace the settings; the latest updatedAt wins",
    schema: schemas.settingsSchema,
    writer: mergeWriters.settings,
  }),
  defineSingleRecordRoute({
    method: "put",
    path: "/plan",
    operationId: "uploadPlan",
    summary: "Replace the plan; the latest updatedAt wins",
    schema: schemas.planSchema,
    writer: mergeWriters.plan,
  }),
  defineSingleRecordRoute({
    method: "put",
    path: "/diagnosis",
    operationId: "uploadDiagnosis",
    summary: "Replace the diagnosis; the latest updatedAt wins",
    schema: schemas.diagnosisSchema,
    writer: mergeWriters.diagnosis,
  }),
];
