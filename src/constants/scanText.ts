import { formatCount, formatMicrotesla, formatNumber } from '@/utils/format';

const CAMERA_PURPOSE =
  'AR Field uses the camera to keep points where you measured them. No pictures are stored.';

export const AR_TEXT = {
  title: 'AR Field',
  undetermined: {
    title: 'Map the field in your room',
    message: CAMERA_PURPOSE,
    action: 'Continue',
  },
  denied: { title: 'Camera access is off', message: CAMERA_PURPOSE, action: 'Open Settings' },
  unsupported: {
    title: 'AR isn’t supported here',
    message: 'This device can’t track its position in a room. Vision works without it.',
    action: 'Open Vision',
  },
  failed: {
    title: 'The camera stopped',
    message: 'Any points you had are saved in Sessions, under AR scans.',
    action: 'Start a new scan',
  },
  statuses: { idle: 'Ready', scanning: 'Scanning', paused: 'Paused' },
  describeStatus: (status: string, pointCount: number) =>
    `${status} · ${formatCount(pointCount, 'point')}`,
  actions: { idle: 'Start', scanning: 'Pause', paused: 'Resume' },
  threshold: 'Record changes from',
  formatThreshold: (thresholdUt: number) =>
    formatMicrotesla(thresholdUt, Number.isInteger(thresholdUt) ? 0 : 1),
  saveAndRestart: 'Save and start a new scan',
  finish: 'Finish',
  colorRange: 'Colour range',
  colorRangeMessage: 'The change that shows as full red.',
  rangeHint: 'Tap to change',
  limitedTracking: 'Limited tracking – move slowly',
  trackingLost: {
    title: 'Tracking lost',
    message: 'Point the camera at where you were scanning. Your points are kept.',
  },
  writeError: {
    title: 'Points can’t be saved',
    message: 'Your iPhone’s storage may be full. Free some up and try again.',
  },
  guidance: {
    starting: 'Starting… move your iPhone slowly',
    ready: 'Tap Start, then sweep the phone past an object',
    belowThreshold: 'Nothing above the threshold yet. Move closer, or lower it with the slider.',
    stepBack: 'Points appear where the phone was. Step back to see them.',
    full: 'This scan is full. Save it to start another.',
  },
  resetTitle: 'Discard this scan?',
  resetMessage: 'Its points are deleted. You can’t undo this.',
  baselineTitle: 'Set a new baseline?',
  baselineMessage: 'A scan has one baseline, so this one is saved and a new one starts.',
  baselineAction: 'Save and set baseline',
} as const;

/** Uses centimetres while all `lengthsM` are below a metre. */
function formatSize(...lengthsM: readonly number[]): string {
  return Math.max(...lengthsM) < 1
    ? `${lengthsM.map((lengthM) => formatNumber(lengthM * 100)).join(' × ')} cm`
    : `${lengthsM.map((lengthM) => formatNumber(lengthM, 1)).join(' × ')} m`;
}

export const SCAN_VIEWER_TEXT = {
  more: 'More',
  view: 'View',
  views: { orbit: '3D', top: 'Top', front: 'Front' },
  describeCloud: (pointCount: number) => `Point cloud of ${formatCount(pointCount, 'point')}`,
  describeGrid: (spacingM: number) =>
    spacingM < 1 ? `Grid ${formatNumber(spacingM * 100)} cm` : `Grid ${formatNumber(spacingM)} m`,
  gestureHint: 'Drag, pinch, or tap a point',
  describePoint: (deltaUt: number, magnitudeUt: number) =>
    `Change ${formatMicrotesla(deltaUt)} · |B| ${formatMicrotesla(magnitudeUt)}`,
  colorRange: 'Colour range',
  rangeHint: 'Slide to set the range',
  points: 'Points',
  strongest: 'Strongest',
  size: 'Size',
  formatSize,
} as const;
