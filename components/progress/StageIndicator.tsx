import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Path, Svg } from "react-native-svg";

import { MAX_STAGE } from "../../domain/scheduling";
import { useColors } from "../../hooks/useColors";

const MARK_PITCH = 10;
const MARK_HEIGHT = 14;
const WIDTH = MAX_STAGE * MARK_PITCH - 2;

function createMarksPath(startIndex: number, endIndex: number): string {
  return Array.from(
    { length: endIndex - startIndex },
    (_, offset) => `M${(startIndex + offset) * MARK_PITCH} 14V7q0-7 8-7v7q0 7-8 7z`
  ).join("");
}

export function formatStage(stage: number, t: TFunction): string {
  return stage === 0 ? t("common.unstarted") : t("common.stage", { stage, maxStage: MAX_STAGE });
}

type StageIndicatorProps = { stage: number; scale?: number };

/** One leaf per stage, filled up to `stage`. */
export function StageIndicator({ stage, scale = 1 }: StageIndicatorProps): ReactElement {
  const colors = useColors();
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={formatStage(stage, t)}>
      <Svg
        width={WIDTH * scale}
        height={MARK_HEIGHT * scale}
        viewBox={`0 0 ${WIDTH} ${MARK_HEIGHT}`}
      >
        <Path d={createMarksPath(0, stage)} fill={colors.primary} />
        <Path d={createMarksPath(stage, MAX_STAGE)} fill={colors.outline} />
      </Svg>
    </View>
  );
}
