import { createErrorResponse } from "../../__tests__/support/FakeServer";
import { NOW } from "../../__tests__/support/fixtures";
import type { Network } from "../../services/network";
import { createApiClient, readBody } from "../client";
import { ConnectionError } from "../errors";

const SERVER_HEADERS = { "X-Server-Time": String(NOW) };

function createClient(fetch: Network["fetch"]) {
  const options = { fetch: jest.fn(fetch), onServerTime: jest.fn(), onSettled: jest.fn() };
  const api = createApiClient({
    baseUrl: "http://localhost",
    token: "secret",
    getTime: () => NOW,
    ...options,
  });
  return { api, ...options };
}

function rejectOnAbort(signal: AbortSignal) {
  return new Promise<never>((_resolve, reject) =>
    signal.addEventListener("abort", () => reject(signal.reason))
  );
}

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => jest.useRealTimers());

test("a write carries the Bearer token and the app's clock", async () => {
  const { api, fetch } = createClient(
    async () => new Response(null, { status: 204, headers: SERVER_HEADERS })
  );
  await api.DELETE("/auth/session");
  expect(Object.fromEntries(fetch.mock.calls[0]![0].headers)).toEqual({
    authorization: "Bearer secret",
    "x-client-time": String(NOW),
  });
});

test("a success returns the body and reports the server's clock", async () => {
  const { api, onServerTime, onSettled } = createClient(async () =>
    Response.json({ recordings: [] }, { headers: SERVER_HEADERS })
  );
  expect(await readBody(api.GET("/sources"))).toEqual({ recordings: [] });
  expect(onServerTime).toHaveBeenCalledWith(NOW);
  expect(onSettled).toHaveBeenCalledWith(null);
});

test.each([
  ["/sources", 8000],
  ["/account/export", 60_000],
] as const)("a request for %s times out after %i ms", async (path, timeoutMs) => {
  const { api, onSettled } = createClient((_request, { signal }) => rejectOnAbort(signal));
  const result = api.GET(path).catch((error) => error);
  await jest.advanceTimersByTimeAsync(timeoutMs - 1);
  expect(onSettled).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(await result).toBeInstanceOf(ConnectionError);
  expect(onSettled).toHaveBeenCalledWith(await result);
});

test("the timeout also covers a body that stalls after the headers", async () => {
  const { api } = createClient(async (_request, { signal }) =>
    Object.assign(new Response(null, { headers: SERVER_HEADERS }), {
      text: () => rejectOnAbort(signal),
    })
  );
  const result = api.GET("/sources").catch((error) => error);
  await jest.advanceTimersByTimeAsync(8000);
  expect(await result).toBeInstanceOf(ConnectionError);
});

test.each(["", '{"events":[{"id"'])(
  "the truncated body '%s' is a connection error",
  async (body) => {
    const { api, onSettled } = createClient(
      async () => new Response(body, { headers: SERVER_HEADERS })
    );
    await expect(api.GET("/account/export", { parseAs: "text" })).rejects.toBeInstanceOf(
      ConnectionError
    );
    expect(onSettled).toHaveBeenCalledWith(expect.any(ConnectionError));
  }
);

test.each([200, 401, 511])(
  "a captive portal's page with status %i is a connection error",
  async (status) => {
    const { api } = createClient(async () => new Response("<html>Wi-Fi login</html>", { status }));
    await expect(api.GET("/sources")).rejects.toBeInstanceOf(ConnectionError);
  }
);

test("a refusal rejects with its status and code", async () => {
  const response = createErrorResponse(429, "rate_limited");
  response.headers.set("X-Server-Time", String(NOW));
  const { api } = createClient(async () => response);
  await expect(api.GET("/sources")).rejects.toMatchObject({ status: 429, code: "rate_limited" });
});

test("the clock of a response that was read after a suspension is ignored", async () => {
  const { api, onServerTime } = createClient(async () => {
    jest.setSystemTime(NOW + 3_600_000);
    return Response.json({}, { headers: SERVER_HEADERS });
  });
  await api.GET("/sources");
  expect(onServerTime).not.toHaveBeenCalled();
});

test("the clock of a cacheable response is ignored", async () => {
  const { api, onServerTime } = createClient(async () =>
    Response.json({}, { headers: { ...SERVER_HEADERS, ETag: '"1"' } })
  );
  await api.GET("/sources");
  expect(onServerTime).not.toHaveBeenCalled();
});
