import { parse, parseCIDR } from 'ipaddr.js';
import { protocolNumber } from './protocols';
import { ON_THE_INTERNET } from './scenarios';

// Reads what the server told its devices the way Tailscale's client does. Nothing here uses the app's model.

const ICMP = [1, 58];
const WITH_PORTS = [6, 17, 132];

const memberships = new Map();

function contains(prefix, address) {
  const key = `${prefix} ${address}`;
  if (!memberships.has(key))
    memberships.set(
      key,
      prefix.includes(':') === address.includes(':') && parse(address).match(parseCIDR(prefix)),
    );
  return memberships.get(key);
}

/** A client never sends a private address to an exit node. */
export const carries = (route, address) =>
  contains(route, address) && (!route.endsWith('/0') || ON_THE_INTERNET.includes(address));

const holds = ({ addresses }, address) => addresses.some((prefix) => contains(prefix, address));

function admitsPacket(view, { source, address, protocol, port }) {
  const number = protocolNumber(protocol, address);
  const fits = (protocols, { First, Last }) => {
    // The client answers a ping whatever the protocol and ports of the rule.
    if (protocol === 'ping') return true;
    if (!protocols.some((each) => protocolNumber(each) === number)) return false;
    return [...ICMP, ...WITH_PORTS].includes(number)
      ? First <= port && port <= Last
      : First === 0 && Last === 65535;
  };
  return view.filter.some(
    ({ protocols, sources, destinations }) =>
      sources?.some((prefix) => contains(prefix, source)) &&
      destinations?.some(({ Net, Ports }) => contains(Net, address) && fits(protocols, Ports)),
  );
}

function admitsLogin(view, { source, port: login, sourceLogin }) {
  return (view.ssh?.rules ?? []).some(
    ({ principals, sshUsers }) =>
      principals?.some(
        ({ any, nodeIP, userLogin }) => any || nodeIP === source || (userLogin && userLogin === sourceLogin),
      ) && ['=', login].includes(sshUsers[login] ?? sshUsers['*']),
  );
}

/** The name under which other devices know the owner of this address. */
export const loginAt = (views, address) =>
  Object.values(views)
    .flatMap(({ peers }) => peers)
    .find((peer) => holds(peer, address))?.owner?.LoginName;

/** A device that has the address, or an approved route to it, lets the attempt in. */
export const isAllowed = (views, attempt) =>
  attempt.receivers.some((name) =>
    (attempt.protocol === 'ssh' ? admitsLogin : admitsPacket)(views[name], attempt),
  );

/** Also, the sender knows to send it to that device, and that device knows the sender. */
export function isDelivered(views, attempt) {
  const { sender, source, address, receivers, protocol } = attempt;
  if (!isAllowed(views, attempt)) return false;
  const packet = protocol === 'ssh' ? { ...attempt, protocol: 'tcp', port: 22 } : attempt;
  const isConnected = (view) =>
    view.peers.some((peer) => holds(peer, source)) &&
    views[sender].peers.some(
      ({ addresses, routes }) =>
        addresses[0] === view.addresses[0] && routes.some((route) => carries(route, address)),
    );
  return receivers.some((name) => admitsPacket(views[name], packet) && (!sender || isConnected(views[name])));
}
