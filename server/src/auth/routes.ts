import { z } from "zod";

import { findOrCreateUser, type User, userSchema } from "../accounts/users.ts";
import type { Dependencies } from "../dependencies.ts";
import { requireProvider } from "../http/errors.ts";
import { definePublicRoute, defineRoute } from "../http/route.ts";
import { SIGN_IN_TEMPLATES } from "../mail/messages.ts";
import { enforceIpRateLimit } from "../rateLimits/enforcement.ts";
import { localeSchema } from "../schemas.ts";
import { consumeNonce, issueNonce } from "./appleNonces.ts";
import { consumeEmailCode, sendEmailCode } from "./emailCodes.ts";
import { resolveIdentity } from "./identities.ts";
import { codeSchema, emailSchema } from "./schemas.ts";
import { createSession, revokeSession } from "./sessions.ts";

const credentialSchema = z.string().min(1).max(8192);
const displayNameSchema = z
  .string()
  .max(200)
  .refine((name) => !name.includes("\0"), "Invalid character U+0000");
const sessionSchema = z.object({ token: z.string(), user: userSchema }).meta({ id: "Session" });

async function signInUser(
  user: User,
  dependencies: Dependencies
): Promise<z.infer<typeof sessionSchema>> {
  return { token: await createSession(user.id, dependencies), user };
}

export const authRoutes = [
  definePublicRoute({
    method: "post",
    path: "/auth/email/code",
    operationId: "requestEmailCode",
    summary: "Mail a sign-in code",
    request: { body: z.object({ email: emailSchema, locale: localeSchema }) },
    errors: ["rate_limited", "mail_unavailable"],
    async handler({ body: { email, locale }, request }, dependencies) {
      await enforceIpRateLimit(request, dependencies);
      await sendEmailCode({ purpose: "signIn", email }, SIGN_IN_TEMPLATES[locale], dependencies);
    },
  }),
  definePublicRoute({
    method: "post",
    path: "/auth/email/verify",
    operationId: "signInWithEmail",
    summary: "Exchange a sign-in code for a session",
    request: { body: z.object({ email: emailSchema, code: codeSchema }) },
    response: sessionSchema,
    errors: ["rate_limited", "invalid_code", "code_expired"],
    async handler({ body: { email, code }, request }, dependencies) {
      const { database, getTime } = dependencies;
      await enforceIpRateLimit(request, dependencies);
      await consumeEmailCode({ purpose: "signIn", email }, code, dependencies);
      const user = await findOrCreateUser(database, { email, createdAt: getTime() });
      return signInUser(user, dependencies);
    },
  }),
  definePublicRoute({
    method: "post",
    path: "/auth/apple/nonce",
    operationId: "createAppleNonce",
    summary: "Issue a single-use nonce for Sign in with Apple",
    request: {},
    response: z.object({ nonce: z.string() }),
    errors: ["rate_limited", "provider_disabled"],
    async handler({ request }, dependencies) {
      requireProvider(dependencies.appleSignIn, "Sign in with Apple");
      await enforceIpRateLimit(request, dependencies);
      return { nonce: await issueNonce(dependencies) };
    },
  }),
  definePublicRoute({
    method: "post",
    path: "/auth/apple",
    operationId: "signInWithApple",
    summary: "Exchange an Apple identity token for a session",
    request: {
      body: z.object({
        identityToken: credentialSchema,
        authorizationCode: credentialSchema,
        displayName: displayNameSchema.nullable(),
      }),
    },
    response: sessionSchema,
    errors: ["rate_limited", "provider_disabled", "invalid_identity_token", "email_code_required"],
    async handler({ body, request }, dependencies) {
      const apple = requireProvider(dependencies.appleSignIn, "Sign in with Apple");
      await enforceIpRateLimit(request, dependencies);
      const identity = await apple.verifyIdentityToken(body.identityToken, dependencies.getTime());
      await consumeNonce(identity.nonce, dependencies);
      const refreshToken = await apple.exchangeAuthorizationCode(body.authorizationCode);
      const user = await resolveIdentity(
        { ...identity, refreshToken, displayName: body.displayName },
        dependencies
      );
      return signInUser(user, dependencies);
    },
  }),
  definePublicRoute({
    method: "post",
    path: "/auth/google",
    operationId: "signInWithGoogle",
    summary: "Exchange a Google ID token for a session",
    request: { body: z.object({ identityToken: credentialSchema }) },
    response: sessionSchema,
    errors: ["rate_limited", "provider_disabled", "invalid_identity_token", "email_code_required"],
    async handler({ body, request }, dependencies) {
      const google = requireProvider(dependencies.googleSignIn, "Google sign-in");
      await enforceIpRateLimit(request, dependencies);
      const identity = await google.verifyIdentityToken(body.identityToken, dependencies.getTime());
      return signInUser(await resolveIdentity(identity, dependencies), dependencies);
    },
  }),
  defineRoute({
    method: "delete",
    path: "/auth/session",
    operationId: "signOut",
    summary: "Revoke the current session",
    request: {},
    handler: ({ session }, { database }) => revokeSession(database, session),
  }),
];
