import { formatCount } from '@/utils/format';

export const HOME_TEXT = {
  title: 'See the field\naround you',
  vision: { title: 'Vision', detail: 'Sweep your phone and watch where the field changes.' },
  arField: { title: 'AR Field', detail: 'Map it in space' },
  data: { title: 'Data', detail: 'Read and record' },
  sessions: 'Sessions',
  describeSessions(recordingCount: number, scanCount: number) {
    const counts = [
      recordingCount > 0 && formatCount(recordingCount, 'recording'),
      scanCount > 0 && formatCount(scanCount, 'scan'),
    ];
    return counts.filter(Boolean).join(' · ') || 'Nothing saved yet';
  },
  disclaimer: 'For exploring. Not safety equipment.',
} as const;
