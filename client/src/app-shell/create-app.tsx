import { QueryClientProvider } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import '../../global.css';
import { createRecorder } from '../features/record/engine/recorder';
import { RecorderContext } from '../features/record/recorder-context';
import { createRouteFollower } from '../features/routes/route-follower';
import { RouteFollowerContext } from '../features/routes/route-follower-context';
import type { Services } from '../services/services';
import { routeContext } from './route-context';
import { createRuntime } from './runtime';
import { RuntimeContext } from './runtime-context';
import { StartupGate } from './StartupGate';

export function createApp(services: Services) {
  void preventAutoHideAsync();
  const runtime = createRuntime(services);
  // Outside React, so that background fixes are stored on a headless start.
  const dependencies = {
    ...services,
    database: runtime.database,
    sessionState: runtime.sessionStore.state,
    createId: randomUUID,
  };
  const recorder = createRecorder(dependencies);
  const routeFollower = createRouteFollower(dependencies, recorder);

  return function App() {
    return (
      <RuntimeContext value={runtime}>
        <QueryClientProvider client={runtime.queryClient}>
          <StartupGate>
            <RecorderContext value={recorder}>
              <RouteFollowerContext value={routeFollower}>
                <ExpoRoot context={routeContext} />
              </RouteFollowerContext>
            </RecorderContext>
          </StartupGate>
        </QueryClientProvider>
      </RuntimeContext>
    );
  };
}
