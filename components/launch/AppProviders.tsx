import type { ReactElement, ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { LocaleProvider } from "../../contexts/LocaleContext";
import { QueryProvider } from "../../contexts/QueryProvider";
import { SessionProvider } from "../../contexts/SessionContext";
import { useLaunchState } from "../../hooks/useLaunchState";

/** Renders `children` once the fonts, the stored session and the locale are loaded. */
export function AppProviders({ children }: { children: ReactNode }): ReactElement | null {
  const launchState = useLaunchState();
  if (!launchState) {
    return null;
  }
  return (
    <GestureHandlerRootView>
      <QueryProvider>
        <LocaleProvider initialLocale={launchState.locale}>
          <SessionProvider initialSession={launchState.session}>{children}</SessionProvider>
        </LocaleProvider>
      </QueryProvider>
    </GestureHandlerRootView>
  );
}
