import { View } from 'react-native';

import { getMainsAliases } from '@/analysis/mains';
import type { Spectrum } from '@/analysis/spectrum';
import { COMMON_TEXT } from '@/constants/commonText';
import { SPECTRUM_TEXT } from '@/constants/spectrumText';
import { layout } from '@/design/layout';
import { computeExtent, getRoundStep } from '@/utils/math';

import { Caption } from '../AppText';
import { HORIZONTAL_LABEL_HEIGHT } from './AxisLabels';
import { getMultiples } from './chartGeometry';
import { LineChart } from './LineChart';

/** Keeps sensor noise from filling the chart. */
const MINIMUM_AMPLITUDE_UT = 2;

interface SpectrumChartProps {
  readonly spectrum: Spectrum | null;
  /** Shown while `spectrum` is `null`. */
  readonly emptyMessage: string;
  /** The height with both rows of labels. */
  readonly totalHeight: number;
}

function createMainsMarks(sampleRateHz: number) {
  return getMainsAliases(sampleRateHz)
    .map(({ mainsHz, aliasHz }) => ({ value: aliasHz, text: SPECTRUM_TEXT.labelMains(mainsHz) }))
    .sort((first, second) => first.value - second.value);
}

export function SpectrumChart({ spectrum, emptyMessage, totalHeight }: SpectrumChartProps) {
  if (spectrum === null) {
    return (
      <View style={[layout.centered, { minHeight: totalHeight }]}>
        <Caption style={layout.centeredText}>{emptyMessage}</Caption>
      </View>
    );
  }
  const { bins, sampleRateHz, strongestBin } = spectrum;
  // Rounded, so that the labels do not flicker with the measured rate.
  const xRange = { min: 0, max: Math.ceil(sampleRateHz / 2 - 0.1) };
  const largestUt = computeExtent(bins.map((bin) => bin.amplitudeUt)).max;
  return (
    <LineChart
      label={SPECTRUM_TEXT.describeChart(strongestBin)}
      height={totalHeight - 2 * HORIZONTAL_LABEL_HEIGHT}
      series={[
        {
          color: 'accent',
          lines: [bins.map((bin) => ({ x: bin.frequencyHz, y: bin.amplitudeUt }))],
        },
      ]}
      xRange={xRange}
      xLabels={getMultiples(getRoundStep(xRange.max / 6), xRange).map((value) => ({
        value,
        text: SPECTRUM_TEXT.formatFrequency(value, Number.isInteger(value) ? 0 : 1),
      }))}
      yExtent={{ min: 0, max: Math.max(MINIMUM_AMPLITUDE_UT, largestUt) }}
      marks={createMainsMarks(sampleRateHz)}
      yUnit={COMMON_TEXT.microtesla}
    />
  );
}
