import { execFile, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';
import initSqlJs from 'sql.js';
import { freePort } from './loopback';

// Starts the program named by HEADSCALE_BIN with a config and database of its own, on loopback,
// with update checks and outside DERP maps off. JSON is valid YAML.

const run = promisify(execFile);

async function writeConfig(folder, policyMode, policy) {
  const [port, metricsPort, grpcPort] = await Promise.all([freePort(), freePort(), freePort()]);
  const file = (name) => path.join(folder, name);
  const relay = { name: '900a', regionid: 900, hostname: 'localhost', ipv4: '127.0.0.1', stunport: -1 };
  await writeFile(
    file('derp.yaml'),
    `regions:\n  900: ${JSON.stringify({ regionid: 900, regioncode: 'test', nodes: [relay] })}`,
  );
  const hasFile = policyMode === 'file' && policy !== undefined;
  if (hasFile) await writeFile(file('policy.hujson'), policy);
  const config = {
    server_url: `http://127.0.0.1:${port}`,
    listen_addr: `127.0.0.1:${port}`,
    metrics_listen_addr: `127.0.0.1:${metricsPort}`,
    grpc_listen_addr: `127.0.0.1:${grpcPort}`,
    grpc_allow_insecure: true,
    noise: { private_key_path: file('noise.key') },
    prefixes: { v4: '100.64.0.0/10', v6: 'fd7a:115c:a1e0::/48', allocation: 'sequential' },
    derp: { server: { enabled: false }, urls: [], paths: [file('derp.yaml')], auto_update_enabled: false },
    disable_check_updates: true,
    logtail: { enabled: false },
    database: { type: 'sqlite', sqlite: { path: file('db.sqlite'), write_ahead_log: false } },
    policy: { mode: policyMode, path: hasFile ? file('policy.hujson') : '' },
    dns: { magic_dns: false, override_local_dns: false, base_domain: 'tailnet.test' },
    unix_socket: file('headscale.sock'),
    log: { level: 'warn' },
  };
  await writeFile(file('config.yaml'), JSON.stringify(config));
  return { configPath: file('config.yaml'), url: config.server_url, metricsPort, grpcPort };
}

async function launch(program, configPath, url) {
  const child = spawn(program, ['serve', '-c', configPath], { stdio: ['ignore', 'pipe', 'pipe'] });
  let log = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (log += chunk));
  const exited = once(child, 'exit');
  const halt = async () => {
    // A clean stop folds the write-ahead log, which 0.27 and later always keep, into the database file.
    child.kill('SIGTERM');
    await exited;
  };
  for (let tries = 0; tries < 600 && child.exitCode === null; tries += 1) {
    if (
      await fetch(`${url}/health`).then(
        (reply) => reply.ok,
        () => false,
      )
    )
      return halt;
    await sleep(50);
  }
  await halt();
  throw new Error(`Headscale did not start:\n${log}`);
}

/** Goes by the calls that the program has, and so is independent of the app's own detection. */
async function minorOf(url, apiKey) {
  const { paths } = await (await fetch(`${url}/swagger/v1/openapiv2.json`)).json();
  if (paths['/api/v1/policy/check']) return 29;
  if (!paths['/api/v1/node/{nodeId}/user']) return 28;
  if (paths['/api/v1/health']) return 27;
  if (!paths['/api/v1/routes']) return 26;
  if (paths['/api/v1/user/{name}']) return 23;
  return apiKey.indexOf('.') === 7 ? 25 : 24;
}

/** What the API cannot set up: advertised routes, tags without a policy, OIDC users, past expiry. */
async function seedDatabase(file, minor, { users = [], nodes = [] }) {
  const database = new (await initSqlJs()).Database(await readFile(file));
  users.forEach(({ name, provider, providerId }, index) => {
    if (!provider || minor === 23) return;
    database.run('UPDATE users SET name = ?, provider = ?, provider_identifier = ? WHERE id = ?', [
      name,
      provider,
      providerId,
      index + 1,
    ]);
  });
  nodes.forEach(({ name, routes = [], approved = [], tags = [], expiry }, index) => {
    const set = (column, value) =>
      database.run(`UPDATE nodes SET ${column} = ? WHERE id = ?`, [value, index + 1]);
    set('host_info', JSON.stringify({ Hostname: name, RoutableIPs: routes }));
    set('given_name', name);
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

export async function startRealHeadscale(program, seed) {
  const { users = [], nodes = [], policy, policyMode = 'database' } = seed;
  const folder = await mkdtemp(path.join(tmpdir(), 'headscale-'));
  const { configPath, url, ...ports } = await writeConfig(folder, policyMode, policy);
  let halt = await launch(program, configPath, url);
  const restart = async (whileDown?) => {
    await halt();
    await whileDown?.();
    halt = await launch(program, configPath, url);
  };
  const stop = async () => {
    await halt();
    await rm(folder, { recursive: true, force: true });
  };

  try {
    const apiKey = (await run(program, ['apikeys', 'create', '-c', configPath])).stdout
      .trim()
      .split('\n')
      .at(-1);
    const minor = await minorOf(url, apiKey);
    const send = async (method, route, body = {}) => {
      const reply = await fetch(`${url}/api/v1${route}`, {
        method,
        headers: { Authorization: `Bearer ${apiKey}` },
        body: JSON.stringify(body),
      });
      if (!reply.ok) throw new Error(`${method} ${route}: ${await reply.text()}`);
    };

    const seededName = (index) => (users[index].provider && minor > 23 ? `oidc-${index}` : users[index].name);
    for (const [index, { displayName, email }] of users.entries())
      await send('POST', '/user', { name: seededName(index), displayName, email });
    for (const { name, owner } of nodes) {
      const id = randomBytes(12).toString('hex');
      const key =
        minor <= 24 ? `mkey:${randomBytes(32).toString('hex')}` : minor >= 29 ? `hskey-authreq-${id}` : id;
      await send('POST', '/debug/node', { user: seededName(owner - 1), key, name });
      await send('POST', `/node/register?user=${seededName(owner - 1)}&key=${key}`);
    }
    if (users.length > 0) await restart(() => seedDatabase(path.join(folder, 'db.sqlite'), minor, seed));
    const changePolicy = (text) => send('PUT', '/policy', { policy: text });
    if (policy !== undefined && policyMode === 'database') await changePolicy(policy);
    return { url, apiKey, minor, changePolicy, restart, stop, ...ports };
  } catch (error) {
    await stop();
    throw error;
  }
}
