import type { Page } from '@playwright/test';

/** Simulates a full disk until the page reloads: every write that is sent to the SQLite worker fails. */
export async function failDatabaseWrites(page: Page) {
  await page.evaluate(() => {
    const postMessage = Worker.prototype.postMessage;
    Worker.prototype.postMessage = function (message, options) {
      if (/^\s*(INSERT|UPDATE)\b/.test(message.data?.source ?? '')) message.data.source = 'DISK FULL';
      postMessage.call(this, message, options);
    };
  });
}
