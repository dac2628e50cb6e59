import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "../../contexts/ServicesContext";
import { useReminders } from "../../hooks/useReminders";
import { useSettings } from "../../hooks/useSettings";
import { Section } from "../card/Section";
import { ErrorText } from "../form/ErrorText";
import { ListGroup } from "../list-group/ListGroup";
import { ListRow } from "../list-group/ListRow";
import { SwitchRow } from "../list-group/SwitchRow";
import { ReminderTimeRow } from "./ReminderTimeRow";

export function ReminderSettings(): ReactElement {
  const { t } = useTranslation();
  const { openSystemSettings, errorReporter } = useServices();
  const { settings } = useSettings();
  const { time, isOn, hasPermission, request, enableReminders, disableReminders, setTime } =
    useReminders();
  // Every permission request stores `reminderTime`, on whichever device it was made.
  const isBlocked = hasPermission === false && settings.reminderTime !== null;
  return (
    <Section title={t("reminders.title")}>
      <ListGroup>
        <SwitchRow
          label={t("reminders.daily")}
          detail={isBlocked ? t("reminders.blocked") : undefined}
          isOn={isOn || request.isPending}
          onChange={(shouldEnable) => (shouldEnable ? enableReminders() : disableReminders())}
        />
        {isOn && <ReminderTimeRow time={time} onChange={setTime} />}
        {isBlocked && (
          <ListRow
            label={t("reminders.openSettings")}
            detail={t("reminders.openSettingsDetail")}
            color="primary"
            onPress={() => void openSystemSettings().catch(errorReporter.reportError)}
          />
        )}
      </ListGroup>
      {request.isError && <ErrorText message={t("common.errors.unexpected")} />}
    </Section>
  );
}
