import { createContext, useState, type ReactElement, type ReactNode } from "react";

import { removeSession, saveSession, type Session } from "../storage/deviceState";
import { useServices } from "./ServicesContext";
import { useRequiredContext } from "./useRequiredContext";

type SessionContextValue = {
  session: Session | null;
  /** The server refused the last session. */
  wasRefused: boolean;
  startSession: (session: Session) => Promise<void>;
  /** Returns to Welcome. The learner's local data stays. */
  endSession: (reason: "signOut" | "refused") => void;
};

type SessionProviderProps = { initialSession: Session | null; children: ReactNode };

const SessionContext = createContext<SessionContextValue | null>(null);

export function SessionProvider({ initialSession, children }: SessionProviderProps): ReactElement {
  const { secureStorage, errorReporter } = useServices();
  const [state, setState] = useState({ session: initialSession, wasRefused: false });

  async function startSession(session: Session): Promise<void> {
    await saveSession(secureStorage, session);
    setState({ session, wasRefused: false });
  }

  function endSession(reason: "signOut" | "refused"): void {
    setState({ session: null, wasRefused: reason === "refused" });
    removeSession(secureStorage).catch(errorReporter.reportError);
  }

  return <SessionContext value={{ ...state, startSession, endSession }}>{children}</SessionContext>;
}

export function useSession(): SessionContextValue {
  return useRequiredContext(SessionContext, "SessionProvider");
}
