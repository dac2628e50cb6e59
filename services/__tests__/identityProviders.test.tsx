import { GoogleSignin } from "@react-native-google-signin/google-signin";
import { signInAsync } from "expo-apple-authentication";
import { Platform } from "react-native";

import { FakeServer } from "../../__tests__/support/FakeServer";
import { createApiClient } from "../../api/client";
import { signInWithProvider } from "../../api/signIn";
import { createIdentityProviders } from "../identityProviders";

jest.mock("@react-native-google-signin/google-signin", () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
}));
jest.mock("expo-apple-authentication", () => ({
  ...jest.requireActual("expo-apple-authentication"),
  signInAsync: jest.fn(),
}));

const CLIENT_IDS = { webClientId: "web", iosClientId: "ios" };
const appleSignIn = signInAsync as jest.Mock;
const googleSignIn = GoogleSignin.signIn as jest.Mock;

/** The server echoes the request body, so the result is what the app sent. */
function signIn(providerId: "apple" | "google") {
  const server = new FakeServer();
  server.routes["POST /auth/apple/nonce"] = () => ({ nonce: "server-nonce" });
  server.routes[`POST /auth/${providerId}`] = ({ body }) => body;
  const provider = createIdentityProviders(CLIENT_IDS).find(({ id }) => id === providerId)!;
  return signInWithProvider(
    createApiClient({ baseUrl: "http://localhost", fetch: server.fetch }),
    provider
  );
}

test("Apple receives the server's nonce, and the server the token and the authorization code", async () => {
  appleSignIn.mockResolvedValue({
    identityToken: "token",
    authorizationCode: "code",
    fullName: { givenName: "Mei" },
  });
  expect(await signIn("apple")).toEqual({
    identityToken: "token",
    authorizationCode: "code",
    displayName: "Mei",
  });
  expect(appleSignIn).toHaveBeenCalledWith(expect.objectContaining({ nonce: "server-nonce" }));
});

test("the server receives Google's ID token", async () => {
  googleSignIn.mockResolvedValue({ type: "success", data: { idToken: "token" } });
  expect(await signIn("google")).toEqual({ identityToken: "token" });
});

test.each(["apple", "google"] as const)(
  "cancelling the %s sheet is not an error",
  async (providerId) => {
    appleSignIn.mockRejectedValue(
      Object.assign(new Error("Cancelled"), { code: "ERR_REQUEST_CANCELED" })
    );
    googleSignIn.mockResolvedValue({ type: "cancelled", data: null });
    expect(await signIn(providerId)).toBeNull();
  }
);

test.each(["apple", "google"] as const)(
  "a credential from %s without a token is an error",
  async (providerId) => {
    appleSignIn.mockResolvedValue({ identityToken: null, authorizationCode: null });
    googleSignIn.mockResolvedValue({ type: "success", data: { idToken: null } });
    await expect(signIn(providerId)).rejects.toThrow(/returned no/);
  }
);

test.each([
  ["ios", CLIENT_IDS, ["apple", "google"]],
  ["ios", { webClientId: "web", iosClientId: undefined }, ["apple"]],
  ["android", { webClientId: "web", iosClientId: undefined }, ["google"]],
  ["android", { webClientId: undefined, iosClientId: undefined }, []],
] as const)("%s with the client ids %j offers %j", (platform, clientIds, expectedIds) => {
  const replacement = jest.replaceProperty(Platform, "OS", platform);
  const providers = createIdentityProviders(clientIds);
  replacement.restore();
  expect(providers.map(({ id }) => id)).toEqual(expectedIds);
});
