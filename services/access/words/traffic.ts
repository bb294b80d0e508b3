import { t } from '@/localization';
import type { Points } from '@/services/access/model/points';
import { FAMILIES, IPV4 } from '@/services/access/sets/addresses';
import type { Flow } from '@/services/access/sets/flows';
import { overlaps } from '@/services/access/sets/pointSets';
import { lengthOf, sharedSpans, spansWithout, type Spans } from '@/services/access/sets/spans';
import {
  ALL_PORTS,
  loginsIn,
  PORTED_PROTOCOLS,
  portsOf,
  PROTOCOLS,
  protocolsIn,
  worthNaming,
  type Traffic,
} from '@/services/access/sets/traffic';

const words = t.access.traffic;

export function protocolName(protocol: number): string {
  const [name] = Object.entries(PROTOCOLS).find(([, number]) => number === protocol) ?? [];
  return name?.toUpperCase() ?? words.protocol(protocol);
}

const written = (ports: Spans): string[] =>
  ports.map(([first, last]) => (first === last ? `${first}` : `${first}-${last}`));

function describePorts(ports: Spans, protocol: string | null): string[] {
  if (ports.length === 0) return [];
  const closed = spansWithout(ALL_PORTS, ports);
  if (closed.length < ports.length && lengthOf(closed) < lengthOf(ports))
    return [words.allPorts(protocol, written(closed))];
  return [words.ports(protocol, written(ports), lengthOf(ports))];
}

/** For use within a sentence, such as "ports 80, 443; SSH as root". */
export function describeTraffic(whole: Traffic): string {
  const traffic = worthNaming(whole);
  const shared = sharedSpans(portsOf(traffic, PROTOCOLS.tcp), portsOf(traffic, PROTOCOLS.udp));
  const byProtocol = protocolsIn(traffic).flatMap((protocol) => {
    if (!PORTED_PROTOCOLS.includes(protocol)) return protocolName(protocol);
    const ports = portsOf(traffic, protocol);
    return describePorts(
      protocol === PROTOCOLS.sctp ? ports : spansWithout(ports, shared),
      protocolName(protocol),
    );
  });
  const { logins, isAllBut } = loginsIn(traffic);
  const parts = [...describePorts(shared, null), ...byProtocol];
  if (isAllBut) parts.push(words.anyLogin(logins));
  else if (logins.length > 0) parts.push(words.logins(logins));
  return parts.length > 0 ? words.all(parts) : words.ping;
}

/** Names the address family too, where both ends have another that the flow leaves out. */
export function describeFlow({ from, to, traffic, families }: Flow, { speakers }: Points): string {
  const isOneSided = FAMILIES.some(
    (family) => !(families & family) && overlaps(from, speakers[family]) && overlaps(to, speakers[family]),
  );
  const described = describeTraffic(traffic);
  return isOneSided ? words.onlyOver(described, families === IPV4 ? t.nodes.ipv4 : t.nodes.ipv6) : described;
}
