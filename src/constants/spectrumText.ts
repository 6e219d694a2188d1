import type { MainsAlias } from '@/analysis/mains';
import type { SpectrumBin } from '@/analysis/spectrum';
import { formatMicrotesla, formatNumber } from '@/utils/format';

function formatFrequency(frequencyHz: number, decimalCount = 0): string {
  return `${formatNumber(frequencyHz, decimalCount)}\u00A0Hz`;
}

function describeAlias({ mainsHz, aliasHz, visibility }: MainsAlias): string {
  const outcome =
    visibility === 'visible' ? `appears at ${formatFrequency(aliasHz)}` : `is ${visibility}`;
  return `${formatFrequency(mainsHz)} mains ${outcome}`;
}

export const SPECTRUM_TEXT = {
  strongest: 'Strongest',
  formatFrequency,
  describeBin: ({ frequencyHz, amplitudeUt }: SpectrumBin) =>
    `${formatMicrotesla(amplitudeUt, 2)} at ${formatFrequency(frequencyHz, 1)}`,
  labelMains: (mainsHz: number) => `Mains ${mainsHz}`,
  describeChart: ({ frequencyHz, amplitudeUt }: SpectrumBin) =>
    `Spectrum. Strongest at ${formatNumber(frequencyHz, 1)} hertz, ${formatNumber(amplitudeUt, 2)} microtesla`,
  describeMains: (sampleRateHz: number, aliases: readonly MainsAlias[]) =>
    `Dashed lines mark mains. Sampled at ${formatFrequency(sampleRateHz)}, ${aliases.map(describeAlias).join(' and ')}.`,
  describeMainsLimits(aliases: readonly MainsAlias[]) {
    const limits = aliases.filter(({ visibility }) => visibility !== 'visible').map(describeAlias);
    return limits.length === 0 ? '' : `At this rate ${limits.join(' and ')}.`;
  },
  safety:
    'A cable has a field only while current flows. No reading, however low, makes drilling safe.',
  collecting: 'Collecting samples…',
  tooFewSamples: 'Too few samples here for a spectrum. Zoom out, or move to another part.',
} as const;
