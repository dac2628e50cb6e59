import type { LegendListRef } from "@legendapp/list/react-native";
import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { MistakesLink } from "../../../components/mistakes/MistakesLink";
import { TabScreen } from "../../../components/screen/TabScreen";
import { FilterGate } from "../../../components/word-browser/FilterGate";
import { SearchField } from "../../../components/word-browser/SearchField";
import { WordFilters } from "../../../components/word-browser/WordFilters";
import { WordResults } from "../../../components/word-browser/WordResults";
import { isThemedForestId } from "../../../domain/content";
import { useIsVip } from "../../../hooks/useLearnerData";
import type { WordFilter } from "../../../hooks/useWordBrowser";

type Criteria = { filter: WordFilter; searchText: string };

export default function WordsScreen(): ReactElement {
  const { t } = useTranslation();
  const isVip = useIsVip();
  const listRef = useRef<LegendListRef>(null);
  const [criteria, setCriteria] = useState<Criteria>({ filter: "all", searchText: "" });
  // A membership can expire while a themed forest is selected.
  const filter = isThemedForestId(criteria.filter) && !isVip ? "all" : criteria.filter;

  function updateCriteria(changes: Partial<Criteria>): void {
    setCriteria({ ...criteria, ...changes });
    void listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <TabScreen title={t("common.tabs.words")} accessory={<MistakesLink />}>
      <SearchField
        text={criteria.searchText}
        onChangeText={(searchText) => updateCriteria({ searchText })}
      />
      <WordFilters
        selectedFilter={filter}
        onSelect={(selectedFilter) => updateCriteria({ filter: selectedFilter })}
      />
      <FilterGate filter={filter}>
        <WordResults
          filter={filter}
          searchText={criteria.searchText}
          listRef={listRef}
          onClearFilter={() => updateCriteria({ filter: "all" })}
        />
      </FilterGate>
    </TabScreen>
  );
}
