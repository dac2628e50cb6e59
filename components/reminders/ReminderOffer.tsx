import { useEffect, useEffectEvent, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useAppearance } from "../../hooks/useAppearance";
import { useReminders } from "../../hooks/useReminders";
import { useSettings } from "../../hooks/useSettings";
import { CompanionArt } from "../art/CompanionArt";
import { Button } from "../button/Button";
import { ButtonRow } from "../button/ButtonRow";
import { NOTICE_ART_WIDTH, NoticeCard } from "../card/NoticeCard";
import { ErrorText } from "../form/ErrorText";
import { ReminderTimeRow } from "./ReminderTimeRow";

function OfferCard({ onDecline }: { onDecline: () => void }): ReactElement {
  const { t } = useTranslation();
  const { companionId } = useAppearance();
  const { updateSettings } = useSettings();
  const { time, isOn, request, enableReminders, setTime } = useReminders();
  const markAsSeen = useEffectEvent(() => updateSettings({ hasSeenReminderOffer: true }));
  useEffect(() => markAsSeen(), []);

  const outcome = isOn ? "granted" : "denied";
  const step = request.isSuccess ? outcome : "question";
  const title = t(`reminders.offer.${step}.title`);
  useAnnouncement(request.isSuccess ? title : undefined);
  return (
    <NoticeCard
      art={
        <CompanionArt
          companionId={companionId}
          width={NOTICE_ART_WIDTH}
          mood={isOn ? "happy" : "neutral"}
        />
      }
      title={title}
      messages={[t(`reminders.offer.${step}.message`)]}
    >
      {step !== "denied" && <ReminderTimeRow time={time} onChange={setTime} />}
      {request.isError && <ErrorText message={t("common.errors.unexpected")} />}
      {step === "question" && (
        <ButtonRow>
          <Button variant="secondary" label={t("reminders.offer.decline")} onPress={onDecline} />
          <Button
            label={t("reminders.offer.accept")}
            isBusy={request.isPending}
            onPress={enableReminders}
          />
        </ButtonRow>
      )}
    </NoticeCard>
  );
}

/** Offers the daily reminder the first time that an account mounts it, and renders nothing later. */
export function ReminderOffer(): ReactElement | null {
  const { settings } = useSettings();
  const [isVisible, setIsVisible] = useState(
    !settings.hasSeenReminderOffer && !settings.remindersOn
  );
  return isVisible ? <OfferCard onDecline={() => setIsVisible(false)} /> : null;
}
