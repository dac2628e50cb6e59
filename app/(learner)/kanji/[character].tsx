import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Section } from "../../../components/card/Section";
import { KanjiCard } from "../../../components/kanji/KanjiCard";
import { StackScreen } from "../../../components/screen/StackScreen";
import { ContentGate } from "../../../components/status/ContentGate";
import { MessageState } from "../../../components/status/MessageState";
import { QueryStatus } from "../../../components/status/QueryStatus";
import { WordList } from "../../../components/word/WordList";
import { useContentQuery } from "../../../hooks/useContentQuery";
import { useAllWordIds } from "../../../hooks/useWordBrowser";
import { readKanji } from "../../../storage/content/kanji";
import { findWordIdsWithKanji } from "../../../storage/content/wordSearch";

function KanjiDetail({ character }: { character: string }): ReactElement {
  const { t } = useTranslation();
  const allWordIds = useAllWordIds();
  const detail = useContentQuery(["kanjiDetail", character], (database) =>
    Promise.all([readKanji(database, [character]), findWordIdsWithKanji(database, character)])
  );
  if (!detail.data) {
    return <QueryStatus query={detail} />;
  }
  const [kanjiByCharacter, matchingIds] = detail.data;
  const kanji = kanjiByCharacter.get(character);
  if (!kanji) {
    return <MessageState title={t("words.kanji.missing")} />;
  }
  const wordIds = allWordIds.filter((wordId) => matchingIds.has(wordId));
  return (
    <WordList
      wordIds={wordIds}
      header={
        <>
          <KanjiCard kanji={kanji} />
          {wordIds.length > 0 && <Section title={t("words.kanji.words")} />}
        </>
      }
    />
  );
}

export default function KanjiScreen(): ReactElement {
  const { character } = useLocalSearchParams<{ character: string }>();
  return (
    <StackScreen>
      <ContentGate packIds={["kanji"]}>
        <KanjiDetail character={character} />
      </ContentGate>
    </StackScreen>
  );
}
