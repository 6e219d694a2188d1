import { formatCount, formatDuration, formatMicrotesla, formatNumber } from '@/utils/format';

export const MEASUREMENT_TEXT = {
  setBaseline: 'Set baseline',
  calibrating: 'Calibrating… hold still',
  noSignal: 'No signal',
  describeBaseline: (magnitudeUt: number) => `Baseline ${formatMicrotesla(magnitudeUt)}`,
  delta: 'Change from baseline',
  reset: 'Reset',
  unavailable: {
    title: 'Magnetometer unavailable',
    message: 'This device can’t measure magnetic fields. You can still open and share saved data.',
    openSessions: 'Open Sessions',
  },
  describeRecording: (elapsedMs: number, rowCount: number) =>
    `Recording · ${formatDuration(elapsedMs)} · ${formatCount(rowCount, 'row')}`,
  recordingBarLabel: 'Recording in progress. Open Data',
} as const;

export const HINT_TEXT = {
  'sensor-timeout': {
    title: 'The sensor stopped',
    message: 'No readings are coming in. If a retry doesn’t help, restart your iPhone.',
  },
  'calibration-required': {
    title: 'Wave phone in a figure-8',
    message: 'Move away from magnets first. This helps the sensor calibrate.',
  },
  'step-change': {
    title: 'The reading jumped',
    message: 'If nothing nearby changed, your iPhone recalibrated its sensor.',
  },
  retry: 'Retry',
  dismiss: 'Dismiss',
} as const;

export const VISION_TEXT = {
  title: 'Vision',
  openData: 'Open Data',
  describeRange: (rangeUt: number) => `Range ${formatMicrotesla(rangeUt, 0)}`,
  range: 'Range',
  rangeTip: 'For small things like screws, lower the range.',
  rangeCaption: 'Range, µT',
  peak: 'Peak',
  audio: 'Audio',
  resetTitle: 'Reset the measurement?',
  resetMessage: 'This clears the baseline, the peak and the noise estimate.',
  resetDone: { title: 'Measurement reset', message: 'Hold still while a new baseline is set.' },
  speakDelta(deltaUt: number, normalizedDelta: number) {
    const levels = ['low', 'medium', 'high', 'at the top of the range'];
    return `${formatNumber(deltaUt)} microtesla, ${levels[Math.floor(normalizedDelta * 3)]}`;
  },
} as const;
