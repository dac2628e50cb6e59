import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAppearance } from "../../hooks/useAppearance";
import { CompanionArt } from "../art/CompanionArt";
import { Touchable } from "../button/Touchable";

export function ForestCompanion({ width }: { width: number }): ReactElement {
  const { t } = useTranslation();
  const { companionId } = useAppearance();
  return (
    <Touchable aria-label={t("rewards.companions")} onPress={() => router.navigate("/companions")}>
      <CompanionArt companionId={companionId} width={width} />
    </Touchable>
  );
}
