import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ProgressByWordId } from "../../domain/learner";
import { useContentQuery } from "../../hooks/useContentQuery";
import { readWords } from "../../storage/content/words";
import { DividedRows } from "../list-group/ListGroup";
import { ListRow } from "../list-group/ListRow";
import { StageIndicator } from "../progress/StageIndicator";
import { QueryStatus } from "../status/QueryStatus";
import { WordRow } from "../word/WordRow";

type TreeWordListProps = { wordIds: string[]; progress: ProgressByWordId };

export function TreeWordList({ wordIds, progress }: TreeWordListProps): ReactElement {
  const { t } = useTranslation();
  const words = useContentQuery(["words", wordIds], (database) => readWords(database, wordIds));
  if (!words.data) {
    return <QueryStatus query={words} />;
  }
  return (
    <DividedRows>
      {wordIds.map((wordId) => {
        const word = words.data.find(({ id }) => id === wordId);
        const stageIndicator = <StageIndicator stage={progress.get(wordId)?.stage ?? 0} />;
        return word ? (
          <WordRow key={wordId} word={word} trailing={stageIndicator} />
        ) : (
          <ListRow
            key={wordId}
            label={t("common.wordUnavailable")}
            color="foregroundMuted"
            trailing={stageIndicator}
          />
        );
      })}
    </DividedRows>
  );
}
