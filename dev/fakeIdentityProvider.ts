import type { IdentityProvider } from "../services/identityProviders";

/** Signs `email` in with a token from the dev server, which its real sign-in routes verify. */
export function createFakeIdentityProvider(
  apiBaseUrl: string,
  provider: IdentityProvider["id"],
  email: string
): IdentityProvider {
  return {
    id: provider,
    async requestCredential(fetchNonce) {
      const nonce = provider === "apple" ? await fetchNonce() : undefined;
      const response = await fetch(`${apiBaseUrl}/dev/identity-tokens`, {
        method: "POST",
        headers: { "Content-Type": "application/json" },
        body: JSON.stringify({ provider, email, nonce }),
      });
      const { identityToken }: { identityToken: string } = await response.json();
      return provider === "apple"
        ? { provider, identityToken, authorizationCode: "dev", displayName: null }
        : { provider, identityToken };
    },
  };
}
