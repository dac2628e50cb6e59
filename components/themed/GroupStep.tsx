import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Radius, Spacing } from "../../constants/Layout";
import type { Kanji } from "../../domain/content";
import type { LabelledGroup } from "../../domain/themed/groups";
import { useContentQuery } from "../../hooks/useContentQuery";
import { readWords } from "../../storage/content/words";
import { Button } from "../button/Button";
import { Card } from "../card/Card";
import { Section } from "../card/Section";
import { KanjiCard } from "../kanji/KanjiCard";
import { ListGroup } from "../list-group/ListGroup";
import { Instruction } from "../question/QuestionPrompt";
import { DoubleTapGuard } from "../screen/DoubleTapGuard";
import { ScreenFooter } from "../screen/ScreenFooter";
import { ScrollContent } from "../screen/ScrollContent";
import { Headword } from "../text/Headword";
import { WordRow } from "../word/WordRow";

type GroupStepProps = { group: LabelledGroup; kanji: Kanji | undefined; onContinue: () => void };

/** Introduces a kanji, or a reading that several words share, before the cards of its words. */
export function GroupStep({
  group: { label, wordIds },
  kanji,
  onContinue,
}: GroupStepProps): ReactElement {
  const { t } = useTranslation();
  const words = useContentQuery(["groupWords", wordIds], (database) =>
    readWords(database, wordIds)
  );
  return (
    <DoubleTapGuard stateKey={label}>
      <ScrollContent>
        {kanji ? (
          <KanjiCard kanji={kanji} />
        ) : (
          <Card style={styles.reading}>
            <Instruction text={t("vip.forests.descriptions.homophones")} />
            <Headword text={label} />
          </Card>
        )}
        <Section title={t(kanji ? "vip.study.kanjiWords" : "vip.study.readingWords")}>
          <ListGroup>
            {words.data?.map((word) => (
              <WordRow key={word.id} word={word} />
            ))}
          </ListGroup>
        </Section>
      </ScrollContent>
      <ScreenFooter>
        <Button label={t("common.continue")} onPress={onContinue} />
      </ScreenFooter>
    </DoubleTapGuard>
  );
}

const styles = StyleSheet.create({
  reading: { borderRadius: Radius.wordCard, paddingVertical: Spacing.section },
});
