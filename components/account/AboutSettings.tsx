import Constants from "expo-constants";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useLegalLinks } from "../../hooks/useLegalLinks";
import { Section } from "../card/Section";
import { ListGroup } from "../list-group/ListGroup";
import { ListRow } from "../list-group/ListRow";
import { LinkRow } from "./LinkRow";

export function AboutSettings(): ReactElement {
  const { t } = useTranslation();
  const legalLinks = useLegalLinks();
  return (
    <Section title={t("account.about")}>
      <ListGroup>
        <ListRow label={t("account.sources.title")} onPress={() => router.navigate("/sources")} />
        {legalLinks.map(({ label, url }) => (
          <LinkRow key={url} label={label} url={url} />
        ))}
        <ListRow label={t("account.version")} value={Constants.expoConfig?.version} />
      </ListGroup>
    </Section>
  );
}
