import { createRequiredContext } from './required-context';
import type { Runtime } from './runtime';

export const [RuntimeContext, useRuntime] = createRequiredContext<Runtime>('RuntimeContext');

export const useServices = () => useRuntime().services;
export const useApi = () => useRuntime().api;
