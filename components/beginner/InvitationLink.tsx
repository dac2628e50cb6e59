import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAppearance } from "../../hooks/useAppearance";
import { usePlan } from "../../hooks/useLearnerData";
import { TreeArt } from "../art/TreeArt";
import { ListGroup } from "../list-group/ListGroup";
import { ListRow } from "../list-group/ListRow";

/** Leads a learner who has no plan yet to the N5 invitation. */
export function InvitationLink(): ReactElement | null {
  const { t } = useTranslation();
  const { treeSpecies } = useAppearance();
  const plan = usePlan();
  if (plan) {
    return null;
  }
  return (
    <ListGroup>
      <ListRow
        leading={<TreeArt size="grown" species={treeSpecies} width={48} />}
        label={t("beginner.invitation.open")}
        detail={t("beginner.invitation.detail")}
        onPress={() => router.navigate("/beginner/invitation")}
      />
    </ListGroup>
  );
}
