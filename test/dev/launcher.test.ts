import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import pg from 'pg';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { createPhoneCommand, findLanAddress } from '../../dev/launcher/metro';
import { findFreePort } from '../../dev/launcher/ports';
import { FRAMED_META_NAME } from '../../dev/panel/panel-protocol';
import { createTestApi } from '../support/test-api';
import { createTestEnvironment } from '../support/test-backend';

const START_TIMEOUT_MS = 180_000;

function spawnLauncher(variables) {
  return spawn(process.execPath, ['--import', 'tsx', 'dev/launcher/main.ts'], {
    env: { ...process.env, NODE_ENV: 'development', ...variables },
  });
}

describe('a running launcher', () => {
  let environment;
  let launcher;
  let output = '';

  const getPrintedUrl = (name) => new RegExp(`${name} +(\\w+://\\S+)`).exec(output)[1];

  beforeAll(async () => {
    environment = await createTestEnvironment();
    // Marks the database as seeded; seed.test.ts covers the seed.
    const pool = new pg.Pool({ connectionString: environment.variables.DATABASE_URL });
    await pool.query('CREATE SCHEMA demo_seeded');
    await pool.end();

    launcher = spawnLauncher(environment.variables);
    for (const stream of [launcher.stdout, launcher.stderr]) stream.on('data', (chunk) => (output += chunk));
    await vi.waitUntil(() => output.includes('is running') || launcher.exitCode !== null, START_TIMEOUT_MS);
    expect(output).toContain('Bendline is running');
  }, START_TIMEOUT_MS);

  afterAll(async () => {
    launcher.kill();
    await environment.removeEnvironment();
  });

  test.each(['Preview', 'API', 'SMTP', 'Metro'])('prints a loopback address for %s', (name) => {
    expect(new URL(getPrintedUrl(name)).hostname).toBe('127.0.0.1');
  });

  test.each(['/', '/post/123'])('serves the framed preview at %s', async (path) => {
    const response = await fetch(getPrintedUrl('Preview') + path, { headers: { Accept: 'text/html' } });
    expect(await response.text()).toContain(FRAMED_META_NAME);
  });

  test('prints the code that the API mails', async () => {
    await createTestApi(`${getPrintedUrl('Preview')}/api`).requestSignInCode({
      body: { email: 'new@bendline.test' },
    });
    await expect.poll(() => output).toMatch(/new@bendline\.test: \d{6}/);
  });

  test('stops every server on SIGTERM', async () => {
    launcher.kill('SIGTERM');
    const [exitCode] = await once(launcher, 'exit');
    const results = await Promise.allSettled(
      ['Preview', 'API', 'Metro'].map((name) => fetch(getPrintedUrl(name))),
    );
    expect([exitCode, ...results.map((result) => result.status)]).toEqual([
      0,
      'rejected',
      'rejected',
      'rejected',
    ]);
  });
});

async function occupyPort() {
  const server = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close());
  return server.address().port;
}

test('an unreachable PostgreSQL gives one line that names DATABASE_URL', async () => {
  const launcher = spawnLauncher({
    DATABASE_URL: `postgres://rider@127.0.0.1:${await occupyPort()}/bendline`,
  });
  expect(await readText(launcher.stderr)).toMatch(
    /^Bendline could not start: PostgreSQL .*DATABASE_URL.*\n$/,
  );
});

test('a port in use is skipped', async () => {
  const usedPort = await occupyPort();
  expect(await findFreePort(usedPort)).toBeGreaterThan(usedPort);
});

test('--phone selects the first non-loopback IPv4 address', () => {
  const interfaces = {
    lo: [{ address: '127.0.0.1', family: 'IPv4', internal: true }],
    wlan0: [
      { address: 'fe80::1', family: 'IPv6', internal: false },
      { address: '192.0.2.7', family: 'IPv4', internal: false },
    ],
  };
  expect(findLanAddress(interfaces)).toBe('192.0.2.7');
});

test('--phone serves client/ with the API address', () => {
  expect(createPhoneCommand('http://192.0.2.7:3000')).toMatchObject({
    cwd: expect.stringMatching(/client$/),
    env: { EXPO_PUBLIC_API_URL: 'http://192.0.2.7:3000' },
  });
});
