import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';
import express from 'express';
import { createApiProxy } from '../../dev/backend/api-proxy';

export const TEST_BUNDLE_DIRECTORY = fileURLToPath(new URL('../../dev/dist/test', import.meta.url));

/** Serves an exported preview bundle, with the API under /api. */
export async function startPreviewServer(apiUrl: string, bundleDirectory = TEST_BUNDLE_DIRECTORY) {
  const server = express()
    .use('/api', createApiProxy(apiUrl))
    .use(express.static(bundleDirectory))
    .use((_request, response) => response.sendFile('index.html', { root: bundleDirectory }))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stopServer: () => server.close().closeAllConnections(),
  };
}
