import { GoogleSignin } from "@react-native-google-signin/google-signin";
import { AppleAuthenticationScope, signInAsync } from "expo-apple-authentication";
import { Platform } from "react-native";

type IdentityCredential =
  | {
      provider: "apple";
      identityToken: string;
      authorizationCode: string;
      displayName: string | null;
    }
  | { provider: "google"; identityToken: string };

export type IdentityProvider = {
  id: IdentityCredential["provider"];
  /** Resolves to null when the learner cancels. `fetchNonce` gets a single-use nonce from the server. */
  requestCredential: (fetchNonce: () => Promise<string>) => Promise<IdentityCredential | null>;
};

type GoogleClientIds = { webClientId: string | undefined; iosClientId: string | undefined };

async function requestAppleCredential(
  fetchNonce: () => Promise<string>
): Promise<IdentityCredential | null> {
  try {
    const { identityToken, authorizationCode, fullName } = await signInAsync({
      nonce: await fetchNonce(),
      requestedScopes: [AppleAuthenticationScope.EMAIL, AppleAuthenticationScope.FULL_NAME],
    });
    if (!identityToken || !authorizationCode) {
      throw new Error("Sign in with Apple returned no identityToken or no authorizationCode");
    }
    return {
      provider: "apple",
      identityToken,
      authorizationCode,
      displayName: fullName?.givenName || null,
    };
  } catch (error) {
    if (error instanceof Error && "code" in error && error.code === "ERR_REQUEST_CANCELED") {
      return null;
    }
    throw error;
  }
}

async function requestGoogleCredential(
  clientIds: GoogleClientIds
): Promise<IdentityCredential | null> {
  GoogleSignin.configure(clientIds);
  await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
  const response = await GoogleSignin.signIn();
  if (response.type === "cancelled") {
    return null;
  }
  // Mebae keeps its own session. Ending Google's lets the next sign-in choose another account.
  await GoogleSignin.signOut();
  if (!response.data.idToken) {
    throw new Error("Google sign-in returned no idToken; check webClientId");
  }
  return { provider: "google", identityToken: response.data.idToken };
}

/** Returns the providers that this platform supports and that this build is configured for. */
export function createIdentityProviders(googleClientIds: GoogleClientIds): IdentityProvider[] {
  const providers: IdentityProvider[] = [];
  if (Platform.OS === "ios") {
    providers.push({ id: "apple", requestCredential: requestAppleCredential });
  }
  if (googleClientIds.webClientId && (Platform.OS !== "ios" || googleClientIds.iosClientId)) {
    providers.push({
      id: "google",
      requestCredential: () => requestGoogleCredential(googleClientIds),
    });
  }
  return providers;
}
