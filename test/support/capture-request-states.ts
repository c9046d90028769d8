import type { Page } from '@playwright/test';
import { captureScreen } from './capture-screen';
import { suspendRequests } from './request-faults';

/** Captures NAME-loading and NAME-offline for the screen that `openScreen` opens. API requests fail afterwards. */
export async function captureRequestStates(page: Page, name: string, openScreen: () => Promise<unknown>) {
  const settleRequests = await suspendRequests(page, '**/api/**');
  await openScreen();
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await captureScreen(page, `${name}-loading`);

  settleRequests('abort');
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await captureScreen(page, `${name}-offline`);
}
