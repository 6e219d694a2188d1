import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { Haptics } from '@/services/Haptics';

export const haptics: Haptics = {
  play(kind) {
    if (kind === 'selection') void selectionAsync();
    else void notificationAsync(NotificationFeedbackType.Success);
  },
};
