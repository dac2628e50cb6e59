import type { KeyObject } from "node:crypto";

import { AppStoreServerAPIClient, Environment } from "@apple/app-store-server-library";
import { Response as NodeFetchResponse } from "node-fetch";

import { type Fetch, OUTBOUND_TIMEOUT_MS } from "../outbound.ts";

/** In Apple's other environments the library checks no signature. */
export type SignedEnvironment = Environment.PRODUCTION | Environment.SANDBOX;

const API_ORIGINS: Record<SignedEnvironment, string> = {
  [Environment.PRODUCTION]: "https://api.storekit.apple.com",
  [Environment.SANDBOX]: "https://api.storekit-sandbox.apple.com",
};

export interface AppStoreConfig {
  bundleId: string;
  appId: number;
  issuerId: string;
  keyId: string;
  privateKey: KeyObject;
  rootCertificates: Buffer[];
}

/** Apple's client with a timeout, which its own transport lacks. */
export class AppStoreClient extends AppStoreServerAPIClient {
  readonly #origin: string;
  readonly #fetch: Fetch;

  constructor(config: AppStoreConfig, environment: SignedEnvironment, fetch: Fetch) {
    const signingKey = config.privateKey.export({ type: "pkcs8", format: "pem" }).toString();
    super(signingKey, config.keyId, config.issuerId, config.bundleId, environment);
    this.#origin = API_ORIGINS[environment];
    this.#fetch = fetch;
  }

  protected override async makeFetchRequest(
    path: string,
    query: URLSearchParams,
    method: string,
    body: string | Buffer | undefined,
    headers: Record<string, string>
  ): Promise<NodeFetchResponse> {
    const url = `${this.#origin}${path}?${query.toString()}`;
    const signal = AbortSignal.timeout(OUTBOUND_TIMEOUT_MS);
    const response = await this.#fetch(url, { method, body: body?.toString(), headers, signal });
    return new NodeFetchResponse(await response.text(), { status: response.status });
  }
}
