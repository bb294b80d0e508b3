import { expect, test } from './support/test';

const SUBNET = '10.0.0.0/24';
const policyFor = (port) =>
  JSON.stringify({
    hosts: { office: SUBNET },
    acls: [{ action: 'accept', src: ['ana@'], dst: [`office:${port}`] }],
  });
const router = (name, approved = [SUBNET]) => ({ name, owner: 2, online: true, routes: [SUBNET], approved });

const seed = {
  policy: policyFor(443),
  users: [{ name: 'ana' }, { name: 'it' }],
  nodes: [router('east'), router('west'), { name: 'laptop', owner: 1 }, { name: 'phone', owner: 1 }],
};

test('the card, the Overview and Routes follow a failover, and a mute lasts until things change', async ({
  app,
  open,
}) => {
  const { fake } = await open(28, seed);
  const [east, west] = fake.state.nodes;
  await app.sees('All is well');
  east.online = false;
  await app.press('Refresh');
  await app.row('office is on its last router').click();
  await expect(app.rows('router')).toHaveText([/^eastOffline/, 'westServing']);
  await app.back();
  await app.press('Mute: office is on its last router');
  await app.sees('All is well');
  await app.restart();
  await expect(app.row('Home')).toContainText('All is well');

  await app.leaveAndReturn(() => (west.online = false));
  await expect(app.row('Home')).toContainText('1 thing needs attentionoffice is down');
  await app.leaveAndReturn(() => (west.online = true));
  await expect(app.row('Home')).toContainText('office is on its last router');

  await app.leaveAndReturn(() => (fake.fault = { kind: 'serverError' }));
  await expect(app.row('Home')).toContainText('1 thing needed attention');
  await app.openServer();
  await app.press('Routes 1 subnet, 0 exit nodes');
  await expect(app.rows('router')).toHaveText([/^eastWas offline/, 'westWas serving']);
  await expect(app.button(`Withdraw ${SUBNET} on west`)).toBeDisabled();
});

test('a second router is approved in place, after a question, and the first is withdrawn without one', async ({
  app,
  open,
}) => {
  const server = await open(26, { ...seed, nodes: [router('east'), router('west', [])] });
  await app.press('Routes 1 subnet, 0 exit nodes');
  await app.press(`Approve ${SUBNET} on west`);
  await expect(app.dialog).toContainText('east already routes this subnet');
  expect(server.writes()).toEqual([]);
  await app.button('Approve', app.dialog).dblclick();
  await expect(app.rows('router')).toHaveText(['eastServing', 'westStandby']);
  await app.press(`Withdraw ${SUBNET} on east`);
  await expect(app.rows('router')).toHaveText(['eastPending', 'westServing']);
  expect(server.writes()).toHaveLength(2);
});

test('withdrawing one of two routers asks first if a grant goes through it alone', async ({
  app,
  open,
  page,
}) => {
  const policy = JSON.stringify({
    tagOwners: { 'tag:east': ['it@'] },
    grants: [{ src: ['ana@'], dst: [SUBNET], ip: ['443'], via: ['tag:east'] }],
  });
  const [east, ...others] = seed.nodes;
  const server = await open(29, { ...seed, policy, nodes: [{ ...east, tags: ['tag:east'] }, ...others] });
  await app.press('Routes 1 subnet, 0 exit nodes');
  await app.press(`Withdraw ${SUBNET} on east`);
  await expect(page.getByTestId('access-loss')).toHaveText(/ana.*10\.0\.0\.0\/24/);
  expect(server.writes()).toEqual([]);
});

test('moving the last router warns of its subnet only if the move expires it too', async ({ app, open }) => {
  await open(26, { ...seed, nodes: [router('east')] });
  await app.openNode('east');
  await app.pick('Move to user', 'ana');
  await app.sees('Move east to ana?');
  await app.lacks('the last router for office');
  await app.dialog.getByRole('checkbox').click();
  await app.sees('the last router for office');
});

test('the next visit tells what others did, once', async ({ app, open }) => {
  const { fake } = await open(28, seed);
  await expect.poll(async () => Object.keys((await app.storage()).local).join()).toContain('last-look');
  await app.openNode('phone');
  await app.press('Delete');
  await app.field('Type phone to confirm').fill('phone');
  await app.confirm('Delete');
  await app.sees('Deleted phone');

  fake.state.nodes.pop();
  fake.join({ name: 'tablet', owner: 1 });
  fake.changePolicy(policyFor(22));
  await app.restart();
  await app.openServer();
  for (const news of [
    'tablet joined',
    'laptop is gone',
    'Someone else changed the policy',
    'not an audit log',
  ])
    await app.sees(news);
  await app.lacks('phone is gone');
  await app.press('tablet joined');
  await expect(app.byRole('heading', 'tablet')).toBeVisible();
  await app.back();
  await app.sees('tablet joined');

  await app.back();
  await app.openServer();
  await app.sees('All is well');
  await app.sees('Server version');
  await app.lacks('Since you last looked');
  await app.leaveAndReturn(() => fake.changePolicy(policyFor(80)));
  await app.sees('Someone else changed the policy');
});
