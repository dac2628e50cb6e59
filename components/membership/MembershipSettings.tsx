import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Section } from "../card/Section";
import { ListGroup } from "../list-group/ListGroup";
import { ListRow } from "../list-group/ListRow";
import { useMembershipStatus } from "./useMembershipStatus";

export function MembershipSettings(): ReactElement {
  const { t } = useTranslation();
  const status = useMembershipStatus();
  return (
    <Section title={t("vip.title")}>
      <ListGroup>
        <ListRow
          label={t("vip.name")}
          detail={status}
          onPress={() => router.navigate("/membership")}
        />
        <ListRow label={t("vip.downloads")} onPress={() => router.navigate("/forests")} />
      </ListGroup>
    </Section>
  );
}
