import { AccessibilityInfo } from 'react-native';

import type { Accessibility } from '@/services/Accessibility';

export const accessibility: Accessibility = {
  announce: (message) =>
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),

  subscribeToReduceTransparency(listener) {
    void AccessibilityInfo.isReduceTransparencyEnabled().then(listener);
    return AccessibilityInfo.addEventListener('reduceTransparencyChanged', listener);
  },
};
