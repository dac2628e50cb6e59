import { once } from "node:events";
import { connect, createServer, type Socket } from "node:net";
import { pipeline } from "node:stream";

import { onTestFinished } from "vitest";

import { getPort } from "../../../src/http/server.ts";

/** Starts a TCP proxy to PostgreSQL. Stopping and resuming it looks like a restart of the server. */
export async function startDatabaseProxy(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set<Socket>();
  let isStopped = false;
  const proxy = createServer((socket) => {
    if (isStopped) {
      return void socket.resetAndDestroy();
    }
    sockets.add(socket);
    pipeline(socket, connect(target), socket, () => sockets.delete(socket));
  });
  await once(proxy.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => void proxy.close());
  url.host = `127.0.0.1:${getPort(proxy)}`;

  return {
    databaseUrl: url.href,
    stop() {
      isStopped = true;
      for (const socket of sockets) {
        socket.destroy();
      }
    },
    /** The open connections stay open and forward no further query. */
    suspendConnections() {
      for (const socket of sockets) {
        socket.unpipe().resume();
      }
    },
    resume() {
      isStopped = false;
    },
  };
}
