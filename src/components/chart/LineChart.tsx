import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';

import { layout } from '@/design/layout';
import { useTheme } from '@/design/theme';
import type { ColorName } from '@/design/tokens';
import { clamp, type Interval } from '@/utils/math';

import { useLayoutSize } from '../useLayoutSize';
import { HorizontalLabels, VerticalLabels } from './AxisLabels';
import {
  type AxisLabel,
  createPath,
  createScale,
  createVerticalAxis,
  getVerticalExtent,
  type Lines,
} from './chartGeometry';

/** Room for the line's width and the cursor's dot at the top and the bottom. */
const VERTICAL_PADDING = 7;
const DOT_SIZE = 12;
const DASH_PATTERN = '5 5';

export interface LineStyle {
  readonly color: ColorName;
  readonly isDashed?: boolean;
}

export interface Series extends LineStyle {
  readonly lines: Lines;
}

interface LineChartProps {
  /** Describes the chart to VoiceOver. */
  readonly label: string;
  readonly height: number;
  readonly series: readonly Series[];
  readonly xRange: Interval;
  readonly xLabels: readonly AxisLabel[];
  /** The vertical extent. By default it fits the series. */
  readonly yExtent?: Interval;
  /** The value of a dashed horizontal line, which is drawn if it is within the axis. */
  readonly referenceY?: number | null;
  /** Labelled vertical lines. */
  readonly marks?: readonly AxisLabel[];
  /** Shown in the row of the marks' labels. */
  readonly yUnit?: string;
  /** A vertical line with one dot for each series. */
  readonly cursor?: { readonly x: number; readonly yValues: readonly number[] } | null;
  /** Covers the plot area, for gestures. */
  readonly renderOverlay?: (plotWidth: number) => ReactNode;
}

export function LineChart(props: LineChartProps) {
  const { label, height, series, xRange, xLabels, referenceY, marks, cursor } = props;
  const { colors } = useTheme();
  const [{ width }, handleLayout] = useLayoutSize({ width: 280, height });
  const lines = series.flatMap((item) => item.lines);
  const axis = createVerticalAxis(props.yExtent ?? getVerticalExtent(lines));
  const scaleX = createScale(xRange, 0, width);
  const scaleY = createScale(axis.range, height - VERTICAL_PADDING, VERTICAL_PADDING);
  const createRow = (y: number) => `M0 ${scaleY(y)}H${width}`;
  const createColumn = (x: number) => `M${scaleX(x)} 0V${height}`;

  return (
    <View accessible role="img" aria-label={label} style={styles.chart}>
      <VerticalLabels
        ticks={lines.length > 0 ? axis.ticks : []}
        scaleY={scaleY}
        heading={marks && (props.yUnit ?? '')}
      />
      <View style={layout.fill}>
        {marks && <HorizontalLabels labels={marks} scaleX={scaleX} width={width} isEmphasized />}
        <View onLayout={handleLayout} style={{ height }}>
          <Svg width={width} height={height} fill="none" style={styles.plot}>
            <Path d={axis.ticks.map(createRow).join('')} stroke={colors.border} />
            {typeof referenceY === 'number' && (
              <Path d={createRow(referenceY)} stroke={colors.controlBorder} strokeDasharray="3 4" />
            )}
            {marks && marks.length > 0 && (
              <Path
                d={marks.map(({ value }) => createColumn(value)).join('')}
                stroke={colors.controlBorder}
                strokeDasharray="2 3"
              />
            )}
            {series.map((item, index) => (
              <Path
                key={index}
                testID="chart-line"
                d={createPath(item.lines, scaleX, scaleY)}
                stroke={colors[item.color]}
                strokeWidth={2}
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeDasharray={item.isDashed ? DASH_PATTERN : undefined}
              />
            ))}
            {cursor && <Path d={createColumn(cursor.x)} stroke={colors.textPrimary} />}
          </Svg>
          {/* Views, because the drawing would clip a dot at either end. */}
          {cursor?.yValues.map((y, index) => (
            <View
              key={index}
              style={[
                styles.dot,
                {
                  left: clamp(scaleX(cursor.x), 0, width),
                  top: scaleY(y),
                  backgroundColor: colors.textPrimary,
                  borderColor: colors.surface,
                },
              ]}
            />
          ))}
          {props.renderOverlay?.(width)}
        </View>
        <HorizontalLabels labels={xLabels} scaleX={scaleX} width={width} />
      </View>
    </View>
  );
}

/** A sample of a series' line, for its legend. */
export function LineSwatch({
  color,
  isDashed,
  isShort,
}: LineStyle & { readonly isShort?: boolean }) {
  const { colors } = useTheme();
  const width = isShort ? 9 : 18;
  return (
    <Svg width={width} height={4} style={styles.swatch}>
      <Line
        x1={1.5}
        x2={width - 1.5}
        y1={2}
        y2={2}
        stroke={colors[color]}
        strokeWidth={3}
        strokeLinecap="round"
        strokeDasharray={isDashed ? '4 7' : undefined}
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  plot: { position: 'absolute' },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginLeft: -DOT_SIZE / 2,
    marginTop: -DOT_SIZE / 2,
    borderRadius: DOT_SIZE / 2,
    borderWidth: 2,
  },
  swatch: { flexShrink: 0 },
});
