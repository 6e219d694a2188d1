import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { computeSessionSpectrum } from '@/analysis/sessionSpectrum';
import { Caption } from '@/components/AppText';
import { Card, Divider } from '@/components/Card';
import { SpectrumChart } from '@/components/chart/SpectrumChart';
import { SegmentedControl } from '@/components/SegmentedControl';
import { StatisticRow } from '@/components/StatisticRow';
import { SESSION_DETAIL_TEXT } from '@/constants/sessionDetailText';
import { SPECTRUM_TEXT } from '@/constants/spectrumText';
import { SPACING } from '@/design/tokens';
import { SpectrumNote, StrongestFrequency } from '@/screens/shared/SpectrumDetails';
import { getFullRange, mergeSpansWithin, readVisibleSpans } from '@/sessions/chartData';
import type { Marker } from '@/sessions/markers';
import type { Session } from '@/sessions/Session';
import type { SessionReader } from '@/sessions/SessionReader';
import { getMeanMagnitude, type Span } from '@/sessions/Span';
import { formatNumber, formatOffset } from '@/utils/format';
import type { Interval } from '@/utils/math';

import { TIME_CHART_HEIGHT, TimeChart } from './TimeChart';
import { ZoomControls } from './ZoomControls';

const CHART_MODES = ['magnitude', 'components', 'spectrum'] as const;

interface SessionChartCardProps {
  readonly reader: SessionReader;
  readonly total: Span;
  readonly session: Session;
  readonly markers: readonly Marker[];
}

export function SessionChartCard({ reader, total, session, markers }: SessionChartCardProps) {
  const fullRangeMs = useMemo(() => getFullRange(total), [total]);
  const [mode, setMode] = useState<(typeof CHART_MODES)[number]>('magnitude');
  const [rangeMs, setRangeMs] = useState(fullRangeMs);
  const [cursorMs, setCursorMs] = useState(
    () => reader.findRow(total, (span) => -span.maxMagnitude).startMs,
  );
  const spans = useMemo(() => readVisibleSpans(reader, rangeMs), [reader, rangeMs]);
  const visible = useMemo(() => mergeSpansWithin(spans, rangeMs), [spans, rangeMs]);
  const spectrum = useMemo(
    () => (mode === 'spectrum' ? computeSessionSpectrum(reader, rangeMs) : null),
    [mode, reader, rangeMs],
  );
  const formatWindow = (windowMs: Interval) =>
    SESSION_DETAIL_TEXT.describeWindow(
      formatOffset(windowMs.min - total.startMs, 1),
      formatOffset(windowMs.max - total.startMs, 1),
    );
  const statistics = (
    [
      [SESSION_DETAIL_TEXT.baseline, session.baselineMagnitude],
      [SESSION_DETAIL_TEXT.min, visible?.minMagnitude],
      [SESSION_DETAIL_TEXT.mean, visible && getMeanMagnitude(visible)],
      [SESSION_DETAIL_TEXT.max, visible?.maxMagnitude],
    ] as const
  ).map(([label, valueUt]) => ({ label, value: formatNumber(valueUt, 1) }));

  return (
    <Card style={styles.card}>
      <SegmentedControl
        label={SESSION_DETAIL_TEXT.chartMode}
        values={CHART_MODES}
        selectedValue={mode}
        getLabel={(value) => SESSION_DETAIL_TEXT.chartModes[value]}
        onSelect={setMode}
      />
      {mode === 'spectrum' ? (
        <>
          <StrongestFrequency spectrum={spectrum} />
          <SpectrumChart
            spectrum={spectrum}
            emptyMessage={SPECTRUM_TEXT.tooFewSamples}
            totalHeight={TIME_CHART_HEIGHT}
          />
        </>
      ) : (
        <TimeChart
          reader={reader}
          spans={spans}
          mode={mode}
          fullRangeMs={fullRangeMs}
          rangeMs={rangeMs}
          cursorMs={cursorMs}
          meanUt={getMeanMagnitude(total)}
          baselineUt={session.baselineMagnitude}
          markers={markers}
          onRangeChange={setRangeMs}
          onCursorChange={setCursorMs}
        />
      )}
      <ZoomControls
        trace={session.trace}
        fullRangeMs={fullRangeMs}
        rangeMs={rangeMs}
        anchorMs={cursorMs}
        hint={
          mode === 'spectrum' ? SESSION_DETAIL_TEXT.spectrumHint : SESSION_DETAIL_TEXT.gestureHint
        }
        onChange={setRangeMs}
      />
      {spectrum && (
        <>
          <Caption color="textPrimary">
            {formatWindow({ min: spectrum.startMs, max: spectrum.endMs })}
          </Caption>
          <SpectrumNote sampleRateHz={spectrum.sampleRateHz} />
        </>
      )}
      <Divider />
      <StatisticRow statistics={statistics} />
      {total.gapCount > 0 && <Caption>{SESSION_DETAIL_TEXT.describeGaps(total.gapCount)}</Caption>}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: SPACING.md } });
