export { CrashScreen as ErrorBoundary } from '../src/app-shell/CrashScreen';
export { RootLayout as default } from '../src/app-shell/RootLayout';
