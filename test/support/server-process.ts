import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { onTestFinished, vi } from 'vitest';
import type { TestBackend } from './test-backend';

const START_TIMEOUT_MS = 45_000;

type Variables = Record<string, string | undefined>;

/** The variables that make another process share the backend's database, inbox and media directory. */
export function getServerVariables({ parts: { settings } }: TestBackend) {
  const { DATABASE_URL, SMTP_URL, MAIL_FROM, MEDIA_DIR } = settings;
  return { DATABASE_URL, SMTP_URL, MAIL_FROM, MEDIA_DIR, PORT: '0' };
}

/** Runs what `npm start` runs, and kills it when the current test ends. */
export function spawnServer(variables: Variables) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/src/main.ts'], {
    env: variables,
  });
  const exitCode = once(child, 'close').then(([code]) => code);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));

  function sendSignal(signal: NodeJS.Signals) {
    child.kill(signal);
    return exitCode;
  }

  onTestFinished(async () => void (await sendSignal('SIGKILL')));
  return { exitCode, sendSignal, getOutput: () => output };
}

export async function spawnListeningServer(variables: Variables) {
  const server = spawnServer({ ...variables, LOG_LEVEL: 'info' });
  const url = await vi.waitUntil(() => /"url":"([^"]+)"/.exec(server.getOutput())?.[1], START_TIMEOUT_MS);
  return { ...server, url };
}
