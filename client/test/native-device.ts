import { defineTask } from 'expo-task-manager';
import { AppState } from 'react-native';

export const flushPromises = () => new Promise((resolve) => setTimeout(resolve));

/** Sets the app state and notifies the listeners added during the current test. */
export function setAppState(state) {
  AppState.currentState = state;
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener(state);
}

/** A reading in expo-location's format. */
export function createLocation(coords = {}, timestamp = 1000) {
  return {
    timestamp,
    coords: { latitude: 46.5, longitude: 11.8, accuracy: 5, speed: 10, heading: 90, ...coords },
  };
}

/** Runs the background task defined during the current test, as expo-task-manager does for an event. */
export function runLocationTask({ locations = [], error = null }) {
  const [taskName, executeTask] = jest.mocked(defineTask).mock.lastCall;
  return executeTask({ data: { locations }, error, executionInfo: { eventId: 'event', taskName } });
}
