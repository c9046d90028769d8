import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { spawnExpo, type ExpoOptions } from './expo-cli';

const CLIENT_DIRECTORY = fileURLToPath(new URL('../../client', import.meta.url));
const POLL_INTERVAL_MS = 200;

interface MetroCommand extends ExpoOptions {
  args: string[];
}

/** `--localhost` makes Metro bind 127.0.0.1; by default it binds every interface. */
export const PREVIEW_COMMAND: MetroCommand = { args: ['--localhost'] };

export function createPhoneCommand(apiUrl: string): MetroCommand {
  return {
    args: ['--dev-client', '--lan'],
    cwd: CLIENT_DIRECTORY,
    env: { EXPO_PUBLIC_API_URL: apiUrl, REACT_NATIVE_PACKAGER_HOSTNAME: new URL(apiUrl).hostname },
  };
}

export function findLanAddress(interfaces = networkInterfaces()): string {
  const entry = Object.values(interfaces)
    .flat()
    .find((info) => info?.family === 'IPv4' && !info.internal);
  if (!entry) throw new Error('--phone needs a network interface with a non-loopback IPv4 address.');
  return entry.address;
}

export function startMetro({ args, ...options }: MetroCommand, port: number) {
  const url = `http://127.0.0.1:${port}`;
  const child = spawnExpo(['start', '--port', String(port), ...args], options);
  const exited = once(child, 'exit');
  const isRunning = () => child.exitCode === null && child.signalCode === null;

  return {
    url,
    exited,
    async waitUntilReady() {
      while (isRunning()) {
        const response = await fetch(`${url}/status`).catch(() => null);
        if (response?.ok) return;
        await sleep(POLL_INTERVAL_MS);
      }
      throw new Error(`Metro exited with code ${child.exitCode} before it was ready.`);
    },
    stopMetro: () => void child.kill(),
  };
}
