// Single weights: the index of a font package loads all of them.
import { KleeOne_400Regular } from "@expo-google-fonts/klee-one/400Regular";
import { Literata_400Regular } from "@expo-google-fonts/literata/400Regular";
import { Literata_600SemiBold } from "@expo-google-fonts/literata/600SemiBold";
import { loadAsync as loadFonts } from "expo-font";
import { useEffect, useState } from "react";

import { FontFamily } from "../constants/Type";
import { useServices } from "../contexts/ServicesContext";
import { resolveLocale, type Locale } from "../domain/locale";
import type { Services } from "../services/Services";
import { loadLocale, loadSession, type Session } from "../storage/deviceState";

type LaunchState = { session: Session | null; locale: Locale };

/** No failure here stops the launch: the learner signs in again, or sees the system font. */
async function loadLaunchState(services: Services): Promise<LaunchState> {
  function reportFailure(error: unknown): null {
    services.errorReporter.reportError(error);
    return null;
  }
  const [session, locale] = await Promise.all([
    loadSession(services.secureStorage).catch(reportFailure),
    loadLocale(services.keyValueStorage).catch(reportFailure),
    loadFonts({
      [FontFamily.serif]: Literata_400Regular,
      [FontFamily.serifBold]: Literata_600SemiBold,
      [FontFamily.japanese]: KleeOne_400Regular,
    }).catch(reportFailure),
  ]);
  return { session, locale: locale ?? resolveLocale(services.listLanguageTags()) };
}

/** Returns null until the fonts, the stored session and the locale are loaded. */
export function useLaunchState(): LaunchState | null {
  const services = useServices();
  const [launchState, setLaunchState] = useState<LaunchState | null>(null);
  useEffect(() => {
    void loadLaunchState(services).then(setLaunchState);
  }, [services]);
  return launchState;
}
