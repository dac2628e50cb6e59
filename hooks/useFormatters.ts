import { useTranslation } from "react-i18next";

import { useLocale } from "../contexts/LocaleContext";
import { roundDuration } from "../domain/time/duration";
import { parseLocalDate, type LocalDate } from "../domain/time/localDate";

const FULL_DATE: Intl.DateTimeFormatOptions = { year: "numeric", month: "short", day: "numeric" };
export const MONTH_AND_DAY: Intl.DateTimeFormatOptions = { month: "short", day: "numeric" };

type Formatters = {
  formatDate: (date: LocalDate, options?: Intl.DateTimeFormatOptions) => string;
  formatDuration: (durationMs: number) => string;
  formatNumber: (value: number) => string;
};

/** Formats values for display in the interface locale. The results are never stored. */
export function useFormatters(): Formatters {
  const { locale } = useLocale();
  const { t } = useTranslation();
  return {
    formatDate: (date, options) =>
      parseLocalDate(date).toLocaleDateString(locale, options ?? FULL_DATE),
    formatDuration: (durationMs) => {
      const { unit, count } = roundDuration(durationMs);
      return t(`common.duration.${unit}`, { count });
    },
    formatNumber: (value) => value.toLocaleString(locale),
  };
}
