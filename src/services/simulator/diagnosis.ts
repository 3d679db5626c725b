import { socketUrl, type Address } from '../../domain/address';
import type { LinkFailure } from './linkFailure';

/** What is known of an attempt that got no answer to its `hello`. */
export interface Evidence {
  address: Address;
  opened: boolean;
  /** Something came back that was no answer to `hello`. */
  heardNonsense: boolean;
  /** The platform's text. Absent when our own time ran out first. */
  closeReason?: string;
  offWifi: boolean;
  canDeny: boolean;
}

export interface Diagnosis {
  failure: LinkFailure;
  /** A denied local network permission could look like this, whatever the likelier cause. */
  couldBeDenial: boolean;
}

// React Native passes on the texts of SocketRocket on iOS (first in each pattern) and OkHttp on Android.
// iOS translates the words around an error's domain and number, and leaves the POSIX text in English.
const NOT_A_WEBSOCKET = /bad response code|Sec-WebSocket|Expected HTTP 101|unexpected (status line|end of)/i;
const UNKNOWN_HOST = /kCFErrorDomainCFNetwork\D*[12]\b|Unable to resolve host/i;
const TIMED_OUT = /timed out|after \d+ms/i;
const REFUSED = /Connection refused/i;
const BLOCKED = /No route to host|Network is down/i;
/** OkHttp has this one text for a refusal and for having no network. */
const NOT_CONNECTED = /^Failed to connect to/;

/** The cause, where the evidence leaves no doubt that the device's own network is not to blame. */
function certainCause({ address, opened, heardNonsense, closeReason }: Evidence): LinkFailure | undefined {
  if (!socketUrl(address)) return 'badAddress';
  if (heardNonsense) return 'notASimulator';
  if (opened) return closeReason === undefined ? 'timedOut' : 'dropped';
  if (NOT_A_WEBSOCKET.test(closeReason ?? '')) return 'notASimulator';
  return REFUSED.test(closeReason ?? '') ? 'refused' : undefined;
}

function likelyCause({ closeReason, offWifi, canDeny }: Evidence): LinkFailure {
  if (offWifi) return 'noWifi';
  if (closeReason === undefined || TIMED_OUT.test(closeReason)) return 'timedOut';
  if (UNKNOWN_HOST.test(closeReason)) return 'unknownHost';
  if (NOT_CONNECTED.test(closeReason)) return 'refused';
  return canDeny && BLOCKED.test(closeReason) ? 'maybeDenied' : 'unreachable';
}

export function diagnose(evidence: Evidence): Diagnosis {
  const failure = certainCause(evidence);
  return failure
    ? { failure, couldBeDenial: false }
    : { failure: likelyCause(evidence), couldBeDenial: evidence.canDeny };
}
