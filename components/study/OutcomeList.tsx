import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Word } from "../../domain/content";
import type { AnswerOutcome } from "../../domain/studySession";
import { Section } from "../card/Section";
import { ListGroup } from "../list-group/ListGroup";
import { StageIndicator } from "../progress/StageIndicator";
import { Text } from "../text/Text";
import { WordRow } from "../word/WordRow";

function StageChange({ stage, previousStage }: AnswerOutcome): ReactElement {
  const change = stage - previousStage;
  return (
    <View style={styles.change}>
      <StageIndicator stage={stage} />
      {change !== 0 && (
        <Text variant="footnote" color={change > 0 ? "primary" : "error"}>
          {change > 0 ? `+${change}` : `−${-change}`}
        </Text>
      )}
    </View>
  );
}

type OutcomeListProps = { title: string; outcomes: AnswerOutcome[]; words: Word[] };

export function OutcomeList({ title, outcomes, words }: OutcomeListProps): ReactElement | null {
  if (outcomes.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <ListGroup>
        {outcomes.map((outcome) => {
          const word = words.find(({ id }) => id === outcome.wordId);
          return (
            word && <WordRow key={word.id} word={word} trailing={<StageChange {...outcome} />} />
          );
        })}
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({ change: { alignItems: "flex-end", gap: 2 } });
