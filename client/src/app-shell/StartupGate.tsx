import { loadAsync as loadFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { FONT_ASSETS } from '../theme/fonts';
import { CrashScreen } from './CrashScreen';
import { useRuntime } from './runtime-context';

type StartupState = { status: 'loading' } | { status: 'ready' } | { status: 'failed'; error: unknown };

/** Keeps the splash screen up until fonts, settings and the session are loaded. */
export function StartupGate({ children }: { children: ReactNode }) {
  const runtime = useRuntime();
  const [startup, setStartup] = useState<StartupState>({ status: 'loading' });

  useEffect(() => {
    if (startup.status !== 'loading') return hideSplashScreen();
    Promise.all([loadFonts(FONT_ASSETS), runtime.loadStoredState()]).then(
      () => setStartup({ status: 'ready' }),
      (error: unknown) => setStartup({ status: 'failed', error }),
    );
  }, [runtime, startup.status]);

  if (startup.status === 'failed')
    return <CrashScreen error={startup.error} retry={() => setStartup({ status: 'loading' })} />;
  return startup.status === 'ready' ? children : null;
}
