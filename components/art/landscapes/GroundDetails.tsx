import type { ComponentType, ReactElement } from "react";
import { G } from "react-native-svg";

import type { LandscapePalette } from "../../../constants/Landscapes";
import { getNoise } from "./geometry";
import type { DetailProps } from "./types";

/** Positions between the tree columns and clear of the trail. */
const FOREGROUND_ANCHORS = [
  { widthRatio: 0.32, y: 130 },
  { widthRatio: 0.68, y: 126 },
];
const BACKGROUND_ANCHORS = [
  { widthRatio: 0.34, y: 52 },
  { widthRatio: 0.66, y: 44 },
];
const MAX_OFFSET = 10;

type GroundDetailsProps = {
  details: ComponentType<DetailProps>[];
  palette: LandscapePalette;
  rowIndex: number;
  width: number;
};

export function GroundDetails({
  details,
  palette,
  rowIndex,
  width,
}: GroundDetailsProps): ReactElement {
  const anchors =
    rowIndex === 0 ? FOREGROUND_ANCHORS : [...FOREGROUND_ANCHORS, ...BACKGROUND_ANCHORS];
  const getOffset = (channel: number): number => (getNoise(rowIndex, channel) * 2 - 1) * MAX_OFFSET;
  return (
    <>
      {anchors.map(({ widthRatio, y }, index) => {
        const Detail = details[(rowIndex + index) % details.length];
        const x = width * widthRatio + getOffset(index * 2);
        return (
          Detail && (
            <G key={index} transform={`translate(${x} ${y + getOffset(index * 2 + 1)})`}>
              <Detail palette={palette} />
            </G>
          )
        );
      })}
    </>
  );
}
