import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListGroup } from "../components/list-group/ListGroup";
import { ListRow } from "../components/list-group/ListRow";
import { ScrollContent } from "../components/screen/ScrollContent";
import { StackScreen } from "../components/screen/StackScreen";
import { useLocale } from "../contexts/LocaleContext";
import { useSession } from "../contexts/SessionContext";
import { LOCALES, type Locale } from "../domain/locale";
import { closeScreenWithFallback } from "../hooks/navigation";
import { LOCALE_NAMES } from "../locales";

export default function LanguageScreen(): ReactElement {
  const { t } = useTranslation();
  const { locale: currentLocale, setSelection } = useLocale();
  const { session } = useSession();
  const closePicker = (): void => closeScreenWithFallback(session ? "/" : "/welcome");

  function pickLocale(locale: Locale): void {
    setSelection({ locale, isUnsaved: true });
    closePicker();
  }

  return (
    <StackScreen title={t("settings.language")} onBack={closePicker}>
      <ScrollContent>
        <ListGroup>
          {LOCALES.map((locale) => (
            <ListRow
              key={locale}
              label={LOCALE_NAMES[locale]}
              isChecked={locale === currentLocale}
              onPress={() => pickLocale(locale)}
            />
          ))}
        </ListGroup>
      </ScrollContent>
    </StackScreen>
  );
}
