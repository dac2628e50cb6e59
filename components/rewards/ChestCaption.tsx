import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Spacing } from "../../constants/Layout";
import {
  ANSWERS_PER_CHEST,
  MAX_CHEST_FRUIT,
  MIN_CHEST_FRUIT,
  type ChestState,
} from "../../domain/rewards";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { ProgressBar } from "../progress/ProgressBar";
import { Text } from "../text/Text";

function getChestTitle(chest: ChestState, t: TFunction): string {
  if (chest.status === "locked") {
    return t("rewards.chest.remaining", { count: ANSWERS_PER_CHEST - chest.answerCount });
  }
  if (chest.status === "ready") {
    return t("rewards.chest.ready");
  }
  switch (chest.prize.kind) {
    case "fruit":
      return t("rewards.chest.fruit", { fruit: chest.prize.fruit });
    case "shard":
      return t("rewards.chest.shard");
    case "companion":
      return t("rewards.chest.companion", {
        name: t(`rewards.companionNames.${chest.prize.companionId}`),
      });
  }
}

export function ChestCaption({ chest }: { chest: ChestState }): ReactElement {
  const { t } = useTranslation();
  const title = getChestTitle(chest, t);
  useAnnouncement(title);
  return (
    <View style={styles.caption}>
      <Text role="heading" variant="largeTitle" isCentered>
        {title}
      </Text>
      <Text variant="subhead" color="foregroundMuted" isCentered>
        {chest.status === "opened"
          ? t("rewards.chest.tomorrow", { total: ANSWERS_PER_CHEST })
          : t("rewards.chest.contents", {
              total: ANSWERS_PER_CHEST,
              minimum: MIN_CHEST_FRUIT,
              maximum: MAX_CHEST_FRUIT,
            })}
      </Text>
      {chest.status === "locked" && (
        <View style={styles.bar}>
          <ProgressBar
            ratio={chest.answerCount / ANSWERS_PER_CHEST}
            label={t("rewards.chest.title")}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { gap: Spacing.tiny },
  bar: { marginTop: Spacing.medium, marginHorizontal: Spacing.screen },
});
