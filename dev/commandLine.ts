import { once } from 'node:events';
import { createServer } from 'node:net';
import { LIMITS } from '../src/domain/limits';

export function readPort(text: string): number {
  const { min, max } = LIMITS.port;
  if (/^\d+$/.test(text) && Number(text) >= min && Number(text) <= max) return Number(text);
  throw new Error(`"${text}" is not a port. Give a number from ${min} to ${max}.`);
}

/** For a failed `listen`: rethrows a taken port in plain words, with the command that picks another. */
export const explainTakenPort = (port: number, command: string) => (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EADDRINUSE') throw error;
  throw new Error(`Port ${port} is taken. Stop the program that uses it, or run: ${command} ${port + 1}`);
};

/** Rejects if the port is taken. macOS lets a loopback and a wildcard listener share one, so both are tried. */
export async function tryPort(port: number) {
  for (const host of ['127.0.0.1', undefined]) {
    const server = createServer();
    await once(server.listen(port, host), 'listening');
    await once(server.close(), 'close');
  }
}

/** Ends the command with the error's message and no stack trace. */
export function fail(error: Error) {
  console.error(error.message);
  process.exit(1);
}
