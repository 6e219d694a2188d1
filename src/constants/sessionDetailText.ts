import type { Marker } from '@/sessions/markers';
import { formatCount, formatNumber } from '@/utils/format';

import { COMMON_TEXT } from './commonText';

export const SESSION_DETAIL_TEXT = {
  chartMode: 'Chart',
  chartModes: { magnitude: '|B|', components: 'X Y Z', spectrum: 'Spectrum' },
  axes: { bx: 'X', by: 'Y', bz: 'Z' },
  describeChart: (start: string, end: string) => `Field from ${start} to ${end}`,
  describeCursor: (valuesUt: readonly number[], offset: string) =>
    `${valuesUt.map((valueUt) => COMMON_TEXT.speakMicrotesla(valueUt)).join(', ')} at ${offset}`,
  describeWindow: (start: string, end: string) => `Spectrum of ${start} to ${end}`,
  gestureHint: 'Drag to read, pinch to zoom',
  spectrumHint: 'Zoom in to choose the part',
  cursor: 'Cursor',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  showAll: 'Show all',
  earlier: 'Earlier',
  later: 'Later',
  baseline: 'Baseline',
  min: 'Min |B|',
  mean: 'Mean',
  max: 'Max',
  describeGaps: (gapCount: number) =>
    `${formatCount(gapCount, 'gap')} with no readings. iOS pauses the sensor while Lodelight is off screen.`,
  recordAnotherPass: 'Record another pass',
  describeFirstRows: (rowCount: number) =>
    rowCount === 1 ? 'First row' : `First ${rowCount} rows`,
  tableUnits: 'Seconds and µT',
  columns: ['Time', 'Bx', 'By', 'Bz', '|B|', 'Delta'],
  rebuilding: {
    title: 'Preparing the chart',
    message: 'Lodelight is reading the recording again. Its data isn’t changed.',
  },
  rebuildFailed: {
    title: 'Couldn’t prepare the chart',
    message: 'Free up some storage and try again. The recording is still saved.',
  },
} as const;

export const MARKER_TEXT = {
  title: 'Markers',
  share: 'Share markers',
  showMore: 'Show more',
  describeNumber: (number: number) => `Marker ${number}`,
  addLabel: 'Add a label',
  editHint: 'Edits the label',
  label: 'Label',
  labelPlaceholder: 'Such as 5 cm',
  delete: 'Delete marker',
  confirmDelete: 'Delete this marker?',
  deleteMessage: 'The recording itself stays as it is.',
  describeValues: (offset: string, { delta, vectorChange, noise }: Marker) =>
    `${offset} · delta ${formatNumber(delta, 1)} · vector ${formatNumber(vectorChange, 1)} · σ\u00A0${formatNumber(noise, 2)}`,
} as const;
