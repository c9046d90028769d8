import { useStore } from 'zustand';
import { createRequiredContext } from '../../app-shell/required-context';
import type { Recorder } from './engine/recorder';
import type { RecorderState } from './engine/recorder-types';

export const [RecorderContext, useRecorder] = createRequiredContext<Recorder>('RecorderContext');

/** The state changes on every fix, so select only what the component draws. */
export function useRecorderState<Value>(selectValue: (state: RecorderState) => Value): Value {
  return useStore(useRecorder().store, selectValue);
}

/** Null while the rider has no unsaved ride. */
export function useRideState() {
  return useRecorderState((state) => state.ride?.status.state ?? null);
}
