import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { WordGroup } from "../../domain/content";
import type { ProgressByWordId } from "../../domain/learner";
import { findWordGroup } from "../../domain/themed/groups";
import { useContentQuery } from "../../hooks/useContentQuery";
import { readStudyItems } from "../../storage/content/studyMaterial";
import { DividedRows } from "../list-group/ListGroup";
import { ListRow } from "../list-group/ListRow";
import { StageIndicator } from "../progress/StageIndicator";
import { QueryStatus } from "../status/QueryStatus";
import { StudyItemRow } from "../study/StudyItemRow";
import { GroupHeading } from "../themed/GroupHeading";

type TreeWordListProps = {
  wordIds: string[];
  groups: readonly WordGroup[];
  progress: ProgressByWordId;
};

export function TreeWordList({ wordIds, groups, progress }: TreeWordListProps): ReactElement {
  const { t } = useTranslation();
  const items = useContentQuery(["studyItems", wordIds], (database) =>
    readStudyItems(database, wordIds)
  );
  if (!items.data) {
    return <QueryStatus query={items} />;
  }
  const wordGroups = wordIds.map((wordId) => findWordGroup(groups, wordId));
  return (
    <DividedRows>
      {wordIds.map((wordId, index) => {
        const group = wordGroups[index];
        const item = items.data.find(({ id }) => id === wordId);
        const stageIndicator = <StageIndicator stage={progress.get(wordId)?.stage ?? 0} />;
        return (
          <Fragment key={wordId}>
            {group && group !== wordGroups[index - 1] && <GroupHeading group={group} />}
            {item ? (
              <StudyItemRow item={item} trailing={stageIndicator} />
            ) : (
              <ListRow
                label={t("common.wordUnavailable")}
                color="foregroundMuted"
                trailing={stageIndicator}
              />
            )}
          </Fragment>
        );
      })}
    </DividedRows>
  );
}
