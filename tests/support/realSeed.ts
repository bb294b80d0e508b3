import { randomBytes } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import initSqlJs from 'sql.js';

// Seeded nodes have no device behind them, and stay offline.

const SECRET = 'k3y-Secr3t_'.repeat(6);
/** Hashes of its first characters, for each length that a key's secret has had, at bcrypt's lowest cost. */
const CHEAP_HASHES = {
  32: '$2a$04$sBGHnUarl4WEfm61jJHoN.fZoLtDuTqNmURwJXaSakGe0jOIkTUbq',
  43: '$2a$04$Vfd4utli6Y12JwM.YF0F.OvfTAr0RaJJTk.4O99lSuZTbDzwyu7Ki',
  64: '$2a$04$nSG5VWWu94YZpXk6DW7M0OjmlcbbCULuptIToivyAaxSEXHXpuQ82',
};

const openDatabase = async (file) => new (await initSqlJs()).Database(await readFile(file));

/** Checking a key takes most of every call's time, so it gets a secret whose hash is quick to check. */
export async function withCheapKey(file, apiKey) {
  const length = apiKey.split('.')[1]?.length ?? 64;
  const database = await openDatabase(file);
  database.run('UPDATE api_keys SET hash = ?', [Buffer.from(CHEAP_HASHES[length])]);
  return { database: database.export(), apiKey: apiKey.slice(0, -length) + SECRET.slice(0, length) };
}

/** Makes a pre-auth key for a user, given as `{ id, name }`. */
export async function createPreAuthKey({ send, minor }, user, { reusable = false, tags = [] } = {}) {
  const { preAuthKey } = await send('POST', '/preauthkey', {
    user: minor >= 26 ? String(user.id) : user.name,
    reusable,
    aclTags: tags,
    expiration: new Date(Date.now() + 3_600_000).toISOString(),
  });
  return preAuthKey;
}

export async function seedThroughApi(server, { users = [], nodes = [] }) {
  const { send, minor } = server;
  const nameOf = (id) => (users[id - 1].provider && minor > 23 ? `oidc-${id}` : users[id - 1].name);
  for (const [index, { displayName, email }] of users.entries())
    await send('POST', '/user', { name: nameOf(index + 1), displayName, email });
  for (const { name, owner, preAuthKey } of nodes) {
    const id = randomBytes(12).toString('hex');
    const key =
      minor <= 24 ? `mkey:${randomBytes(32).toString('hex')}` : minor >= 29 ? `hskey-authreq-${id}` : id;
    await send('POST', '/debug/node', { user: nameOf(owner), key, name });
    await send('POST', `/node/register?user=${nameOf(owner)}&key=${key}`);
    if (preAuthKey)
      await createPreAuthKey(server, { id: preAuthKey.owner, name: nameOf(preAuthKey.owner) }, preAuthKey);
  }
}

export const needsDatabase = ({ users = [], nodes = [] }) =>
  nodes.length > 0 || users.some(({ provider }) => provider);

/** What the API cannot set up: advertised routes, tags without a policy, OIDC users, past expiry. */
export async function seedDatabase(file, minor, { users = [], nodes = [] }) {
  const database = await openDatabase(file);
  users.forEach(({ name, provider, providerId }, index) => {
    if (!provider || minor === 23) return;
    database.run('UPDATE users SET name = ?, provider = ?, provider_identifier = ? WHERE id = ?', [
      name,
      provider,
      providerId,
      index + 1,
    ]);
  });
  let keyId = 0;
  nodes.forEach(({ name, routes = [], approved = [], tags = [], expiry, preAuthKey }, index) => {
    const set = (column, value) =>
      database.run(`UPDATE nodes SET ${column} = ? WHERE id = ?`, [value, index + 1]);
    set('host_info', JSON.stringify({ Hostname: name, RoutableIPs: routes }));
    set('given_name', name);
    if (preAuthKey) set('auth_key_id', ++keyId);
    if (expiry) set('expiry', expiry);
    if (tags.length > 0) set(minor >= 28 ? 'tags' : 'forced_tags', JSON.stringify(tags));
    if (tags.length > 0 && minor >= 29) set('user_id', null);
    if (minor >= 26) return set('approved_routes', JSON.stringify(approved));
    for (const prefix of routes) {
      const row = [index + 1, prefix, approved.includes(prefix)];
      database.run(
        'INSERT INTO routes (node_id, prefix, advertised, enabled, is_primary) VALUES (?, ?, 1, ?, 0)',
        row,
      );
    }
  });
  await writeFile(file, database.export());
}
