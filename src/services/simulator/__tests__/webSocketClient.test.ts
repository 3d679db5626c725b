import { ManualClock } from '../../../../test/standins/manualClock';
import { CAPPED_RETRY_MS, CLOSE_WAIT_MS, MAX_UNFINISHED } from '../leftovers';
import type { CreateSimulatorClient } from '../simulatorClient';
import { webSocketClients } from '../webSocketClient';
import { phoneSockets, ROOM } from './phoneSocket';

function dial(createClient: CreateSimulatorClient, address = ROOM) {
  const client = createClient(address);
  const heard: string[] = [];
  client.onSocketEvent(({ type }) => heard.push(type));
  client.onMessage(({ type }) => heard.push(type));
  client.connect();
  return { client, heard };
}

test('a client sends only while it is open, and reports a failure once', () => {
  const { createClient, socket } = phoneSockets();
  const { client, heard } = dial(createClient);
  client.send({ type: 'pause' });
  socket(0).open().emit('message', { data: '{"type":"start.ack"}' });
  client.send({ type: 'resume' });
  socket(0).fail(null);
  client.send({ type: 'end' });
  expect(socket(0)).toMatchObject({ url: 'ws://127.0.0.1:7070/', sent: ['{"type":"resume"}'] });
  expect(heard).toEqual(['opened', 'start.ack', 'closed']);
});

test('a socket that opens after it was abandoned is closed, unheard', () => {
  const { createClient, socket } = phoneSockets();
  const { client, heard } = dial(createClient);
  client.close();
  socket(0).open().emit('message', { data: '{"type":"start.ack"}' });
  expect([socket(0).state, heard]).toEqual(['closing', []]);
});

test.each(['sim 1', '127.0.0.020', 'sim/path', ''])('the stored host "%s" reaches no socket', (host) => {
  const { createClient, sockets, clock } = phoneSockets();
  const { heard } = dial(createClient, { ...ROOM, host });
  clock.advance(0);
  expect([sockets, heard]).toEqual([[], ['closed']]);
});

test('a socket that cannot be made is reported as closed, and not from within connect', () => {
  const clock = new ManualClock();
  const Forbidden = jest.fn(() => {
    throw new Error('SecurityError');
  });
  const { heard } = dial(webSocketClients(Forbidden, clock));
  expect(heard).toEqual([]);
  clock.advance(0);
  expect(heard).toEqual(['closed']);
});

test('unfinished attempts are capped for each address, and never bar it for good', () => {
  const { createClient, socket, sockets, clock } = phoneSockets();
  function socketsFromMany(address = ROOM) {
    const before = sockets.length;
    for (let attempt = 0; attempt < 50; attempt++) dial(createClient, address).client.close();
    return sockets.length - before;
  }
  expect(socketsFromMany()).toBe(MAX_UNFINISHED);
  expect(socketsFromMany({ ...ROOM, port: 7071 })).toBe(MAX_UNFINISHED);
  socket(0).fail('timeout');
  expect(socketsFromMany()).toBe(1);
  clock.advance(CAPPED_RETRY_MS);
  expect(socketsFromMany()).toBe(1);
});

test.each(['has closed', 'proves dead'])('a connection is used once the one before it %s', (fate) => {
  const { createClient, socket, clock } = phoneSockets();
  const first = dial(createClient);
  socket(0).open();
  first.client.close();
  const { heard } = dial(createClient);
  socket(1).open();
  expect(heard).toEqual([]);
  if (fate === 'has closed') socket(0).emit('close', {});
  else clock.advance(CLOSE_WAIT_MS);
  expect([heard, clock.pendingTimers]).toEqual([['opened'], 0]);
});
