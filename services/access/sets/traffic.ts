import { HIGHEST_PORT } from '@/services/policy/names/ports';
import type { Service } from '@/types/access';
import { joinSpans, sharedSpans, spansCover, spansWithout, type Span, type Spans } from './spans';

/**
 * Kinds of traffic, laid out on one line of numbers so that they add and subtract alike. Each IP
 * protocol has a lane as wide as its ports, and three more lanes follow for what is not a protocol.
 */
export type Traffic = Spans;

export const PROTOCOLS = {
  icmp: 1,
  igmp: 2,
  ipv4: 4,
  'ip-in-ip': 4,
  tcp: 6,
  egp: 8,
  igp: 9,
  udp: 17,
  gre: 47,
  esp: 50,
  ah: 51,
  'ipv6-icmp': 58,
  sctp: 132,
  fc: 133,
} as const;
export const PORTED_PROTOCOLS: number[] = [PROTOCOLS.tcp, PROTOCOLS.udp, PROTOCOLS.sctp];
export const ICMP_PROTOCOLS: number[] = [PROTOCOLS.icmp, PROTOCOLS['ipv6-icmp']];
export const HIGHEST_PROTOCOL = 255;
export const ALL_PORTS: Spans = [[0, HIGHEST_PORT]];

const [PING_LANE, LOGIN_LANE, APP_LANE] = [256, 257, 258];
/** Wider than the ports, so that no span runs from one lane into the next, and any policy's logins fit. */
const LANE_WIDTH = 2 ** 21;
const LAST_PLACE = LANE_WIDTH - 2;

const inLane = (lane: number, spans: Spans): Traffic =>
  spans.map(([first, last]) => [lane * LANE_WIDTH + first, lane * LANE_WIDTH + last]);
const wholeLane = (lane: number): Traffic => inLane(lane, [[0, LAST_PLACE]]);

export const portsOf = (traffic: Traffic, lane: number): Spans =>
  inLane(-lane, sharedSpans(traffic, wholeLane(lane)));

export function protocolsIn(traffic: Traffic): number[] {
  const lanes = new Set(traffic.map(([first]) => Math.floor(first / LANE_WIDTH)));
  return [...lanes].filter((lane) => lane <= HIGHEST_PROTOCOL);
}

/** Names take their place in a lane as they are first met, and keep it from one policy to the next. */
const places = new Map([['root', 0]]);

function named(lane: number, name: string): Traffic {
  const place = places.get(name) ?? places.size;
  places.set(name, place);
  return inLane(lane, [[place, place]]);
}

export const PING = inLane(PING_LANE, [[0, 0]]);
export const ANY_LOGIN = wholeLane(LOGIN_LANE);
export const ANY_TRAFFIC: Traffic = [[0, (APP_LANE + 1) * LANE_WIDTH]];
export const loginTraffic = (login: string): Traffic => named(LOGIN_LANE, login);
export const NONROOT_LOGINS = spansWithout(ANY_LOGIN, loginTraffic('root'));
export const appTraffic = (capabilities: string): Traffic => named(APP_LANE, capabilities);

/** The logins that are allowed, or with `isAllBut` the only ones that are not. */
export function loginsIn(traffic: Traffic): { logins: string[]; isAllBut: boolean } {
  const allowed = portsOf(traffic, LOGIN_LANE);
  const isAllowed = (place: number): boolean => spansCover(allowed, [[place, place]]);
  const isAllBut = isAllowed(LAST_PLACE);
  const logins = [...places].filter(([, place]) => isAllowed(place) !== isAllBut).map(([name]) => name);
  return { logins, isAllBut };
}

/** What a device lets in on these terms. It answers a ping from anyone whom any rule lets in. */
export function packetTraffic(protocols: number[], written: Span[]): Traffic {
  const ports = joinSpans(written);
  const isWhole = spansCover(ports, ALL_PORTS);
  const usable = protocols.filter(
    (protocol) => isWhole || PORTED_PROTOCOLS.includes(protocol) || ICMP_PROTOCOLS.includes(protocol),
  );
  return usable
    .sort((a, b) => a - b)
    .flatMap((protocol) => inLane(protocol, ports))
    .concat(PING);
}

const IMPLIED = joinSpans([...ICMP_PROTOCOLS.flatMap(wholeLane), ...PING]);

/** Without the ping that comes with everything else, unless that is all there is. */
export function worthNaming(traffic: Traffic): Traffic {
  const rest = spansWithout(traffic, IMPLIED);
  return rest.length > 0 ? rest : PING;
}

/** An open-ended run of logins counts as one. */
export const portCount = (traffic: Traffic): number =>
  traffic.reduce((count, [first, last]) => count + (last - first > HIGHEST_PORT ? 1 : last - first + 1), 0);

export function trafficOf(service: Service): Traffic {
  if (service.kind === 'ping') return PING;
  if (service.kind === 'login') return loginTraffic(service.login);
  return inLane(service.protocol, [[service.port, service.port]]);
}
