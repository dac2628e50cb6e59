import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CompanionArt } from "../../components/art/CompanionArt";
import { Button } from "../../components/button/Button";
import { MissedKana } from "../../components/mistakes/MissedKana";
import { ScreenFooter } from "../../components/screen/ScreenFooter";
import { StackScreen } from "../../components/screen/StackScreen";
import { MessageState } from "../../components/status/MessageState";
import { QueryStatus } from "../../components/status/QueryStatus";
import { Text } from "../../components/text/Text";
import { WordList } from "../../components/word/WordList";
import { isWordId } from "../../domain/content";
import { MISTAKE_PERIOD_DAYS } from "../../domain/mistakes";
import { getStudyHref } from "../../hooks/navigation";
import { useAppearance } from "../../hooks/useAppearance";
import { useContentIndex } from "../../hooks/useContentQuery";
import { useProgress } from "../../hooks/useLearnerData";
import { useMistakeIds } from "../../hooks/useMistakeIds";

function Mistakes(): ReactElement {
  const { t } = useTranslation();
  const { companionId } = useAppearance();
  const progress = useProgress();
  const mistakeIds = useMistakeIds();
  if (mistakeIds.length === 0) {
    return (
      <MessageState
        art={<CompanionArt companionId={companionId} mood="happy" width={110} />}
        title={t("words.mistakes.emptyTitle")}
        message={t("words.mistakes.emptyMessage", { days: MISTAKE_PERIOD_DAYS })}
      />
    );
  }

  const kanaIds = mistakeIds.filter((id) => !isWordId(id));
  return (
    <>
      <WordList
        wordIds={mistakeIds.filter(isWordId)}
        getCaption={(word) =>
          t("words.mistakes.wrongCount", { count: progress.get(word.id)?.wrongCount ?? 0 })
        }
        header={
          <>
            <Text variant="subhead" color="foregroundMuted">
              {t("words.mistakes.description", { days: MISTAKE_PERIOD_DAYS })}
            </Text>
            {kanaIds.length > 0 && <MissedKana kanaIds={kanaIds} />}
          </>
        }
      />
      <ScreenFooter>
        <Button
          label={t("words.mistakes.review")}
          onPress={() => router.navigate(getStudyHref({ kind: "review", wordIds: mistakeIds }))}
        />
      </ScreenFooter>
    </>
  );
}

export default function MistakesScreen(): ReactElement {
  const { t } = useTranslation();
  const index = useContentIndex();
  return (
    <StackScreen title={t("words.mistakes.title")}>
      {index.data ? <Mistakes /> : <QueryStatus query={index} />}
    </StackScreen>
  );
}
