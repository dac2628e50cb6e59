import { decodeJwt, decodeProtectedHeader, generateKeyPair, SignJWT, UnsecuredJWT } from "jose";
import { describe, expect, test } from "vitest";

import { createAppleSignIn } from "../../src/auth/appleSignIn.ts";
import { createGoogleSignIn } from "../../src/auth/googleSignIn.ts";
import { createFailingFetch, getOutcome } from "../support/responses.ts";
import { START_TIME, startTestServer } from "../support/server.ts";
import {
  generateEmail,
  requestNonce,
  signInWithApple,
  signInWithEmail,
  signInWithGoogle,
} from "../support/signIn.ts";

const server = await startTestServer();
const { privateKey: foreignKey } = await generateKeyPair("RS256");

describe.each([
  { provider: "apple" as const, signIn: signInWithApple },
  { provider: "google" as const, signIn: signInWithGoogle },
])("$provider sign-in", ({ provider, signIn }) => {
  test("a valid token gives a working session", async () => {
    const { token } = (await signIn(server, generateEmail())).body;
    expect(getOutcome(await server.createClient(token).get("/sync"))).toBe("200");
  });

  test("the subject identifies the user when the address has changed", async () => {
    const first = await signIn(server, generateEmail(), { sub: "constant" });
    const second = await signIn(server, generateEmail(), { sub: "constant" });
    expect(second.body.user.id).toBe(first.body.user.id);
  });

  test("parallel first sign-ins without an address create one user", async () => {
    const responses = await Promise.all(
      [1, 2, 3, 4].map(() => signIn(server, "", { sub: "parallel" }))
    );
    expect(new Set(responses.map(({ body }) => body.user.id)).size).toBe(1);
  });

  test.each([
    ["another issuer", { iss: "https://issuer.test" }],
    ["another audience", { aud: "another-app" }],
    ["no audience", { aud: undefined }],
    ["a past expiry", { exp: START_TIME / 1000 - 1 }],
    ["no expiry", { exp: undefined }],
    ["no subject", { sub: undefined }],
  ])("a token with %s is refused", async (_name, claims) => {
    expect(getOutcome(await signIn(server, generateEmail(), claims))).toBe(
      "400 invalid_identity_token"
    );
  });

  test.each([
    [
      "a foreign signature",
      (claims, header) => new SignJWT(claims).setProtectedHeader(header).sign(foreignKey),
    ],
    [
      "an unknown key id",
      (claims, header) =>
        new SignJWT(claims).setProtectedHeader({ ...header, kid: "other" }).sign(foreignKey),
    ],
    ["no signature", (claims) => new UnsecuredJWT(claims).encode()],
  ])("valid claims with %s are refused", async (_name, encodeToken) => {
    const nonce = await requestNonce(server);
    const validToken = await server.identityProvider.signIdentityToken(provider, generateEmail(), {
      nonce,
    });
    const identityToken = await encodeToken(
      decodeJwt(validToken),
      decodeProtectedHeader(validToken)
    );
    const response = await server.client
      .post(`/auth/${provider}`)
      .send({ identityToken, authorizationCode: "code", displayName: null });
    expect(getOutcome(response)).toBe("400 invalid_identity_token");
  });

  test("an unconfigured provider is off", async () => {
    const instance = await server.startInstance({
      appleSignIn: undefined,
      googleSignIn: undefined,
    });
    expect(getOutcome(await signIn(instance, generateEmail()))).toBe("403 provider_disabled");
  });

  test("a JWKS outage is not blamed on the token", async () => {
    const fetch = await createFailingFetch();
    const { appleConfig, googleClientId } = server.identityProvider;
    const instance = await server.startInstance({
      appleSignIn: createAppleSignIn(appleConfig, fetch),
      googleSignIn: createGoogleSignIn([googleClientId], fetch),
    });
    expect(getOutcome(await signIn(instance, generateEmail()))).toBe("503 service_unavailable");
  });
});

describe("linking by email address", () => {
  test.each([
    ["a verified Apple address", signInWithApple, "example.com", { email_verified: "true" }],
    ["a Gmail address", signInWithGoogle, "gmail.com", { hd: undefined }],
    ["a Google Workspace address", signInWithGoogle, "example.com", { hd: "example.com" }],
  ])("%s opens the existing account", async (_name, signIn, domain, claims) => {
    const email = generateEmail(domain);
    const { userId } = await server.createLearner({ email });
    expect((await signIn(server, email.toUpperCase(), claims)).body.user.id).toBe(userId);
  });

  describe.each([
    ['an Apple address with email_verified "false"', signInWithApple, { email_verified: "false" }],
    ["an address that Google does not host", signInWithGoogle, { hd: undefined }],
    ["an unverified Google address", signInWithGoogle, { email_verified: false }],
  ])("%s", (_name, signIn, claims) => {
    test("needs the email code to open an existing account", async () => {
      const email = generateEmail();
      await server.createLearner({ email });
      expect(getOutcome(await signIn(server, email, claims))).toBe("409 email_code_required");
    });

    test("does not share an account with the address's later owner", async () => {
      const email = generateEmail();
      const first = await signIn(server, email, claims);
      const owner = await signInWithEmail(server, email);
      expect(owner.body.user.id).not.toBe(first.body.user.id);
    });
  });
});
