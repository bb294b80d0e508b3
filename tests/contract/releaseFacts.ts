import { spelled } from '../support/headscale';
import { succeeds } from '../support/rawApi';

// How to find out each entry of the app's release table from a server, without the app's client.
// `start` gives a new server. `expected` only tells how long to wait for devices, and decides nothing.

export const named = (...names) => ({ users: names.map((name) => ({ name })) });
export const accept = (src, ...dst) => ({ action: 'accept', src: [src].flat(), dst });

const fails = async (attempt) => !(await succeeds(attempt));
const withLaptop = { ...named('ana', 'bo'), nodes: [{ name: 'laptop', owner: 1, preAuthKey: { owner: 1 } }] };
const firstNode = async ({ send }) => (await send('GET', '/node')).nodes[0];

/** Whether the server takes a policy, made by `build` from a speller of user names. */
const takes = (build) => async (start) => {
  const { raw, minor } = await start(withLaptop);
  return succeeds(raw.putPolicy(build((name) => spelled(minor, name))));
};
const refuses = (build) => async (start) => !(await takes(build)(start));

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
const opens = (build) => async (start, expected) => (await startPair(start, build)).isOpen(expected);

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

export const FACTS = {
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

  'policy.strictNames': refuses(() => ({ acls: [accept('ana', '*:22')] })),
  'policy.matchesEmail': opens(() => ({ acls: [accept('ana@example.com', '*:22')] })),
  'policy.normalisesMembers': opens(() => ({
    groups: { 'group:dev': ['Ana_Silva@example.org'] },
    acls: [accept('group:dev', '*:22')],
  })),
  'policy.trimsAliases': opens((user) => ({ acls: [accept(`${user('ana-silva')} `, '*:22')] })),
  'policy.refusesDuplicateKeys': refuses(() => '{"hosts": {"nas": "10.0.0.1"}, "acls": [], "acls": []}'),
  'policy.refusesEmptyPolicy': refuses(() => ({ acls: [] })),
  'policy.allowsAllWithoutRules': opens(() => ({ hosts: { nas: '10.0.0.1' } })),
  'policy.actionIsOptional': takes(() => ({ acls: [{ src: ['*'], dst: ['*:22'] }] })),
  'policy.acceptsPortZero': takes(() => ({ acls: [accept('*', '*:0')] })),
  'policy.hasGrants': opens(() => ({
    hosts: { nas: '10.0.0.1' },
    acls: [],
    grants: [{ src: ['*'], dst: ['*'], ip: ['22'] }],
  })),
  'policy.pairsSshUsers': refuses((user) => ({
    acls: [accept('*', '*:22')],
    ssh: [{ ...accept(user('bo'), user('ana')), users: ['root'] }],
  })),

  async 'policy.dropsBrokenGroups'(start, expected) {
    const { isOpen, minor } = await startPair(start, (user) => ({
      groups: { 'group:dev': [user('ana-silva'), user('nobody')] },
      acls: [accept('group:dev', `${user('bo')}:22`), accept('autogroup:member', 'autogroup:self:*')],
    }));
    // Earlier releases have no `autogroup:self`, and refuse the policy.
    return minor >= 27 && !(await isOpen(!expected));
  },

  async 'policy.needsKnownUsers'(start) {
    const attributeOf = (name) => (user) => ({
      acls: [accept('*', '*:22')],
      nodeAttrs: [{ target: [user(name)], attr: ['drive:share'] }],
    });
    return (await takes(attributeOf('ana'))(start)) && refuses(attributeOf('nobody'))(start);
  },
};
