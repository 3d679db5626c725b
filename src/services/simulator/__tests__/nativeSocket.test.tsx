import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { ManualClock } from '../../../../test/standins/manualClock';
import { checkDeviceNetwork } from '../deviceNetwork';
import { openLink, type LinkEvent } from '../link';
import { webSocketClients } from '../webSocketClient';
import { ROOM } from './phoneSocket';

// The class that a phone has as its global WebSocket. Jest does not install it, and mocks its native half.
const { default: PhoneWebSocket } = jest.requireActual<{ default: typeof WebSocket }>(
  'react-native/Libraries/WebSocket/WebSocket',
);
const native = NativeModules.WebSocketModule as Record<
  'connect' | 'send' | 'close',
  jest.Mock<void, unknown[]>
>;

function dial() {
  jest.clearAllMocks();
  const clock = new ManualClock();
  const services = {
    clock,
    createClient: webSocketClients(PhoneWebSocket, clock),
    checkNetwork: checkDeviceNetwork,
  };
  const events: LinkEvent[] = [];
  openLink({ services, controllerId: () => 'controller' }, ROOM, (event) => events.push(event));
  return { clock, events, id: native.connect.mock.lastCall?.at(-1) };
}

test('a socket that opens is greeted', () => {
  const { id } = dial();
  DeviceEventEmitter.emit('websocketOpen', { id });
  expect(native.send.mock.calls).toEqual([[expect.stringContaining('"hello"'), id]]);
});

test('a socket that opens after its attempt timed out is closed again, ungreeted', () => {
  const { clock, events, id } = dial();
  clock.advance(5000);
  expect(native.close).toHaveBeenCalledTimes(1);
  DeviceEventEmitter.emit('websocketOpen', { id });
  expect(native.close).toHaveBeenCalledTimes(2);
  expect(native.send).not.toHaveBeenCalled();
  expect(events).toMatchObject([{ failure: 'timedOut' }]);
});

test('the native text reaches the diagnosis, and only iOS suspects a denial', () => {
  const { events, id } = dial();
  DeviceEventEmitter.emit('websocketFailed', { id, message: 'No route to host' });
  expect(events).toMatchObject([{ failure: Platform.OS === 'ios' ? 'maybeDenied' : 'unreachable' }]);
});
