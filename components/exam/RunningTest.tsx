import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useLearner } from "../../contexts/LearnerContext";
import { useServices } from "../../contexts/ServicesContext";
import type { Attempt } from "../../domain/exam/attempt";
import { useBackHandler } from "../../hooks/useBackHandler";
import { useAttemptTimerUpdates } from "../../hooks/useMockTests";
import { cancelAttempt } from "../../storage/learner/mockTests";
import { DoubleTapGuard } from "../screen/DoubleTapGuard";
import { ExerciseScreen } from "../screen/ExerciseScreen";
import { Countdown } from "./Countdown";
import { TestNavigation } from "./TestNavigation";
import { TestOverview } from "./TestOverview";
import { TestQuestion } from "./TestQuestion";

export function RunningTest({ attempt }: { attempt: Attempt }): ReactElement {
  const { t } = useTranslation();
  const { store } = useLearner();
  const { dialogs } = useServices();
  const [showsOverview, setShowsOverview] = useState(false);
  const { level, items, currentIndex } = attempt;
  const item = showsOverview ? undefined : items[currentIndex];

  async function confirmQuit(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: t("exam.quit.title"),
      message: t("exam.quit.message"),
      confirmLabel: t("exam.quit.confirm"),
      cancelLabel: t("exam.run.keepGoing"),
      isDestructive: true,
    });
    if (isConfirmed) {
      cancelAttempt(store);
    }
  }

  useAttemptTimerUpdates();
  useBackHandler(() => (showsOverview ? setShowsOverview(false) : void confirmQuit()));

  return (
    <ExerciseScreen
      completedCount={currentIndex}
      totalCount={items.length}
      accessory={<Countdown />}
      onClose={() => void confirmQuit()}
    >
      <DoubleTapGuard stateKey={showsOverview ? "overview" : String(currentIndex)}>
        {item ? (
          <>
            <TestQuestion key={currentIndex} item={item} level={level} />
            <TestNavigation
              item={item}
              itemIndex={currentIndex}
              isLastItem={currentIndex === items.length - 1}
              onShowOverview={() => setShowsOverview(true)}
            />
          </>
        ) : (
          <TestOverview items={items} onClose={() => setShowsOverview(false)} />
        )}
      </DoubleTapGuard>
    </ExerciseScreen>
  );
}
