import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import type { Services } from '../services/services';
import { isRetryableError } from './api-error';

const MAX_RETRIES = 2;

const shouldRetry = (failureCount: number, error: Error) =>
  failureCount < MAX_RETRIES && isRetryableError(error);

export function createQueryClient({ network, system }: Pick<Services, 'network' | 'system'>): QueryClient {
  onlineManager.setEventListener((setOnline) => network.watchConnectivity(setOnline));
  focusManager.setEventListener((setFocused) => system.watchForeground(setFocused));

  // networkMode 'always' makes an offline request fail visibly instead of pausing, and lets SQLite queries run.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: shouldRetry, staleTime: 30_000 },
      mutations: { networkMode: 'always', retry: shouldRetry },
    },
  });
}
