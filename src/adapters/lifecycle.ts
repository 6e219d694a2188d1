import { AppState, type AppStateStatus } from 'react-native';

import type { AppLifecycle, LifecycleState } from '@/services/AppLifecycle';

/** iOS reports `unknown` during launch. */
function toLifecycleState(status: AppStateStatus): LifecycleState {
  return status === 'background' || status === 'inactive' ? status : 'active';
}

export const lifecycle: AppLifecycle = {
  getState: () => toLifecycleState(AppState.currentState),
  subscribe: (listener) =>
    AppState.addEventListener('change', (status) => listener(toLifecycleState(status))),
};
