import type { IdentityProvider } from "../services/identityProviders";
import { readBody, type ApiClient } from "./client";
import type { Session } from "./schema.generated";

/** Exchanges the provider's credential for a session. Resolves to null when the learner cancels. */
export async function signInWithProvider(
  api: ApiClient,
  provider: IdentityProvider
): Promise<Session | null> {
  const credential = await provider.requestCredential(
    async () => (await readBody(api.POST("/auth/apple/nonce"))).nonce
  );
  if (!credential) {
    return null;
  }
  if (credential.provider === "google") {
    return readBody(
      api.POST("/auth/google", { body: { identityToken: credential.identityToken } })
    );
  }
  const { identityToken, authorizationCode, displayName } = credential;
  return readBody(
    api.POST("/auth/apple", { body: { identityToken, authorizationCode, displayName } })
  );
}
