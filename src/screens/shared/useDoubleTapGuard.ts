import { useRef } from 'react';

import { useAppStores } from '@/state/AppStoresContext';

export const DOUBLE_TAP_INTERVAL_MS = 500;

/** Returns a function that runs an action, unless it ran one within the double-tap interval. */
export function useDoubleTapGuard(): (action: () => void) => void {
  const { clock } = useAppStores().services;
  const lastTimeMsRef = useRef(-Infinity);
  return (action) => {
    if (Math.abs(clock.getTimeMs() - lastTimeMsRef.current) < DOUBLE_TAP_INTERVAL_MS) return;
    lastTimeMsRef.current = clock.getTimeMs();
    action();
  };
}
