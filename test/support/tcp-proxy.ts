import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { onTestFinished } from 'vitest';

const DEFAULT_POSTGRES_PORT = 5432;

/** A loopback proxy to `targetUrl` that simulates an outage without touching the service behind it. */
export async function startTcpProxy(targetUrl: string) {
  const url = new URL(targetUrl);
  const target = { host: url.hostname, port: Number(url.port || DEFAULT_POSTGRES_PORT) };
  const clients = new Set<Socket>();
  let isAvailable = true;

  const server = createServer({ noDelay: true }, (client) => {
    if (!isAvailable) return void client.destroy();
    clients.add(client);
    pipeline(client, connect({ ...target, noDelay: true }), client, () => clients.delete(client));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;

  function startOutage() {
    isAvailable = false;
    for (const client of clients) client.destroy();
  }

  /** Discards what the open connections send, without closing them. Resolves at the first discarded bytes. */
  function silenceOpenConnections() {
    return Promise.race([...clients].map((client) => once(client.unpipe().resume(), 'data')));
  }

  function endOutage() {
    isAvailable = true;
  }

  onTestFinished(() => {
    startOutage();
    server.close();
  });
  return { url: url.href, startOutage, silenceOpenConnections, endOutage };
}
