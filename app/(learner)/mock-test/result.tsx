import { Redirect, router } from "expo-router";
import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AnswerReview } from "../../../components/exam/AnswerReview";
import { MissedWordActions } from "../../../components/exam/MissedWordActions";
import { ScoreSummary } from "../../../components/exam/ScoreSummary";
import { TypeBreakdown } from "../../../components/exam/TypeBreakdown";
import { ListGroup } from "../../../components/list-group/ListGroup";
import { ListRow } from "../../../components/list-group/ListRow";
import { DoubleTapGuard } from "../../../components/screen/DoubleTapGuard";
import { ScrollContent } from "../../../components/screen/ScrollContent";
import { StackScreen } from "../../../components/screen/StackScreen";
import { useLearner } from "../../../contexts/LearnerContext";
import { listMissedWordIds } from "../../../domain/exam/scoring";
import { useSnapshot } from "../../../hooks/useSnapshot";

export default function TestResultScreen(): ReactElement {
  const { t } = useTranslation();
  const { store, scheduler } = useLearner();
  const attempt = useSnapshot(store.attempt);
  const mockTests = useSnapshot(store.mockTests);
  useEffect(() => void scheduler.syncNow(), [scheduler]);

  const mockTest = attempt && mockTests.get(attempt.id);
  if (!mockTest) {
    return <Redirect href="/mock-test" />;
  }
  return (
    <StackScreen title={t("exam.levelTitle", { level: attempt.level })}>
      <DoubleTapGuard stateKey={attempt.id}>
        <ScrollContent>
          <ScoreSummary attempt={attempt} mockTest={mockTest} />
          <ListGroup>
            <ListRow
              label={t("exam.history.title")}
              onPress={() => router.navigate("/score-history")}
            />
          </ListGroup>
          <TypeBreakdown items={attempt.items} />
          <AnswerReview items={attempt.items} />
        </ScrollContent>
        <MissedWordActions wordIds={listMissedWordIds(attempt.items)} />
      </DoubleTapGuard>
    </StackScreen>
  );
}
