import { formatAddress, type Address } from '../../domain/address';
import { openLink, type Link, type LinkDeps, type LinkEvent } from './link';

export type ProbeResult = Exclude<LinkEvent, { type: 'message' }>;
type Asker = (result: ProbeResult) => void;

export const addressKey = (address: Address) => formatAddress(address).toLowerCase();

/** A probe is open, `hello`, reply, close. All who ask about one address share one connection. */
export class Probes {
  private readonly running = new Map<string, { link: Link; askers: Set<Asker> }>();

  constructor(private readonly deps: LinkDeps) {}

  /** Returns the way to withdraw the question. A probe that nobody waits for is closed. */
  ask(address: Address, asker: Asker): () => void {
    const { askers } = this.running.get(addressKey(address)) ?? this.begin(address);
    askers.add(asker);
    return () => {
      if (askers.delete(asker) && askers.size === 0) this.stop(address);
    };
  }

  /** Closes the probe of an address, if there is one, and leaves its askers unanswered. */
  stop(address: Address) {
    const probe = this.running.get(addressKey(address));
    this.running.delete(addressKey(address));
    probe?.askers.clear();
    probe?.link.close();
  }

  private begin(address: Address) {
    const askers = new Set<Asker>();
    const link = openLink(this.deps, address, (event) => {
      if (event.type === 'message') return;
      const waiting = [...askers];
      this.stop(address);
      waiting.forEach((asker) => asker(event));
    });
    const probe = { link, askers };
    this.running.set(addressKey(address), probe);
    return probe;
  }
}
