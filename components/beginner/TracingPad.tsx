import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { Circle, Path, Svg } from "react-native-svg";
import { svgPathProperties as SvgPathProperties } from "svg-path-properties";

import { Radius } from "../../constants/Layout";
import { useColors } from "../../hooks/useColors";
import { STROKE_BOX_SIZE, StrokeOrder, type StrokeOrderProps } from "../strokes/StrokeOrder";

// In the units of the stroke box.
const TRACE_WIDTH = 5;
const START_MARK_RADIUS = 3;

/**
 * Animates the stroke order of `paths` and lets a finger draw over it. A dot marks the start of the
 * next stroke. Change its `key` to clear it and replay.
 */
export function TracingPad({ paths, size, precedingStrokeCount }: StrokeOrderProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const [traces, setTraces] = useState<string[]>([]);
  const scale = size / STROKE_BOX_SIZE;
  const nextPath = paths[traces.length];
  const startPoint = nextPath ? new SvgPathProperties(nextPath).getPointAtLength(0) : null;

  // With no minimum distance the pan activates before the enclosing scroll view can take the touch.
  const gesture = Gesture.Pan()
    .withTestId("trace")
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin((event) => setTraces((previous) => [...previous, `M${event.x} ${event.y}h0`]))
    .onUpdate((event) =>
      setTraces((previous) => [
        ...previous.slice(0, -1),
        `${previous.at(-1)}L${event.x} ${event.y}`,
      ])
    );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={t("beginner.card.pad", { count: paths.length })}
        collapsable={false}
        style={[styles.pad, { backgroundColor: colors.canvas }]}
      >
        <View style={traces.length > 0 && styles.dimmed}>
          <StrokeOrder paths={paths} size={size} precedingStrokeCount={precedingStrokeCount} />
        </View>
        <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
          <Path
            testID="traced-path"
            d={traces.join("")}
            fill="none"
            stroke={colors.primary}
            strokeWidth={TRACE_WIDTH * scale}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          {startPoint && (
            <Circle
              cx={startPoint.x * scale}
              cy={startPoint.y * scale}
              r={START_MARK_RADIUS * scale}
              fill={colors.accent}
            />
          )}
        </Svg>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pad: { borderRadius: Radius.card, overflow: "hidden" },
  dimmed: { opacity: 0.3 },
});
