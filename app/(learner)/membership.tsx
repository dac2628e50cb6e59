import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ActiveMembership } from "../../components/membership/ActiveMembership";
import { MembershipOffer } from "../../components/membership/MembershipOffer";
import { StackScreen } from "../../components/screen/StackScreen";
import { useIsVip } from "../../hooks/useLearnerData";

export default function MembershipScreen(): ReactElement {
  const { t } = useTranslation();
  const isVip = useIsVip();
  return (
    <StackScreen title={t("vip.title")}>
      {isVip ? <ActiveMembership /> : <MembershipOffer />}
    </StackScreen>
  );
}
