import { Redirect, useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { StackScreen } from "../../components/screen/StackScreen";
import { MissingContentState } from "../../components/status/ContentGate";
import { QueryStatus } from "../../components/status/QueryStatus";
import { RoundSummary } from "../../components/study/RoundSummary";
import { StudyRound } from "../../components/study/StudyRound";
import { DailySummaryActions, SummaryActions } from "../../components/study/SummaryActions";
import { useLearner } from "../../contexts/LearnerContext";
import { isActivityKind, splitFirstRound, type Activity } from "../../domain/studySession";
import { getStudyHref } from "../../hooks/navigation";
import { useStudyMaterial } from "../../hooks/useStudyMaterial";
import { listReserveWordIds } from "../../storage/learner/profile";

function StudyActivity({
  activity,
  isDaily,
}: {
  activity: Activity;
  isDaily: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { store } = useLearner();
  const { round, remainder } = splitFirstRound(activity);
  const [reserveWordIds] = useState(() =>
    isDaily && round.kind === "lesson" ? listReserveWordIds(store, round.wordIds) : []
  );
  const material = useStudyMaterial([...round.wordIds, ...reserveWordIds]);

  if (!material.data?.words.length) {
    return (
      <StackScreen>
        {material.data ? <MissingContentState /> : <QueryStatus query={material} />}
      </StackScreen>
    );
  }
  const actions = isDaily ? (
    <DailySummaryActions />
  ) : (
    <SummaryActions
      next={remainder && { label: t("common.continue"), href: getStudyHref(remainder) }}
    />
  );
  return (
    <StudyRound
      round={round}
      reserveWordIds={reserveWordIds}
      material={material.data}
      renderSummary={(outcomes) => (
        <RoundSummary
          kind={round.kind}
          outcomes={outcomes}
          words={material.data.words}
          actions={actions}
        />
      )}
    />
  );
}

export default function StudyScreen(): ReactElement {
  const { kind, ids, source } = useLocalSearchParams();
  if (!isActivityKind(kind) || typeof ids !== "string") {
    return <Redirect href="/" />;
  }
  return (
    <StudyActivity
      activity={{ kind, wordIds: [...new Set(ids.split(","))] }}
      isDaily={source === "daily"}
    />
  );
}
