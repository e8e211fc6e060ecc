import { useState, type ReactElement } from "react";
import { Pressable, ScrollView, useWindowDimensions, View } from "react-native";
import Svg, { Circle, Line, Polyline, Rect, Text as SvgText } from "react-native-svg";

import type { ChartType } from "~/lib/api/generated";
import { formatNumber } from "~/lib/format/numbers";
import { useThemeColors } from "~/lib/theme/colors";

import { computeTicks } from "./chart-scale";

const FULL_HEIGHT = 184;
// In a short window, the full height leaves almost no room for the rows below the chart.
const COMPACT_HEIGHT = 120;
const MIN_FULL_WINDOW_HEIGHT = 740;
const PLOT_TOP = 8;
const LABEL_ROW_HEIGHT = 24;
const CHARACTER_WIDTH = 7;
const AXIS_GAP = 10;
const MIN_LABEL_WIDTH = 76;
const MAX_BAR_WIDTH = 56;
const MAX_MARKED_POINT_COUNT = 45;

export interface PlotPoint {
  label: string;
  axisLabel: string;
  value: number | null;
}

interface ChartPlotProps {
  type: ChartType;
  points: PlotPoint[];
  /** Periods fit the width and skip labels. Other groups keep every label, and scroll. */
  isTimeSeries: boolean;
  selectedIndex: number | null;
  onSelect: (index: number | null) => void;
}

function truncateLabel(label: string, width: number): string {
  const length = Math.floor(width / CHARACTER_WIDTH);
  return label.length > length ? `${label.slice(0, length - 1)}…` : label;
}

/** Hidden from screen readers, which get the list of values instead. */
export function ChartPlot({
  type,
  points,
  isTimeSeries,
  selectedIndex,
  onSelect,
}: ChartPlotProps): ReactElement {
  const colors = useThemeColors();
  const height =
    useWindowDimensions().height < MIN_FULL_WINDOW_HEIGHT ? COMPACT_HEIGHT : FULL_HEIGHT;
  const plotBottom = height - LABEL_ROW_HEIGHT;
  const [availableWidth, setAvailableWidth] = useState(0);
  const ticks = computeTicks(points.map((point) => point.value ?? 0));
  const [min, max] = [Math.min(...ticks), Math.max(...ticks)];
  const axisWidth =
    Math.max(...ticks.map((tick) => formatNumber(tick).length)) * CHARACTER_WIDTH + AXIS_GAP + 2;
  const slotWidth = Math.max(
    (availableWidth - axisWidth) / points.length,
    isTimeSeries ? 0.1 : MIN_LABEL_WIDTH,
  );
  const width = slotWidth * points.length;
  const barWidth = Math.min(slotWidth * 0.66, MAX_BAR_WIDTH);
  const labelStep = isTimeSeries ? Math.ceil(MIN_LABEL_WIDTH / slotWidth) : 1;
  const font = { fontFamily: "Inter-Regular", fontSize: 12, fill: colors.muted };
  const getX = (index: number): number => (index + 0.5) * slotWidth;
  const getY = (value: number): number =>
    plotBottom - ((value - min) / (max - min)) * (plotBottom - PLOT_TOP);
  const marks = points.flatMap(({ value }, index) =>
    value === null ? [] : { index, x: getX(index), y: getY(value) },
  );

  function renderMark({ index, x, y }: (typeof marks)[number]): ReactElement | false {
    const isSelected = index === selectedIndex;
    const fill = isSelected ? colors.accent : colors.primary;
    if (type === "line") {
      const isMarked = isSelected || marks.length <= MAX_MARKED_POINT_COUNT;
      return isMarked && <Circle key={index} cx={x} cy={y} r={isSelected ? 6 : 3.5} fill={fill} />;
    }
    return (
      <Rect
        key={index}
        x={x - barWidth / 2}
        y={Math.min(y, getY(0))}
        width={barWidth}
        height={Math.abs(y - getY(0))}
        rx={Math.min(barWidth / 4, 4)}
        fill={fill}
      />
    );
  }

  function renderLabel({ axisLabel }: PlotPoint, index: number): ReactElement | null {
    if (index % labelStep !== 0) return null;
    const text = truncateLabel(axisLabel, slotWidth * labelStep);
    const halfWidth = (text.length * CHARACTER_WIDTH) / 2;
    if (index > 0 && isTimeSeries && getX(index) + halfWidth > width) return null;
    const x = Math.max(getX(index), halfWidth);
    return (
      <SvgText key={index} x={x} y={height - 5} textAnchor="middle" {...font}>
        {text}
      </SvgText>
    );
  }

  return (
    <View
      aria-hidden
      testID="chart-plot"
      onLayout={(event) => setAvailableWidth(Math.floor(event.nativeEvent.layout.width))}
      className="flex-row"
    >
      <Svg width={axisWidth} height={height}>
        {ticks.map((tick) => (
          <SvgText
            key={tick}
            x={axisWidth - AXIS_GAP}
            y={getY(tick) + 4}
            textAnchor="end"
            {...font}
          >
            {formatNumber(tick)}
          </SvgText>
        ))}
      </Svg>
      <ScrollView horizontal scrollEnabled={!isTimeSeries} className="flex-1">
        <Svg width={width} height={height}>
          {ticks.map((tick) => (
            <Line key={tick} x2={width} y1={getY(tick)} y2={getY(tick)} stroke={colors.border} />
          ))}
          {type === "line" && (
            <Polyline
              points={marks.map(({ x, y }) => `${x},${y}`).join(" ")}
              fill="none"
              stroke={colors.primary}
              strokeWidth={2.5}
              strokeLinejoin="round"
            />
          )}
          {marks.map(renderMark)}
          {points.map(renderLabel)}
        </Svg>
        <View className="absolute inset-0 flex-row">
          {points.map((_, index) => (
            <Pressable
              key={index}
              testID="chart-point"
              tabIndex={-1}
              onPress={() => onSelect(index)}
              onHoverIn={() => onSelect(index)}
              onHoverOut={() => onSelect(null)}
              style={{ width: slotWidth }}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
