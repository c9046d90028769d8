import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { closeSync, openSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const SERVER_ENTRY_PATH = join(import.meta.dirname, '../../server/src/main.ts');
const POLL_INTERVAL_MS = 100;

type Variables = Record<string, string | undefined>;

/** Runs `entryPath`, by default what `npm start` runs, without inheriting this process's environment. */
export function spawnServer(variables: Variables, entryPath = SERVER_ENTRY_PATH) {
  // A file instead of a pipe, so that a benchmark spends no time on reading request logs.
  const logPath = join(tmpdir(), `bendline-server-${randomUUID()}.log`);
  const logDescriptor = openSync(logPath, 'w');
  const child = spawn(process.execPath, ['--import', 'tsx', entryPath], {
    env: { ...variables, NODE_ENV: 'production', LOG_LEVEL: 'info' },
    stdio: ['ignore', logDescriptor, logDescriptor],
  });
  closeSync(logDescriptor);

  const exit = once(child, 'exit').then(() => {
    const output = readFileSync(logPath, 'utf8');
    rmSync(logPath);
    return { exitCode: child.exitCode, output };
  });

  async function waitForUrl(): Promise<string> {
    while (child.exitCode === null && child.signalCode === null) {
      const url = /"url":"([^"]+)"/.exec(readFileSync(logPath, 'utf8'))?.[1];
      if (url) return url;
      await sleep(POLL_INTERVAL_MS);
    }
    throw new Error(`${entryPath} exited before it started listening: ${(await exit).output}`);
  }

  function stopServer(signal: NodeJS.Signals = 'SIGKILL') {
    child.kill(signal);
    return exit;
  }

  return { exit, waitForUrl, stopServer };
}

export async function startServerProcess(variables: Variables, entryPath?: string) {
  const { waitForUrl, stopServer } = spawnServer(variables, entryPath);
  return { url: await waitForUrl(), stopServer };
}
