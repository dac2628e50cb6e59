import type { Network } from "../../services/network";

export const network: Network = {
  fetch: (request, init) => fetch(request, init),
  subscribe(listener) {
    const controller = new AbortController();
    const reportState = (): void => listener(navigator.onLine);
    addEventListener("online", reportState, { signal: controller.signal });
    addEventListener("offline", reportState, { signal: controller.signal });
    reportState();
    return () => controller.abort();
  },
};
