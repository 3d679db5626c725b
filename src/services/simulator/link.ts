import type { Address } from '../../domain/address';
import type { SimulatorInfo } from '../../domain/simulator';
import type { Services } from '../services';
import { HELLO_TIMEOUT_MS } from '../session/timings';
import { diagnose, type Diagnosis, type Evidence } from './diagnosis';
import type { SimulatorClient } from './simulatorClient';
import { isBusy, type SimulatorMessage } from './wire';

export interface LinkDeps {
  services: Pick<Services, 'createClient' | 'checkNetwork' | 'clock'>;
  controllerId: () => string;
}

/** A link reports `greeted` and then messages. `down` may come at any point, and is the last report. */
export type LinkEvent =
  | { type: 'greeted'; info: SimulatorInfo }
  | { type: 'message'; message: SimulatorMessage }
  | ({ type: 'down' } & Diagnosis);

export type Link = Pick<SimulatorClient, 'send' | 'close'>;

/** Dials a simulator and greets it. */
export function openLink(deps: LinkDeps, address: Address, report: (event: LinkEvent) => void): Link {
  const { createClient, checkNetwork, clock } = deps.services;
  const { canDeny, offWifi } = checkNetwork();
  const evidence: Evidence = { address, opened: false, heardNonsense: false, offWifi: false, canDeny };
  // A check that fails tells nothing about the Wi-Fi, so the socket's own report words the failure.
  void offWifi.catch(() => false).then((isOff) => (evidence.offWifi = isOff));

  const client = createClient(address);
  const cancelTimeout = clock.after(HELLO_TIMEOUT_MS, () => fail(diagnose(evidence)));
  let isGreeted = false;

  function close() {
    cancelTimeout();
    client.close();
  }

  function fail(diagnosis: Diagnosis) {
    close();
    report({ type: 'down', ...diagnosis });
  }

  client.onSocketEvent((event) => {
    if (event.type === 'closed') fail(diagnose({ ...evidence, closeReason: event.reason }));
    else if (event.type === 'badFrame') evidence.heardNonsense = !isGreeted;
    else {
      evidence.opened = true;
      client.send({ type: 'hello', controllerId: deps.controllerId() });
    }
  });

  client.onMessage((message) => {
    if (isGreeted) return report({ type: 'message', message });
    if (isBusy(message)) return fail({ failure: 'busy', couldBeDenial: false });
    evidence.heardNonsense = message.type === 'error';
    if (message.type !== 'hello.ack') return;
    isGreeted = true;
    cancelTimeout();
    report({ type: 'greeted', info: { model: message.model, cars: message.cars } });
  });

  client.connect();
  return { send: (message) => client.send(message), close };
}
