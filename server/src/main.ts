import { parseSettings } from './config/settings';
import { startServer } from './start-server';

try {
  const server = await startServer(parseSettings(process.env));
  let shutdown: Promise<void> | undefined;
  // npm forwards Ctrl-C, so the same signal can arrive twice.
  for (const signal of ['SIGTERM', 'SIGINT'])
    process.on(signal, () => void (shutdown ??= server.stopServer()));
  server.parts.logger.info({ url: server.url }, 'listening');
} catch (error) {
  console.error(`Bendline could not start: ${error instanceof Error ? error.message : String(error)}`);
  process.exit(1);
}
