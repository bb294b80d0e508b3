import { newsSince, sightingsIn } from '@/services/overview/news';
import { serverById } from '@/stores/servers/servers';
import { additionOf, removalOf, renameOf } from '@/tests/support/changes';
import { storage } from '@/tests/support/device';
import { office } from '@/tests/support/office';
import { beginVisit, endMutesExcept, mutes, noteLook, ownWrites, setMuted } from './notes';
import { keepPolicyChecked, policyChecks } from './policyChecks';

test('the news is what others did, and not this device, even by a write whose answer was lost', async () => {
  const { app, fake, server } = await office(26);
  expect(await beginVisit(app.id)).toBeNull();
  await noteLook(app.id, { at: Date.now(), ...sightingsIn(app.tailnet()), policySeenAt: null });

  await app.run(additionOf('dee'));
  await app.run(renameOf(app.user('dee'), 'di'));
  await app.run(removalOf(app.user('bo'), app.nodes('desktop')));
  fake.fault = { kind: 'cut', on: /^DELETE/, afterActing: true };
  await app.run({ kind: 'delete', nodes: app.nodes('phone') });
  fake.fault = null;

  await server.client.deleteNode('4');
  await server.client.deleteUser(app.user('cy'));
  await server.client.createUser({ name: 'eve' });
  await server.client.renameNode('1', 'work');
  fake.join({ name: 'tablet', owner: 1 });

  const { tailnet } = await app.refresh();
  const news = newsSince(await beginVisit(app.id), sightingsIn(tailnet), ownWrites.get(app.id));
  expect(Object.entries(news).map(([kind, seen]) => `${kind}: ${seen.map(([, , name]) => name)}`)).toEqual([
    'nodesCame: tablet',
    'nodesWent: server',
    'usersCame: eve',
    'usersWent: cy',
  ]);
});

test('a mute is stored until its concern has gone', async () => {
  const { app } = await office(28);
  const stored = () => JSON.parse(storage()[`server/${app.id}/mutes`] ?? '{}').data;
  await mutes.load(app.id);
  await setMuted(app.id, ['a', 'b'], true);
  await endMutesExcept(app.id, ['b', 'c']);
  expect(stored()).toEqual(['b']);
  await endMutesExcept(app.id, []);
  expect(stored()).toBeUndefined();
});

test('the policy is checked again when a user goes, and not when a device wakes', async () => {
  const { app, fake, server } = await office(28);
  async function check() {
    const { tailnet, policy } = await app.refresh();
    await keepPolicyChecked(app.id, { ...tailnet, text: policy.text, release: serverById(app.id).release });
    return policyChecks.get(app.id);
  }
  const first = await check();
  expect(first).toMatchObject({ findings: null, hosts: [['db', '100.64.0.4']] });
  fake.state.nodes[0].online = true;
  expect(await check()).toBe(first);
  await server.client.renameUser(app.user('bo'), 'robert');
  expect((await check()).findings).toMatchObject({
    refusals: 0,
    first: expect.stringMatching(/^Rule 2 · .*bo@/),
  });
});
