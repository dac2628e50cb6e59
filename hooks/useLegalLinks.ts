import { useTranslation } from "react-i18next";

import { useLocale } from "../contexts/LocaleContext";
import { useServices } from "../contexts/ServicesContext";

const LEGAL_PAGES = ["terms", "privacy"] as const;

type LegalLink = { label: string; url: string };

/** Returns the links to the server's legal pages in the interface locale. */
export function useLegalLinks(): LegalLink[] {
  const { t } = useTranslation();
  const { locale } = useLocale();
  const { apiBaseUrl } = useServices();
  return LEGAL_PAGES.map((page) => ({
    label: t(`onboarding.${page}`),
    url: `${apiBaseUrl}/${page}?locale=${locale}`,
  }));
}
