import { AppState, Linking } from 'react-native';
import type { SystemService } from '../system';

export const nativeSystemService: SystemService = {
  getCurrentTimeMs: () => Date.now(),
  isInForeground: () => AppState.currentState === 'active',
  watchForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
    return () => subscription.remove();
  },
  openSettings: () => Linking.openSettings(),
};
