import NetInfo from "@react-native-community/netinfo";

export type Network = {
  fetch: (request: Request, init: { signal: AbortSignal }) => Promise<Response>;
  /** Calls `listener` with the current state and with every change. Returns the unsubscribe function. */
  subscribe: (listener: (isConnected: boolean) => void) => () => void;
};

// By default netinfo polls a third-party host. The app's own requests show whether it is online.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: Network = {
  fetch: (request, init) => fetch(request, init),
  subscribe: (listener) =>
    NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
};
