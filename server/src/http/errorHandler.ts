import { STATUS_CODES } from "node:http";

import type { ErrorRequestHandler } from "express";
import type { Logger } from "pino";
import { z } from "zod";

import { ApiError, type ErrorResponse } from "./errors.ts";

/** Matches what Express, its body parser and its file sender throw for a bad request. */
const clientErrorSchema = z.object({ status: z.int().min(400).max(499) });

function convertError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const status = clientErrorSchema.safeParse(error).data?.status;
  if (status === undefined) return new ApiError("internal_error", "Internal server error");
  const message = STATUS_CODES[status] ?? "Bad Request";
  if (status === 404) return new ApiError("not_found", message);
  if (status === 413) return new ApiError("payload_too_large", message);
  return new ApiError("invalid_request", message, { status });
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    if (response.headersSent) return next(error);
    const { status, code, message, details } = convertError(error);
    if (status >= 500) logger.error({ err: error }, "Request failed");
    response.status(status).json({ error: { code, message, details } } satisfies ErrorResponse);
  };
}
