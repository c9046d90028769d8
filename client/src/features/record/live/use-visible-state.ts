import { useIsFocused } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from '../../../app-shell/runtime-context';
import type { RecorderState } from '../engine/recorder-types';
import { useRecorder } from '../recorder-context';

/** Like `useRecorderState`, but causes no renders behind a locked screen or another tab, which saves battery. */
export function useVisibleState<Value>(selectValue: (state: RecorderState) => Value): Value {
  const { store } = useRecorder();
  const { system } = useServices();
  const isFocused = useIsFocused();

  const subscribe = useCallback(
    (onChange: () => void) => {
      function notifyIfVisible() {
        if (isFocused && system.isInForeground()) onChange();
      }
      const unsubscribers = [store.subscribe(notifyIfVisible), system.watchForeground(notifyIfVisible)];
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
    [store, system, isFocused],
  );

  return useSyncExternalStore(subscribe, () => selectValue(store.getState()));
}
