import { router, type Href } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { selectNextActivity } from "../../domain/dailyWork";
import { closeScreen, getDailyStudyHref } from "../../hooks/navigation";
import { useDailyWork } from "../../hooks/useDailyWork";
import { Button } from "../button/Button";
import { ButtonRow } from "../button/ButtonRow";

type SummaryActionsProps = { next?: { label: string; href: Href } };

export function SummaryActions({ next }: SummaryActionsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ButtonRow>
      <Button
        variant={next ? "surface" : "primary"}
        label={t("common.done")}
        onPress={closeScreen}
      />
      {next && <Button label={next.label} onPress={() => router.replace(next.href)} />}
    </ButtonRow>
  );
}

/** Offers the next part of today's work. */
export function DailySummaryActions(): ReactElement {
  const { t } = useTranslation();
  const activity = selectNextActivity(useDailyWork());
  return (
    <SummaryActions
      next={
        activity && {
          label: t(`forest.today.parts.${activity.part}`),
          href: getDailyStudyHref(activity),
        }
      }
    />
  );
}
