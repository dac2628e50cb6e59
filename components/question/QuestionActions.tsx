import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button, type ButtonProps } from "../button/Button";
import { ButtonRow } from "../button/ButtonRow";

export function UnknownAnswerButton({
  variant = "plain",
  onPress,
}: Pick<ButtonProps, "variant" | "onPress">): ReactElement {
  const { t } = useTranslation();
  return <Button variant={variant} label={t("study.unknown")} onPress={onPress} />;
}

type GradedActionsProps = { note: ReactNode; onUndo: () => void; onContinue: () => void };

export function GradedActions({ note, onUndo, onContinue }: GradedActionsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {note}
      <ButtonRow>
        <Button variant="secondary" label={t("study.undo")} onPress={onUndo} />
        <Button label={t("common.continue")} onPress={onContinue} />
      </ButtonRow>
    </>
  );
}
