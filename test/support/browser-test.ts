import { test as baseTest, expect } from '@playwright/test';
import { startPreviewServer } from './preview-server';
import { startTestBackend, type TestBackend } from './test-backend';
import { TestPhone } from './test-phone';

const IGNORED_MESSAGES = [
  // Chromium logs every failed request, including those that a test causes on purpose.
  /^Failed to load resource/,
  // expo-sqlite's browser storage logs this if a reload interrupts the creation of its empty files.
  /^Disassociating file with bad digest/,
];

interface Fixtures {
  backend: TestBackend;
  phone: TestPhone;
  consoleProblems: string[];
}

/** Gives each test its own server and database, and fails it on any console error or warning. */
export const test = baseTest.extend<Fixtures>({
  async backend({}, provide) {
    const backend = await startTestBackend();
    await provide(backend);
    await backend.stopBackend();
  },

  async baseURL({ backend }, provide) {
    const previewServer = await startPreviewServer(backend.url);
    await provide(previewServer.url);
    previewServer.stopServer();
  },

  phone: ({ page }, provide) => provide(new TestPhone(page)),

  consoleProblems: [
    async ({ page }, provide) => {
      // A development bundle connects to Metro for hot reloading; tests run without Metro.
      await page.routeWebSocket(/\/(hot|message|expo-dev-plugins)\b/, () => undefined);
      const problems: string[] = [];
      page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
      page.on('console', (message) => {
        const isProblem = ['error', 'warning'].includes(message.type());
        if (isProblem && !IGNORED_MESSAGES.some((pattern) => pattern.test(message.text())))
          problems.push(message.text());
      });
      await provide(problems);
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
