import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { interpolate, useAnimatedStyle } from "react-native-reanimated";

import { CONTROL_HEIGHT, Radius, Spacing } from "../../constants/Layout";
import { useLearner } from "../../contexts/LearnerContext";
import { useServices } from "../../contexts/ServicesContext";
import { CHECK_IN_FRUIT } from "../../domain/rewards";
import { useIncreaseProgress } from "../../hooks/useAnimationProgress";
import { useColors } from "../../hooks/useColors";
import { useHasCheckedIn } from "../../hooks/useRewards";
import { claimCheckIn } from "../../storage/learner/rewards";
import { FruitArt } from "../art/FruitArt";
import { Button } from "../button/Button";
import { Icon } from "../icon/Icon";
import { Text } from "../text/Text";

const BOUNCE_DURATION_MS = 700;

export function CheckInButton(): ReactElement {
  const { t } = useTranslation();
  const { screenReader } = useServices();
  const colors = useColors();
  const { store } = useLearner();
  const hasCheckedIn = useHasCheckedIn();
  const progress = useIncreaseProgress(Number(hasCheckedIn), BOUNCE_DURATION_MS);
  const bounceStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: -24 * Math.sin(Math.PI * progress.get()) },
      { scale: interpolate(progress.get(), [0, 0.5, 1], [1, 1.7, 1]) },
    ],
  }));
  const confirmation = t("rewards.checkedIn", { fruit: CHECK_IN_FRUIT });

  function handleCheckIn(): void {
    claimCheckIn(store);
    void notificationAsync(NotificationFeedbackType.Success);
    screenReader.announceMessage(confirmation);
  }

  if (!hasCheckedIn) {
    return (
      <Button
        variant="secondary"
        label={t("rewards.checkIn")}
        onPress={handleCheckIn}
        style={styles.button}
      />
    );
  }
  return (
    <View
      accessible
      role="group"
      aria-label={confirmation}
      style={[styles.button, styles.confirmation, { backgroundColor: colors.primaryContainer }]}
    >
      <Icon name="check" size={18} color="primary" />
      <Text
        variant="headline"
        color="primary"
        maxFontSizeMultiplier={1.5}
      >{`+${CHECK_IN_FRUIT}`}</Text>
      <Animated.View style={bounceStyle}>
        <FruitArt size={20} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: Spacing.small },
  confirmation: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: Spacing.tiny,
    borderRadius: Radius.pill,
  },
});
