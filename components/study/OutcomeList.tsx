import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { StudyItem } from "../../domain/studyItem";
import type { AnswerOutcome } from "../../domain/studySession";
import { Section } from "../card/Section";
import { ListGroup } from "../list-group/ListGroup";
import { StageIndicator } from "../progress/StageIndicator";
import { Text } from "../text/Text";
import { StudyItemRow } from "./StudyItemRow";

function StageChange({ stage, previousStage }: AnswerOutcome): ReactElement {
  const change = stage - previousStage;
  return (
    <View style={styles.change}>
      <StageIndicator stage={stage} />
      {previousStage > 0 && change !== 0 && (
        <Text variant="footnote" color={change > 0 ? "primary" : "error"}>
          {change > 0 ? `+${change}` : `−${-change}`}
        </Text>
      )}
    </View>
  );
}

type OutcomeListProps = { title: string; outcomes: AnswerOutcome[]; words: StudyItem[] };

export function OutcomeList({ title, outcomes, words }: OutcomeListProps): ReactElement | null {
  if (outcomes.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <ListGroup>
        {outcomes.map((outcome) => {
          const item = words.find(({ id }) => id === outcome.wordId);
          return (
            item && (
              <StudyItemRow key={item.id} item={item} trailing={<StageChange {...outcome} />} />
            )
          );
        })}
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({ change: { alignItems: "flex-end", gap: 2 } });
