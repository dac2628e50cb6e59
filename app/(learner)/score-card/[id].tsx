import { Redirect, useLocalSearchParams } from "expo-router";
import { useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { ScoreCard } from "../../../components/scores/ScoreCard";
import { ScoreCardActions } from "../../../components/scores/ScoreCardActions";
import { ScrollContent } from "../../../components/screen/ScrollContent";
import { StackScreen } from "../../../components/screen/StackScreen";
import { Radius, Spacing } from "../../../constants/Layout";
import { hasReachedGoal } from "../../../domain/exam/scoring";
import { usePlan } from "../../../hooks/useLearnerData";
import { useMockTests } from "../../../hooks/useMockTests";

const MAX_CARD_WIDTH = 420;

export default function ScoreCardScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const mockTest = useMockTests().find((candidate) => candidate.id === id);
  const plan = usePlan();
  const cardRef = useRef<View>(null);
  const width = Math.min(MAX_CARD_WIDTH, useWindowDimensions().width - 2 * Spacing.screen);
  if (!mockTest || !hasReachedGoal(mockTest, plan)) {
    return <Redirect href="/score-history" />;
  }
  return (
    <StackScreen title={t("exam.card.title")}>
      <ScrollContent contentContainerStyle={styles.content}>
        {/* Only the preview is rounded, so the image has no transparent corners. */}
        <View style={styles.preview}>
          <ScoreCard ref={cardRef} mockTest={mockTest} width={width} />
        </View>
      </ScrollContent>
      <ScoreCardActions cardRef={cardRef} />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: "center", justifyContent: "center" },
  preview: { borderRadius: Radius.wordCard, overflow: "hidden" },
});
