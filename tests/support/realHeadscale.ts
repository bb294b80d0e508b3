import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';
import { reservePort } from './loopback';
import { rawApi } from './rawApi';
import { needsDatabase, seedDatabase, seedThroughApi, withCheapKey } from './realSeed';

// Starts the program named by HEADSCALE_BIN with a config and database of its own, on loopback,
// with update checks and outside DERP maps off. JSON is valid YAML.

const run = promisify(execFile);

async function writeConfig(folder, port, policyMode, policy) {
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
    metrics_listen_addr: '127.0.0.1:0',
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
    cli: { timeout: '60s' },
    tuning: { batch_change_delay: '50ms', node_store_batch_timeout: '20ms' },
  };
  await writeFile(file('config.yaml'), JSON.stringify(config));
  return { configPath: file('config.yaml'), url: config.server_url };
}

async function launch(program, configPath, url) {
  const child = spawn(program, ['serve', '-c', configPath], { stdio: ['ignore', 'pipe', 'pipe'] });
  let log = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (log += chunk));
  const exited = once(child, 'exit');
  const halt = async (signal = 'SIGTERM') => {
    // A clean stop folds the write-ahead log, which 0.27 and later always keep, into the database file.
    child.kill(signal);
    // Some releases wait for their devices to hang up.
    const force = setTimeout(() => child.kill('SIGKILL'), 5000);
    await exited.finally(() => clearTimeout(force));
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
  const swagger = await fetch(`${url}/swagger/v1/openapiv2.json`);
  if (!swagger.ok) return 30;
  const { paths } = await swagger.json();
  if (paths['/api/v1/policy/check']) return 29;
  if (!paths['/api/v1/node/{nodeId}/user']) return 28;
  if (paths['/api/v1/health']) return 27;
  if (!paths['/api/v1/routes']) return 26;
  if (paths['/api/v1/user/{name}']) return 23;
  return apiKey.indexOf('.') === 7 ? 25 : 24;
}

/** A folder, a port and a config for one server, which `restart` starts. */
async function prepare(program, { policy, policyMode = 'database' } = {}) {
  const folder = await mkdtemp(path.join(tmpdir(), 'headscale-'));
  const { port, release } = await reservePort();
  const { configPath, url } = await writeConfig(folder, port, policyMode, policy);
  let halt = async (_signal?) => {};
  return {
    url,
    configPath,
    databasePath: path.join(folder, 'db.sqlite'),
    halt: () => halt(),
    async restart(whileDown?) {
      await halt();
      await whileDown?.();
      halt = await launch(program, configPath, url);
    },
    async stop() {
      await halt('SIGKILL');
      await release();
      await rm(folder, { recursive: true, force: true });
    },
  };
}

/** The program's release, and an empty database with a key, from which each server starts. */
async function makeBlank(program) {
  const { url, configPath, databasePath, restart, halt, stop } = await prepare(program);
  try {
    await restart();
    const { stdout } = await run(program, ['apikeys', 'create', '-c', configPath]);
    const apiKey = stdout.trim().split('\n').at(-1);
    const minor = await minorOf(url, apiKey);
    await halt();
    return { minor, ...(await withCheapKey(databasePath, apiKey)) };
  } finally {
    await stop();
  }
}

const blanks = {};
export const blankOf = (program) => (blanks[program] ??= makeBlank(program));

export async function startRealHeadscale(program, seed) {
  const { minor, apiKey, database } = await blankOf(program);
  const { url, configPath, databasePath, restart, stop } = await prepare(program, seed);
  const send = rawApi(url, apiKey);
  const changePolicy = (text) => send('PUT', '/policy', { policy: text });
  try {
    await restart(() => writeFile(databasePath, database));
    await seedThroughApi({ send, minor }, seed);
    if (needsDatabase(seed)) await restart(() => seedDatabase(databasePath, minor, seed));
    if (seed.policy !== undefined && seed.policyMode !== 'file') await changePolicy(seed.policy);
    return { url, apiKey, configPath, minor, send, changePolicy, restart, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
