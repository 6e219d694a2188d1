import { formatCount, formatDuration } from '@/utils/format';
import type { Notice } from '@/utils/Notice';

export interface ToastMessage {
  readonly title: string;
  readonly message?: string;
  /** An error stays until it is dismissed, since the user may not be looking. */
  readonly isError?: boolean;
}

const FREE_STORAGE = 'Your iPhone’s storage may be full.';
const SCAN_LOCATION = 'Find it in Sessions, under AR scans.';

function createError(title: string, message: string): ToastMessage {
  return { title, message, isError: true };
}

export function describeNotice(notice: Notice): ToastMessage {
  switch (notice.kind) {
    case 'audio-failed':
      return { title: 'Couldn’t play the tone', message: 'Audio was switched off. Try it again.' };
    case 'settings-write-failed':
      return createError('Couldn’t save your settings', FREE_STORAGE);
    case 'storage-unreadable':
      return createError(
        'Couldn’t read your saved data',
        'Nothing was deleted. Restart Lodelight.',
      );
    case 'entry-interrupted':
      return {
        title: `“${notice.name}” was interrupted`,
        message: 'Its data is kept in Sessions.',
      };
    case 'recording-empty':
      return { title: 'Nothing was recorded', message: 'No readings arrived, so it wasn’t saved.' };
    case 'recording-write-failed':
      return notice.rowCount === 0
        ? createError('Couldn’t save the recording', FREE_STORAGE)
        : createError(
            'Recording stopped',
            `${FREE_STORAGE} Sessions has the first ${formatCount(notice.rowCount, 'row')}.`,
          );
    case 'recording-duration-limit':
      return createError('Recording stopped at 24 hours', 'It is saved in Sessions.');
    case 'recording-resumed':
      return {
        title: 'Recording resumed',
        message: `iOS pauses the sensor in the background, so there is a gap of ${formatDuration(notice.gapMs)}.`,
      };
    case 'scan-saved':
      return notice.lostPointCount === 0
        ? { title: `“${notice.name}” saved`, message: SCAN_LOCATION }
        : createError(
            `“${notice.name}” saved without ${formatCount(notice.lostPointCount, 'point')}`,
            `${FREE_STORAGE} ${SCAN_LOCATION}`,
          );
    case 'scan-lost':
      return createError('Couldn’t save the scan', FREE_STORAGE);
    case 'scan-full':
      return { title: 'Scanning stopped', message: 'A scan holds up to 5,000 points.' };
  }
}
