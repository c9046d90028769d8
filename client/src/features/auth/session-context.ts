import { useStore } from 'zustand';
import { createRequiredContext } from '../../app-shell/required-context';
import { useRuntime } from '../../app-shell/runtime-context';
import type { Session } from './session-store';

/** `useViewerId` returns the signed-in rider's id on any screen behind sign-in. */
export const [ViewerIdContext, useViewerId] = createRequiredContext<string>('ViewerIdContext');

export function useSession(): Session | null {
  return useStore(useRuntime().sessionStore.state, (state) => state.session);
}
