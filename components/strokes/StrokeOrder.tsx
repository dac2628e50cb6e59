import { useEffect, type ReactElement } from "react";
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";
import { G, Path, Svg } from "react-native-svg";
import { svgPathProperties as SvgPathProperties } from "svg-path-properties";

import { useColors } from "../../hooks/useColors";

/** The side of the square in which stroke paths are defined. */
export const STROKE_BOX_SIZE = 109;

const STROKE_DURATION_MS = 650;
/** The rest of a stroke's duration is a pause before the next one. */
const DRAWING_SHARE = 0.8;

const AnimatedPath = Animated.createAnimatedComponent(Path);

type StrokeProps = { path: string; index: number; drawnCount: SharedValue<number> };

function Stroke({ path, index, drawnCount }: StrokeProps): ReactElement {
  const length = new SvgPathProperties(path).getTotalLength();
  const animatedProps = useAnimatedProps(() => {
    const ratio = Math.min(1, Math.max(0, (drawnCount.get() - index) / DRAWING_SHARE));
    return { strokeDashoffset: length * (1 - ratio), strokeOpacity: ratio > 0 ? 1 : 0 };
  });
  return <AnimatedPath d={path} strokeDasharray={[length, length]} animatedProps={animatedProps} />;
}

export type StrokeOrderProps = {
  paths: string[];
  size: number;
  /** The animation starts after the duration of this many strokes. */
  precedingStrokeCount?: number;
};

/** Draws `paths` one after another over their outline. Change its `key` to replay. */
export function StrokeOrder({
  paths,
  size,
  precedingStrokeCount = 0,
}: StrokeOrderProps): ReactElement {
  const colors = useColors();
  const drawnCount = useSharedValue(-precedingStrokeCount);
  useEffect(() => {
    drawnCount.set(
      withTiming(paths.length, {
        duration: (precedingStrokeCount + paths.length) * STROKE_DURATION_MS,
        easing: Easing.linear,
      })
    );
  }, [drawnCount, paths.length, precedingStrokeCount]);

  return (
    <Svg
      width={size}
      height={size}
      viewBox={`0 0 ${STROKE_BOX_SIZE} ${STROKE_BOX_SIZE}`}
      aria-hidden
    >
      <Path
        d="M54.5 2v105M2 54.5h105"
        stroke={colors.outline}
        strokeWidth={0.5}
        strokeDasharray={[2, 3]}
      />
      <G fill="none" strokeWidth={4} strokeLinecap="round" strokeLinejoin="round">
        <G stroke={colors.outline}>
          {paths.map((path) => (
            <Path key={path} d={path} />
          ))}
        </G>
        <G stroke={colors.foreground}>
          {paths.map((path, index) => (
            <Stroke key={path} path={path} index={index} drawnCount={drawnCount} />
          ))}
        </G>
      </G>
    </Svg>
  );
}
