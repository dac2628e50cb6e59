import { Redirect } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { LevelChips } from "../../../components/exam/LevelChips";
import { TestIntroduction } from "../../../components/exam/TestIntroduction";
import { StackScreen } from "../../../components/screen/StackScreen";
import { ContentGate } from "../../../components/status/ContentGate";
import { Spacing } from "../../../constants/Layout";
import { useLearner } from "../../../contexts/LearnerContext";
import { JLPT_LEVELS } from "../../../domain/content";
import { usePlan } from "../../../hooks/useLearnerData";
import { useSnapshot } from "../../../hooks/useSnapshot";
import { listTestPackIds } from "../../../storage/content/testMaterial";

export default function MockTestScreen(): ReactElement {
  const { t } = useTranslation();
  const attempt = useSnapshot(useLearner().store.attempt);
  const plan = usePlan();
  const [level, setLevel] = useState(plan?.targetLevel ?? JLPT_LEVELS[0]);
  if (attempt?.status === "running") {
    return <Redirect href="/mock-test/run" />;
  }
  return (
    <StackScreen title={t("exam.title")}>
      <View style={styles.levels}>
        <LevelChips levels={JLPT_LEVELS} selectedLevel={level} onSelect={setLevel} />
      </View>
      <ContentGate packIds={listTestPackIds(level)}>
        <TestIntroduction key={level} level={level} />
      </ContentGate>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  levels: { paddingHorizontal: Spacing.screen, paddingBottom: Spacing.medium },
});
