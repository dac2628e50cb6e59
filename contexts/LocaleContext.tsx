import { createContext, useEffect, useState, type ReactElement, type ReactNode } from "react";
import { I18nextProvider } from "react-i18next";

import type { Locale } from "../domain/locale";
import { createI18n } from "../locales";
import { saveLocale } from "../storage/deviceState";
import { useServices } from "./ServicesContext";
import { useRequiredContext } from "./useRequiredContext";

type LocaleSelection = {
  locale: Locale;
  /** The learner picked `locale`, and their account does not have that choice yet. */
  isUnsaved: boolean;
};

type LocaleContextValue = LocaleSelection & { setSelection: (selection: LocaleSelection) => void };
type LocaleProviderProps = { initialLocale: Locale; children: ReactNode };

const LocaleContext = createContext<LocaleContextValue | null>(null);

export function LocaleProvider({ initialLocale, children }: LocaleProviderProps): ReactElement {
  const { keyValueStorage, errorReporter } = useServices();
  const [selection, setSelection] = useState({ locale: initialLocale, isUnsaved: false });
  const [i18n] = useState(() => createI18n(initialLocale));

  useEffect(() => {
    if (i18n.language !== selection.locale) {
      void i18n.changeLanguage(selection.locale);
      saveLocale(keyValueStorage, selection.locale).catch(errorReporter.reportError);
    }
  }, [i18n, selection.locale, keyValueStorage, errorReporter]);

  return (
    <LocaleContext value={{ ...selection, setSelection }}>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </LocaleContext>
  );
}

export function useLocale(): LocaleContextValue {
  return useRequiredContext(LocaleContext, "LocaleProvider");
}
