import type { PolicyDialect } from '@/services/headscale/policyDialect';
import { HIGHEST_PORT } from '@/services/policy/names/ports';

// Ports and protocols as each release reads them, which is more loosely than the app writes them.

const HIGHEST_PROTOCOL = 255;
const NAMED_NUMBERS = [1, 2, 4, 6, 8, 9, 17, 47, 50, 51, 58, 132, 133];
const WITH_PORTS = { names: ['', 'tcp', 'udp', 'sctp'], numbers: [6, 17, 132] };

const numberIn = (text: string): number => (/^[+-]?\d+$/.test(text) ? Number(text) : NaN);

function takesPortItem(item: string, dialect: PolicyDialect): boolean {
  const isRange = item.includes('-');
  const parts = dialect.ordersPortRanges ? item.split('-').filter(Boolean) : item.split('-');
  const digits = dialect.ordersPortRanges ? /^\+?\d+$/ : /^\d+$/;
  if (parts.length !== (isRange ? 2 : 1)) return false;
  if (!parts.every((part) => digits.test(part) && Number(part) <= HIGHEST_PORT)) return false;
  const [first = 0, last = 0] = parts.map(Number);
  return isRange ? first <= last || !dialect.ordersPortRanges : first > 0 || dialect.acceptsPortZero;
}

export const takesPorts = (ports: string, dialect: PolicyDialect): boolean =>
  ports === '*' || ports.split(',').every((item) => takesPortItem(item, dialect));

export function isEveryPort(ports: string, dialect: PolicyDialect): boolean {
  const isWholeRange = (item: string): boolean => /^0+-65535$/.test(item);
  return ports === '*' || (dialect.parsesProtocols && ports.split(',').every(isWholeRange));
}

/** A rule's `proto`. The releases that know protocols by number too overlook zeros before those numbers. */
export function protocolAsRead(written: string, dialect: PolicyDialect): string {
  const number = numberIn(written);
  if (dialect.portProtocols === 'byNameOrNumber' && NAMED_NUMBERS.includes(number)) return String(number);
  return dialect.parsesProtocols ? written.toLowerCase() : written;
}

export function takesProtocol(protocol: string, dialect: PolicyDialect): boolean {
  if (protocol === '' || dialect.protocols.includes(protocol)) return true;
  const number = numberIn(protocol);
  if (!dialect.parsesProtocols) return !Number.isNaN(number);
  return !protocol.startsWith('0') && number >= 0 && number <= HIGHEST_PROTOCOL;
}

export function hasPorts(protocol: string, dialect: PolicyDialect): boolean {
  if (WITH_PORTS.names.includes(protocol)) return true;
  return dialect.portProtocols !== 'byName' && WITH_PORTS.numbers.includes(numberIn(protocol));
}
