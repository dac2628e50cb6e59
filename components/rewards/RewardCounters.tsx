import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Radius, Spacing } from "../../constants/Layout";
import { useLearner } from "../../contexts/LearnerContext";
import { calculateFruit } from "../../domain/dailyTotals";
import { toLocalDate } from "../../domain/localDate";
import { calculateStreak } from "../../domain/streak";
import { useColors } from "../../hooks/useColors";
import { useDailyTotals } from "../../hooks/useLearnerData";
import { useNow } from "../../hooks/useNow";
import { useSnapshot } from "../../hooks/useSnapshot";
import { FlameArt } from "../art/FlameArt";
import { FruitArt } from "../art/FruitArt";
import { Text } from "../text/Text";

type CounterProps = { art: ReactNode; value: string; label: string };

function Counter({ art, value, label }: CounterProps): ReactElement {
  const colors = useColors();
  return (
    <View
      accessible
      role="group"
      aria-label={label}
      style={[styles.counter, { backgroundColor: colors.surface }]}
    >
      {art}
      <Text variant="subhead" maxFontSizeMultiplier={1.3}>
        {value}
      </Text>
    </View>
  );
}

export function RewardCounters(): ReactElement {
  const { t } = useTranslation();
  const totals = useDailyTotals();
  const claims = useSnapshot(useLearner().store.rewardClaims);
  const streak = calculateStreak([...totals.keys()], toLocalDate(useNow()));
  const fruit = calculateFruit(totals, claims.values());
  return (
    <View style={styles.counters}>
      <Counter
        art={<FlameArt size={20} />}
        value={String(streak)}
        label={t("forest.streak", { count: streak })}
      />
      <Counter
        art={<FruitArt size={20} />}
        value={String(fruit)}
        label={t("forest.fruit", { count: fruit })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  counters: { flexDirection: "row", gap: 6 },
  counter: {
    minHeight: 38,
    flexDirection: "row",
    alignItems: "center",
    gap: Spacing.tiny,
    paddingLeft: Spacing.small,
    paddingRight: Spacing.medium,
    borderRadius: Radius.pill,
  },
});
