import { Magnetometer } from 'expo-sensors';

import type { MagnetSource } from '@/services/MagnetSource';

export const magnetSource: MagnetSource = {
  isAvailable: () => Magnetometer.isAvailableAsync(),

  subscribe(sampleRateHz, listener) {
    Magnetometer.setUpdateInterval(1000 / sampleRateHz);
    return Magnetometer.addListener(({ x, y, z, timestamp }) =>
      listener({ x, y, z, timestampSeconds: timestamp }),
    );
  },
};
