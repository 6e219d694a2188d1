import { formatNumber } from '@/utils/format';

export const SETTINGS_TEXT = {
  title: 'Settings',
  measuring: 'Measuring',
  sampleRate: 'Sample rate',
  formatRate: (rateHz: number) => `${rateHz} Hz`,
  sampleRateLocked: 'Stop the recording to change the rate.',
  defaultRange: 'Default range',
  volumeCap: 'Audio volume cap',
  formatVolume: (volume: number) => `${formatNumber(volume * 100)}%`,
  appearance: 'Appearance',
  appearances: { system: 'System', light: 'Light', dark: 'Dark' },
  haptics: 'Haptics',
  hapticsDetail: 'Always off while measuring: the vibration motor is a magnet.',
  about: 'About',
  limits: 'What it can and can’t measure',
  privacy: 'Private by design',
  privacyDetail: 'No data leaves your iPhone unless you share it or back the phone up.',
  version: 'Version',
} as const;
