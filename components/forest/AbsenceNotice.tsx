import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useLearner } from "../../contexts/LearnerContext";
import { findPaceBeforeAbsence } from "../../domain/absence";
import type { DailyWork } from "../../domain/dailyWork";
import type { Plan } from "../../domain/learner";
import { toLocalDate } from "../../domain/time/localDate";
import { useAppearance } from "../../hooks/useAppearance";
import { useDailyTotals, usePersonalForestWordIds, useProgress } from "../../hooks/useLearnerData";
import { useNow } from "../../hooks/useNow";
import { useSnapshot } from "../../hooks/useSnapshot";
import { CompanionArt } from "../art/CompanionArt";
import { NOTICE_ART_WIDTH, NoticeCard } from "../card/NoticeCard";

type AbsenceNoticeProps = { plan: Plan; work: DailyWork };

/** Tells a learner who returns after missed days how the plan has changed. */
export function AbsenceNotice({ plan, work }: AbsenceNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { store } = useLearner();
  const { companionId } = useAppearance();
  const dismissedOn = useSnapshot(store.absenceDismissedOn);
  const totals = useDailyTotals();
  const forestWordIds = usePersonalForestWordIds();
  const progress = useProgress();
  const today = toLocalDate(useNow());

  const reviewDates = [...totals.keys()];
  const previousPace = findPaceBeforeAbsence({ plan, reviewDates, forestWordIds, progress, today });
  if (previousPace === null || dismissedOn === today) {
    return null;
  }
  const pace = work.pace.newPerDay;
  const backlogCount = work.backlogWordIds.length;
  const paceMessage =
    pace === previousPace
      ? t("forest.absence.samePace")
      : t("forest.absence.changedPace", { previousPace, pace });
  const reviewMessage =
    backlogCount > 0
      ? t("forest.absence.backlog", { reviewTarget: work.reviewTarget, backlogCount })
      : t("forest.absence.noBacklog");
  return (
    <NoticeCard
      art={<CompanionArt companionId={companionId} width={NOTICE_ART_WIDTH} mood="happy" />}
      title={t("forest.absence.title")}
      messages={pace > 0 ? [paceMessage, reviewMessage] : [reviewMessage]}
      onDismiss={() => store.absenceDismissedOn.set(today)}
    />
  );
}
