import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { hasReachedGoal } from "../../domain/exam/scoring";
import type { MockTest } from "../../domain/learner";
import { toLocalDate } from "../../domain/time/localDate";
import { openScoreCard } from "../../hooks/navigation";
import { useFormatters } from "../../hooks/useFormatters";
import { usePlan } from "../../hooks/useLearnerData";
import { ListGroup } from "../list-group/ListGroup";
import { ListRow } from "../list-group/ListRow";

/** Lists `mockTests` in reverse order. A score at or above the goal opens its score card. */
export function ScoreList({ mockTests }: { mockTests: MockTest[] }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const plan = usePlan();

  function renderRow(mockTest: MockTest): ReactElement {
    const { id, score, max, at } = mockTest;
    const cardLink = { value: t("exam.card.title"), onPress: () => openScoreCard(id) };
    return (
      <ListRow
        key={id}
        label={`${score} / ${max}`}
        detail={formatDate(toLocalDate(at))}
        {...(hasReachedGoal(mockTest, plan) && cardLink)}
      />
    );
  }

  return <ListGroup>{mockTests.map(renderRow).reverse()}</ListGroup>;
}
