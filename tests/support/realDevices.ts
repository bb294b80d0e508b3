import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseCIDR } from 'ipaddr.js';
import { createPreAuthKey } from './realSeed';

const TCP = 6;
/** Well over the time in which the server passes a change on. */
const QUIET_MS = 500;
const PATIENCE_MS = 20_000;

// Node's own comparison tells Jest's arrays from those that `fetch` makes.
const isSame = (a, b) => JSON.stringify(a) === JSON.stringify(b);

const ipv4Of = ({ addresses }) => addresses.find((address) => address.includes('.'));
const covers = (prefix, address) => prefix.includes('.') && parseCIDR(address)[0].match(parseCIDR(prefix));

/** The network as the devices were told it. `addresses` outlive a device's connection. */
function networkOf(views, addresses) {
  const peerOf = (name, other) =>
    views[name]?.peers.find((peer) => !peer.expired && ipv4Of(peer) === addresses[other]);
  return {
    // A device that the server has cut off keeps its old map, so then only the other end can stop it.
    reaches: (from, to, port) =>
      Boolean(peerOf(to, from) && (!views[from] || peerOf(from, to))) &&
      views[to].filter.some(
        ({ protocols, sources, destinations }) =>
          protocols.some((protocol) => protocol === TCP || protocol === 'tcp') &&
          sources?.some((prefix) => covers(prefix, addresses[from])) &&
          destinations?.some(
            ({ Net, Ports }) => covers(Net, addresses[to]) && Ports.First <= port && port <= Ports.Last,
          ),
      ),
    routesVia(router, from) {
      const peer = peerOf(from, router);
      return (peer?.routes ?? []).filter((prefix) => !peer.addresses.includes(prefix)).sort();
    },
  };
}

/** Tailscale's own client code, joined to a real server by the program that DEVICES_BIN names. */
export function realDevices(server) {
  const addresses = {};
  let program;
  let address;
  async function call(route, body?) {
    program ??= spawn(process.env.DEVICES_BIN, { stdio: ['pipe', 'pipe', 'ignore'] });
    address ??= once(program.stdout, 'data').then(([line]) => String(line).trim());
    const reply = await fetch(
      (await address) + route,
      body && { method: 'POST', body: JSON.stringify(body) },
    );
    if (!reply.ok) throw new Error(await reply.text());
    return reply.json();
  }

  async function until(isMet) {
    const deadline = Date.now() + PATIENCE_MS;
    while (!(await isMet())) {
      if (Date.now() > deadline) return false;
      await sleep(100);
    }
    return true;
  }

  async function approve(signIn, user) {
    const key = signIn.split('/').at(-1);
    await server.send('POST', `/node/register?${new URLSearchParams({ user, key })}`);
  }

  return {
    /** By approval, unless `byKey` or `tags` call for a pre-auth key. Rejects if the device is turned away. */
    async join(name, { user, byKey = false, tags, requestTags = [], routes = [] }) {
      const owner = (await server.send('GET', '/user')).users.find((candidate) => candidate.name === user);
      const authKey = byKey || tags ? (await createPreAuthKey(server, owner, { tags })).key : '';
      const { signIn } = await call('/join', {
        server: server.url,
        name,
        authKey,
        routes,
        tags: requestTags,
      });
      if (signIn) await approve(signIn, user);
      if (!(await until(async () => (await call('/views'))[name])))
        throw new Error(`${name} did not come online.`);
      addresses[name] = ipv4Of((await call('/views'))[name]);
    },

    /** Disconnects a device for good. The server shows it offline up to some ten seconds later. */
    leave: (name) => call(`/leave/${name}`, {}),

    /** What each device is told when it connects anew, so that no update can still be on its way. */
    async freshViews() {
      await call('/reconnect', {});
      let views;
      const isBack = async () => Object.values((views = await call('/views'))).every(Boolean);
      if (!(await until(isBack))) throw new Error('A device did not come back online.');
      // Those that were back first have yet to hear of the routers that followed.
      await sleep(QUIET_MS);
      await until(isBack);
      return views;
    },

    /**
     * What `read` finds in the network once it has stopped changing. Given `awaited`, it also waits a
     * while for that, since a busy server can be slow to pass a change on.
     */
    async observe(read, awaited?) {
      let found;
      let since = Date.now();
      await until(async () => {
        const latest = read(networkOf(await call('/views'), addresses));
        if (!isSame(latest, found)) [found, since] = [latest, Date.now()];
        return Date.now() - since >= QUIET_MS && (awaited === undefined || isSame(found, awaited));
      });
      return found;
    },

    stop: () => program?.stdin.end(),
  };
}
