import { HeadscaleError } from '@/services/headscale/errors';
import { clientOf } from '@/stores/servers/clients';
import { serverById } from '@/stores/servers/servers';
import { accept, named } from '../contract/releaseFacts';
import { manage } from '../support/changes';
import { spelled } from '../support/headscale';

const PORTS = [22, 443, 5432];

/** The ports on the db that each device reaches at first. */
export const AT_FIRST = { laptop: [5432], phone: [5432], desktop: [22] };

/** With `autogroup:self`, 0.27 tells the db only of peers that the db itself may reach. */
export const SELF_RULES = [accept('autogroup:member', 'autogroup:self:*'), accept('db', '*:1')];

/** ana reaches the db on 5432 through her group, and bo on 22 by name. */
export function policyOf(minor, { rules = [], ...sections } = {}) {
  const [ana, bo] = ['ana', 'bo'].map((name) => spelled(minor, name));
  const acls = [accept('group:dev', 'db:5432'), accept(bo, 'db:22'), ...rules];
  return JSON.stringify(
    { groups: { 'group:dev': [ana] }, hosts: { db: '100.64.0.1' }, acls, ...sections },
    null,
    2,
  );
}

/** The app, managing a server that devices have joined: ana's laptop by key, the rest by approval. */
export async function liveOffice(start, policy, { devices: others = {}, ...seed } = {}) {
  const server = await start({ ...named('ana', 'bo', 'cy', 'it'), policy, ...seed });
  const { devices } = server;
  const sources = {
    laptop: { user: 'ana', byKey: true },
    phone: { user: 'ana' },
    desktop: { user: 'bo' },
    ...others,
  };
  // The db comes first, to get the address that the policy gives it.
  for (const [name, how] of Object.entries({ db: { user: 'it' }, ...sources })) await devices.join(name, how);

  /** Compares what the devices were told with `claim`, which gives ports by device. */
  async function expectAccess(claim) {
    const read = ({ reaches }) =>
      Object.fromEntries(
        Object.keys(claim).map((name) => [name, PORTS.filter((port) => reaches(name, 'db', port))]),
      );
    expect(await devices.observe(read, claim)).toEqual(claim);
  }

  /** The claim is true now, once one more device of `user` has joined and got `ports`, and after a restart. */
  async function expectLasting(claim, user, ports) {
    await expectAccess(claim);
    await devices.join('newcomer', { user, byKey: true });
    await expectAccess({ ...claim, newcomer: ports });
    await server.restart();
    await expectAccess({ ...claim, newcomer: ports });
  }

  return { ...server, app: await manage(server), expectAccess, expectLasting };
}

/** Has `instead` stand in for the app's next call of `write` after `skip`. It gets a function that sends the call. */
export function intercept(app, write, instead, skip = 0) {
  const client = clientOf(serverById(app.id));
  const send = client[write];
  let calls = 0;
  client[write] = (...args) => (calls++ === skip ? instead(() => send(...args)) : send(...args));
}

export const timeOut = () => Promise.reject(new HeadscaleError('unreachable', { timedOut: true }));

export const DONE = { outcome: 'done', problem: null, caveat: null, isUnfinished: false };
