import { spawn } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { DEFAULT_PORT } from '../src/domain/address';
import { explainTakenPort, fail, readPort, tryPort } from './commandLine';
import { serveStandIn } from './driverView/serveStandIn';

/** Expo needs neither its servers nor Bonjour. Headless, it shows no QR code, so that is left to scripts. */
const EXPO_SETTINGS = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_BONJOUR: '0',
  EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? '0' : '1',
};

/** Expo gets the terminal, for its QR code and keys. This process, and so the stand-in, ends with it. */
function runExpo(port: number) {
  const expo = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', __dirname, '--port', String(port)],
    {
      stdio: 'inherit',
      env: { ...EXPO_SETTINGS, ...process.env },
    },
  );
  expo.on('error', fail);
  expo.on('exit', (code) => process.exit(code ?? 1));
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) process.on(signal, () => expo.kill(signal));
}

/** Ends a second after Expo answers, so that its own screenful does not push the addresses out of sight. */
async function waitForExpo(port: number) {
  let isUp = false;
  while (!isUp) {
    isUp = await fetch(`http://127.0.0.1:${port}/status`).then(
      ({ ok }) => ok,
      () => false,
    );
    await sleep(1000);
  }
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

  runExpo(appPort);
  await waitForExpo(appPort);

  console.log(`\nSimRegia:           http://localhost:${appPort}`);
  console.log(`Stand-in simulator: http://${host}:${port} (Room 1, as its driver sees it)`);
  if (port !== DEFAULT_PORT) console.log(`Under Simulators, change the port of Room 1 to ${port}.`);
  console.log('Ctrl-C stops both.\n');
}

main().catch(fail);
