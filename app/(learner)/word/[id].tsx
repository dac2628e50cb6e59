import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Icon } from "../../../components/icon/Icon";
import { StackScreen } from "../../../components/screen/StackScreen";
import { MessageState } from "../../../components/status/MessageState";
import { QueryStatus } from "../../../components/status/QueryStatus";
import { WordDetail } from "../../../components/word/WordDetail";
import { isThemedForestId } from "../../../domain/content";
import { useContentQuery } from "../../../hooks/useContentQuery";
import { useIsVip } from "../../../hooks/useLearnerData";
import { readWords } from "../../../storage/content/words";

function WordContent({ wordId }: { wordId: string }): ReactElement {
  const { t } = useTranslation();
  const isVip = useIsVip();
  const words = useContentQuery(["words", [wordId]], (database) => readWords(database, [wordId]));
  if (!words.data) {
    return <QueryStatus query={words} />;
  }
  const [word] = words.data;
  if (!word) {
    return (
      <MessageState
        title={t("words.detail.missingTitle")}
        message={t("words.detail.missingMessage")}
      />
    );
  }
  if (isThemedForestId(word.forestId) && !isVip) {
    return (
      <MessageState
        art={<Icon name="lock" size={56} />}
        title={t("words.detail.lockedTitle")}
        message={t("words.detail.lockedMessage")}
        actions={[
          {
            label: t("words.detail.showMembership"),
            onPress: () => router.navigate("/membership"),
          },
        ]}
      />
    );
  }
  return <WordDetail word={word} />;
}

export default function WordScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <StackScreen>
      <WordContent wordId={id} />
    </StackScreen>
  );
}
