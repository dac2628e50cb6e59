import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { useState, type ReactElement, type ReactNode } from "react";

// Most queries read SQLite, so they must run offline. The sync scheduler owns retries.
const defaultOptions = {
  queries: { networkMode: "always", retry: false, refetchOnWindowFocus: false },
  mutations: { networkMode: "always" },
} as const;

export function QueryProvider({ children }: { children: ReactNode }): ReactElement {
  const [queryClient] = useState(() => new QueryClient({ defaultOptions }));
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
