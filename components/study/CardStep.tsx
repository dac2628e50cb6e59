import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Word } from "../../domain/content";
import { useSettings } from "../../hooks/useSettings";
import { Button } from "../button/Button";
import { ButtonRow } from "../button/ButtonRow";
import { ScreenFooter } from "../screen/ScreenFooter";
import { ScrollContent } from "../screen/ScrollContent";
import { TapShield } from "../screen/TapShield";
import { WordCard } from "../word/WordCard";

type CardStepProps = {
  word: Word;
  isNew: boolean;
  onClaimKnown?: () => void;
  onContinue: () => void;
};

export function CardStep({ word, isNew, onClaimKnown, onContinue }: CardStepProps): ReactElement {
  const { t } = useTranslation();
  const { settings } = useSettings();
  return (
    <TapShield stateKey={word.id}>
      <ScrollContent>
        <WordCard
          word={word}
          caption={t(isNew ? "study.newWord" : "study.repeatedCard")}
          autoplay={settings.autoplayOn}
        />
      </ScrollContent>
      <ScreenFooter>
        <ButtonRow>
          {onClaimKnown && (
            <Button variant="surface" label={t("study.claimKnown")} onPress={onClaimKnown} />
          )}
          <Button label={t(isNew ? "study.introduce" : "common.continue")} onPress={onContinue} />
        </ButtonRow>
      </ScreenFooter>
    </TapShield>
  );
}
