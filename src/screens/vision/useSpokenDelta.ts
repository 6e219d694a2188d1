import { useCallback } from 'react';

import { VISION_TEXT } from '@/constants/measurementText';
import { normalizeDelta } from '@/measurement/colorScale';
import { useAppStores } from '@/state/AppStoresContext';
import { useFocusedSubscription } from '@/state/hooks';

const ANNOUNCEMENT_INTERVAL_MS = 3000;
/** A fraction of the range. A steady field is not repeated, so that the controls can be heard. */
const MINIMUM_CHANGE = 0.05;

/** Speaks the delta to VoiceOver users when it changes, at a rate that they can follow. */
export function useSpokenDelta(): void {
  const { measurement, settings, services } = useAppStores();
  useFocusedSubscription(
    useCallback(() => {
      let spoken = { timeMs: -Infinity, normalizedDelta: 0 };
      return measurement.snapshots.subscribe(({ reading }) => {
        if (reading === null || reading.delta === null) return;
        const { rangeUt } = settings.liveRangeStore.getState();
        const normalizedDelta = normalizeDelta(reading.delta, rangeUt);
        if (reading.sensorTimeMs - spoken.timeMs < ANNOUNCEMENT_INTERVAL_MS) return;
        if (Math.abs(normalizedDelta - spoken.normalizedDelta) < MINIMUM_CHANGE) return;
        spoken = { timeMs: reading.sensorTimeMs, normalizedDelta };
        services.accessibility.announce(VISION_TEXT.speakDelta(reading.delta, normalizedDelta));
      });
    }, [measurement, settings, services]),
  );
}
