import { Router } from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';
import { OFFLINE_COOKIE } from '../device/offline-cookie';

/** Serves the API on the preview's own origin, so the server needs no CORS support. */
export function createApiProxy(apiUrl: string): Router {
  return Router()
    .use((request, _response, next) => {
      if (request.headers.cookie?.includes(`${OFFLINE_COOKIE}=true`)) request.socket.destroy();
      else next();
    })
    .use(createProxyMiddleware({ target: apiUrl }));
}
