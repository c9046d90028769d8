import type { Visibility } from '@bendline/core/schemas/post';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Keyed by user id, because riders can share a phone. */
type VisibilityByUserId = Record<string, Visibility>;

const useVisibilityStore = create(
  persist((): VisibilityByUserId => ({}), {
    name: 'bendline.postVisibility',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function useLastVisibility(userId: string): Visibility {
  return useVisibilityStore((visibilities) => visibilities[userId] ?? 'public');
}

export function saveLastVisibility(userId: string, visibility: Visibility) {
  useVisibilityStore.setState({ [userId]: visibility });
}
