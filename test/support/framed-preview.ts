import { createSession } from '@bendline/server/services/auth.service';
import type { FrameLocator, Page } from '@playwright/test';
import { startGateway } from '../../dev/backend/gateway';
import { DEMO_RIDERS, getDemoEmail } from '../../dev/demo/riders';
import { test as browserTest, expect } from './browser-test';
import { createTestApi } from './test-api';
import type { TestBackend } from './test-backend';

/** Drives the panel beside the phone frame. */
class PreviewPanel {
  constructor(
    private readonly page: Page,
    private readonly app: FrameLocator,
    private readonly backend: TestBackend,
  ) {}

  getSection(name: string) {
    return this.page.getByRole('region', { name, exact: true });
  }

  pressButton(name: string) {
    return this.page.getByRole('button', { name, exact: true }).click();
  }

  toggleSwitch(name: string) {
    return this.page.getByRole('switch', { name, exact: true }).click();
  }

  /** Opens `path` and signs in as the first demo rider. It does not need the demo seed. */
  async openAsDemoRider(path = '/') {
    const { handle, displayName } = DEMO_RIDERS[0];
    const { token } = await createSession(this.backend.parts, getDemoEmail(handle));
    await createTestApi(this.backend.url, token).updateAccount({ body: { handle, displayName } });

    await this.page.goto(path);
    const emailField = this.app.getByLabel('E-mail');
    await emailField.waitFor();
    await this.pressButton(`Sign in as ${displayName}`);
    await emailField.waitFor({ state: 'detached' });
    await this.app.getByRole('button').first().waitFor();
  }

  async waitForRecordedDistance(minDistanceKm: number) {
    const stat = this.app.getByRole('group', { name: /^Distance:/ });
    const readDistanceKm = async () => Number(/[\d.]+/.exec(await stat.getAttribute('aria-label')));
    await expect
      .poll(readDistanceKm, { timeout: 60_000, intervals: [250] })
      .toBeGreaterThanOrEqual(minDistanceKm);
  }
}

/** Serves the test bundle through the launcher's gateway, so the page is the phone frame and its panel. */
export const test = browserTest.extend<{ app: FrameLocator; panel: PreviewPanel }>({
  viewport: { width: 1440, height: 900 },

  async baseURL({ baseURL, backend }, provide) {
    const { url: apiUrl, parts, inbox } = backend;
    const gateway = await startGateway({ port: 0, bundleUrl: baseURL, apiUrl, parts, inbox });
    await provide(gateway.url);
    gateway.stopGateway();
  },

  app: ({ page }, provide) => provide(page.getByTitle('Bendline app').contentFrame()),
  panel: ({ page, app, backend }, provide) => provide(new PreviewPanel(page, app, backend)),
});
