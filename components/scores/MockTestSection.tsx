import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useLearner } from "../../contexts/LearnerContext";
import { usePlan } from "../../hooks/useLearnerData";
import { useMockTests } from "../../hooks/useMockTests";
import { useSnapshot } from "../../hooks/useSnapshot";
import { Button } from "../button/Button";
import { ButtonRow } from "../button/ButtonRow";
import { Card } from "../card/Card";
import { Section } from "../card/Section";
import { Text } from "../text/Text";
import { ScoreChart } from "./ScoreChart";

/** Charts the target level's scores or, while it has none, those of the last level tested. */
export function MockTestSection(): ReactElement {
  const { t } = useTranslation();
  const isRunning = useSnapshot(useLearner().store.attempt)?.status === "running";
  const mockTests = useMockTests();
  const targetLevel = usePlan()?.targetLevel;
  const level = mockTests.some((mockTest) => mockTest.level === targetLevel)
    ? targetLevel
    : mockTests.at(-1)?.level;
  return (
    <Section title={t("exam.sectionTitle")}>
      <Card>
        {level ? (
          <ScoreChart
            level={level}
            mockTests={mockTests.filter((mockTest) => mockTest.level === level)}
          />
        ) : (
          <Text variant="subhead" color="foregroundMuted">
            {t("exam.history.emptyMessage")}
          </Text>
        )}
        <ButtonRow>
          {level && (
            <Button
              variant="secondary"
              label={t("exam.history.open")}
              onPress={() => router.navigate("/score-history")}
            />
          )}
          <Button
            label={t(isRunning ? "exam.resumeTest" : "exam.takeTest")}
            onPress={() => router.navigate("/mock-test")}
          />
        </ButtonRow>
      </Card>
    </Section>
  );
}
