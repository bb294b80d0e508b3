import { spelled } from '../support/headscale';
import { succeeds } from '../support/rawApi';

// How to find out each entry of the app's release table from a server, without the app's client.
// `start` gives a new server. `expected` only tells how long to wait for devices, and decides nothing.

export const named = (...names) => ({ users: names.map((name) => ({ name })) });
export const accept = (src, ...dst) => ({ action: 'accept', src: [src].flat(), dst });

const fails = async (attempt) => !(await succeeds(attempt));
export const withLaptop = {
  ...named('ana', 'bo'),
  nodes: [{ name: 'laptop', owner: 1, preAuthKey: { owner: 1 } }],
};
const firstNode = async ({ send }) => (await send('GET', '/node')).nodes[0];

/** A server on which ana-silva's laptop and bo's db are online under a policy. */
export async function startPair(start, build) {
  const server = await start({ users: [{ name: 'ana-silva', email: 'ana@example.com' }, { name: 'bo' }] });
  const isTaken = await succeeds(server.raw.putPolicy(build((name) => spelled(server.minor, name))));
  if (!isTaken) return { ...server, isOpen: async () => false };
  await server.devices.join('laptop', { user: 'ana-silva', byKey: true });
  await server.devices.join('db', { user: 'bo' });
  const isOpen = (awaited?) => server.devices.observe(({ reaches }) => reaches('laptop', 'db', 22), awaited);
  return { ...server, isOpen };
}

const appliesMove = (act) => async (start, expected) => {
  const build = (user) => ({ acls: [accept(user('ana-silva'), '*:22')] });
  const { raw, isOpen, minor } = await startPair(start, build);
  await isOpen(true);
  if (!(await succeeds(raw.moveNode('laptop', 'bo')))) return false;
  await act(
    raw,
    build((name) => spelled(minor, name)),
  );
  return !(await isOpen(!expected));
};

export const API_FACTS = {
  moveNodes: async (start) => succeeds((await start(withLaptop)).raw.moveNode('laptop', 'bo')),

  async userProfiles(start) {
    const { user } = await (await start()).raw.createUser('ana', { displayName: 'Ana' });
    return user.displayName === 'Ana';
  },

  routesInNodes: async (start) => 'approvedRoutes' in (await firstNode(await start(withLaptop))),

  async renameLags(start, expected) {
    const build = (user) => ({ acls: [accept(user('bea'), '*:22')] });
    const { raw, isOpen, minor } = await startPair(start, build);
    await raw.renameUser('ana-silva', 'bea');
    await raw.putPolicy(build((name) => spelled(minor, name)));
    return !(await isOpen(!expected));
  },

  async renameAwaitsUpload(start, expected) {
    const build = (user) => ({ acls: [accept(user('ana-silva'), '*:22')] });
    const { raw, isOpen, minor } = await startPair(start, build);
    await isOpen(true);
    await raw.renameUser('ana-silva', 'bea');
    const lags = await isOpen(expected);
    await raw.putPolicy(build((name) => spelled(minor, name)));
    return lags && !(await isOpen(!expected));
  },

  policyUploadAppliesMove: appliesMove((raw, policy) => raw.putPolicy(policy)),
  newUserAppliesMove: appliesMove((raw) => raw.createUser('cy')),

  async usedKeysBlockDelete(start) {
    const { raw } = await start(withLaptop);
    return (await succeeds(raw.moveNode('laptop', 'bo'))) && fails(raw.deleteUser('ana'));
  },

  async restartUndoesRevoking(start) {
    const server = await start(withLaptop);
    await server.raw.expireNode('laptop');
    await server.restart();
    return !(Date.parse((await firstNode(server)).expiry) > 0);
  },

  async deletedRouterKeepsSubnets(start, expected) {
    const { devices, send, raw, minor } = await start(named('it'));
    const routes = ['10.0.0.0/24'];
    await raw.putPolicy({ acls: [accept('*', '*:*')] });
    for (const name of ['east', 'west']) await devices.join(name, { user: 'it', byKey: true, routes });
    await devices.join('laptop', { user: 'it', byKey: true });
    for (const id of [1, 2]) {
      if (minor >= 26) await send('POST', `/node/${id}/approve_routes`, { routes });
      else await send('POST', `/routes/${(await send('GET', `/node/${id}/routes`)).routes[0].id}/enable`);
    }
    await send('DELETE', '/node/1');
    return devices.observe(({ routesVia }) => routesVia('west', 'laptop').length === 0, expected);
  },

  async keepsChosenExpiry(start) {
    const server = await start(withLaptop);
    const expiry = '2040-01-01T00:00:00Z';
    await server.send('POST', `/node/1/expire?expiry=${expiry}`, { expiry });
    await server.restart();
    return Date.parse((await firstNode(server)).expiry) === Date.parse(expiry);
  },

  async refusedPolicyStays(start) {
    const { raw } = await start(withLaptop);
    // Each release that has such a refusal has it for one of these.
    for (const policy of [
      { acls: [{ ...accept('*', '*:22'), proto: 'TCP' }] },
      { nodeAttrs: [{ target: ['nobody@'], attr: ['drive:share'] }] },
    ]) {
      if (await fails(raw.putPolicy(policy))) return fails(raw.createUser('cy'));
    }
    return false;
  },

  async taggedNodesBlockDelete(start) {
    const server = await start({ ...named('ana'), nodes: [{ name: 'web', owner: 1, tags: ['tag:web'] }] });
    const seemsHers = (await firstNode(server)).user.name === 'ana';
    return !seemsHers && fails(server.raw.deleteUser('ana'));
  },

  async userDeleteErasesAllPreAuthKeys(start) {
    const server = await start(withLaptop);
    await server.raw.deleteUser('bo');
    await server.restart();
    return !(await firstNode(server)).preAuthKey;
  },

  'userNames.refusesUnderscore': async (start) => fails((await start()).raw.createUser('a_b')),

  async 'userNames.refusesShortOrLeadingDigit'(start) {
    const { raw } = await start();
    const refusals = [await fails(raw.createUser('a')), await fails(raw.createUser('1ab'))];
    return refusals[0] === refusals[1] ? refusals[0] : refusals;
  },

  'nodeNames.refusesOneCharacter': async (start) =>
    fails((await start(withLaptop)).raw.renameNode('laptop', 'a')),
  'nodeNames.refusesEdgeHyphen': async (start) =>
    fails((await start(withLaptop)).raw.renameNode('laptop', 'ab-')),
};
