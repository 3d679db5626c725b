import { spawn } from 'node:child_process';
import { parseArgs } from 'node:util';
import { DEFAULT_PORT } from '../src/domain/address';
import { explainTakenPort, fail, readPort, tryPort } from './commandLine';
import { serveStandIn } from './driverView/serveStandIn';

/** Keeps Expo from calling its servers, downloading DevTools and announcing itself on the network. */
const OFFLINE = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Expo gets the terminal, for its QR code and keys. This process, and so the stand-in, ends with it. */
function runExpo(port: number) {
  const expo = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', __dirname, '--port', String(port)],
    {
      stdio: 'inherit',
      env: { ...OFFLINE, ...process.env },
    },
  );
  expo.on('error', fail);
  expo.on('exit', (code) => process.exit(code ?? 1));
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) process.on(signal, () => expo.kill(signal));
}

async function main() {
  const { values } = parseArgs({
    options: {
      port: { type: 'string', default: '8081' },
      'simulator-port': { type: 'string', default: String(DEFAULT_PORT) },
    },
  });
  const appPort = readPort(values.port);
  const port = readPort(values['simulator-port']);
  const host = '127.0.0.1';

  await tryPort(appPort).catch(explainTakenPort(appPort, 'npm run dev -- --port'));
  await serveStandIn({ host, port }).catch(explainTakenPort(port, 'npm run dev -- --simulator-port'));

  console.log(`SimRegia:           http://localhost:${appPort}`);
  console.log(`Stand-in simulator: http://${host}:${port} (Room 1, as its driver sees it)`);
  if (port !== DEFAULT_PORT) console.log(`Under Simulators, change the port of Room 1 to ${port}.`);
  console.log('Ctrl-C stops both.\n');
  runExpo(appPort);
}

main().catch(fail);
