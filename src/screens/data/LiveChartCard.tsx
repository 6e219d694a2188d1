import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Caption } from '@/components/AppText';
import { Card } from '@/components/Card';
import { HORIZONTAL_LABEL_HEIGHT } from '@/components/chart/AxisLabels';
import { LineChart } from '@/components/chart/LineChart';
import { Quantity } from '@/components/Quantity';
import { SegmentedControl } from '@/components/SegmentedControl';
import { COMMON_TEXT } from '@/constants/commonText';
import { DATA_TEXT, VALUE_TEXT } from '@/constants/dataText';
import { layout } from '@/design/layout';
import { SPACING } from '@/design/tokens';
import { decimate } from '@/measurement/decimate';
import { HISTORY_DURATION_MS } from '@/measurement/ReadingHistory';
import { useAppStores } from '@/state/AppStoresContext';
import { useMeasurement } from '@/state/hooks';

import { LiveSpectrum } from './LiveSpectrum';
import { type ExplainableProps, ValueButton } from './LiveValues';

const CHART_MODES = ['trace', 'spectrum'] as const;
const CHART_HEIGHT = 140;
const COLUMN_MS = 50;

function LiveTrace() {
  const { history } = useAppStores().measurement;
  const latest = useMeasurement(({ reading }) => reading);
  const endMs = latest?.timestampMs ?? 0;
  const startMs = endMs - HISTORY_DURATION_MS;
  const envelopes = (latest === null ? [] : history.getRecent()).map(
    ({ timestampMs, magnitude }) => ({
      startMs: timestampMs,
      endMs: timestampMs,
      min: magnitude,
      max: magnitude,
    }),
  );
  return (
    <LineChart
      label={DATA_TEXT.traceLabel}
      height={CHART_HEIGHT - HORIZONTAL_LABEL_HEIGHT}
      series={[{ color: 'accent', lines: decimate(envelopes, COLUMN_MS) }]}
      xRange={{ min: startMs, max: endMs }}
      xLabels={DATA_TEXT.traceTicks.map((text, index) => ({
        text,
        value: startMs + (index * HISTORY_DURATION_MS) / 2,
      }))}
      referenceY={latest?.baseline?.magnitude}
    />
  );
}

function MagnitudeReadout({ onExplain }: ExplainableProps) {
  const magnitudeUt = useMeasurement(({ reading }) => reading?.magnitude);
  return (
    <ValueButton
      name="magnitude"
      spokenValue={COMMON_TEXT.speakMicrotesla(magnitudeUt)}
      onExplain={onExplain}
    >
      <Quantity valueUt={magnitudeUt} variant="display" unitVariant="section" />
    </ValueButton>
  );
}

export function LiveChartCard({ onExplain }: ExplainableProps) {
  const [mode, setMode] = useState<(typeof CHART_MODES)[number]>('trace');
  return (
    <Card style={styles.card}>
      <View style={[layout.spacedRow, styles.heading]}>
        <Caption aria-hidden isCompact style={[layout.shrink, styles.label]}>
          {VALUE_TEXT.magnitude.label}
        </Caption>
        <View style={styles.modes}>
          <SegmentedControl
            label={DATA_TEXT.chartMode}
            values={CHART_MODES}
            selectedValue={mode}
            getLabel={(value) => DATA_TEXT.chartModes[value]}
            onSelect={setMode}
          />
        </View>
      </View>
      <MagnitudeReadout onExplain={onExplain} />
      {mode === 'trace' ? <LiveTrace /> : <LiveSpectrum chartHeight={CHART_HEIGHT} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.sm, paddingBottom: SPACING.md, gap: SPACING.xs },
  heading: { marginBottom: -SPACING.md, marginRight: -SPACING.xs, zIndex: 1 },
  modes: { width: 180 },
  label: { marginTop: SPACING.xs },
});
