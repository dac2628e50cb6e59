import { useEffect } from "react";

import { useLearner } from "../contexts/LearnerContext";
import { useLocale } from "../contexts/LocaleContext";
import { saveSettings } from "../storage/learner/profile";
import { SINGLETON_KEY } from "../storage/learner/schemaCodecs";
import { useSnapshot } from "./useSnapshot";

/**
 * Keeps the interface, the account and the cached words in one locale. A locale that the learner
 * has just picked replaces the account's; otherwise the account's replaces the device's.
 */
export function useAccountLocale(): void {
  const { store, content } = useLearner();
  const { locale, isUnsaved, setSelection } = useLocale();
  const accountLocale = useSnapshot(store.settings).get(SINGLETON_KEY)?.uiLocale;

  useEffect(() => {
    if (accountLocale === undefined || (accountLocale === locale && !isUnsaved)) {
      return;
    }
    if (isUnsaved && accountLocale !== locale) {
      saveSettings(store, { uiLocale: locale }, locale);
    } else {
      setSelection({ locale: accountLocale, isUnsaved: false });
    }
  }, [store, accountLocale, locale, isUnsaved, setSelection]);

  useEffect(() => {
    void content.setLocale(locale);
  }, [content, locale]);
}
