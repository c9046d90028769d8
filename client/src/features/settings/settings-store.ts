import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Units } from '../../format/measurements';

const REGIONS_WITH_ROAD_MILES = ['US', 'GB', 'LR', 'MM'];

export const DEFAULT_ACCENT_HEX = '#f59e0b';

export interface Settings {
  theme: 'light' | 'dark' | 'system';
  accentHex: string;
  units: Units;
  /** Keyed by user id, because riders can share a phone. */
  defaultBikeIds: Record<string, string>;
}

function createDefaultSettings(): Settings {
  const usesMiles = REGIONS_WITH_ROAD_MILES.includes(getLocales()[0].regionCode ?? '');
  return {
    theme: 'system',
    accentHex: DEFAULT_ACCENT_HEX,
    units: usesMiles ? 'imperial' : 'metric',
    defaultBikeIds: {},
  };
}

export const useSettings = create(
  persist(createDefaultSettings, {
    name: 'bendline.settings',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    // Start-up awaits rehydrate() so that the first paint has the right theme.
    skipHydration: true,
  }),
);

export function useUnits(): Units {
  return useSettings((settings) => settings.units);
}

export function setDefaultBike(userId: string, bikeId: string | null) {
  const { [userId]: _previous, ...others } = useSettings.getState().defaultBikeIds;
  useSettings.setState({ defaultBikeIds: bikeId ? { ...others, [userId]: bikeId } : others });
}
