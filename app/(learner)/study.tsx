import { Redirect, useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CourseSummaryActions } from "../../components/beginner/CourseSummaryActions";
import { ReminderOffer } from "../../components/reminders/ReminderOffer";
import { StackScreen } from "../../components/screen/StackScreen";
import { MissingContentState } from "../../components/status/ContentGate";
import { QueryStatus } from "../../components/status/QueryStatus";
import { RoundSummary } from "../../components/study/RoundSummary";
import { StudyRound } from "../../components/study/StudyRound";
import { DailySummaryActions, SummaryActions } from "../../components/study/SummaryActions";
import { useLearner } from "../../contexts/LearnerContext";
import { parseThemedForestId } from "../../domain/content";
import {
  isActivityKind,
  parseKanaDrill,
  splitFirstRound,
  type Activity,
} from "../../domain/studySession";
import { getStudyHref } from "../../hooks/navigation";
import { useStudyMaterial } from "../../hooks/useStudyMaterial";
import { recordUnitCompletion } from "../../storage/learner/course";
import { listReserveWordIds } from "../../storage/learner/profile";

type StudyActivityProps = {
  activity: Activity;
  /** "daily" or "course" when the round is part of today's work or of the beginner course. */
  source?: string;
  unitId?: string;
};

function StudyActivity({ activity, source, unitId }: StudyActivityProps): ReactElement {
  const { t } = useTranslation();
  const { store } = useLearner();
  const { round, remainder } = splitFirstRound(activity);
  const [reserveWordIds] = useState(() =>
    source === "daily" && round.kind === "lesson" ? listReserveWordIds(store, round.wordIds) : []
  );
  const material = useStudyMaterial([...round.wordIds, ...reserveWordIds], round.forestId);

  if (!material.data?.items.length) {
    return (
      <StackScreen>
        {material.data ? <MissingContentState /> : <QueryStatus query={material} />}
      </StackScreen>
    );
  }

  function renderActions(): ReactElement {
    switch (source) {
      case "daily":
        return <DailySummaryActions />;
      case "course":
        return <CourseSummaryActions unitId={unitId} />;
      default:
        return (
          <SummaryActions
            next={remainder && { label: t("common.continue"), href: getStudyHref(remainder) }}
          />
        );
    }
  }

  return (
    <StudyRound
      round={round}
      reserveWordIds={reserveWordIds}
      material={material.data}
      onFinish={unitId ? () => recordUnitCompletion(store, unitId) : undefined}
      renderSummary={(outcomes) => (
        <RoundSummary
          kind={round.kind}
          outcomes={outcomes}
          words={material.data.items}
          actions={renderActions()}
        >
          {round.kind === "lesson" && <ReminderOffer />}
        </RoundSummary>
      )}
    />
  );
}

export default function StudyScreen(): ReactElement {
  const { kind, ids, drill, forestId, source, unitId } = useLocalSearchParams();
  if (!isActivityKind(kind) || typeof ids !== "string") {
    return <Redirect href="/" />;
  }
  return (
    <StudyActivity
      activity={{
        kind,
        wordIds: [...new Set(ids.split(","))],
        drill: parseKanaDrill(drill),
        forestId: parseThemedForestId(forestId),
      }}
      source={source?.toString()}
      unitId={unitId?.toString()}
    />
  );
}
