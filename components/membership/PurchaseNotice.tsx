import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { PurchaseFlow } from "../../hooks/usePurchase";
import { ErrorText } from "../form/ErrorText";
import { Text } from "../text/Text";

/** Explains an outcome that has left the learner without VIP. A cancellation needs no explanation. */
export function PurchaseNotice({ outcome }: Pick<PurchaseFlow, "outcome">): ReactElement | null {
  const { t } = useTranslation();
  if (outcome === undefined || outcome === "granted" || outcome === "cancelled") {
    return null;
  }
  const message = t(`vip.outcomes.${outcome}`);
  return outcome === "pending" ? (
    <Text role="status" aria-live="polite" variant="subhead" isCentered>
      {message}
    </Text>
  ) : (
    <ErrorText message={message} isCentered />
  );
}
