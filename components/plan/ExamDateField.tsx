import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useLocale } from "../../contexts/LocaleContext";
import { useServices } from "../../contexts/ServicesContext";
import { MAX_DAYS_TO_EXAM, MIN_DAYS_TO_EXAM, suggestExamDates } from "../../domain/plan";
import { addDays, parseLocalDate, toLocalDate, type LocalDate } from "../../domain/time/localDate";
import { useFormatters } from "../../hooks/useFormatters";
import { ChipGroup, type Chip } from "../form/ChipGroup";

type ExamDateFieldProps = {
  examDate: LocalDate | null;
  today: LocalDate;
  onChange: (examDate: LocalDate | null) => void;
};

export function ExamDateField({ examDate, today, onChange }: ExamDateFieldProps): ReactElement {
  const { t } = useTranslation();
  const { locale } = useLocale();
  const { DateTimePicker } = useServices();
  const { formatDate } = useFormatters();
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  const suggestedDates = suggestExamDates(today);
  const isCustomDate = examDate !== null && !suggestedDates.includes(examDate);
  const earliestDate = addDays(today, MIN_DAYS_TO_EXAM);
  const chips: Chip[] = [
    ...suggestedDates.map((date) => ({
      label: formatDate(date),
      isSelected: date === examDate,
      onPress: () => onChange(date),
    })),
    {
      label: isCustomDate ? formatDate(examDate) : t("plan.otherDate"),
      isSelected: isCustomDate,
      onPress: () => setIsPickerVisible(true),
    },
    { label: t("plan.noExam"), isSelected: examDate === null, onPress: () => onChange(null) },
  ];

  function confirmDate(date: Date): void {
    setIsPickerVisible(false);
    onChange(toLocalDate(date));
  }

  return (
    <>
      <ChipGroup label={t("plan.examDate")} chips={chips} />
      <DateTimePicker
        isVisible={isPickerVisible}
        mode="date"
        date={parseLocalDate(examDate ?? earliestDate)}
        minimumDate={parseLocalDate(earliestDate)}
        maximumDate={parseLocalDate(addDays(today, MAX_DAYS_TO_EXAM))}
        locale={locale}
        confirmLabel={t("common.done")}
        cancelLabel={t("common.cancel")}
        onConfirm={confirmDate}
        onCancel={() => setIsPickerVisible(false)}
      />
    </>
  );
}
