import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useLocale } from "../../contexts/LocaleContext";
import { useServices } from "../../contexts/ServicesContext";
import { parseTimeOfDay, toTimeOfDay, type TimeOfDay } from "../../domain/time/timeOfDay";
import { ListRow } from "../list-group/ListRow";

type ReminderTimeRowProps = { time: TimeOfDay; onChange: (time: TimeOfDay) => void };

export function ReminderTimeRow({ time, onChange }: ReminderTimeRowProps): ReactElement {
  const { t } = useTranslation();
  const { locale } = useLocale();
  const { DateTimePicker } = useServices();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const date = parseTimeOfDay(time);

  function confirmTime(pickedDate: Date): void {
    setIsPickerVisible(false);
    onChange(toTimeOfDay(pickedDate));
  }

  return (
    <>
      <ListRow
        label={t("reminders.time")}
        value={date.toLocaleTimeString(locale, { hour: "numeric", minute: "2-digit" })}
        onPress={() => setIsPickerVisible(true)}
      />
      <DateTimePicker
        isVisible={isPickerVisible}
        mode="time"
        date={date}
        locale={locale}
        confirmLabel={t("common.done")}
        cancelLabel={t("common.cancel")}
        onConfirm={confirmTime}
        onCancel={() => setIsPickerVisible(false)}
      />
    </>
  );
}
