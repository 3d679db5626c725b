import { parseArgs } from 'node:util';
import { DEFAULT_PORT } from '../src/domain/address';
import { explainTakenPort, fail, readPort } from './commandLine';
import { serveStandIn } from './driverView/serveStandIn';

async function main() {
  const { values } = parseArgs({
    options: {
      host: { type: 'string', default: '127.0.0.1' },
      port: { type: 'string', default: String(DEFAULT_PORT) },
    },
  });
  const { host } = values;
  const port = readPort(values.port);
  // Node takes an empty host to mean every network.
  if (host === '') throw new Error('--host needs an address.');

  await serveStandIn({ host, port }).catch(explainTakenPort(port, 'npm run simulator -- --port'));
  console.log(`Stand-in simulator: host ${host}, port ${port}`);
  console.log(`Driver's view:      http://${host}:${port}`);
}

main().catch(fail);
