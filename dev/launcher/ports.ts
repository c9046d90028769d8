import { once } from 'node:events';
import { createServer } from 'node:net';

/** The first port from `preferredPort` upwards that is free on `host`. */
export async function findFreePort(preferredPort: number, host = '127.0.0.1'): Promise<number> {
  const server = createServer().listen(preferredPort, host);
  try {
    await once(server, 'listening');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    return findFreePort(preferredPort + 1, host);
  }
  await once(server.close(), 'close');
  return preferredPort;
}
