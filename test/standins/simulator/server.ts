import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { WebSocketServer, type WebSocket } from 'ws';
import type { Peer, StandInSimulator } from './standInSimulator';

interface ServeOptions {
  /** 0 takes a free one. */
  port?: number;
  host?: string;
  /** Answers plain HTTP requests to the same port. */
  onRequest?: RequestListener;
}

const upgradeRequired: RequestListener = (_request, response) => response.writeHead(426).end();

function attach(simulator: StandInSimulator, socket: WebSocket) {
  const peer: Peer = { send: (frame) => socket.send(frame), cut: () => socket.terminate() };
  simulator.admit(peer);
  socket.on('message', (frame: Buffer) => simulator.hear(peer, frame.toString()));
  socket.on('error', peer.cut);
  socket.on('close', () => simulator.release(peer));
}

/** Puts the stand-in behind a real WebSocket. Rejects when the port is taken. */
export async function serveSimulator(
  simulator: StandInSimulator,
  { port = 7070, host = '127.0.0.1', onRequest = upgradeRequired }: ServeOptions = {},
): Promise<{ port: number; close: () => Promise<void> }> {
  const sockets = new WebSocketServer({ noServer: true });
  const server = createServer(onRequest).on('upgrade', (request, stream, head) => {
    if (simulator.behaviour.down) stream.destroy();
    else sockets.handleUpgrade(request, stream, head, (socket) => attach(simulator, socket));
  });
  await once(server.listen(port, host), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      sockets.clients.forEach((socket) => socket.terminate());
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
