import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Adjustable } from '@/components/Adjustable';
import { AppText, Caption } from '@/components/AppText';
import { HORIZONTAL_LABEL_HEIGHT } from '@/components/chart/AxisLabels';
import { type AxisLabel, getMultiples, getTimeStepMs } from '@/components/chart/chartGeometry';
import { LineChart, LineSwatch } from '@/components/chart/LineChart';
import { COMMON_TEXT } from '@/constants/commonText';
import { SESSION_DETAIL_TEXT } from '@/constants/sessionDetailText';
import { layout } from '@/design/layout';
import { COMPONENT_COLORS, SPACING, TYPOGRAPHY } from '@/design/tokens';
import { FIELD_COMPONENTS } from '@/measurement/Reading';
import { createSeriesLines, findRowNear } from '@/sessions/chartData';
import type { Marker } from '@/sessions/markers';
import type { SessionReader } from '@/sessions/SessionReader';
import { SERIES_KEYS, type Span } from '@/sessions/Span';
import {
  formatCompactNumber,
  formatDuration,
  formatMicrotesla,
  formatOffset,
} from '@/utils/format';
import { clamp, type Interval, isWithin } from '@/utils/math';

import { ChartGestures } from './ChartGestures';

export const TIME_CHART_HEIGHT = 200;
const SERIES_BY_MODE = { magnitude: ['magnitude'], components: FIELD_COMPONENTS } as const;
const SERIES_COLORS = { magnitude: 'accent', ...COMPONENT_COLORS } as const;
/** How far one VoiceOver swipe moves the cursor, as a fraction of the visible range. */
const CURSOR_STEP = 0.05;

function createTimeLabels(rangeMs: Interval, originMs: number): AxisLabel[] {
  const offsetsMs = { min: rangeMs.min - originMs, max: rangeMs.max - originMs };
  const isClockFormat = offsetsMs.max >= 60_000;
  const stepMs = getTimeStepMs(rangeMs.max - rangeMs.min, isClockFormat ? 4 : 6);
  const decimalCount = stepMs >= 1000 ? 0 : stepMs >= 100 ? 1 : 2;
  return getMultiples(stepMs, offsetsMs).map((offsetMs) => ({
    value: originMs + offsetMs,
    text: (isClockFormat ? formatDuration : formatOffset)(offsetMs, decimalCount),
  }));
}

interface CursorValuesProps {
  readonly mode: keyof typeof SERIES_BY_MODE;
  readonly row: Span | null;
}

function CursorValues({ mode, row }: CursorValuesProps) {
  if (mode === 'magnitude') {
    return (
      <AppText variant="bodyMedium" isNumeric isCompact>
        {formatMicrotesla(row?.maxMagnitude)}
      </AppText>
    );
  }
  return FIELD_COMPONENTS.map((component) => (
    <View key={component} style={styles.component}>
      <LineSwatch color={COMPONENT_COLORS[component]} isShort />
      <AppText variant="captionMedium" isNumeric isCompact>
        {`${SESSION_DETAIL_TEXT.axes[component]} ${formatCompactNumber(row?.[SERIES_KEYS[component].max])}`}
      </AppText>
    </View>
  ));
}

interface TimeChartProps extends Pick<CursorValuesProps, 'mode'> {
  readonly reader: SessionReader;
  readonly spans: readonly Span[];
  readonly fullRangeMs: Interval;
  readonly rangeMs: Interval;
  readonly cursorMs: number;
  readonly meanUt: number;
  readonly baselineUt: number | null;
  readonly markers: readonly Marker[];
  readonly onRangeChange: (update: (rangeMs: Interval) => Interval) => void;
  readonly onCursorChange: (timeMs: number) => void;
}

export function TimeChart(props: TimeChartProps) {
  const { reader, spans, mode, fullRangeMs, rangeMs, meanUt, markers, onCursorChange } = props;
  const series = useMemo(
    () =>
      SERIES_BY_MODE[mode].map((name) => ({
        color: SERIES_COLORS[name],
        lines: createSeriesLines(spans, name, rangeMs),
      })),
    [mode, spans, rangeMs],
  );
  const cursorMs = clamp(props.cursorMs, rangeMs.min, rangeMs.max);
  const row = findRowNear(reader, spans, cursorMs, meanUt);
  const cursorTime = formatOffset((row?.startMs ?? cursorMs) - fullRangeMs.min, 2);
  const yValues = row ? SERIES_BY_MODE[mode].map((name) => row[SERIES_KEYS[name].max]) : [];
  const visibleMs = rangeMs.max - rangeMs.min;

  return (
    <>
      <Adjustable
        label={SESSION_DETAIL_TEXT.cursor}
        valueText={SESSION_DETAIL_TEXT.describeCursor(yValues, cursorTime)}
        onAdjust={(direction) => onCursorChange(cursorMs + direction * CURSOR_STEP * visibleMs)}
        style={[layout.row, styles.readout]}
      >
        <Caption isNumeric isCompact style={styles.time}>
          {cursorTime}
        </Caption>
        <CursorValues mode={mode} row={row} />
      </Adjustable>
      <LineChart
        label={SESSION_DETAIL_TEXT.describeChart(
          formatOffset(rangeMs.min - fullRangeMs.min, 1),
          formatOffset(rangeMs.max - fullRangeMs.min, 1),
        )}
        height={TIME_CHART_HEIGHT - 2 * HORIZONTAL_LABEL_HEIGHT}
        series={series}
        xRange={rangeMs}
        xLabels={createTimeLabels(rangeMs, fullRangeMs.min)}
        referenceY={mode === 'magnitude' ? props.baselineUt : null}
        marks={markers
          .filter(({ timestampMs }) => isWithin(timestampMs, rangeMs))
          .map(({ timestampMs, number }) => ({ value: timestampMs, text: String(number) }))}
        yUnit={COMMON_TEXT.microtesla}
        cursor={row && { x: row.startMs, yValues }}
        renderOverlay={(plotWidth) => (
          <ChartGestures
            plotWidth={plotWidth}
            fullRangeMs={fullRangeMs}
            onRangeChange={props.onRangeChange}
            onScrub={(fraction) => onCursorChange(rangeMs.min + fraction * visibleMs)}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  readout: {
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    rowGap: 0,
    minHeight: TYPOGRAPHY.body.lineHeight,
  },
  time: { flexGrow: 1 },
  component: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
