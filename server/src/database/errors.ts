/** Socket failures, and the SQLSTATEs of a lost connection, a shutdown and a full server. */
const CONNECTION_ERROR_CODE =
  /^(ECONN(REFUSED|RESET)|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH|08...|57P0.|53300)$/;
/** pg reports these failures without a code. */
const CONNECTION_ERROR_MESSAGE =
  /^(Connection terminated|timeout exceeded|Query read timeout|Client has encountered a connection error)/;

export function isConnectionError(error: unknown): boolean {
  if (!(error instanceof Error)) {
    return false;
  }
  return (
    ("code" in error && CONNECTION_ERROR_CODE.test(String(error.code))) ||
    CONNECTION_ERROR_MESSAGE.test(error.message) ||
    isConnectionError(error.cause)
  );
}
