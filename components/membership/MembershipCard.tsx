import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Radius, Spacing } from "../../constants/Layout";
import { useColors } from "../../hooks/useColors";
import { useIsVip } from "../../hooks/useLearnerData";
import { CompanionArt } from "../art/CompanionArt";
import { Icon, type IconName } from "../icon/Icon";
import { FocusedHeading } from "../text/FocusedHeading";
import { Text } from "../text/Text";
import { BannerCard, ForestBanner } from "../themed/ForestBanner";
import { useMembershipStatus } from "./useMembershipStatus";

const BENEFITS = [
  { name: "forests", icon: "grid" },
  { name: "offline", icon: "download" },
  { name: "progress", icon: "check" },
] as const satisfies { name: string; icon: IconName }[];

/** The learner's status and the benefits of VIP. */
export function MembershipCard(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const isVip = useIsVip();
  const status = useMembershipStatus();
  return (
    <BannerCard>
      <ForestBanner
        forestId="kanji"
        figure={<CompanionArt companionId="fox" mood="happy" width={60} />}
      />
      <View style={styles.content}>
        <View>
          <FocusedHeading variant="screenTitle">
            {t(isVip ? "vip.welcome" : "vip.name")}
          </FocusedHeading>
          <Text variant="subhead" color={isVip ? "primary" : "foregroundMuted"}>
            {status}
          </Text>
        </View>
        {BENEFITS.map(({ name, icon }) => (
          <View key={name} style={styles.benefit}>
            <View style={[styles.benefitIcon, { backgroundColor: colors.primaryContainer }]}>
              <Icon name={icon} size={20} color="primary" />
            </View>
            <View style={styles.benefitText}>
              <Text variant="headline">{t(`vip.benefits.${name}.title`)}</Text>
              <Text variant="footnote" color="foregroundMuted">
                {t(`vip.benefits.${name}.detail`)}
              </Text>
            </View>
          </View>
        ))}
      </View>
    </BannerCard>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: Spacing.medium,
    paddingHorizontal: Spacing.screen,
    paddingVertical: Spacing.large,
  },
  benefit: { flexDirection: "row", alignItems: "flex-start", gap: Spacing.medium },
  benefitIcon: { marginTop: Spacing.tiny, padding: Spacing.small, borderRadius: Radius.field },
  benefitText: { flex: 1 },
});
