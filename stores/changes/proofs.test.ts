import { statusOf } from '@/services/nodes/status';
import { useToast } from '@/stores/device/toast';
import { additionOf, expiryOf, moveOf, removalOf, renameOf, routeOf, toasts } from '@/tests/support/changes';
import { office } from '@/tests/support/office';
import { runChange } from './runner';

/** Runs a change on a server that lists no nodes once a write has arrived. */
async function runUnread(minor, changeOf) {
  const { app, fake } = await office(minor);
  fake.onRequest = (line) => line.startsWith('GET') || (fake.fault = { kind: 'timeout', on: /^GET .*node$/ });
  const { outcome } = await runChange(app.id, changeOf(app));
  return { outcome, ...app.tailnet() };
}

describe.each([23, 27])('before the nodes are read again, 0.%i shows', (minor) => {
  test.each([
    [
      'a renamed node',
      (app) => ({ kind: 'renameNode', node: app.nodes('laptop')[0], newName: 'work' }),
      ({ nodes }) => nodes[0].givenName,
      'work',
    ],
    [
      'an expired node',
      (app) => expiryOf(app.nodes('laptop')),
      ({ nodes, serverTime }) => statusOf(nodes[0], serverTime),
      'expired',
    ],
    [
      'a moved node',
      (app) => moveOf(app.nodes('laptop'), app.user('bo')),
      ({ nodes }) => nodes[0].userId,
      '2',
    ],
    [
      'an approved route',
      (app) => routeOf(app.nodes('server'), '10.0.1.0/24', true),
      ({ nodes }) => nodes[3].approvedRoutes,
      ['10.0.0.0/24', '10.0.1.0/24'],
    ],
    ['a new user', () => additionOf('dee', ['group:dev']), ({ users }) => users[3].name, 'dee'],
    ['a renamed user', (app) => renameOf(app.user('ana'), 'bea'), ({ users }) => users[0].name, 'bea'],
    [
      'a removal',
      (app) => removalOf(app.user('ana'), app.nodes('laptop', 'phone')),
      ({ users, nodes }) => [users.length, nodes.length],
      [2, 2],
    ],
  ])('%s', async (_, changeOf, read, expected) => {
    const shown = await runUnread(minor, changeOf);
    expect([shown.outcome, read(shown)]).toEqual(['done', expected]);
  });
});

test('a result that the next read does not show is reported', async () => {
  const { app, fake } = await office(27);
  fake.onRequest = (line) => line === 'GET /api/v1/node' && (fake.state.nodes[0].name = 'theirs');
  await runChange(
    app.id,
    { kind: 'renameNode', node: app.nodes('laptop')[0], newName: 'work' },
    { onResult: () => true },
  );
  expect(toasts()).toEqual(['Renamed to work']);
  await new Promise((resolve) => useToast.subscribe(resolve));
  expect(toasts()).toContainEqual(expect.stringContaining('no longer shows it'));
  expect(app.tailnet().nodes[0].givenName).toBe('theirs');
});

test('a route that is approved and withdrawn at once raises no alarm', async () => {
  const { app } = await office(27);
  const flip = (isOn) => app.run(routeOf(app.nodes('server'), '10.0.1.0/24', isOn));
  await Promise.all([flip(true), flip(false)]);
  expect([toasts(), app.tailnet().nodes[3].approvedRoutes]).toEqual([
    ['Withdrew 10.0.1.0/24 on server'],
    ['10.0.0.0/24'],
  ]);
});

test('a new user waits for the nodes to be read only if the users are not as shown', async () => {
  const { app, server, fake } = await office(27);
  const listsNodesFirst = async (name) => {
    server.requests.length = 0;
    await app.run(additionOf(name));
    return server.requests.indexOf('GET /api/v1/node') < server.requests.indexOf('POST /api/v1/user');
  };
  expect(await listsNodesFirst('dee')).toBe(false);
  fake.state.users[2].name = 'cyrus';
  expect(await listsNodesFirst('eve')).toBe(true);
});
