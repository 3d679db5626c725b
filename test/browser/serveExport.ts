import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

/** Serves the production web export, and any extra pages by path, on a free loopback port. */
export async function serveExport(extraPages: Record<string, string> = {}) {
  if (!existsSync('dist/index.html'))
    throw new Error('There is no web export. Run `npm run build:web` first.');
  const serveFile = sirv('dist');
  const server = createServer((request, response) => {
    const extra = extraPages[request.url ?? ''];
    if (extra === undefined) serveFile(request, response);
    else response.setHeader('content-type', 'text/html; charset=utf-8').end(extra);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
