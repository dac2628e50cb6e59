import { expect, test } from "vitest";

import { parseConfig } from "../../src/config.ts";
import { REQUIRED_VARIABLES } from "../support/environment.ts";

test.each(Object.keys(REQUIRED_VARIABLES))("%s has no default", (name) => {
  expect(() => parseConfig({})).toThrow(`${name}: Required`);
});

test("by default the server listens on loopback, trusts no proxy and enables no provider", () => {
  const config = parseConfig(REQUIRED_VARIABLES);
  expect(config.variables).toMatchObject({ HOST: "127.0.0.1", TRUSTED_PROXIES: [] });
  expect(config.appleSignIn ?? config.appStore ?? config.googlePlay).toBeUndefined();
});

test.each([
  [{ SECRET_KEY: "short" }, "SECRET_KEY"],
  [{ PORT: "http" }, "PORT"],
  [{ TRUSTED_PROXIES: "true" }, "TRUSTED_PROXIES"],
  [{ GOOGLE_SIGN_IN_CLIENT_IDS: "," }, "GOOGLE_SIGN_IN_CLIENT_IDS"],
  [{ APPLE_SIGN_IN_CLIENT_ID: "test.mebae.app" }, "APPLE_SIGN_IN_KEY_FILE: Required"],
  [{ APP_STORE_KEY_FILE: "missing.p8" }, "APP_STORE_KEY_FILE: Cannot read"],
])("%j is refused with a message that names %s", (variables, expectedText) => {
  expect(() => parseConfig({ ...REQUIRED_VARIABLES, ...variables })).toThrow(expectedText);
});

test("the error for an invalid URL does not quote its password", () => {
  expect(() =>
    parseConfig({ ...REQUIRED_VARIABLES, DATABASE_URL: "mysql://user:secret@host" })
  ).toThrow(expect.objectContaining({ message: expect.not.stringContaining("secret") }));
});
