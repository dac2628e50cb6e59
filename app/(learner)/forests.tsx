import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Section } from "../../components/card/Section";
import { ScrollContent } from "../../components/screen/ScrollContent";
import { StackScreen } from "../../components/screen/StackScreen";
import { ForestCard } from "../../components/themed/ForestCard";
import { ThemedForestCard } from "../../components/themed/ThemedForestCard";
import { useForestSelection } from "../../components/themed/useForestSelection";
import { Spacing } from "../../constants/Layout";
import { listItemIds } from "../../domain/beginner/course";
import { THEMED_FOREST_IDS } from "../../domain/content";
import { useTrackedUnits } from "../../hooks/useBeginnerCourse";
import { useForestCatalog } from "../../hooks/useForestCatalog";
import { usePersonalForestWordIds, usePlan } from "../../hooks/useLearnerData";

export default function ForestsScreen(): ReactElement {
  const { t } = useTranslation();
  const catalog = useForestCatalog();
  const plan = usePlan();
  const personalWordIds = usePersonalForestWordIds();
  const beginnerItemIds = listItemIds(useTrackedUnits());
  const selectForest = useForestSelection();
  const personalDetail = plan
    ? `${plan.targetLevel} · ${t("common.wordCount", { count: personalWordIds.length })}`
    : t("vip.forests.noPlan");
  const beginnerDetail =
    beginnerItemIds.length > 0
      ? t("vip.forests.itemCount", { count: beginnerItemIds.length })
      : undefined;
  return (
    <StackScreen title={t("vip.forests.title")}>
      <ScrollContent>
        <View style={styles.cards}>
          <ForestCard
            forestId="personal"
            wordIds={personalWordIds}
            detail={personalDetail}
            onPress={() => (plan ? selectForest("personal") : router.navigate("/level"))}
          />
          <ForestCard
            forestId="beginner"
            wordIds={beginnerItemIds}
            detail={beginnerDetail}
            onPress={() => selectForest("beginner")}
          />
        </View>
        <Section title={t("vip.forests.themed")}>
          <View style={styles.cards}>
            {THEMED_FOREST_IDS.map((forestId) => (
              <ThemedForestCard key={forestId} forestId={forestId} catalog={catalog} />
            ))}
          </View>
        </Section>
      </ScrollContent>
    </StackScreen>
  );
}

const styles = StyleSheet.create({ cards: { gap: Spacing.medium } });
