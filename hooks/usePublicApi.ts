import { createApiClient, type ApiClient } from "../api/client";
import { useServices } from "../contexts/ServicesContext";

/** Returns a client without a session, for signing in. */
export function usePublicApi(): ApiClient {
  const { apiBaseUrl, network } = useServices();
  return createApiClient({ baseUrl: apiBaseUrl, fetch: network.fetch });
}
