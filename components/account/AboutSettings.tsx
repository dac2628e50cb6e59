import Constants from "expo-constants";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "../../contexts/ServicesContext";
import { Section } from "../card/Section";
import { ListGroup } from "../list-group/ListGroup";
import { ListRow } from "../list-group/ListRow";
import { LEGAL_PAGES } from "../onboarding/LegalLinks";
import { LinkRow } from "./LinkRow";

export function AboutSettings(): ReactElement {
  const { t } = useTranslation();
  const { apiBaseUrl } = useServices();
  return (
    <Section title={t("account.about")}>
      <ListGroup>
        <ListRow label={t("account.sources.title")} onPress={() => router.navigate("/sources")} />
        {LEGAL_PAGES.map((page) => (
          <LinkRow key={page} label={t(`onboarding.${page}`)} url={`${apiBaseUrl}/${page}`} />
        ))}
        <ListRow label={t("account.version")} value={Constants.expoConfig?.version} />
      </ListGroup>
    </Section>
  );
}
