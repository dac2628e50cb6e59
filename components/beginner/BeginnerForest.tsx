import { router, type Href } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Spacing } from "../../constants/Layout";
import { listItemIds } from "../../domain/beginner/course";
import { useTrackedUnits } from "../../hooks/useBeginnerCourse";
import { Touchable } from "../button/Touchable";
import { Card } from "../card/Card";
import { ForestView } from "../forest/ForestView";
import { Icon, type IconName } from "../icon/Icon";
import { Text } from "../text/Text";
import { CourseGate } from "./CourseGate";
import { CourseTodayCard } from "./CourseTodayCard";

type LinkCardProps = { icon: IconName; label: string; href: Href };

function LinkCard({ icon, label, href }: LinkCardProps): ReactElement {
  return (
    <Touchable onPress={() => router.navigate(href)} style={styles.link}>
      <Card style={styles.linkCard}>
        <Icon name={icon} color="primary" />
        <Text variant="subhead" maxFontSizeMultiplier={1.4} style={styles.link}>
          {label}
        </Text>
      </Card>
    </Touchable>
  );
}

export function BeginnerForest(): ReactElement {
  const { t } = useTranslation();
  const units = useTrackedUnits();
  return (
    <ForestView forestId="beginner" wordIds={listItemIds(units)}>
      <CourseGate Frame={Card}>
        {() => (
          <>
            <CourseTodayCard units={units} />
            <View style={styles.links}>
              <LinkCard icon="flag" label={t("beginner.allTracks")} href="/beginner" />
              <LinkCard icon="grid" label={t("beginner.chart.title")} href="/kana-chart" />
            </View>
          </>
        )}
      </CourseGate>
    </ForestView>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: "row", gap: Spacing.medium },
  link: { flex: 1 },
  linkCard: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: Spacing.small,
    paddingHorizontal: Spacing.medium,
    paddingVertical: Spacing.medium,
  },
});
