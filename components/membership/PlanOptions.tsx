import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Radius, Spacing } from "../../constants/Layout";
import { calculateYearlySavingPercent } from "../../domain/planSaving";
import { useColors } from "../../hooks/useColors";
import type { BillingPlan } from "../../services/billing";
import { Touchable } from "../button/Touchable";
import { Icon } from "../icon/Icon";
import { Text } from "../text/Text";

type PlanOptionsProps = {
  plans: BillingPlan[];
  selectedId: string | undefined;
  onSelect: (planId: string) => void;
};

export function PlanOptions({ plans, selectedId, onSelect }: PlanOptionsProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const savingPercent = calculateYearlySavingPercent(plans);
  const selectedStyle = { backgroundColor: colors.primaryContainer, borderColor: colors.primary };
  const unselectedStyle = { backgroundColor: colors.surface, borderColor: colors.surface };
  return (
    <View role="radiogroup" aria-label={t("vip.plans.label")} style={styles.options}>
      {plans.map(({ id, period, displayPrice }) => (
        <Touchable
          key={id}
          role="radio"
          aria-checked={id === selectedId}
          onPress={() => onSelect(id)}
          style={[styles.option, id === selectedId ? selectedStyle : unselectedStyle]}
        >
          <View style={styles.row}>
            <Text variant="subhead">{t(`vip.plans.${period}.name`)}</Text>
            {id === selectedId && <Icon name="check" size={20} color="primary" />}
          </View>
          <Text variant="screenTitle">{displayPrice}</Text>
          <View style={styles.row}>
            <Text variant="footnote" color="foregroundMuted">
              {t(`vip.plans.${period}.period`)}
            </Text>
            {period === "yearly" && savingPercent > 0 && (
              <View style={[styles.saving, { backgroundColor: colors.accent }]}>
                <Text variant="footnote" color="onPrimary">
                  {t("vip.plans.saving", { percent: savingPercent })}
                </Text>
              </View>
            )}
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: "row", flexWrap: "wrap", gap: Spacing.medium },
  option: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: "45%",
    paddingHorizontal: Spacing.large,
    paddingVertical: Spacing.medium,
    borderRadius: Radius.card,
    borderWidth: 2,
  },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: Spacing.tiny,
  },
  saving: { paddingHorizontal: Spacing.small, borderRadius: Radius.pill },
});
