import { formatCount, formatDuration, formatMicrotesla } from '@/utils/format';

export const DATA_TEXT = {
  title: 'Data',
  chartMode: 'Chart',
  chartModes: { trace: 'Trace', spectrum: 'Spectrum' },
  traceLabel: 'Total field over the last 10 seconds',
  traceTicks: ['−10 s', '−5 s', 'now'],
  explanationHint: 'Explains this value',
  calibrating: 'Calibrating…',
  experimental: 'experimental',
  indicativeOnly: 'Indicative only.',
  vectorChangeNote: 'Holds only while the phone keeps its orientation.',
  start: 'Start recording',
  newRecording: 'New recording',
  optionalName: 'Name (optional)',
  confirmStart: 'Start',
  describeStop: (elapsedMs: number, rowCount: number) =>
    `Stop · ${formatDuration(elapsedMs)} · ${formatCount(rowCount, 'row')}`,
  addMarker: 'Add marker',
  markerPrompt: 'Hold still for a second, then tap the flag to mark it.',
  describeUnsteadyMarker: (number: number, noiseUt: number) =>
    `Marker ${number} · field still changing, σ ${formatMicrotesla(noiseUt)}`,
  describeMarker: (number: number, magnitudeUt: number, noiseUt: number) =>
    `Marker ${number} · ${formatMicrotesla(magnitudeUt)} · σ ${formatMicrotesla(noiseUt, 2)}`,
} as const;

function describeAxis(label: string, direction: string) {
  return {
    label,
    explanation: `The part of the field that points ${direction}. It changes when you turn the phone.`,
  };
}

export const VALUE_TEXT = {
  magnitude: {
    label: 'Total field |B|',
    explanation:
      'The strength of the field, whichever way it points. Earth’s own field is about 25 to 65 µT.',
  },
  bx: describeAxis('Bx', 'across the screen, to the right'),
  by: describeAxis('By', 'along the phone, towards its top'),
  bz: describeAxis('Bz', 'out of the screen, towards you'),
  delta: {
    label: 'Delta',
    explanation:
      'The change from baseline: how far the total field is above or below it. It drives the disc, the tone and the AR colours.',
  },
  vectorChange: {
    label: 'Vector change',
    explanation:
      'How much the field has changed in strength and direction together, so it catches magnets that delta misses. Turning the phone changes it too, so keep its orientation.',
  },
  peak: { label: 'Peak', explanation: 'The largest delta since you last tapped Reset in Vision.' },
  noise: {
    label: 'Noise σ',
    explanation:
      'How much the total field varied over the last second, as a standard deviation. A change smaller than this may be chance.',
  },
  rate: {
    label: 'Sample rate',
    explanation:
      'The readings that arrived in the last second. Your iPhone may deliver fewer than the rate in Settings.',
  },
  acActivity: {
    label: 'AC activity',
    explanation:
      'How much the field fluctuates, from 0 to 1; moving the phone raises it too. A low value never means that there is no live cable.',
  },
  baseline: {
    label: 'Baseline',
    explanation:
      'The field that counts as “no change”, averaged over one second. Set it away from what you want to measure.',
  },
} as const;

export type ValueName = keyof typeof VALUE_TEXT;
