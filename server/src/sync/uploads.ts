import { z } from "zod";

import type { Dependencies } from "../dependencies.ts";
import { ApiError, listErrorDetails } from "../http/errors.ts";
import { MINUTE_MS } from "../time.ts";
import { revisionSchema } from "./schemas.ts";
import type { RecordWriter } from "./writes.ts";

export const MAX_BATCH_SIZE = 500;
const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;
const TIMESTAMP_IN_FUTURE_MESSAGE = `at or updatedAt is more than ${MAX_CLOCK_SKEW_MS} ms ahead of the server time`;

export const batchResultSchema = z
  .object({
    acceptedIds: z.array(z.string()),
    rejected: z.array(
      z.object({
        index: z.int(),
        id: z.string().nullable(),
        code: z.enum(["invalid_request", "timestamp_in_future"]),
        message: z.string(),
      })
    ),
    revision: revisionSchema,
  })
  .meta({ id: "BatchResult" });
type BatchResult = z.infer<typeof batchResultSchema>;

export interface RecordKind<Item> {
  schema: z.ZodType<Item>;
  writer: RecordWriter<NoInfer<Item>>;
}

export type UploadedRecord = Record<string, unknown> & { at?: number; updatedAt?: number };

/** Documents the record type, but leaves its validation to `uploadBatch`, record by record. */
export function createBatchSchema(recordSchema: z.ZodType): z.ZodArray<z.ZodUnknown> {
  return z
    .array(z.unknown())
    .min(1)
    .max(MAX_BATCH_SIZE)
    .meta({ items: { $ref: `#/components/schemas/${recordSchema.meta()?.id}` } });
}

export const clockHeadersSchema = z.object({
  "x-client-time": z
    .string()
    .regex(/^-?\d{1,15}$/)
    .optional()
    .describe("The client's clock in Unix milliseconds"),
});

/** Lets a client with a wrong clock correct its records before any of them is stored. */
export function requireAccurateClock(
  headers: z.infer<typeof clockHeadersSchema>,
  now: number
): void {
  if (Math.abs(Number(headers["x-client-time"] ?? now) - now) > MAX_CLOCK_SKEW_MS) {
    throw new ApiError(
      "clock_skew",
      `X-Client-Time differs from the server time by more than ${MAX_CLOCK_SKEW_MS} ms`
    );
  }
}

/** Such a record is refused, not clamped: a retry would be clamped again and overwrite newer data. */
function isInFuture({ at, updatedAt }: UploadedRecord, now: number): boolean {
  return (at ?? updatedAt ?? now) > now + MAX_CLOCK_SKEW_MS;
}

function readInvalidRecordId(input: unknown, keyFields: string[]): string | null {
  const fields = z.looseObject({}).safeParse(input).data;
  const keyParts = keyFields.map((field) => fields?.[field]);
  return keyParts.every((part) => typeof part === "string") ? keyParts.join(":") : null;
}

function formatValidationError(error: z.ZodError): string {
  return listErrorDetails(error)
    .map(({ path, message }) => `${path || "record"}: ${message}`)
    .join("; ");
}

/** Stores the valid records of a batch. An invalid record never blocks the others. */
export async function uploadBatch<Item extends UploadedRecord>(
  { schema, writer }: RecordKind<Item>,
  userId: string,
  inputs: unknown[],
  { database, getTime }: Dependencies
): Promise<BatchResult> {
  const now = getTime();
  const getId = (record: Item): string => writer.keyFields.map((field) => record[field]).join(":");
  const accepted: Item[] = [];
  const rejected: BatchResult["rejected"] = [];
  for (const [index, input] of inputs.entries()) {
    const result = schema.safeParse(input);
    if (!result.success) {
      const id = readInvalidRecordId(input, writer.keyFields);
      const message = formatValidationError(result.error);
      rejected.push({ index, id, code: "invalid_request", message });
    } else if (isInFuture(result.data, now)) {
      const message = TIMESTAMP_IN_FUTURE_MESSAGE;
      rejected.push({ index, id: getId(result.data), code: "timestamp_in_future", message });
    } else {
      accepted.push(result.data);
    }
  }
  const revision = await writer.writeRecords(database, userId, accepted);
  return { acceptedIds: accepted.map(getId), rejected, revision };
}

/** Stores a record of which each user has one, and returns the user's new revision. */
export async function uploadRecord<Item extends UploadedRecord>(
  writer: RecordWriter<Item>,
  userId: string,
  record: Item,
  { database, getTime }: Dependencies
): Promise<number> {
  if (isInFuture(record, getTime())) {
    throw new ApiError("timestamp_in_future", TIMESTAMP_IN_FUTURE_MESSAGE);
  }
  return writer.writeRecords(database, userId, [record]);
}
