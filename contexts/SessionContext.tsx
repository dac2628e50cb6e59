import { createContext, useState, type ReactElement, type ReactNode } from "react";

import { createApiClient } from "../api/client";
import { removeSession, saveSession, type Session } from "../storage/deviceState";
import { useServices } from "./ServicesContext";
import { useRequiredContext } from "./useRequiredContext";

type EndReason = "signOut" | "refused" | "deleted";

type SessionContextValue = {
  session: Session | null;
  /** The server refused the last session. */
  wasRefused: boolean;
  startSession: (session: Session) => Promise<void>;
  /** Returns to Welcome. The learner's local data stays. */
  endSession: (reason: EndReason) => void;
};

type SessionProviderProps = { initialSession: Session | null; children: ReactNode };

const SessionContext = createContext<SessionContextValue | null>(null);

export function SessionProvider({ initialSession, children }: SessionProviderProps): ReactElement {
  const { apiBaseUrl, network, secureStorage, reminders, errorReporter } = useServices();
  const [state, setState] = useState({ session: initialSession, wasRefused: false });

  async function startSession(session: Session): Promise<void> {
    await saveSession(secureStorage, session);
    setState({ session, wasRefused: false });
  }

  function endSession(reason: EndReason): void {
    setState({ session: null, wasRefused: reason === "refused" });
    removeSession(secureStorage).catch(errorReporter.reportError);
    if (reason !== "refused") {
      reminders.cancelReminder().catch(errorReporter.reportError);
    }
    if (reason === "signOut") {
      const api = createApiClient({
        baseUrl: apiBaseUrl,
        fetch: network.fetch,
        token: state.session?.token,
      });
      // Sign-out also works offline: the token is discarded, and its session expires unused.
      void Promise.allSettled([api.DELETE("/auth/session")]);
    }
  }

  return <SessionContext value={{ ...state, startSession, endSession }}>{children}</SessionContext>;
}

export function useSession(): SessionContextValue {
  return useRequiredContext(SessionContext, "SessionProvider");
}
