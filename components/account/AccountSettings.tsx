import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useLearner } from "../../contexts/LearnerContext";
import { useSession } from "../../contexts/SessionContext";
import { Section } from "../card/Section";
import { ListGroup } from "../list-group/ListGroup";
import { ListRow } from "../list-group/ListRow";

export function AccountSettings(): ReactElement {
  const { t } = useTranslation();
  const { api, user } = useLearner();
  const { endSession } = useSession();

  async function signOut(): Promise<void> {
    await Promise.allSettled([api.DELETE("/auth/session")]);
    endSession("signOut");
  }

  return (
    <Section title={t("account.title")}>
      <ListGroup>
        <ListRow
          label={t("account.signOut")}
          detail={user.email ?? undefined}
          onPress={() => void signOut()}
        />
      </ListGroup>
    </Section>
  );
}
