import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import axios from 'axios';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';
import { Platform } from 'react-native';
import { createLocation, runLocationTask, setAppState } from '../../test/native-device';
import { INSTALL_MARKER_KEY, SESSION_SECRET_KEY } from '../features/auth/session-store';
import { DEFAULT_ACCENT_HEX } from '../features/settings/accents';
import { createNativeServices } from '../services/adapters/native-services';
import { createApp } from './create-app';

jest.mock('axios', () => ({ __esModule: true, default: { request: jest.fn() }, isAxiosError: () => false }));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {
    executionEnvironment: 'bare',
    expoConfig: { scheme: 'bendline', extra: { platformsWithMapsKey: ['android', 'ios'] } },
  },
}));
// require.context exists only under Metro.
jest.mock('./route-context', () => ({
  routeContext: jest.requireActual('expo-router/testing-library').getMockContext(`${__dirname}/../../app`),
}));
// expo-router/testing-library installs a Reanimated mock that lacks useReducedMotion.
jest.dontMock('react-native-reanimated');
jest.useFakeTimers();

const SESSION = {
  token: 'token',
  statusToken: 'status',
  userId: '3f0c1a52-7d1e-4b8a-9c55-2e6f4d7b9a10',
  isNew: false,
};
// NativeWind uses console.log to report a class change that remounts a component.
const consoleSpies = ['error', 'warn', 'log'].map((method) => jest.spyOn(console, method));

const nativeCss = execFileSync('npx', ['--no', '--', 'tailwindcss', '--input', 'global.css'], {
  cwd: join(__dirname, '../..'),
  env: { ...process.env, NATIVEWIND_OS: Platform.OS },
  stdio: 'pipe',
}).toString();

const advanceTime = (durationMs = 1000) => act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Mounts the app with the real adapters and no network. */
async function launchApp(session) {
  const services = createNativeServices('https://api.bendline.test');
  if (session) {
    await AsyncStorage.setItem(INSTALL_MARKER_KEY, 'true');
    await services.secrets.setSecret(SESSION_SECRET_KEY, JSON.stringify(session));
  }
  const App = createApp(services);
  render(<App />);
  await advanceTime();
  await advanceTime();
}

async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
  await advanceTime();
}

beforeEach(async () => {
  setupAllComponents();
  registerCSS(nativeCss, { inlineRem: 16 });
  await AsyncStorage.clear();
  axios.request.mockRejectedValue(new Error('Network Error'));
  setAppState('active');
});

afterEach(() => expect(consoleSpies.flatMap((spy) => spy.mock.calls)).toEqual([]));

test('signed out, the app opens on Welcome', async () => {
  await launchApp(null);
  expect(screen.getByRole('button', { name: 'Send code' })).toBeOnTheScreen();
});

test('theme variables resolve to native styles', async () => {
  await launchApp(null);
  expect(screen.getByRole('button', { name: 'Send code' })).toHaveStyle({
    backgroundColor: DEFAULT_ACCENT_HEX,
  });
});

test.each(['Feed', 'Record', 'Discover', 'Garage', 'Profile'])(
  'signed in, the %s tab renders',
  async (name) => {
    await launchApp(SESSION);
    await pressControl('tab', name);
    expect(screen.getByRole('tab', { name })).toBeSelected();
  },
);

test('a ride is recorded and saved with no network', async () => {
  await launchApp(SESSION);
  await pressControl('tab', 'Record');
  fireEvent(screen.getByTestId('map'), 'layout', { nativeEvent: { layout: { width: 390, height: 500 } } });
  await pressControl('button', 'Start');

  const startedAtMs = Date.now();
  const locations = Array.from({ length: 90 }, (_, index) =>
    createLocation({ latitude: 46.5 + index * 0.00003, speed: 3.3 }, startedAtMs + index * 1000),
  );
  jest.setSystemTime(locations.at(-1).timestamp);
  await act(() => runLocationTask({ locations }));
  expect(screen.getByLabelText('Your position')).toBeOnTheScreen();

  await pressControl('button', 'Finish');
  await pressControl('button', 'Save');

  expect(await screen.findByText('Waiting to upload')).toBeOnTheScreen();
});
