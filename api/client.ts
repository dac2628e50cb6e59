import createClient, { type Client } from "openapi-fetch";

import type { AudioSource } from "../services/audioPlayer";
import type { Network } from "../services/network";
import { ApiError, ConnectionError } from "./errors";
import type { ErrorResponse, paths } from "./schema.generated";

export const REQUEST_TIMEOUT_MS = 8000;
/** An export holds every answer: several megabytes after two years. */
const EXPORT_TIMEOUT_MS = 60_000;
const NO_CONTENT_STATUS = 204;

export type ApiClient = Client<paths> & { getAudioSource: (audioUrl: string) => AudioSource };

export type ApiClientOptions = {
  baseUrl: string;
  fetch: Network["fetch"];
  token?: string;
  /** The app's clock. The server refuses an upload from a wrong clock before it stores anything. */
  getTime?: () => number;
  /** Receives the server's clock from every response that is certain to be fresh. */
  onServerTime?: (serverTime: number) => void;
  /** Called after every request, with its error or with null. */
  onSettled?: (error: ApiError | ConnectionError | null) => void;
};

/** Reads the whole response within the timeout. */
async function fetchText(
  request: Request,
  fetch: Network["fetch"]
): Promise<{ response: Response; text: string }> {
  const controller = new AbortController();
  const timeoutMs = request.url.endsWith("/account/export")
    ? EXPORT_TIMEOUT_MS
    : REQUEST_TIMEOUT_MS;
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const response = await fetch(request, { signal: controller.signal });
    return { response, text: await response.text() };
  } catch (cause) {
    throw new ConnectionError(`The request failed or exceeded ${timeoutMs} ms`, { cause });
  } finally {
    clearTimeout(timer);
  }
}

/** On Android, Expo's fetch resolves with a partial body when the connection fails or is aborted. */
function verifyCompleteJson(text: string): void {
  try {
    JSON.parse(text);
  } catch (cause) {
    throw new ConnectionError(`The response body is truncated at ${text.length} characters`, {
      cause,
    });
  }
}

async function sendRequest(
  request: Request,
  { fetch, getTime, onServerTime }: ApiClientOptions
): Promise<Response> {
  if (getTime && request.method !== "GET") {
    request.headers.set("X-Client-Time", String(getTime()));
  }
  const startedAt = Date.now();
  const { response, text } = await fetchText(request, fetch);
  const serverTime = response.headers.get("X-Server-Time");
  if (serverTime === null) {
    // A Wi-Fi login page or a proxy answered, possibly with status 200.
    throw new ConnectionError(
      `The response with status ${response.status} has no X-Server-Time header`
    );
  }
  // The header is stale when the app was suspended before it read the response, and can be stale
  // when the platform's HTTP cache supplied a revalidated response.
  if (Date.now() - startedAt <= REQUEST_TIMEOUT_MS && !response.headers.has("ETag")) {
    onServerTime?.(Number(serverTime));
  }
  if (response.status !== NO_CONTENT_STATUS) {
    verifyCompleteJson(text);
  }
  if (!response.ok) {
    const body: ErrorResponse = JSON.parse(text);
    throw new ApiError(response.status, body.error.code);
  }
  return new Response(text || null, { status: response.status });
}

/** Creates a typed client whose calls reject with ApiError or ConnectionError. */
export function createApiClient(options: ApiClientOptions): ApiClient {
  const { baseUrl, token, onSettled } = options;
  const headers = token ? { Authorization: `Bearer ${token}` } : undefined;

  async function fetchAndReport(request: Request): Promise<Response> {
    try {
      const response = await sendRequest(request, options);
      onSettled?.(null);
      return response;
    } catch (error) {
      if (error instanceof ApiError || error instanceof ConnectionError) {
        onSettled?.(error);
      }
      throw error;
    }
  }

  return {
    ...createClient<paths>({ baseUrl, headers, fetch: fetchAndReport }),
    getAudioSource: (audioUrl) => ({ uri: baseUrl + audioUrl, headers }),
  };
}

/** Returns the response body of a client call. */
export async function readBody<Body>(call: Promise<{ data?: Body }>): Promise<Body> {
  const { data } = await call;
  if (data === undefined) {
    throw new ConnectionError("The response has no body");
  }
  return data;
}
