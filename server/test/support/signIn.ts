import { randomUUID } from "node:crypto";

export const generateEmail = (domain = "example.com") => `${randomUUID()}@${domain}`;

export const getWrongCode = (code: string, offset = 1) =>
  String((Number(code) + offset) % 1_000_000).padStart(6, "0");

export function requestCode(server, email, locale = "en") {
  return server.client.post("/auth/email/code").send({ email, locale });
}

export async function receiveCode(server, email) {
  await requestCode(server, email).expect(204);
  return server.inbox.getLatestMail(email).code;
}

export function verifyCode(server, email, code) {
  return server.client.post("/auth/email/verify").send({ email, code });
}

export async function signInWithEmail(server, email) {
  return verifyCode(server, email, await receiveCode(server, email));
}

export async function signInWithGoogle(server, email, claims = {}) {
  const identityToken = await server.identityProvider.signIdentityToken("google", email, claims);
  return server.client.post("/auth/google").send({ identityToken });
}

export async function requestNonce(server) {
  return (await server.client.post("/auth/apple/nonce")).body.nonce;
}

export async function signInWithApple(server, email, claims = {}, body = {}) {
  const nonce = await requestNonce(server);
  const identityToken = await server.identityProvider.signIdentityToken("apple", email, {
    nonce,
    ...claims,
  });
  return server.client
    .post("/auth/apple")
    .send({ identityToken, authorizationCode: randomUUID(), displayName: null, ...body });
}
