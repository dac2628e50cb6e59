import type { RequestListener } from "node:http";

import { startHttpServer } from "../src/http/server.ts";
import type { Fetch } from "../src/outbound.ts";

export interface StandIn {
  /** Sends a request for `https://host/path` to the stand-in's route `/host/path` instead. */
  fetch: Fetch;
  close: () => Promise<void>;
}

/** Serves `app` on a free loopback port, in place of a vendor's hosts. */
export async function startStandIn(app: RequestListener): Promise<StandIn> {
  const { port, close } = await startHttpServer(app, "127.0.0.1", 0);
  return {
    fetch(input, init) {
      const { host, pathname, search } = new URL(input instanceof Request ? input.url : input);
      return fetch(`http://127.0.0.1:${port}/${host}${pathname}${search}`, init);
    },
    close,
  };
}
