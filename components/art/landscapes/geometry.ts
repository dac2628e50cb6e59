import { sumBy } from "../../../domain/math";

/** The height of a row's view box. Its width equals the rendered width. */
export const VIEW_BOX_HEIGHT = 168;

type Point = readonly [x: number, y: number];
export type CubicCurve = readonly [
  start: Point,
  startControl: Point,
  endControl: Point,
  end: Point,
];

const TURN_INSET = 11;
const TURN_APEX_Y = 72;
/** The number of line segments that approximate the arc length of a curve. */
const SEGMENT_COUNT = 12;

/**
 * Returns the trail in the coordinates of row `rowIndex`. It includes the turn that starts in the
 * previous row, so adjacent rows draw identical geometry at their shared edge.
 */
export function listTrailCurves(rowIndex: number, width: number, isLastRow: boolean): CubicCurve[] {
  const crossingStart: Point = [width * 0.24, 157];
  const crossingEnd: Point = [width * 0.76, 153];
  const turnStartY = crossingEnd[1] - VIEW_BOX_HEIGHT;
  const apex: Point = [TURN_INSET, TURN_APEX_Y];
  const upperTurn: CubicCurve = [
    [width * 0.24, turnStartY],
    [26, turnStartY],
    [TURN_INSET, 18],
    apex,
  ];
  const lowerTurn: CubicCurve = [apex, [TURN_INSET, 128], [20, 154], crossingStart];
  const entrance: CubicCurve = [[-12, 146], [20, 149], [50, 155], crossingStart];
  const crossing: CubicCurve = [
    crossingStart,
    [width * 0.42, 160],
    [width * 0.58, 153],
    crossingEnd,
  ];
  const exit: CubicCurve = [crossingEnd, [width - 50, 153], [width - 20, 155], [width + 12, 150]];
  const nextTurn = mapCurve(upperTurn, ([x, y]) => [width - x, y + VIEW_BOX_HEIGHT]);

  const curves = [
    ...(rowIndex === 0 ? [entrance] : [upperTurn, lowerTurn]),
    crossing,
    isLastRow ? exit : nextTurn,
  ];
  return rowIndex % 2 === 0
    ? curves
    : curves.map((curve) => mapCurve(curve, ([x, y]) => [width - x, y]));
}

/** Formats contiguous `curves` as SVG path data. */
export function formatCurves(curves: CubicCurve[]): string {
  return curves
    .map(
      ([start, ...rest], index) =>
        `${index === 0 ? `M${start.join(" ")}` : ""}C${rest.flat().join(" ")}`
    )
    .join("");
}

/** Returns the spacing nearest to `targetSpacing` that divides the arc length of `curve`. */
export function fitSpacing(curve: CubicCurve, targetSpacing: number): number {
  const length = sumBy(listSegmentLengths(curve), (segmentLength) => segmentLength);
  return length / Math.max(1, Math.round(length / targetSpacing));
}

/** Returns equidistant points on `curve`, with half a spacing at each end. */
export function sampleCurve(curve: CubicCurve, targetSpacing: number): Point[] {
  const spacing = fitSpacing(curve, targetSpacing);
  const points: Point[] = [];
  let offset = spacing / 2;
  for (const [index, length] of listSegmentLengths(curve).entries()) {
    for (; offset < length; offset += spacing) {
      points.push(evaluateCurve(curve, (index + offset / length) / SEGMENT_COUNT));
    }
    offset -= length;
  }
  return points;
}

/** Returns a deterministic pseudorandom value in [0, 1), so a remounted row looks the same. */
export function getNoise(rowIndex: number, channel: number): number {
  return Math.abs(Math.sin(rowIndex * 12.9898 + channel * 78.233 + 1) * 43758.5453) % 1;
}

function evaluateCurve([start, startControl, endControl, end]: CubicCurve, ratio: number): Point {
  const inverse = 1 - ratio;
  const evaluateAxis = (axis: 0 | 1): number =>
    inverse ** 3 * start[axis] +
    3 * inverse ** 2 * ratio * startControl[axis] +
    3 * inverse * ratio ** 2 * endControl[axis] +
    ratio ** 3 * end[axis];
  return [evaluateAxis(0), evaluateAxis(1)];
}

function listSegmentLengths(curve: CubicCurve): number[] {
  return Array.from({ length: SEGMENT_COUNT }, (_, index) => {
    const [startX, startY] = evaluateCurve(curve, index / SEGMENT_COUNT);
    const [endX, endY] = evaluateCurve(curve, (index + 1) / SEGMENT_COUNT);
    return Math.hypot(endX - startX, endY - startY);
  });
}

function mapCurve(curve: CubicCurve, mapPoint: (point: Point) => Point): CubicCurve {
  return [mapPoint(curve[0]), mapPoint(curve[1]), mapPoint(curve[2]), mapPoint(curve[3])];
}
