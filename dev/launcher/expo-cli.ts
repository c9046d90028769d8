import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

const PREVIEW_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const OFFLINE_VARIABLES = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

export interface ExpoOptions {
  cwd?: string;
  env?: Record<string, string>;
}

export function spawnExpo(args: string[], options: ExpoOptions = {}) {
  const cliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  return spawn(process.execPath, [cliPath, ...args], {
    cwd: PREVIEW_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
    ...options,
    env: { ...process.env, ...OFFLINE_VARIABLES, ...options.env },
  });
}

/** A development bundle keeps React's warnings; a production bundle runs at release speed. */
export async function exportPreview(outputDirectory: string, mode: 'development' | 'production') {
  const modeArgs = mode === 'development' ? ['--dev', '--no-minify'] : [];
  const expo = spawnExpo(['export', '--platform', 'web', '--output-dir', outputDirectory, ...modeArgs]);
  await once(expo, 'exit');
  if (expo.exitCode !== 0) throw new Error(`expo export exited with code ${expo.exitCode}`);
}
