import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from "react-native-reanimated";

import { Spacing } from "../../constants/Layout";
import { useLearner } from "../../contexts/LearnerContext";
import { useServices } from "../../contexts/ServicesContext";
import type { CompanionId } from "../../domain/collectibles";
import type { ChestState } from "../../domain/rewards";
import { closeScreen } from "../../hooks/navigation";
import { useSettings } from "../../hooks/useSettings";
import { claimChest } from "../../storage/learner/rewards";
import { ChestArt } from "../art/ChestArt";
import { Button } from "../button/Button";
import { ButtonRow } from "../button/ButtonRow";
import { DoubleTapGuard } from "../screen/DoubleTapGuard";
import { ScreenFooter } from "../screen/ScreenFooter";
import { ScrollContent } from "../screen/ScrollContent";
import { ChestCaption } from "./ChestCaption";
import { ChestScene, PRIZE_SHOWN } from "./ChestScene";
import { ShardProgress } from "./ShardProgress";
import { Wobble } from "./Wobble";

const OPENING_DURATION_MS = 1800;
const MAX_CHEST_SIZE = 180;

function ChestActions({ chest }: { chest: ChestState }): ReactElement {
  const { t } = useTranslation();
  const { store, scheduler } = useLearner();
  const { random } = useServices();
  const { settings, updateSettings } = useSettings();

  function openChest(): void {
    claimChest(store, random);
    void notificationAsync(NotificationFeedbackType.Success);
    void scheduler.syncNow();
  }

  function chooseCompanion(companionId: CompanionId): void {
    updateSettings({ companionId });
    closeScreen();
  }

  if (chest.status === "locked") {
    return <Button label={t("common.backToForest")} onPress={closeScreen} />;
  }
  if (chest.status === "ready") {
    return <Button label={t("rewards.chest.open")} onPress={openChest} />;
  }
  const { prize } = chest;
  const canChoose = prize.kind === "companion" && prize.companionId !== settings.companionId;
  return (
    <ButtonRow>
      <Button
        variant={canChoose ? "surface" : "primary"}
        label={t("common.done")}
        onPress={closeScreen}
      />
      {canChoose && (
        <Button
          label={t("rewards.chest.chooseCompanion")}
          onPress={() => chooseCompanion(prize.companionId)}
        />
      )}
    </ButtonRow>
  );
}

/** The opening animates the change to a stored claim, so leaving during it loses nothing. */
export function ChestView({ chest }: { chest: ChestState }): ReactElement {
  const size = Math.min(MAX_CHEST_SIZE, useWindowDimensions().height / 5);
  const isOpened = chest.status === "opened";
  const progress = useDerivedValue<number>(() =>
    isOpened ? withTiming(1, { duration: OPENING_DURATION_MS, easing: Easing.linear }) : 0
  );
  const revealStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [PRIZE_SHOWN, 1], [0, 1], "clamp"),
    pointerEvents: progress.get() < PRIZE_SHOWN ? "none" : "auto",
  }));
  const closedChest = <ChestArt size={size} />;

  return (
    <DoubleTapGuard stateKey={chest.status}>
      <ScrollContent contentContainerStyle={styles.content}>
        <View style={[styles.scene, { height: 2 * size }]}>
          {chest.status === "locked" && closedChest}
          {chest.status === "ready" && <Wobble>{closedChest}</Wobble>}
          {isOpened && <ChestScene size={size} prize={chest.prize} progress={progress} />}
        </View>
        <Animated.View key={chest.status} style={[styles.details, isOpened && revealStyle]}>
          <ChestCaption chest={chest} />
          <ShardProgress />
        </Animated.View>
      </ScrollContent>
      <ScreenFooter>
        <Animated.View key={chest.status} style={isOpened && revealStyle}>
          <ChestActions chest={chest} />
        </Animated.View>
      </ScreenFooter>
    </DoubleTapGuard>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: "center", gap: 0 },
  scene: { alignItems: "center", justifyContent: "center" },
  details: { gap: Spacing.section },
});
