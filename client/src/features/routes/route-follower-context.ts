import { useStore } from 'zustand';
import { createRequiredContext } from '../../app-shell/required-context';
import type { RouteFollower, RouteFollowerState } from './route-follower';

export const [RouteFollowerContext, useRouteFollower] =
  createRequiredContext<RouteFollower>('RouteFollowerContext');

export function useRouteFollowerState<Value>(selectValue: (state: RouteFollowerState) => Value): Value {
  return useStore(useRouteFollower().store, selectValue);
}
