import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useLearner } from "../../contexts/LearnerContext";
import { useAccountDeletion, useDataExport, useSignOut } from "../../hooks/useAccountActions";
import { Section } from "../card/Section";
import { ListGroup } from "../list-group/ListGroup";
import { ListRow } from "../list-group/ListRow";
import { ActionRow } from "./ActionRow";

export function AccountSettings(): ReactElement {
  const { t } = useTranslation();
  const { user } = useLearner();
  const dataExport = useDataExport();
  const signOut = useSignOut();
  const deletion = useAccountDeletion();
  return (
    <Section title={t("account.title")}>
      <ListGroup>
        <ListRow
          label={user.displayName ?? t("account.signedIn")}
          detail={user.email ?? t("account.noEmail")}
        />
        <ActionRow label={t("account.export")} icon="share" action={dataExport} />
        <ActionRow label={t("account.signOut")} action={signOut} />
        <ActionRow label={t("account.deletion.action")} color="error" action={deletion} />
      </ListGroup>
    </Section>
  );
}
