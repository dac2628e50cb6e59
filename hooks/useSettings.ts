import { useLearner } from "../contexts/LearnerContext";
import { useLocale } from "../contexts/LocaleContext";
import { createDefaultSettings, type Settings } from "../domain/learner";
import { saveSettings } from "../storage/learner/profile";
import { SINGLETON_KEY } from "../storage/learner/schemaCodecs";
import { useSnapshot } from "./useSnapshot";

type SettingsState = { settings: Settings; updateSettings: (changes: Partial<Settings>) => void };

export function useSettings(): SettingsState {
  const { store } = useLearner();
  const { locale } = useLocale();
  const settings = useSnapshot(store.settings).get(SINGLETON_KEY) ?? createDefaultSettings(locale);
  return { settings, updateSettings: (changes) => saveSettings(store, changes, locale) };
}
