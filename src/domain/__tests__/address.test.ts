import fc from 'fast-check';
import { DEFAULT_PORT, readHost, socketUrl } from '../address';

describe('a host as typed', () => {
  it.each([
    ['192.168.1.21', { host: '192.168.1.21' }],
    [' 192.168.1.21\n', { host: '192.168.1.21' }],
    ['192,168,1,21', { host: '192.168.1.21' }],
    ['Sim-3.School.LAN', { host: 'sim-3.school.lan' }],
    ['sim1:7071', { host: 'sim1', port: 7071 }],
    ['ws://sim1/', { host: 'sim1' }],
    ['WS://192.168.1.21:7070/', { host: '192.168.1.21', port: 7070 }],
  ])('understands %j', (text, address) => {
    expect(readHost(text)).toEqual(address);
  });

  it.each([
    ['  ', 'required'],
    [':7070', 'required'],
    ['http://sim1', 'hostScheme'],
    ['wss://sim1', 'hostScheme'],
    ['ws://sim1/control', 'hostPath'],
    ['sim1:', 'hostPort'],
    ['sim1:0', 'hostPort'],
    ['sim1:65536', 'hostPort'],
    ['sim1:7e3', 'hostPort'],
    ['[::1]:7070', 'hostIpv6'],
    ['192.168.1', 'hostOctets'],
    ['192.168..21', 'hostOctets'],
    ['192.168.1.256', 'hostOctets'],
    ['192.168.1.020', 'hostZeros'],
    ['room 1', 'hostName'],
    ['sim_1', 'hostName'],
    ['übung.local', 'hostName'],
    ['-sim', 'hostName'],
    ['sim.1', 'hostName'],
    ['0x7f', 'hostName'],
    ['teacher@sim1', 'hostName'],
    ['a'.repeat(64), 'hostName'],
  ])('refuses %j as %s', (text, code) => {
    expect(readHost(text)).toEqual({ problem: { code } });
  });

  it('is either refused or dialled exactly as a URL parser reads it', () => {
    const piece = fc.constantFrom(
      'ws://',
      'Sim',
      'x',
      'xn--',
      '-',
      '.',
      ',',
      ':',
      '/',
      ' ',
      '0',
      '21',
      '1.2.3.',
      '@',
      'ü',
    );
    fc.assert(
      fc.property(fc.string({ unit: piece, maxLength: 6 }), (text) => {
        const read = readHost(text);
        if ('problem' in read) return;
        const url = socketUrl({ port: DEFAULT_PORT, ...read }) ?? '';
        expect(new URL(url).hostname).toBe(read.host);
      }),
      { seed: 7070, numRuns: 3000 },
    );
  });
});

describe('a stored address', () => {
  it('is dialled as ws://host:port/', () => {
    expect(socketUrl({ host: 'Sim1.local', port: 7070 })).toBe('ws://sim1.local:7070/');
  });

  it.each(['', 'room 1', ' sim1', 'sim1\n', 'sim1:7070', 'sim1/x', '192.168.1.020'])(
    'has no URL with the host %j',
    (host) => {
      expect(socketUrl({ host, port: 7070 })).toBeUndefined();
    },
  );

  it.each([0, 65536, 70.5, NaN])('has no URL with the port %d', (port) => {
    expect(socketUrl({ host: 'sim1', port })).toBeUndefined();
  });
});
