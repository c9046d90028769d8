import { AppState, Linking, Platform } from 'react-native';
import type { SystemService } from '../system';

export const nativeSystemService: SystemService = {
  getCurrentTimeMs: () => Date.now(),
  getMonotonicTimeMs: () => performance.now(),
  isInForeground: () => AppState.currentState === 'active',
  watchForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
    return () => subscription.remove();
  },
  // iOS has no public link to its location switch.
  openSettings: (page) =>
    page === 'location' && Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),
};
