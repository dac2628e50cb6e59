import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useLearner } from "../../contexts/LearnerContext";
import type { BeginnerContent } from "../../domain/beginner/kana";
import { listNoteIds } from "../../domain/beginner/notes";
import { isKanaItem, type StudyItem } from "../../domain/studyItem";
import type { KanaDrill } from "../../domain/studySession";
import { useSettings } from "../../hooks/useSettings";
import { KanaCard } from "../beginner/KanaCard";
import { NoteList } from "../beginner/Note";
import { Button } from "../button/Button";
import { ButtonRow } from "../button/ButtonRow";
import { DoubleTapGuard } from "../screen/DoubleTapGuard";
import { ScreenFooter } from "../screen/ScreenFooter";
import { ScrollContent } from "../screen/ScrollContent";
import { WordCard } from "../word/WordCard";

type CardStepProps = {
  item: StudyItem;
  beginnerContent: BeginnerContent;
  drill?: KanaDrill;
  /** Offered only for an unstarted item. */
  onClaimKnown?: () => void;
  onContinue: () => void;
};

export function CardStep({
  item,
  beginnerContent,
  drill,
  onClaimKnown,
  onContinue,
}: CardStepProps): ReactElement {
  const { t } = useTranslation();
  const { store } = useLearner();
  const { settings } = useSettings();
  const [isNew] = useState(() => !store.progress.get(item.id));
  const [noteIds] = useState(() =>
    listNoteIds(item, beginnerContent, (itemId) => store.progress.get(itemId) !== undefined)
  );
  const newCaption = t(isKanaItem(item) ? "study.newKana" : "study.newWord");
  const cardProps = {
    caption: isNew ? newCaption : t("study.repeatedCard"),
    autoplay: settings.autoplayOn,
  };
  return (
    <DoubleTapGuard stateKey={item.id}>
      <ScrollContent>
        <NoteList noteIds={noteIds} />
        {isKanaItem(item) ? (
          <KanaCard
            item={item}
            kanaItems={beginnerContent.kanaItems}
            drill={drill}
            {...cardProps}
          />
        ) : (
          <WordCard word={item} {...cardProps} />
        )}
      </ScrollContent>
      <ScreenFooter>
        <ButtonRow>
          {isNew && onClaimKnown && (
            <Button variant="surface" label={t("study.claimKnown")} onPress={onClaimKnown} />
          )}
          <Button label={t(isNew ? "study.introduce" : "common.continue")} onPress={onContinue} />
        </ButtonRow>
      </ScreenFooter>
    </DoubleTapGuard>
  );
}
