import type { RequestListener, ServerResponse } from 'node:http';
import type { Address } from '../../src/domain/address';
import { systemClock } from '../../src/services/clock';
import { serveSimulator } from '../../test/standins/simulator/server';
import { StandInSimulator } from '../../test/standins/simulator/standInSimulator';
import { readPageFiles } from './pageFiles';
import { BUTTONS, viewOf, type Received, type ViewEvents } from './view';

const EARLIER_MESSAGES = 50;

function send<Name extends keyof ViewEvents>(watcher: ServerResponse, name: Name, data: ViewEvents[Name]) {
  watcher.write(`event: ${name}\ndata: ${JSON.stringify(data)}\n\n`);
}

/** A page watches through server-sent events. It opens no WebSocket, so it can never hold the simulator. */
function broadcast(simulator: StandInSimulator) {
  const watchers = new Set<ServerResponse>();
  let earlier: Received[] = [];

  simulator.on('change', () => watchers.forEach((watcher) => send(watcher, 'view', viewOf(simulator))));
  simulator.on('message', (command) => {
    const received = { receivedAt: Date.now(), command };
    earlier = [...earlier, received].slice(-EARLIER_MESSAGES);
    watchers.forEach((watcher) => send(watcher, 'received', received));
  });

  return (watcher: ServerResponse) => {
    watcher.writeHead(200, { 'content-type': 'text/event-stream', 'cache-control': 'no-store' });
    send(watcher, 'view', viewOf(simulator));
    send(watcher, 'earlier', earlier);
    watchers.add(watcher.on('close', () => watchers.delete(watcher)));
  };
}

/** A stand-in simulator, with its driver's view at the same address. */
export function serveStandIn(address: Address) {
  const simulator = new StandInSimulator(systemClock);
  const routes = new Map([['GET /events', broadcast(simulator)]]);

  for (const [url, { type, body }] of readPageFiles()) {
    routes.set(`GET ${url}`, (response) => response.writeHead(200, { 'content-type': type }).end(body));
  }
  // Unlike a POST, a PATCH cannot be sent by a page of another site.
  for (const [name, press] of Object.entries(BUTTONS)) {
    routes.set(`PATCH /buttons/${name}`, (response) => {
      press(simulator);
      response.writeHead(204).end();
    });
  }

  const onRequest: RequestListener = ({ method, url = '' }, response) => {
    const route = routes.get(`${method} ${url.split('?')[0]}`);
    if (route) route(response);
    else response.writeHead(404).end();
  };
  return serveSimulator(simulator, { ...address, onRequest });
}
