import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAppearance } from "../../hooks/useAppearance";
import { Touchable } from "../button/Touchable";
import { IdleCompanion } from "../rewards/IdleCompanion";

export function ForestCompanion({ width }: { width: number }): ReactElement {
  const { t } = useTranslation();
  const { companionId } = useAppearance();
  return (
    <Touchable
      aria-label={t("rewards.chosenCompanion", {
        name: t(`rewards.companionNames.${companionId}`),
      })}
      onPress={() => router.navigate("/companions")}
    >
      <IdleCompanion companionId={companionId} width={width} />
    </Touchable>
  );
}
