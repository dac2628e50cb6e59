import { createPublicKey } from "node:crypto";

import { jwtVerify } from "jose";
import { expect, test } from "vitest";

import { createAppleSignIn } from "../../src/auth/appleSignIn.ts";
import { HOUR_MS, MINUTE_MS } from "../../src/time.ts";
import { createFailingFetch, getOutcome } from "../support/responses.ts";
import { startTestServer } from "../support/server.ts";
import { generateEmail, requestNonce, signInWithApple } from "../support/signIn.ts";

const server = await startTestServer();
const { appleConfig, appleRequests } = server.identityProvider;

function countRevocations(authorizationCode: string) {
  return appleRequests.filter(
    ({ endpoint, form }) => endpoint === "revoke" && form.token === `refresh-${authorizationCode}`
  ).length;
}

async function deleteAccountDuringOutage(authorizationCode: string) {
  const { body } = await signInWithApple(server, generateEmail(), {}, { authorizationCode });
  const instance = await server.startInstance({
    appleSignIn: createAppleSignIn(appleConfig, await createFailingFetch()),
  });
  return instance.createClient(body.token).delete("/account");
}

test.each([undefined, "not-issued"])("a token with the nonce %s is refused", async (nonce) => {
  expect(getOutcome(await signInWithApple(server, generateEmail(), { nonce }))).toBe(
    "400 invalid_identity_token"
  );
});

test("a nonce works once", async () => {
  const nonce = await requestNonce(server);
  const responses = await Promise.all(
    [1, 2].map(() => signInWithApple(server, generateEmail(), { nonce }))
  );
  expect(responses.map(getOutcome).sort()).toEqual(["200", "400 invalid_identity_token"]);
});

test("a nonce expires after ten minutes", async () => {
  const nonce = await requestNonce(server);
  server.clock.now += 10 * MINUTE_MS;
  expect(getOutcome(await signInWithApple(server, generateEmail(), { nonce }))).toBe(
    "400 invalid_identity_token"
  );
});

test("the name from the first authorization is kept", async () => {
  const email = generateEmail();
  await signInWithApple(server, email, {}, { displayName: "学習者" });
  expect((await signInWithApple(server, email)).body.user.displayName).toBe("学習者");
});

test("the code exchange carries a client secret signed with the operator's key", async () => {
  await signInWithApple(server, generateEmail(), {}, { authorizationCode: "exchanged" });
  const { form } = appleRequests.at(-1);
  const { protectedHeader } = await jwtVerify(
    form.client_secret,
    createPublicKey(appleConfig.privateKey),
    {
      issuer: appleConfig.teamId,
      subject: appleConfig.clientId,
      audience: "https://appleid.apple.com",
    }
  );
  expect(protectedHeader).toEqual({ alg: "ES256", kid: appleConfig.keyId });
  expect(form).toMatchObject({
    grant_type: "authorization_code",
    code: "exchanged",
    client_id: appleConfig.clientId,
  });
});

test.each([
  ["invalid_grant", "400 invalid_identity_token"],
  ["invalid_client", "503 service_unavailable"],
])("a code exchange that Apple answers with %s gives %s", async (error, expectedOutcome) => {
  const { exchangeAuthorizationCode } = createAppleSignIn(
    appleConfig,
    await createFailingFetch(400, { error })
  );
  const instance = await server.startInstance({
    appleSignIn: { ...server.appleSignIn, exchangeAuthorizationCode },
  });
  expect(getOutcome(await signInWithApple(instance, generateEmail()))).toBe(expectedOutcome);
});

test("deleting the account revokes the refresh token", async () => {
  const { body } = await signInWithApple(
    server,
    generateEmail(),
    {},
    { authorizationCode: "deleted" }
  );
  await server.createClient(body.token).delete("/account");
  expect(countRevocations("deleted")).toBe(1);
});

test("an outage at Apple does not block account deletion", async () => {
  expect(getOutcome(await deleteAccountDuringOutage("outage"))).toBe("204");
});

test("a failed revocation is retried until it succeeds once", async () => {
  await deleteAccountDuringOutage("retried");
  for (let index = 0; index < 2; index++) {
    server.clock.now += HOUR_MS;
    await Promise.all([server.runMaintenance(), server.runMaintenance()]);
  }
  expect(countRevocations("retried")).toBe(1);
});
