import { useTranslation } from "react-i18next";

import { useLearner } from "../../contexts/LearnerContext";
import { toLocalDate } from "../../domain/time/localDate";
import { useFormatters } from "../../hooks/useFormatters";
import { useIsVip } from "../../hooks/useLearnerData";
import { useSnapshot } from "../../hooks/useSnapshot";

/** Returns the learner's membership as text: free, active until a date, or ended on a date. */
export function useMembershipStatus(): string {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { vipExpiresAt } = useSnapshot(useLearner().store.serverState);
  const isVip = useIsVip();
  if (vipExpiresAt === null) {
    return t("vip.status.free");
  }
  const date = formatDate(toLocalDate(vipExpiresAt));
  return t(isVip ? "vip.status.active" : "vip.status.expired", { date });
}
