import { once } from 'node:events';
import type { AddressInfo, Socket } from 'node:net';
import { fileURLToPath } from 'node:url';
import type { ServerParts } from '@bendline/server/server-parts';
import { createSession } from '@bendline/server/services/auth.service';
import express, { Router } from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';
import { getDemoEmail } from '../demo/riders';
import { listDemoAccounts } from '../demo/seed';
import { FRAMED_META_NAME, PANEL_API_PATH } from '../panel/panel-protocol';
import { createApiProxy } from './api-proxy';
import type { MailInbox } from './mail-inbox';

const FAVICON_PATH = fileURLToPath(new URL('../../client/assets/images/favicon.png', import.meta.url));
const FRAMED_HEAD = `<meta name="${FRAMED_META_NAME}"><meta name="color-scheme" content="light dark">`;
// React replaces this when the bundle has loaded.
const LOADING_MESSAGE =
  '<p style="margin: auto; font: 16px system-ui; color: GrayText">Loading Bendline…</p>';

interface GatewayOptions {
  port: number;
  apiUrl: string;
  /** Metro, or a server of the exported bundle. */
  bundleUrl: string;
  parts: ServerParts;
  inbox: MailInbox;
}

function createPanelRouter({ parts, inbox }: GatewayOptions): Router {
  return Router()
    .get('/inbox', (_request, response) => response.json(inbox.messages))
    .get('/accounts', async (_request, response) => response.json(await listDemoAccounts(parts)))
    .post('/sessions/:handle', async ({ params }, response) =>
      response.json(await createSession(parts, getDemoEmail(params.handle))),
    );
}

/** Serves the framed preview, its bundle, the API and the panel's endpoints on one loopback origin. */
export async function startGateway(options: GatewayOptions) {
  const bundleProxy = createProxyMiddleware({ target: options.bundleUrl });
  const server = express()
    .use('/api', createApiProxy(options.apiUrl))
    .use(PANEL_API_PATH, createPanelRouter(options))
    .get('/favicon.ico', (_request, response) => response.sendFile(FAVICON_PATH, { dotfiles: 'allow' }))
    .use(async (request, response, next) => {
      if (!request.headers.accept?.includes('text/html')) return next();
      const html = await (await fetch(options.bundleUrl, { headers: { Accept: 'text/html' } })).text();
      response.send(
        html.replace('</head>', `${FRAMED_HEAD}$&`).replace('<div id="root">', `$&${LOADING_MESSAGE}`),
      );
    })
    .use(bundleProxy)
    .listen(options.port, '127.0.0.1');
  server.on('upgrade', (request, socket, head) => bundleProxy.upgrade(request, socket as Socket, head));
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stopGateway: () => server.close().closeAllConnections(),
  };
}
