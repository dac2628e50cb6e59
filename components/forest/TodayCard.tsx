import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Spacing } from "../../constants/Layout";
import { estimateMinutes } from "../../domain/workload";
import { Button, type ButtonProps } from "../button/Button";
import { ButtonRow } from "../button/ButtonRow";
import { Card } from "../card/Card";
import { ProgressRing } from "../progress/ProgressRing";
import { CheckInButton } from "../rewards/CheckInButton";
import { SpeciesNotice } from "../rewards/SpeciesNotice";
import { Text } from "../text/Text";

type TodayCardProps = {
  newCount: number;
  reviewCount: number;
  completedCount: number;
  /** Follows the time estimate. */
  detail?: string;
  action?: ButtonProps;
  /** Notes between the counts and the buttons. */
  children?: ReactNode;
};

export function TodayCard({
  newCount,
  reviewCount,
  completedCount,
  detail,
  action,
  children,
}: TodayCardProps): ReactElement {
  const { t } = useTranslation();
  const remainingCount = newCount + reviewCount;
  const details = [
    remainingCount > 0 &&
      t("forest.today.minutes", { count: estimateMinutes({ newCount, reviewCount }) }),
    detail,
  ];
  return (
    <>
      <Card>
        <View style={styles.summary}>
          <View style={styles.texts}>
            <Text role="heading" variant="title">
              {remainingCount > 0
                ? t("forest.today.counts", { newCount, dueCount: reviewCount })
                : t("forest.today.done")}
            </Text>
            <Text variant="footnote" color="foregroundMuted">
              {details.filter(Boolean).join(" · ")}
            </Text>
          </View>
          <ProgressRing
            ratio={remainingCount > 0 ? completedCount / (completedCount + remainingCount) : 1}
            size={56}
            label={t("forest.today.progress")}
          />
        </View>
        {children}
        <ButtonRow>
          <CheckInButton />
          {action && <Button {...action} />}
        </ButtonRow>
      </Card>
      <SpeciesNotice />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", alignItems: "center", gap: Spacing.medium },
  texts: { flex: 1 },
});
