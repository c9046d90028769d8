import { QueryClientProvider } from '@tanstack/react-query';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import '../../global.css';
import type { Services } from '../services/services';
import { createRuntime } from './runtime';
import { RuntimeContext } from './runtime-context';
import { StartupGate } from './StartupGate';

const routeContext = require.context('../../app', true, /\.tsx$/);

export function createApp(services: Services) {
  void preventAutoHideAsync();
  const runtime = createRuntime(services);

  return function App() {
    return (
      <RuntimeContext value={runtime}>
        <QueryClientProvider client={runtime.queryClient}>
          <StartupGate>
            <ExpoRoot context={routeContext} />
          </StartupGate>
        </QueryClientProvider>
      </RuntimeContext>
    );
  };
}
