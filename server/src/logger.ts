import { type DestinationStream, type LevelWithSilent, type Logger, pino } from "pino";

import { ApiError } from "./http/errors.ts";

const LOGGED_ERROR_FIELDS = new Set([
  "code",
  "status",
  "syscall",
  "constraint",
  "responseCode",
  "httpStatusCode",
  "apiError",
]);

/**
 * Keeps an error's type, codes and stack frames. Messages of libraries are left out, because they
 * quote query parameters, mail recipients and URLs that contain purchase tokens.
 */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) {
    return { type: typeof error };
  }
  const stackLines = error.stack?.replace(error.message, "").split("\n") ?? [];
  return {
    type: error.constructor.name,
    message: error instanceof ApiError ? error.message : undefined,
    ...Object.fromEntries(Object.entries(error).filter(([key]) => LOGGED_ERROR_FIELDS.has(key))),
    stack: stackLines.filter((line) => line.startsWith("    at ")).map((line) => line.trim()),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
