import type { ReactElement } from "react";
import { Svg } from "react-native-svg";

import type { ForestId } from "../../domain/content";
import { VIEW_BOX_HEIGHT, listTrailCurves } from "./landscapes/geometry";
import { Ground } from "./landscapes/Ground";
import { GroundDetails } from "./landscapes/GroundDetails";
import { SCENES } from "./landscapes/scenes";
import { useLandscapePalette } from "./useLandscapePalette";

type LandscapeRowProps = {
  forestId: ForestId;
  rowIndex: number;
  width: number;
  height: number;
  /** Ends the trail at the side edge instead of continuing it into the next row. */
  isLastRow?: boolean;
};

/** The trail runs left to right in even rows and right to left in odd rows. */
export function LandscapeRow({
  forestId,
  rowIndex,
  width,
  height,
  isLastRow = false,
}: LandscapeRowProps): ReactElement {
  const palette = useLandscapePalette(forestId);
  const { Horizon, Trail, details } = SCENES[forestId];
  return (
    <Svg
      aria-hidden
      width={width}
      height={height}
      viewBox={`0 0 ${width} ${VIEW_BOX_HEIGHT}`}
      preserveAspectRatio="none"
    >
      {rowIndex === 0 && <Horizon palette={palette} width={width} />}
      <Ground palette={palette} rowIndex={rowIndex} width={width} />
      <Trail palette={palette} curves={listTrailCurves(rowIndex, width, isLastRow)} />
      <GroundDetails details={details} palette={palette} rowIndex={rowIndex} width={width} />
    </Svg>
  );
}
