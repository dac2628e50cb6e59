import { STATUS_CODES } from "node:http";

import type { ErrorRequestHandler } from "express";
import type { Logger } from "pino";
import { z } from "zod";

import { isConnectionError } from "../database/errors.ts";
import { ApiError, type ErrorResponse } from "./errors.ts";

/** Matches what Express, its body parser and its file sender throw for a bad request. */
const clientErrorSchema = z.object({ status: z.int().min(400).max(499) });

function convertError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  const status = clientErrorSchema.safeParse(error).data?.status;
  if (status === undefined) {
    return isConnectionError(error)
      ? new ApiError("service_unavailable", "The database is unreachable")
      : new ApiError("internal_error", "Internal server error");
  }
  const message = STATUS_CODES[status] ?? "Bad Request";
  if (status === 404) {
    return new ApiError("not_found", message);
  }
  if (status === 413) {
    return new ApiError("payload_too_large", message);
  }
  return new ApiError("invalid_request", message, { status });
}

/** Returns the error to send to the client, and logs it unless the client caused it. */
export function reportError(error: unknown, logger: Logger): ApiError {
  const apiError = convertError(error);
  if (apiError.status >= 500) {
    logger.error({ err: error }, "Request failed");
  }
  return apiError;
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    const { status, code, message, details, retryAfterSec } = reportError(error, logger);
    if (response.headersSent) {
      response.destroy();
      return;
    }
    // The handler may already have set the headers of a cacheable file.
    response.removeHeader("ETag");
    response.removeHeader("Last-Modified");
    response.type("json").set("Cache-Control", "no-store");
    if (status === 401) {
      response.setHeader("WWW-Authenticate", "Bearer");
    }
    if (retryAfterSec !== undefined) {
      response.setHeader("Retry-After", retryAfterSec);
    }
    response.status(status).json({ error: { code, message, details } } satisfies ErrorResponse);
  };
}
