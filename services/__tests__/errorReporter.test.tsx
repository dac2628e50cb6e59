import * as Sentry from "@sentry/react-native";

import { createErrorReporter } from "../errorReporter";

const DSN = "http://key@127.0.0.1/1";
const RELEASE = "app.mebae@1.0.0+1";
const mockSend = jest.fn();

// The real SDK with a recording transport. On a phone the native SDK supplies the release.
jest.mock("@sentry/react-native", () => {
  // Importing the SDK starts an interval that would keep Jest from exiting.
  jest.useFakeTimers();
  const actual = jest.requireActual("@sentry/react-native");
  jest.useRealTimers();
  return {
    ...actual,
    init: (options: object) =>
      actual.init({
        ...options,
        release: "app.mebae@1.0.0+1",
        enableNative: false,
        enableNativeNagger: false,
        transport: () => ({ send: mockSend, flush: async () => true }),
        // This development-only integration would contact Metro.
        integrations: (defaults: { name: string }[]) =>
          defaults.filter(({ name }) => name !== "DebugSymbolicator"),
      }),
  };
});

async function listSentItems() {
  await Sentry.flush();
  return mockSend.mock.calls.flatMap(([[, items]]) => items);
}

beforeEach(() => mockSend.mockReset().mockResolvedValue({ statusCode: 200 }));
afterEach(() => Sentry.getCurrentScope().setClient(undefined));

test("nothing is sent without a DSN", async () => {
  createErrorReporter(undefined).reportError(new Error("Injected failure"));
  expect(await listSentItems()).toEqual([]);
});

test("an outgoing event has the release and the error's type and stack", async () => {
  createErrorReporter(DSN).reportError(new RangeError("Injected failure"));
  const frame = expect.objectContaining({ lineno: expect.any(Number) });
  expect(await listSentItems()).toMatchObject([
    [
      { type: "event" },
      {
        release: RELEASE,
        exception: {
          values: [{ type: "RangeError", stacktrace: { frames: expect.arrayContaining([frame]) } }],
        },
      },
    ],
  ]);
});

test.each([
  ["an error", (text: string) => new SyntaxError(text, { cause: new Error(text) })],
  ["a string", (text: string) => text],
  ["an object", (text: string) => ({ [text]: text })],
])("reporting %s sends no answer, word or email address", async (_name, createError) => {
  const privateText = "学校 がっこう school w00123 learner@example.com";
  const { reportError } = createErrorReporter(DSN);
  Sentry.addBreadcrumb({ category: "touch", message: privateText });
  Sentry.setUser({ email: privateText });
  Sentry.setExtra("answer", privateText);
  Sentry.setTag("word", privateText);
  Sentry.setContext("route", { parameters: privateText });
  reportError(createError(privateText));

  expect(await listSentItems()).toHaveLength(1);
  expect(JSON.stringify(mockSend.mock.calls)).not.toMatch(
    new RegExp(privateText.replaceAll(" ", "|"))
  );
});

test("an unreachable Sentry raises and logs nothing", async () => {
  const logError = jest.spyOn(console, "error");
  mockSend.mockRejectedValue(new TypeError("Network request failed"));
  createErrorReporter(DSN).reportError(new Error("Injected failure"));
  expect(await listSentItems()).toHaveLength(1);
  expect(logError).not.toHaveBeenCalled();
});
