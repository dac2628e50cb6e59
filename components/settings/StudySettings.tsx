import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useLearner } from "../../contexts/LearnerContext";
import { useLocale } from "../../contexts/LocaleContext";
import { useContentIndex } from "../../hooks/useContentQuery";
import { useSettings } from "../../hooks/useSettings";
import { useSnapshot } from "../../hooks/useSnapshot";
import { LOCALE_NAMES } from "../../locales";
import { hasFreePackInOtherLocale } from "../../storage/content/contentIndex";
import { Section } from "../card/Section";
import { ListGroup } from "../list-group/ListGroup";
import { ListRow } from "../list-group/ListRow";
import { SwitchRow } from "../list-group/SwitchRow";

export function StudySettings(): ReactElement {
  const { t } = useTranslation();
  const { locale } = useLocale();
  const { settings, updateSettings } = useSettings();
  const isOffline = useSnapshot(useLearner().isOffline);
  const contentIndex = useContentIndex().data;
  const areMeaningsPending =
    isOffline && contentIndex && hasFreePackInOtherLocale(contentIndex, locale);
  return (
    <Section
      title={t("settings.study")}
      note={areMeaningsPending ? t("settings.meaningsPending") : undefined}
    >
      <ListGroup>
        <ListRow
          label={t("settings.language")}
          value={LOCALE_NAMES[locale]}
          onPress={() => router.navigate("/language")}
        />
        <SwitchRow
          label={t("settings.autoplay")}
          isOn={settings.autoplayOn}
          onChange={(autoplayOn) => updateSettings({ autoplayOn })}
        />
        <SwitchRow
          label={t("settings.typedReadings")}
          detail={t("settings.typedReadingsDetail")}
          isOn={settings.typedReadingsOn}
          onChange={(typedReadingsOn) => updateSettings({ typedReadingsOn })}
        />
      </ListGroup>
    </Section>
  );
}
