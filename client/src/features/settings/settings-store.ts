import type { Visibility } from '@bendline/core/schemas/post';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Units } from '../../format/measurements';
import { DEFAULT_ACCENT_HEX } from './accents';

const REGIONS_WITH_ROAD_MILES = ['US', 'GB', 'LR', 'MM'];

interface Settings {
  theme: 'light' | 'dark' | 'system';
  accentHex: string;
  units: Units;
  /** Keyed by user id, because riders can share a phone. */
  defaultBikeIds: Record<string, string>;
  /** The badges that need no celebration, by user id. Absent until the account first loads on this phone. */
  seenBadgeCodes: Record<string, string[]>;
  /** The visibility of the latest post, by user id. */
  lastVisibilities: Record<string, Visibility>;
}

function createDefaultSettings(): Settings {
  const usesMiles = REGIONS_WITH_ROAD_MILES.includes(getLocales()[0].regionCode ?? '');
  return {
    theme: 'system',
    accentHex: DEFAULT_ACCENT_HEX,
    units: usesMiles ? 'imperial' : 'metric',
    defaultBikeIds: {},
    seenBadgeCodes: {},
    lastVisibilities: {},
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

function omitAccount<Value>(valuesByUserId: Record<string, Value>, userId: string): Record<string, Value> {
  const { [userId]: _omitted, ...others } = valuesByUserId;
  return others;
}

export function useDefaultBikeId(userId: string): string | null {
  return useSettings((settings) => settings.defaultBikeIds[userId] ?? null);
}

export function setDefaultBike(userId: string, bikeId: string | null) {
  useSettings.setState(({ defaultBikeIds }) => ({
    defaultBikeIds: bikeId ? { ...defaultBikeIds, [userId]: bikeId } : omitAccount(defaultBikeIds, userId),
  }));
}

export function markBadgesSeen(userId: string, codes: string[]) {
  useSettings.setState(({ seenBadgeCodes }) => ({
    seenBadgeCodes: { ...seenBadgeCodes, [userId]: [...(seenBadgeCodes[userId] ?? []), ...codes] },
  }));
}

export function useLastVisibility(userId: string): Visibility {
  return useSettings((settings) => settings.lastVisibilities[userId] ?? 'public');
}

export function saveLastVisibility(userId: string, visibility: Visibility) {
  useSettings.setState(({ lastVisibilities }) => ({
    lastVisibilities: { ...lastVisibilities, [userId]: visibility },
  }));
}

export function deleteAccountSettings(userId: string) {
  useSettings.setState(({ defaultBikeIds, seenBadgeCodes, lastVisibilities }) => ({
    defaultBikeIds: omitAccount(defaultBikeIds, userId),
    seenBadgeCodes: omitAccount(seenBadgeCodes, userId),
    lastVisibilities: omitAccount(lastVisibilities, userId),
  }));
}
