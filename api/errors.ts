import type { ErrorCode } from "./schema.generated";

/** The request failed, timed out, or was answered by something other than Mebae's server. */
export class ConnectionError extends Error {}

/** The server refused the request. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: ErrorCode;

  constructor(status: number, code: ErrorCode) {
    super(`The server answered with status ${status} and code ${code}`);
    this.status = status;
    this.code = code;
  }
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}
