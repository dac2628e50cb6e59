import { z } from "zod";

const errorCodeSchema = z
  .enum([
    "invalid_request",
    "unauthorized",
    "not_found",
    "rate_limited",
    "payload_too_large",
    "invalid_code",
    "code_expired",
    "mail_unavailable",
    "invalid_identity_token",
    "provider_disabled",
    "email_code_required",
    "vip_required",
    "invalid_receipt",
    "receipt_belongs_to_other_account",
    "purchase_pending",
    "store_unavailable",
    "clock_skew",
    "timestamp_in_future",
    "service_unavailable",
    "internal_error",
  ])
  .meta({ id: "ErrorCode" });
export type ErrorCode = z.infer<typeof errorCodeSchema>;

/** 401 is reserved for sessions, because the app signs out when it receives that status. */
export const STATUS_BY_ERROR_CODE: Record<ErrorCode, number> = {
  invalid_request: 400,
  invalid_code: 400,
  code_expired: 400,
  invalid_identity_token: 400,
  invalid_receipt: 400,
  unauthorized: 401,
  provider_disabled: 403,
  vip_required: 403,
  not_found: 404,
  email_code_required: 409,
  receipt_belongs_to_other_account: 409,
  purchase_pending: 409,
  clock_skew: 409,
  payload_too_large: 413,
  timestamp_in_future: 422,
  rate_limited: 429,
  internal_error: 500,
  mail_unavailable: 503,
  store_unavailable: 503,
  service_unavailable: 503,
};

export const errorResponseSchema = z
  .object({
    error: z.object({
      code: errorCodeSchema,
      message: z.string(),
      details: z.array(z.object({ path: z.string(), message: z.string() })),
    }),
  })
  .meta({ id: "ErrorResponse" });
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
type ErrorDetail = ErrorResponse["error"]["details"][number];

interface ApiErrorOptions extends ErrorOptions {
  details?: ErrorDetail[];
  /** Replaces the default status of the error code. */
  status?: number;
  retryAfterSec?: number;
}

/** A failure whose code and message are sent to the client. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly status: number;
  readonly details: ErrorDetail[];
  readonly retryAfterSec: number | undefined;

  constructor(code: ErrorCode, message: string, options: ApiErrorOptions = {}) {
    super(message, options);
    this.code = code;
    this.status = options.status ?? STATUS_BY_ERROR_CODE[code];
    this.details = options.details ?? [];
    this.retryAfterSec = options.retryAfterSec;
  }
}

const MAX_DETAIL_COUNT = 20;

export function listErrorDetails(error: z.ZodError): ErrorDetail[] {
  return error.issues
    .slice(0, MAX_DETAIL_COUNT)
    .map((issue) => ({ path: issue.path.join("."), message: issue.message }));
}

/** Refuses a request whose account was deleted after its session was checked. */
export function requireAccount<Row>(row: Row | undefined): Row {
  if (row === undefined) {
    throw new ApiError("unauthorized", "The account no longer exists");
  }
  return row;
}

export function requireProvider<Provider>(provider: Provider | undefined, name: string): Provider {
  if (!provider) {
    throw new ApiError("provider_disabled", `${name} is not configured`);
  }
  return provider;
}
