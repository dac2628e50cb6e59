import type { ReactElement } from "react";
import { Rect, Svg } from "react-native-svg";

import type { ForestId } from "../../domain/content";
import { VIEW_BOX_HEIGHT, listTrailCurves } from "./landscapes/geometry";
import { SandTrail } from "./landscapes/trails/SandTrail";
import { useLandscapePalette } from "./useLandscape";

type LandscapeRowProps = {
  forestId: ForestId;
  rowIndex: number;
  width: number;
  height: number;
  isLastRow?: boolean;
};

export function LandscapeRow({
  forestId,
  rowIndex,
  width,
  height,
  isLastRow = false,
}: LandscapeRowProps): ReactElement {
  const palette = useLandscapePalette(forestId);
  return (
    <Svg
      aria-hidden
      width={width}
      height={height}
      viewBox={`0 0 ${width} ${VIEW_BOX_HEIGHT}`}
      preserveAspectRatio="none"
    >
      <Rect
        y={rowIndex === 0 ? 90 : 0}
        width={width}
        height={VIEW_BOX_HEIGHT}
        fill={palette.ground}
      />
      <SandTrail palette={palette} curves={listTrailCurves(rowIndex, width, isLastRow)} />
    </Svg>
  );
}
