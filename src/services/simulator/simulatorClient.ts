import type { Address } from '../../domain/address';
import type { AppMessage, SimulatorMessage } from './wire';

export type SocketEvent =
  | { type: 'opened' }
  | { type: 'badFrame' }
  /** `reason` is the platform's own text, and empty in a browser. */
  | { type: 'closed'; reason: string };

/** One connection to one simulator. It never calls a listener from within its own methods. */
export interface SimulatorClient {
  connect: () => void;
  /** Sends at once on an open connection, and otherwise not at all: nothing is queued. */
  send: (message: AppMessage) => void;
  onMessage: (listener: (message: SimulatorMessage) => void) => void;
  onSocketEvent: (listener: (event: SocketEvent) => void) => void;
  /** Final: nothing is reported afterwards. */
  close: () => void;
}

export type CreateSimulatorClient = (address: Address) => SimulatorClient;
