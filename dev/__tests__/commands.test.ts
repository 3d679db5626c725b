import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import path from 'node:path';
import { readPort } from '../commandLine';

it.each([
  ['launch.ts', 'dev'],
  ['simulator.ts', 'simulator'],
])(
  '%s says in one line that its port is taken',
  async (file, script) => {
    const squatter = createServer().listen(0, '127.0.0.1');
    await once(squatter, 'listening');
    const { port } = squatter.address() as AddressInfo;

    const command = [require.resolve('tsx/cli'), path.join(__dirname, '..', file), '--port', String(port)];
    const { status, stderr } = spawnSync(process.execPath, command, { encoding: 'utf8', timeout: 50_000 });
    squatter.close();

    expect(status).toBe(1);
    expect(stderr).toBe(
      `Port ${port} is taken. Stop the program that uses it, or run: npm run ${script} -- --port ${port + 1}\n`,
    );
  },
  60_000,
);

it.each(['', '0', '65536', '70.7', 'seven'])('refuses the port "%s"', (text) => {
  expect(() => readPort(text)).toThrow('Give a number from 1 to 65535.');
});
