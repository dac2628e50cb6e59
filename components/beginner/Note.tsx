import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Spacing } from "../../constants/Layout";
import type { NoteId } from "../../domain/beginner/notes";
import { useColors } from "../../hooks/useColors";
import { Card } from "../card/Card";
import { JapaneseText } from "../text/JapaneseText";
import { Text } from "../text/Text";

/** Splitting on it puts the runs of kana at the odd indexes. */
const KANA_RUN_PATTERN = /([ぁ-ヿ]+)/;

/** Inserts U+2060 and U+00A0, so that a run of kana and its parenthesized romaji stay on one line. */
function preventLineBreaks(text: string): string {
  return text.replace(/[ぁ-ヿ]+( \()?/g, (run) =>
    run.replace(" ", "\u00a0").split("").join("\u2060")
  );
}

/** An explanation in the interface locale, with its kana in the Japanese font. */
export function Note({ text }: { text: string }): ReactElement {
  const colors = useColors();
  return (
    <Card role="note" style={[styles.note, { backgroundColor: colors.primaryContainer }]}>
      <Text variant="subhead">
        {preventLineBreaks(text)
          .split(KANA_RUN_PATTERN)
          .map((run, index) =>
            index % 2 === 0 ? (
              run
            ) : (
              <JapaneseText key={index} size={16}>
                {run}
              </JapaneseText>
            )
          )}
      </Text>
    </Card>
  );
}

export function NoteList({ noteIds }: { noteIds: NoteId[] }): ReactElement[] {
  const { t } = useTranslation();
  return noteIds.map((noteId) => <Note key={noteId} text={t(`beginner.notes.${noteId}`)} />);
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: Spacing.large, paddingVertical: Spacing.medium },
});
