import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwake } from '@/services/KeepAwake';

export const keepAwake: KeepAwake = {
  activate(tag) {
    void activateKeepAwakeAsync(tag);
    return { remove: () => void deactivateKeepAwake(tag) };
  },
};
