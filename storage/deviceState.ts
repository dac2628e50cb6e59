import { nullable, object, parseJson, pipe, safeParse, string, type InferOutput } from "valibot";

import { isLocale, type Locale } from "../domain/locale";
import type { KeyValueStorage, SecureStorage } from "../services/keyValueStorage";

const SESSION_KEY = "session";
const LOCALE_KEY = "device:locale";

const storedSessionSchema = pipe(
  string(),
  parseJson(),
  object({
    token: string(),
    user: object({ id: string(), email: nullable(string()), displayName: nullable(string()) }),
  })
);

export type Session = InferOutput<typeof storedSessionSchema>;

/** Returns null for a missing or unreadable session. Signing in again loses nothing. */
export async function loadSession(storage: SecureStorage): Promise<Session | null> {
  const result = safeParse(storedSessionSchema, await storage.getItemAsync(SESSION_KEY));
  return result.success ? result.output : null;
}

export function saveSession(storage: SecureStorage, session: Session): Promise<void> {
  return storage.setItemAsync(SESSION_KEY, JSON.stringify(session));
}

export function removeSession(storage: SecureStorage): Promise<void> {
  return storage.deleteItemAsync(SESSION_KEY);
}

export async function loadLocale(storage: KeyValueStorage): Promise<Locale | null> {
  const locale = await storage.getItem(LOCALE_KEY);
  return isLocale(locale) ? locale : null;
}

export function saveLocale(storage: KeyValueStorage, locale: Locale): Promise<void> {
  return storage.setItem(LOCALE_KEY, locale);
}
