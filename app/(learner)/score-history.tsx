import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CompanionArt } from "../../components/art/CompanionArt";
import { Card } from "../../components/card/Card";
import { Section } from "../../components/card/Section";
import { LevelChips } from "../../components/exam/LevelChips";
import { ScoreChart } from "../../components/scores/ScoreChart";
import { ScoreList } from "../../components/scores/ScoreList";
import { ScrollContent } from "../../components/screen/ScrollContent";
import { StackScreen } from "../../components/screen/StackScreen";
import { MessageState } from "../../components/status/MessageState";
import { JLPT_LEVELS, type JlptLevel } from "../../domain/content";
import { useAppearance } from "../../hooks/useAppearance";
import { useMockTests } from "../../hooks/useMockTests";

function ScoreHistory(): ReactElement {
  const { t } = useTranslation();
  const { companionId } = useAppearance();
  const mockTests = useMockTests();
  const [chosenLevel, setChosenLevel] = useState<JlptLevel>();
  const level = chosenLevel ?? mockTests.at(-1)?.level;
  if (!level) {
    return (
      <MessageState
        art={<CompanionArt companionId={companionId} width={110} />}
        title={t("exam.history.emptyTitle")}
        message={t("exam.history.emptyMessage")}
        actions={[{ label: t("exam.takeTest"), onPress: () => router.replace("/mock-test") }]}
      />
    );
  }

  const testedLevels = JLPT_LEVELS.filter((candidate) =>
    mockTests.some((mockTest) => mockTest.level === candidate)
  );
  const levelTests = mockTests.filter((mockTest) => mockTest.level === level);
  return (
    <ScrollContent>
      {testedLevels.length > 1 && (
        <LevelChips levels={testedLevels} selectedLevel={level} onSelect={setChosenLevel} />
      )}
      <Section title={t("exam.scoreLabel")} note={t("exam.scoreNote")}>
        <Card>
          <ScoreChart level={level} mockTests={levelTests} />
        </Card>
      </Section>
      <ScoreList mockTests={levelTests} />
    </ScrollContent>
  );
}

export default function ScoreHistoryScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <StackScreen title={t("exam.history.title")}>
      <ScoreHistory />
    </StackScreen>
  );
}
