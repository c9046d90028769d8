import { parseSettings } from './config/settings';
import { startServer } from './start-server';

try {
  const server = await startServer(parseSettings(process.env));
  server.parts.logger.info({ url: server.url }, 'listening');
  for (const signal of ['SIGTERM', 'SIGINT']) process.once(signal, () => void server.stopServer());
} catch (error) {
  console.error(`Bendline could not start: ${error instanceof Error ? error.message : String(error)}`);
  process.exit(1);
}
