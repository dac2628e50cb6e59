import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { JlptLevel } from "../../domain/content";
import { ChipGroup } from "../form/ChipGroup";

type LevelChipsProps = {
  levels: readonly JlptLevel[];
  selectedLevel: JlptLevel;
  onSelect: (level: JlptLevel) => void;
};

export function LevelChips({ levels, selectedLevel, onSelect }: LevelChipsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ChipGroup
      label={t("exam.level")}
      fillsRow
      chips={levels.map((level) => ({
        label: level,
        isSelected: level === selectedLevel,
        onPress: () => onSelect(level),
      }))}
    />
  );
}
