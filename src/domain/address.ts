import { LIMITS } from './limits';
import type { Problem } from './problem';

export const DEFAULT_PORT = 7070;

export interface Address {
  host: string;
  port: number;
}

/** URL parsers decode a label that begins `xn--`, and throw when they cannot. */
const LABEL = /^(?!xn--)[a-z\d]([a-z\d-]{0,61}[a-z\d])?$/i;
const MAX_HOST_LENGTH = 253;

const isPort = (port: number) => Number.isInteger(port) && port >= LIMITS.port.min && port <= LIMITS.port.max;

/** Strict, since a malformed host crashes the Android app and URL parsers read `020` as octal. */
function hostProblem(host: string): Problem | undefined {
  if (host === '') return { code: 'required' };
  const labels = host.split('.');
  if (/^[\d.]+$/.test(host)) {
    const areOctets = labels.length === 4 && labels.every((octet) => octet !== '' && Number(octet) <= 255);
    if (!areOctets) return { code: 'hostOctets' };
    return labels.some((octet) => /^0\d/.test(octet)) ? { code: 'hostZeros' } : undefined;
  }
  const isName =
    host.length <= MAX_HOST_LENGTH &&
    labels.every((label) => LABEL.test(label)) &&
    /^[a-z]/i.test(labels.at(-1) ?? '');
  return isName ? undefined : { code: 'hostName' };
}

/** Understands a host as people type or paste it: `WS://Sim1:7070/`, ` 192,168,1,21 `, `sim1:7071`. */
export function readHost(text: string): { host: string; port?: number } | { problem: Problem } {
  const typed = text
    .trim()
    .toLowerCase()
    .replaceAll(',', '.')
    .replace(/^ws:\/\//, '');
  if (typed.includes('://')) return { problem: { code: 'hostScheme' } };
  if (/\/./.test(typed)) return { problem: { code: 'hostPath' } };

  const [host = '', port, ...more] = typed.replace('/', '').split(':');
  if (more.length > 0) return { problem: { code: 'hostIpv6' } };
  const problem = hostProblem(host);
  if (problem) return { problem };
  if (port === undefined) return { host };
  return /^\d+$/.test(port) && isPort(Number(port))
    ? { host, port: Number(port) }
    : { problem: { code: 'hostPort' } };
}

export const formatAddress = ({ host, port }: Address) => `${host}:${port}`;

/** The only source of a URL to dial. A stored address that is not valid has none. */
export const socketUrl = (address: Address) =>
  !hostProblem(address.host) && isPort(address.port)
    ? `ws://${formatAddress(address).toLowerCase()}/`
    : undefined;
