import { setImmediate } from 'node:timers/promises';
import { WebSocket } from 'ws';
import { serveSimulator } from '../../../../test/standins/simulator/server';
import { STAND_IN_INFO, StandInSimulator } from '../../../../test/standins/simulator/standInSimulator';
import { systemClock } from '../../clock';
import { openLink, type LinkEvent } from '../link';
import { Probes } from '../probe';
import { webSocketClients } from '../webSocketClient';
import { phoneSockets, ROOM } from './phoneSocket';

const controllerId = () => 'controller';
const IOS = 'The operation couldn’t be completed.';

async function attempt(system: string, offWifi = Promise.resolve(false), address = ROOM) {
  const phone = phoneSockets();
  const events: LinkEvent[] = [];
  const services = { ...phone, checkNetwork: () => ({ canDeny: system === 'ios', offWifi }) };
  openLink({ services, controllerId }, address, (event) => events.push(event));
  await setImmediate();
  return { ...phone, events };
}

test.each([
  ['ios', `${IOS} Connection refused`, 'refused', false],
  ['ios', `${IOS} No route to host`, 'maybeDenied', true],
  ['ios', `${IOS} Network is down`, 'maybeDenied', true],
  ['ios', `${IOS} Host is down`, 'unreachable', true],
  ['ios', `${IOS} Operation timed out`, 'timedOut', true],
  ['ios', `${IOS} (kCFErrorDomainCFNetwork error 2.)`, 'unknownHost', true],
  ['ios', 'Received bad response code from server: 404.', 'notASimulator', false],
  ['ios', 'Invalid Sec-WebSocket-Accept response.', 'notASimulator', false],
  ['android', 'Failed to connect to /127.0.0.1:7070', 'refused', false],
  ['android', 'failed to connect to /127.0.0.1 (port 7070) after 10000ms', 'timedOut', false],
  ['android', 'No route to host', 'unreachable', false],
  [
    'android',
    'Unable to resolve host "sim.local": No address associated with hostname',
    'unknownHost',
    false,
  ],
  ['android', "Expected HTTP 101 response but was '200 OK'", 'notASimulator', false],
  ['web', '', 'unreachable', false],
])('on %s, "%s" is %s', async (system, reason, failure, couldBeDenial) => {
  const { socket, events, clock } = await attempt(system);
  socket(0).fail(reason);
  expect([events, clock.pendingTimers]).toEqual([[{ type: 'down', failure, couldBeDenial }], 0]);
});

test('being off Wi-Fi words a failure, and refuses no attempt', async () => {
  const { socket, events } = await attempt('android', Promise.resolve(true));
  expect(events).toEqual([]);
  socket(0).fail('Failed to connect to /127.0.0.1:7070');
  expect(events).toMatchObject([{ failure: 'noWifi' }]);
});

test.each([
  ['hangs', () => new Promise<boolean>(() => undefined)],
  ['fails', () => Promise.reject(new Error('No network module'))],
])('a network check that %s delays nothing', async (_, check) => {
  const { clock, events } = await attempt('ios', check());
  clock.advance(5000);
  expect(events).toEqual([{ type: 'down', failure: 'timedOut', couldBeDenial: true }]);
});

test('a WebSocket that answers in another protocol is not a simulator', async () => {
  const { socket, clock, events } = await attempt('ios');
  socket(0).open().emit('message', { data: 'Welcome' });
  clock.advance(5000);
  expect(events).toEqual([{ type: 'down', failure: 'notASimulator', couldBeDenial: false }]);
});

test('a stored address that is not valid is named as the cause', async () => {
  const { clock, events } = await attempt('ios', undefined, { ...ROOM, host: 'sim 1' });
  clock.advance(0);
  expect(events).toEqual([{ type: 'down', failure: 'badAddress', couldBeDenial: false }]);
});

test('over a real socket, a probe never finds the simulator busy with the one before', async () => {
  const simulator = new StandInSimulator(systemClock, { badFrames: true });
  const server = await serveSimulator(simulator, { port: 0 });
  const checkNetwork = () => ({ canDeny: false, offWifi: Promise.resolve(false) });
  const services = { createClient: webSocketClients(WebSocket), clock: systemClock, checkNetwork };
  const probes = new Probes({ services, controllerId });
  const probe = () => new Promise((resolve) => probes.ask({ ...ROOM, port: server.port }, resolve));
  try {
    for (let count = 0; count < 20; count++)
      expect(await probe()).toEqual({ type: 'greeted', info: STAND_IN_INFO });
    simulator.behave({ down: true });
    expect(await probe()).toMatchObject({ failure: 'unreachable' });
  } finally {
    await server.close();
  }
});
