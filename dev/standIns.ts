import type { Services } from "../services/Services";
import { interactiveBilling } from "./billing/FakeStoreSheet";
import { createFakeIdentityProvider } from "./fakeIdentityProvider";

const DEV_SERVER_PORT = 4000;

/** The services that development replaces on a phone and in a browser alike. */
export function createStandIns(
  metroHostname: string
): Pick<Services, "apiBaseUrl" | "identityProviders" | "billing"> {
  const apiBaseUrl =
    process.env.EXPO_PUBLIC_API_URL ?? `http://${metroHostname}:${DEV_SERVER_PORT}`;
  return {
    apiBaseUrl,
    identityProviders: [
      createFakeIdentityProvider(apiBaseUrl, "apple", "apple-learner@example.com"),
      createFakeIdentityProvider(apiBaseUrl, "google", "google-learner@example.com"),
    ],
    billing: interactiveBilling,
  };
}
