import { type EndReason, type Entry, getDurationMs } from '@/storage/Entry';
import { formatCount, formatDuration, formatStartTime } from '@/utils/format';

export const SESSIONS_TEXT = {
  title: 'Sessions',
  kind: 'Show',
  kinds: { recordings: 'Recordings', scans: 'AR scans' },
  noRecordings: {
    title: 'No recordings yet – start one from Data',
    message: 'Each one is saved as a CSV file that you can chart, compare and share.',
    action: 'Open Data',
  },
  noScans: {
    title: 'No scans yet – start one from AR Field',
    message: 'Each one is saved as a point cloud that you can turn in 3D and share.',
    action: 'Open AR Field',
  },
  compare: 'Compare',
  selectionPrompt: 'Select 2 to 5 recordings',
  describeCompare: (count: number) => `Compare ${count} passes`,
  badges: {
    recording: 'Recording',
    interrupted: 'Interrupted',
    recovered: 'Recovered',
    missing: 'File missing',
  },
} as const;

/** Shared by recordings and AR scans. */
export const ENTRY_TEXT = {
  confirmDelete: (name: string) => `Delete “${name}”?`,
  deleteMessage: 'Its data is removed from this iPhone. You can’t undo this.',
  deleteFailed: { title: 'Couldn’t delete it', message: 'Try again in a moment.' },
  notFound: { title: 'Nothing here', message: 'This recording or scan has been deleted.' },
  fileMissing: {
    title: 'The file is missing',
    message: 'Its data is no longer on this iPhone. This can happen after a partial restore.',
  },
  unreadable: {
    title: 'The data can’t be read',
    message: 'The file may be damaged. You can still share it, and look at it on a computer.',
  },
  unreadablePass: {
    title: 'A pass can’t be read',
    message: 'Its file may be damaged. Go back and choose other recordings.',
  },
  describeEntry(entry: Entry, rowNoun: 'row' | 'point', nowMs: number) {
    const parts = [
      formatStartTime(entry.startedAt, nowMs),
      entry.endedAt !== null && formatDuration(getDurationMs(entry)),
      entry.rowCount !== null && formatCount(entry.rowCount, rowNoun),
    ];
    return parts.filter(Boolean).join(' · ');
  },
} as const;

export const END_REASON_TEXT: Partial<Record<EndReason, { title: string; message: string }>> = {
  'app-terminated': {
    title: 'Interrupted',
    message: 'Lodelight was closed partway through. Everything up to that second is here.',
  },
  'write-error': {
    title: 'Interrupted',
    message: 'Saving failed, probably because storage was full. The earlier data is here.',
  },
  'duration-limit': {
    title: 'Stopped at 24 hours',
    message: 'That is the longest a recording can run.',
  },
  'metadata-lost': {
    title: 'Recovered',
    message: 'This file was found without its name and settings. Its data is complete.',
  },
};

export const SHARE_TEXT = {
  share: 'Share',
  shareCsv: { standard: 'Share CSV', semicolon: 'Share CSV (semicolons)' },
  chooseFormat: 'Choose format',
  formatTitle: 'Share as',
  formatMessage: 'Excel in German, French and many other languages expects semicolons.',
  formats: { standard: 'CSV, standard (1.5, 2.5)', semicolon: 'CSV, semicolons (1,5; 2,5)' },
  ply: 'PLY point cloud, for 3D software',
  preparing: 'Preparing the file…',
  errors: {
    'sharing-unavailable': {
      title: 'Sharing isn’t available',
      message: 'It may be turned off on this iPhone. Your data is still saved.',
    },
    failed: {
      title: 'Couldn’t prepare the file',
      message: 'Free up some storage and try again. Your data is still saved.',
    },
  },
} as const;
