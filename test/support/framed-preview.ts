import { startGateway } from '../../dev/backend/gateway';
import { test as browserTest } from './browser-test';

/** Serves the test bundle through the launcher's gateway, so the page is the phone frame and its panel. */
export const test = browserTest.extend({
  async baseURL({ baseURL, backend }, provide) {
    const { url: apiUrl, parts, inbox } = backend;
    const gateway = await startGateway({ port: 0, bundleUrl: baseURL, apiUrl, parts, inbox });
    await provide(gateway.url);
    gateway.stopGateway();
  },

  app: ({ page }, provide) => provide(page.getByTitle('Bendline app').contentFrame()),

  viewport: { width: 1440, height: 900 },
});
