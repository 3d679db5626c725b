import { systemClock } from '../../src/services/clock';
import type { Behaviour } from '../standins/simulator/behaviour';
import type { Command } from '../standins/simulator/commands';
import { serveSimulator } from '../standins/simulator/server';
import { StandInSimulator } from '../standins/simulator/standInSimulator';

/** A stand-in on a free loopback port, which it keeps when it is switched off and on. */
export class Room {
  simulator = new StandInSimulator(systemClock);
  port = 0;
  private close?: () => Promise<void>;

  /** Each time with a new stand-in, which remembers nothing. */
  async switchOn(behaviour?: Partial<Behaviour>) {
    this.simulator = new StandInSimulator(systemClock, behaviour);
    ({ port: this.port, close: this.close } = await serveSimulator(this.simulator, { port: this.port }));
  }

  async switchOff() {
    await this.close?.();
    this.close = undefined;
  }

  /** The Chromium flag that leads 127.0.0.1:7070 here, and so leaves the real port to `npm run dev`. */
  get asDefaultPort() {
    return `--host-resolver-rules=MAP 127.0.0.1:7070 127.0.0.1:${this.port}`;
  }

  received<Type extends Command['type']>(type: Type) {
    return this.simulator.receivedOf(type);
  }
}
