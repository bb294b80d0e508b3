import { joinSpans, type Span } from '@/services/access/sets/spans';
import {
  ALL_PORTS,
  ANY_LOGIN,
  HIGHEST_PROTOCOL,
  ICMP_PROTOCOLS,
  loginTraffic,
  NONROOT_LOGINS,
  packetTraffic,
  PROTOCOLS,
  type Traffic,
} from '@/services/access/sets/traffic';
import type { AccessDialect } from '@/services/headscale/accessDialect';
import { HIGHEST_PORT } from '@/services/policy/names/ports';

const PROTOCOL_NUMBERS = new Map<string, number>(Object.entries(PROTOCOLS));
const TCP_AND_UDP = [PROTOCOLS.tcp, PROTOCOLS.udp];

/** What a server without rules lets through. */
export const OPEN_TRAFFIC = packetTraffic([...TCP_AND_UDP, ...ICMP_PROTOCOLS], ALL_PORTS);

function readProtocols(written: string, dialect: AccessDialect): number[] | null {
  const name = written.toLowerCase();
  if (name === '') return dialect.sendsIcmpByDefault ? [...TCP_AND_UDP, ...ICMP_PROTOCOLS] : TCP_AND_UDP;
  if (name === 'icmp' && dialect.icmpCoversIpv6) return ICMP_PROTOCOLS;
  const number = /^\d+$/.test(name) ? Number(name) : PROTOCOL_NUMBERS.get(name);
  return number !== undefined && number <= HIGHEST_PROTOCOL ? [number] : null;
}

function readPorts(written: string): Span[] | null {
  if (written === '*') return ALL_PORTS;
  const spans = written.split(',').map((item): Span => {
    const [, first, last = first] = /^(\d+)(?:-(\d+))?$/.exec(item) ?? [];
    return [Number(first), Number(last)];
  });
  return spans.every(([first, last]) => first <= HIGHEST_PORT && last <= HIGHEST_PORT) ? spans : null;
}

/** Reads `PORTS` or `PROTOCOL:PORTS`. Null if it is neither. */
export function readTraffic(written: string, dialect: AccessDialect): Traffic | null {
  const colon = written.indexOf(':');
  const protocols = readProtocols(written.slice(0, Math.max(colon, 0)), dialect);
  const ports = readPorts(written.slice(colon + 1));
  return protocols && ports && packetTraffic(protocols, ports);
}

export function readLogins(logins: string[], { sshStarIsAnyLogin }: AccessDialect): Traffic {
  if (sshStarIsAnyLogin && logins.includes('*')) return ANY_LOGIN;
  // A `*` takes the place of `autogroup:nonroot`, and sends everyone to an account named "*".
  const allowsNonroot = !sshStarIsAnyLogin && logins.includes('autogroup:nonroot') && !logins.includes('*');
  // No account has a colon in its name.
  const accounts = logins.filter((login) => login !== '*' && !login.includes(':'));
  return joinSpans([...accounts.flatMap(loginTraffic), ...(allowsNonroot ? NONROOT_LOGINS : [])]);
}
