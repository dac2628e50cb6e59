import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Spacing } from "../../constants/Layout";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useColors } from "../../hooks/useColors";
import type { PurchaseFlow } from "../../hooks/usePurchase";
import { Card } from "../card/Card";
import { ErrorText } from "../form/ErrorText";
import { Text } from "../text/Text";

/** Explains an outcome that has left the learner without VIP. A cancellation needs no explanation. */
export function PurchaseNotice({ outcome }: Pick<PurchaseFlow, "outcome">): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColors();
  useAnnouncement(outcome === "pending" ? t("vip.outcomes.pending") : undefined);
  if (outcome === undefined || outcome === "granted" || outcome === "cancelled") {
    return null;
  }
  const message = t(`vip.outcomes.${outcome}`);
  return outcome === "pending" ? (
    <Card style={[styles.notice, { backgroundColor: colors.tile }]}>
      <Text role="status" variant="subhead" isCentered>
        {message}
      </Text>
    </Card>
  ) : (
    <Card style={[styles.notice, { backgroundColor: colors.errorContainer }]}>
      <ErrorText message={message} isCentered />
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: Spacing.medium, paddingVertical: Spacing.small },
});
