import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { DiagnosisQuiz } from "../../components/onboarding/DiagnosisQuiz";
import { StackScreen } from "../../components/screen/StackScreen";
import { ContentGate } from "../../components/status/ContentGate";
import { QueryStatus } from "../../components/status/QueryStatus";
import { isJlptLevel, type JlptLevel } from "../../domain/content";
import { listDiagnosisLevels } from "../../domain/diagnosis/sampling";
import { READ_ONCE, useContentQuery } from "../../hooks/useContentQuery";
import { listDiagnosisPackIds } from "../../storage/content/packs";
import { readLevelWords } from "../../storage/content/words";

function CachedDiagnosis({ targetLevel }: { targetLevel: JlptLevel }): ReactElement {
  const levels = useContentQuery(
    ["diagnosisLevels", targetLevel],
    (database) =>
      Promise.all(
        listDiagnosisLevels(targetLevel).map(async (level) => ({
          level,
          words: await readLevelWords(database, level),
        }))
      ),
    READ_ONCE
  );
  if (!levels.data) {
    return (
      <StackScreen>
        <QueryStatus query={levels} />
      </StackScreen>
    );
  }
  return <DiagnosisQuiz targetLevel={targetLevel} levels={levels.data} />;
}

export default function DiagnosisScreen(): ReactElement {
  const { level } = useLocalSearchParams();
  if (!isJlptLevel(level)) {
    return <Redirect href="/level" />;
  }
  return (
    <ContentGate packIds={listDiagnosisPackIds(level)} Frame={StackScreen}>
      <CachedDiagnosis targetLevel={level} />
    </ContentGate>
  );
}
