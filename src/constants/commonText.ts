import { MAXIMUM_NAME_LENGTH } from '@/storage/names';
import { formatNumber } from '@/utils/format';

export const COMMON_TEXT = {
  appName: 'Lodelight',
  microtesla: 'µT',
  hertz: 'Hz',
  back: 'Back',
  goBack: 'Go back',
  cancel: 'Cancel',
  done: 'Done',
  save: 'Save',
  rename: 'Rename',
  delete: 'Delete',
  name: 'Name',
  tryAgain: 'Try again',
  dismissHint: 'Dismisses this message',
  speakMicrotesla: (valueUt: number | null | undefined, decimalCount = 1) =>
    valueUt === null || valueUt === undefined
      ? 'no reading'
      : `${formatNumber(valueUt, decimalCount)} microtesla`,
  describeLegend: (rangeUt: number) =>
    `Colour scale: blue is no change, red is ${formatNumber(rangeUt)} microtesla or more`,
} as const;

export const NAME_ERROR_TEXT = {
  empty: 'Enter a name.',
  'too-long': `Use ${MAXIMUM_NAME_LENGTH} characters or fewer.`,
  'write-failed': 'Couldn’t save. Free up some storage and try again.',
} as const;

export const CRASH_TEXT = {
  title: 'Something went wrong',
  message: 'This screen couldn’t be shown. Your recordings and scans are still saved.',
  goHome: 'Back to Home',
} as const;
