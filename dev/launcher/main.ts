import { parseArgs } from 'node:util';
import { startGateway } from '../backend/gateway';
import { DEMO_RIDERS, getDemoEmail } from '../demo/riders';
import { hasDemoData, seedDemoData } from '../demo/seed';
import { PANEL_API_PATH } from '../panel/panel-protocol';
import { startBackend } from './backend';
import { createPhoneCommand, findLanAddress, PREVIEW_COMMAND, startMetro } from './metro';
import { findFreePort } from './ports';

const PREVIEW_PORT = 4600;
const METRO_PORT = 8081;

function printAddresses(addresses: Record<string, string>) {
  const lines = Object.entries(addresses).map(([name, address]) => `  ${name.padEnd(9)}${address}`);
  console.log(['', 'Bendline is running. Press Ctrl-C to stop.', '', ...lines, ''].join('\n'));
}

async function runLauncher() {
  const { phone: isPhone } = parseArgs({ options: { phone: { type: 'boolean' } } }).values;
  const host = isPhone ? (process.env.LAN_ADDRESS ?? findLanAddress()) : '127.0.0.1';
  const { server, inbox } = await startBackend(host);

  const metroPort = await findFreePort(METRO_PORT);
  const metro = startMetro(isPhone ? createPhoneCommand(server.url) : PREVIEW_COMMAND, metroPort);
  // Metro is the only child process; everything else ends with this one.
  process.once('exit', metro.stopMetro);
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, metro.stopMetro);
  void metro.exited.then(([exitCode]) => process.exit(Number(exitCode)));

  if (!(await hasDemoData(server.parts))) console.log('Creating the demo community…');
  await seedDemoData(server.parts);
  await metro.waitUntilReady();

  const backendAddresses = {
    API: `${server.url} (docs at /api-docs)`,
    SMTP: inbox.smtpUrl,
    Metro: `http://${host}:${metroPort}`,
  };
  if (isPhone) {
    const signInHint = `${getDemoEmail(DEMO_RIDERS[0].handle)} (the code is printed here)`;
    return printAddresses({ ...backendAddresses, 'Sign in': signInHint });
  }
  const port = await findFreePort(PREVIEW_PORT);
  const { url } = await startGateway({
    port,
    apiUrl: server.url,
    bundleUrl: metro.url,
    parts: server.parts,
    inbox,
  });
  printAddresses({
    Preview: `${url} (open this; the first load builds the app)`,
    Inbox: `${url}${PANEL_API_PATH}/inbox`,
    ...backendAddresses,
  });
}

try {
  await runLauncher();
} catch (error) {
  console.error(`Bendline could not start: ${error instanceof Error ? error.message : String(error)}`);
  process.exit(1);
}
