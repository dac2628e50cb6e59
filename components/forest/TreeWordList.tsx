import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ProgressByWordId } from "../../domain/learner";
import { useContentQuery } from "../../hooks/useContentQuery";
import { readStudyItems } from "../../storage/content/studyMaterial";
import { DividedRows } from "../list-group/ListGroup";
import { ListRow } from "../list-group/ListRow";
import { StageIndicator } from "../progress/StageIndicator";
import { QueryStatus } from "../status/QueryStatus";
import { StudyItemRow } from "../study/StudyItemRow";

type TreeWordListProps = { wordIds: string[]; progress: ProgressByWordId };

export function TreeWordList({ wordIds, progress }: TreeWordListProps): ReactElement {
  const { t } = useTranslation();
  const items = useContentQuery(["studyItems", wordIds], (database) =>
    readStudyItems(database, wordIds)
  );
  if (!items.data) {
    return <QueryStatus query={items} />;
  }
  return (
    <DividedRows>
      {wordIds.map((wordId) => {
        const item = items.data.find(({ id }) => id === wordId);
        const stageIndicator = <StageIndicator stage={progress.get(wordId)?.stage ?? 0} />;
        return item ? (
          <StudyItemRow key={wordId} item={item} trailing={stageIndicator} />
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
