import { Stack } from "expo-router";
import { useState, type ReactElement } from "react";

import { FirstSync } from "../../components/launch/FirstSync";
import { LearnerLoader } from "../../components/launch/LearnerLoader";
import { useLearner } from "../../contexts/LearnerContext";
import { useSession } from "../../contexts/SessionContext";
import { useAccountLocale } from "../../hooks/useAccountLocale";
import { useDailyReminder } from "../../hooks/useDailyReminder";
import { useAttemptResumption } from "../../hooks/useMockTests";
import { useOfflineAnnouncement } from "../../hooks/useOfflineAnnouncement";
import { useSnapshot } from "../../hooks/useSnapshot";
import { useSyncOnAppStateChange } from "../../hooks/useSyncOnAppStateChange";

/** Exercises cover the screen, and a stray edge swipe does not end them. */
const EXERCISE_ROUTES = ["study", "diagnosis", "game/[id]", "mock-test/run"];
const EXERCISE_OPTIONS = { animation: "fade_from_bottom", gestureEnabled: false } as const;

function LearnerStack(): ReactElement {
  const { lastSyncedAt } = useSnapshot(useLearner().store.serverState);
  useAccountLocale();
  useSyncOnAppStateChange();
  useDailyReminder();
  useAttemptResumption();
  useOfflineAnnouncement();

  if (lastSyncedAt === null) {
    return <FirstSync />;
  }
  return (
    <Stack
      screenOptions={({ route }) => ({
        headerShown: false,
        ...(EXERCISE_ROUTES.includes(route.name) && EXERCISE_OPTIONS),
      })}
    >
      <Stack.Screen name="(tabs)" />
    </Stack>
  );
}

export default function LearnerLayout(): ReactElement | null {
  const { session } = useSession();
  const [attemptCount, setAttemptCount] = useState(0);
  return (
    session && (
      <LearnerLoader
        key={attemptCount}
        session={session}
        onRetry={() => setAttemptCount(attemptCount + 1)}
      >
        <LearnerStack />
      </LearnerLoader>
    )
  );
}
