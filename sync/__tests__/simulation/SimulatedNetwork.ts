import type { BatchResult } from "../../../api/schema.generated";
import { pickRandom, type Random } from "../../../domain/random";
import type { Scenario } from "./Scenario";

const FAULT_PROBABILITY = 0.2;
const EXPECTED_STATUSES = [200, 401, 409, 422];
export const NETWORK_FAULTS = [
  "droppedRequest",
  "droppedResponse",
  "duplicate",
  "delayedRequest",
  "captivePortal",
] as const;

type Message = { method: string; path: string; headers: Headers; body: string | undefined };

/** Sends each request to a random server instance, and injects faults. */
export class SimulatedNetwork {
  hasFaults = true;
  private delayedMessages: Message[] = [];

  constructor(
    private scenario: Scenario,
    private random: Random
  ) {}

  async sendRequest(request: Request) {
    const { pathname, search } = new URL(request.url);
    const { method, headers } = request;
    const message = {
      method,
      path: pathname + search,
      headers,
      body: (await request.text()) || undefined,
    };
    if (!this.hasFaults || this.random() >= FAULT_PROBABILITY) {
      return this.deliverMessage(message);
    }
    const fault = pickRandom(NETWORK_FAULTS, this.random)!;
    this.scenario.incrementCounter(fault);
    switch (fault) {
      case "captivePortal":
        return new Response("<html>Wi-Fi login</html>");
      case "duplicate":
        return (await Promise.all([this.deliverMessage(message), this.deliverMessage(message)]))[0];
      case "droppedResponse":
        await this.deliverMessage(message);
        break;
      case "delayedRequest":
        this.delayedMessages.push(message);
        break;
      case "droppedRequest":
        break;
    }
    throw new TypeError(`Injected fault: ${fault}`);
  }

  /** These requests arrive after their timeout, and possibly after their retry. */
  async deliverDelayedRequests() {
    for (const message of this.delayedMessages.splice(0)) {
      await this.deliverMessage(message);
    }
  }

  /** The servers run on the wall clock, so both clock headers are translated from scenario time. */
  private async deliverMessage({ method, path, body, ...message }: Message) {
    const { scenario } = this;
    const headers = new Headers(message.headers);
    if (headers.has("X-Client-Time")) {
      const clockErrorMs = Number(headers.get("X-Client-Time")) - scenario.trueTime;
      headers.set("X-Client-Time", String(Date.now() + clockErrorMs));
    }
    const response = await fetch(pickRandom(scenario.cluster.urls, this.random) + path, {
      method,
      headers,
      body,
    });
    const { status } = response;
    const text = await response.text();

    scenario.incrementCounter(`status${status}`);
    if (!EXPECTED_STATUSES.includes(status) || text.includes("invalid_request")) {
      scenario.unexpectedResponses.push(`${method} ${path}: ${status} ${text}`);
    }
    if (path === "/events" && response.ok) {
      this.recordRevisions(JSON.parse(text));
    }
    return new Response(text, { status, headers: { "X-Server-Time": String(scenario.trueTime) } });
  }

  private recordRevisions({ acceptedIds, revision }: BatchResult) {
    const { revisionsByEventId } = this.scenario;
    for (const id of acceptedIds) {
      revisionsByEventId.set(id, Math.min(revision, revisionsByEventId.get(id) ?? Infinity));
    }
  }
}
