import assert from "node:assert";
import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import type { Server } from "node:net";

/** Longer than the 60 s idle timeout of common load balancers, so that they close first. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const REQUEST_TIMEOUT_MS = 30_000;
const DRAIN_TIMEOUT_MS = 10_000;
const DRAIN_POLL_INTERVAL_MS = 50;

interface HttpServer {
  port: number;
  /** Stops accepting connections, and resolves when the open requests have been answered. */
  close: () => Promise<void>;
}

export function getPort(server: Server): number {
  const address = server.address();
  assert(address && typeof address === "object", "The server listens on a TCP port");
  return address.port;
}

export async function startHttpServer(
  app: RequestListener,
  host: string,
  port: number
): Promise<HttpServer> {
  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS, requestTimeout: REQUEST_TIMEOUT_MS },
    app
  );
  await once(server.listen(port, host), "listening");
  return {
    port: getPort(server),
    async close() {
      // close() ends only the connections that are idle at that moment.
      const poll = setInterval(() => server.closeIdleConnections(), DRAIN_POLL_INTERVAL_MS);
      const deadline = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);
      await once(server.close(), "close");
      clearInterval(poll);
      clearTimeout(deadline);
    },
  };
}
