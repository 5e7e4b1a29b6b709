import { AppState } from 'react-native';
import type { AppStateMonitor } from '../core-services';

export const appStateMonitor: AppStateMonitor = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      // iOS reports `inactive` under a permission dialog or Control Center, with the app visible.
      if (state !== 'inactive') listener(state === 'active');
    });
    return () => subscription.remove();
  },
};
