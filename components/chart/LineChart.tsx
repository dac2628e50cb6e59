import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Circle, G, Line, Svg } from "react-native-svg";

import { Type } from "../../constants/Type";
import { useColors } from "../../hooks/useColors";
import { Text } from "../text/Text";

const PLOT_HEIGHT = 104;
const VERTICAL_INSET = Type.caption.lineHeight / 2;
const VALUE_AXIS_WIDTH = 36;
const TICK_WIDTH = 56;
const MAX_LARGE_MARKER_COUNT = 14;

/** A null `value` is a gap in the line. `label` is above the point and `tick` on the axis. */
type Point = { value: number | null; label?: string; tick?: string };
type HorizontalLine = { value: number; label: string };

type LineChartProps = {
  points: Point[];
  /** The lowest and the highest set the range of the value axis. */
  gridLines: HorizontalLine[];
  goalLine?: HorizontalLine;
  /** The data in words, for screen readers. */
  description: string;
};

export function LineChart({
  points,
  gridLines,
  goalLine,
  description,
}: LineChartProps): ReactElement {
  const colors = useColors();
  const minValue = Math.min(...gridLines.map((line) => line.value));
  const maxValue = Math.max(...gridLines.map((line) => line.value));
  const getX = (index: number): `${number}%` => `${(100 * (index + 0.5)) / points.length}%`;
  const getY = (value: number): number =>
    VERTICAL_INSET + (PLOT_HEIGHT * (maxValue - value)) / (maxValue - minValue);
  const getLabelTop = (value: number): number => getY(value) - Type.caption.lineHeight - 2;
  const markerRadius = points.length > MAX_LARGE_MARKER_COUNT ? 2.5 : 4.5;
  const textProps = {
    variant: "caption",
    color: "foregroundMuted",
    allowFontScaling: false,
  } as const;

  function renderPoint({ value }: Point, index: number): ReactElement | null {
    const nextValue = points[index + 1]?.value ?? null;
    return value === null ? null : (
      <G key={index}>
        {nextValue !== null && (
          <Line
            x1={getX(index)}
            y1={getY(value)}
            x2={getX(index + 1)}
            y2={getY(nextValue)}
            stroke={colors.primary}
            strokeWidth={2}
          />
        )}
        <Circle cx={getX(index)} cy={getY(value)} r={markerRadius} fill={colors.primary} />
      </G>
    );
  }

  return (
    <View accessible role="img" aria-label={description} style={styles.chart}>
      {gridLines.map(({ value, label }) => (
        <Text
          key={value}
          {...textProps}
          style={[styles.valueLabel, { top: getY(value) - VERTICAL_INSET }]}
        >
          {label}
        </Text>
      ))}
      <Svg width="100%" height={PLOT_HEIGHT + 2 * VERTICAL_INSET}>
        {gridLines.map(({ value }) => (
          <Line
            key={value}
            x1="0%"
            x2="100%"
            y1={getY(value)}
            y2={getY(value)}
            stroke={colors.outline}
            strokeDasharray={[3, 4]}
          />
        ))}
        {goalLine && (
          <Line
            x1="0%"
            x2="100%"
            y1={getY(goalLine.value)}
            y2={getY(goalLine.value)}
            stroke={colors.accent}
            strokeWidth={1.5}
            strokeDasharray={[5, 4]}
          />
        )}
        {points.map(renderPoint)}
      </Svg>
      <View style={styles.annotations}>
        {goalLine && (
          <Text
            {...textProps}
            color="accent"
            style={[styles.valueLabel, { top: getLabelTop(goalLine.value) }]}
          >
            {goalLine.label}
          </Text>
        )}
        {points.map(({ value, label }, index) =>
          label && value !== null ? (
            <Text
              key={index}
              {...textProps}
              color="foreground"
              isCentered
              style={[styles.tick, { left: getX(index), top: getLabelTop(value) - markerRadius }]}
            >
              {label}
            </Text>
          ) : null
        )}
      </View>
      <View style={styles.ticks}>
        {points.map(({ tick }, index) =>
          tick ? (
            <Text
              key={index}
              {...textProps}
              isCentered
              style={[styles.tick, { left: getX(index) }]}
            >
              {tick}
            </Text>
          ) : null
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { paddingLeft: VALUE_AXIS_WIDTH },
  annotations: { position: "absolute", top: 0, left: VALUE_AXIS_WIDTH, right: 0 },
  valueLabel: { position: "absolute", left: 0 },
  ticks: { height: Type.caption.lineHeight },
  tick: { position: "absolute", width: TICK_WIDTH, marginLeft: -TICK_WIDTH / 2 },
});
