import { cleanTyped } from '@/services/typedText';
import { isAddress } from './aliases';
import { splitPorts } from './mentions';

export const HIGHEST_PORT = 65535;

interface Destination {
  alias: string;
  /** Without the colon. Empty until the admin chooses: all ports is never assumed. */
  ports: string;
}

export function arePortsValid(ports: string): boolean {
  if (ports === '*') return true;
  return ports.split(',').every((item) => {
    const match = /^(\d+)(?:-(\d+))?$/.exec(item);
    if (!match) return false;
    const [first, last] = [Number(match[1]), Number(match[2] ?? match[1])];
    return first <= last && last >= 1 && last <= HIGHEST_PORT;
  });
}

/** Ports as people type them, such as "80, 443" or "8000 – 8100", in the form that servers take. */
export function tidyPorts(typed: string): string {
  return cleanTyped(typed.normalize('NFKC'))
    .replace(/\s*[-–—]\s*/g, '-')
    .split(/[\s,]+/)
    .filter(Boolean)
    .join();
}

/** A grant's ports as people type them, such as "TCP 80, 443", in the form that servers take. */
export function tidyTraffic(typed: string): string {
  const [, protocol, ports = typed] = /^([a-z][\w-]*|\d+(?=:))[\s:/]+(.*)$/i.exec(typed) ?? [];
  return protocol === undefined ? tidyPorts(ports) : `${protocol.toLowerCase()}:${tidyPorts(ports)}`;
}

/** A destination that is in a rule, and so ends in ports. */
export function destinationIn(rule: string): Destination {
  const { alias, ports } = splitPorts(rule);
  return { alias, ports: ports.slice(1) };
}

/** A destination that was picked or typed, with or without ports. In `fd00::1:22` the 22 is read as part of the address. */
export function typedDestination(value: string): Destination {
  const split = destinationIn(value);
  const endsInPorts =
    /^[\d*][\d,\s*-]*$/.test(split.ports) && !isAddress(value) && !/^(group|tag)$/.test(split.alias);
  return endsInPorts ? split : { alias: value, ports: '' };
}
