import EventEmitter from 'eventemitter3';
import type { Clock } from '../../../src/services/clock';
import type { CreateSimulatorClient } from '../../../src/services/simulator/simulatorClient';
import { webSocketClients, type Socket } from '../../../src/services/simulator/webSocketClient';
import type { Peer, StandInSimulator } from './standInSimulator';

/**
 * Clients that reach the stand-in with no network, whatever their address. Only the socket is replaced, so
 * every frame passes through the app's own client and codec. What the app hears arrives by the clock.
 */
export function memoryClients(simulator: StandInSimulator, clock: Clock): CreateSimulatorClient {
  class MemorySocket implements Socket {
    private readonly events = new EventEmitter();
    private isClosed = false;
    private readonly peer: Peer = {
      send: (data) => clock.after(0, () => this.events.emit('message', { data })),
      cut: () => this.shut('Connection reset'),
    };

    constructor() {
      clock.after(0, () => {
        if (simulator.behaviour.down) this.shut('Connection refused');
        if (this.isClosed) return;
        simulator.admit(this.peer);
        this.events.emit('open');
      });
    }

    addEventListener(type: string, listener: (event: never) => void) {
      this.events.on(type, listener as () => void);
    }

    send(frame: string) {
      simulator.hear(this.peer, frame);
    }

    close() {
      simulator.release(this.peer);
      this.shut('');
    }

    private shut(reason: string) {
      if (this.isClosed) return;
      this.isClosed = true;
      clock.after(0, () => this.events.emit('close', { reason }));
    }
  }

  return webSocketClients(MemorySocket, clock);
}
