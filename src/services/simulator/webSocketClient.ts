import EventEmitter from 'eventemitter3';
import { socketUrl } from '../../domain/address';
import { systemClock, type Clock } from '../clock';
import { Leftovers } from './leftovers';
import type { CreateSimulatorClient, SimulatorClient, SocketEvent } from './simulatorClient';
import { decode, encode, type AppMessage, type SimulatorMessage } from './wire';

/** The part of a WebSocket that the client uses. */
export interface Socket {
  send(frame: string): void;
  close(): void;
  addEventListener(type: 'open' | 'error', listener: () => void): void;
  addEventListener(type: 'message', listener: (event: { data: unknown }) => void): void;
  addEventListener(type: 'close', listener: (event: { reason?: string | null }) => void): void;
}

type SocketConstructor = new (url: string) => Socket;

class WebSocketClient implements SimulatorClient {
  private readonly events = new EventEmitter<{ message: [SimulatorMessage]; socket: [SocketEvent] }>();
  private socket?: Socket;
  private isOpen = false;
  private cancelWait: (() => void) | void = undefined;

  constructor(
    private readonly WebSocket: SocketConstructor,
    private readonly url: string | undefined,
    private readonly leftovers: Leftovers,
    private readonly clock: Clock,
  ) {}

  connect() {
    if (!this.url) return this.failSoon('Not a valid address');
    if (!this.leftovers.admitAttempt()) return this.failSoon('Earlier attempts timed out');
    try {
      this.socket = new this.WebSocket(this.url);
    } catch (error) {
      // A page served over https may not open ws://.
      return this.failSoon(String(error));
    }
    this.listenTo(this.socket);
  }

  send(message: AppMessage) {
    if (this.isOpen) this.socket?.send(encode(message));
  }

  onMessage(listener: (message: SimulatorMessage) => void) {
    this.events.on('message', listener);
  }

  onSocketEvent(listener: (event: SocketEvent) => void) {
    this.events.on('socket', listener);
  }

  close() {
    const { socket } = this;
    this.events.removeAllListeners();
    this.letGo();
    if (!socket) return;
    this.leftovers.add(socket, this.isOpen);
    socket.close();
  }

  private listenTo(socket: Socket) {
    socket.addEventListener('open', () => {
      // On Android, closing a socket that is still connecting does nothing.
      if (!this.socket) return socket.close();
      this.cancelWait = this.leftovers.whenReleased(() => {
        this.isOpen = true;
        this.events.emit('socket', { type: 'opened' });
      });
    });
    socket.addEventListener('message', ({ data }) => {
      const message = decode(data);
      if (message) this.events.emit('message', message);
      else this.events.emit('socket', { type: 'badFrame' });
    });
    // An error has no text. The close that always follows it has, and reports both.
    socket.addEventListener('error', () => (this.isOpen = false));
    socket.addEventListener('close', ({ reason }) => {
      this.letGo();
      this.leftovers.remove(socket);
      this.events.emit('socket', { type: 'closed', reason: reason ?? '' });
    });
  }

  private letGo() {
    this.cancelWait?.();
    this.cancelWait = undefined;
    this.socket = undefined;
  }

  private failSoon(reason: string) {
    this.cancelWait = this.clock.after(0, () => this.events.emit('socket', { type: 'closed', reason }));
  }
}

/** Build this once: its clients know of each other's sockets. */
export function webSocketClients(WebSocket: SocketConstructor, clock = systemClock): CreateSimulatorClient {
  const leftoversByUrl = new Map<string | undefined, Leftovers>();
  return (address) => {
    const url = socketUrl(address);
    const leftovers = leftoversByUrl.get(url) ?? new Leftovers(clock);
    leftoversByUrl.set(url, leftovers);
    return new WebSocketClient(WebSocket, url, leftovers, clock);
  };
}
