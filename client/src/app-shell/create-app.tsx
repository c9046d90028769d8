import { QueryClientProvider } from '@tanstack/react-query';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import '../../global.css';
import { RecorderContext } from '../features/record/recorder-context';
import { RouteFollowerContext } from '../features/routes/route-follower-context';
import type { Services } from '../services/services';
import { routeContext } from './route-context';
import { createRuntime } from './runtime';
import { RuntimeContext } from './runtime-context';
import { StartupGate } from './StartupGate';

export function createApp(services: Services) {
  void preventAutoHideAsync();
  const runtime = createRuntime(services);

  return function App() {
    return (
      <RuntimeContext value={runtime}>
        <QueryClientProvider client={runtime.queryClient}>
          <StartupGate>
            <RecorderContext value={runtime.recorder}>
              <RouteFollowerContext value={runtime.routeFollower}>
                <ExpoRoot context={routeContext} />
              </RouteFollowerContext>
            </RecorderContext>
          </StartupGate>
        </QueryClientProvider>
      </RuntimeContext>
    );
  };
}
