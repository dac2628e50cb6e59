import { onTestFinished } from "vitest";

import { startStandIn } from "../../dev/standIn.ts";

/** Returns the status, with the error code if there is one: "200", "400 invalid_code". */
export function getOutcome(response) {
  return [response.status, response.body.error?.code].filter(Boolean).join(" ");
}

/** Returns a fetch function whose every request gets the given response from a loopback server. */
export async function createFailingFetch(status = 503, body = {}) {
  const standIn = await startStandIn((_request, response) => {
    response.writeHead(status, { "Content-Type": "application/json" }).end(JSON.stringify(body));
  });
  onTestFinished(standIn.close);
  return standIn.fetch;
}
