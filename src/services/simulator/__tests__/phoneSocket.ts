import assert from 'node:assert/strict';
import EventEmitter from 'eventemitter3';
import { ManualClock } from '../../../../test/standins/manualClock';
import { webSocketClients, type Socket } from '../webSocketClient';

export const ROOM = { host: '127.0.0.1', port: 7070 };

/** Clients over sockets that act as React Native's do on Android, and whose far end a test plays. */
export function phoneSockets() {
  const sockets: PhoneSocket[] = [];

  class PhoneSocket extends EventEmitter implements Socket {
    readonly sent: string[] = [];
    state: 'connecting' | 'open' | 'closing' = 'connecting';

    constructor(readonly url: string) {
      super();
      sockets.push(this);
    }

    addEventListener(type: string, listener: (event: never) => void) {
      this.on(type, listener as () => void);
    }

    send(frame: string) {
      if (this.state === 'connecting') throw new Error('INVALID_STATE_ERR');
      this.sent.push(frame);
    }

    close() {
      if (this.state === 'open') this.state = 'closing';
    }

    open() {
      this.state = 'open';
      this.emit('open');
      return this;
    }

    fail(reason: string | null) {
      this.emit('error');
      this.emit('close', { reason });
    }
  }

  const clock = new ManualClock();
  const socket = (index: number) => sockets[index] ?? assert.fail(`Socket ${index} was never made`);
  return { clock, sockets, socket, createClient: webSocketClients(PhoneSocket, clock) };
}
