import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { AttemptItem } from "../../domain/exam/attempt";
import { isAnsweredCorrectly } from "../../domain/exam/scoring";
import { useContentQuery } from "../../hooks/useContentQuery";
import { readWords } from "../../storage/content/words";
import { Section } from "../card/Section";
import { ChipGroup } from "../form/ChipGroup";
import { GradedItem } from "./GradedItem";

const FILTERS = ["all", "missed"] as const;

/** Every item of a finished test with its answer. */
export function AnswerReview({ items }: { items: AttemptItem[] }): ReactElement {
  const { t } = useTranslation();
  const [selectedFilter, setSelectedFilter] = useState<(typeof FILTERS)[number]>("all");
  const wordIds = items.flatMap((item) => item.wordId ?? []);
  const words = useContentQuery(["words", wordIds], (database) => readWords(database, wordIds));
  return (
    <Section title={t("exam.result.answers")}>
      {!items.every(isAnsweredCorrectly) && (
        <ChipGroup
          label={t("exam.result.answers")}
          chips={FILTERS.map((filter) => ({
            label: t(`exam.result.filters.${filter}`),
            isSelected: filter === selectedFilter,
            onPress: () => setSelectedFilter(filter),
          }))}
        />
      )}
      {items.map(
        (item, itemIndex) =>
          (selectedFilter === "all" || !isAnsweredCorrectly(item)) && (
            <GradedItem
              key={itemIndex}
              item={item}
              number={itemIndex + 1}
              word={words.data?.find((word) => word.id === item.wordId)}
            />
          )
      )}
    </Section>
  );
}
