import { setTimeout as sleep } from 'node:timers/promises';
import { accept, named } from '../contract/releaseFacts';
import { contract } from '../contract/suite';
import { attentionFor, routesFor } from '../support/attention';
import { expiryOf, manage, routeOf } from '../support/changes';
import { DONE } from './liveOffice';

const SUBNET = '10.0.0.0/24';
const ROUTERS = ['east', 'west'];
/** A server waits some ten seconds before it calls a device offline. */
const PATIENCE_MS = 40_000;

async function siteWithTwoRouters(start) {
  const server = await start({ ...named('it'), policy: JSON.stringify({ acls: [accept('*', '*:*')] }) });
  const { devices } = server;
  await devices.join('laptop', { user: 'it', byKey: true });
  for (const name of ROUTERS) await devices.join(name, { user: 'it', byKey: true, routes: [SUBNET] });
  const app = await manage(server);

  async function expectShown(routes, titles) {
    const deadline = Date.now() + PATIENCE_MS;
    while (routesFor((await app.refresh()).tailnet)[SUBNET] !== routes && Date.now() < deadline)
      await sleep(250);
    expect(routesFor(app.tailnet())[SUBNET]).toBe(routes);
    expect(attentionFor(app.tailnet()).map(({ title }) => title)).toEqual(titles);
  }

  /** The routers through which the laptop has been told to reach the subnet. */
  const carriers = (awaited?) =>
    devices.observe(
      ({ routesVia }) => ROUTERS.filter((name) => routesVia(name, 'laptop').includes(SUBNET)),
      awaited,
    );

  await expectShown('pending, east pending, west pending', [
    'east has 1 pending route',
    'west has 1 pending route',
  ]);
  for (const name of ROUTERS)
    expect(await app.run(routeOf(app.nodes(name), SUBNET, true))).toMatchObject(DONE);
  await expectShown('up, east serving, west standby', []);
  expect(await carriers(['east'])).toEqual(['east']);
  return { ...server, app, expectShown, carriers };
}

contract('a subnet with two routers', (start) => {
  test('fails over when one stops, and is down when both have', async () => {
    const { devices, expectShown, carriers } = await siteWithTwoRouters(start);
    await devices.leave('east');
    await expectShown('lastRouter, east offline, west serving', [`${SUBNET} is on its last router`]);
    expect(await carriers(['west'])).toEqual(['west']);
    await devices.leave('west');
    await expectShown('down, east offline, west offline', [`${SUBNET} is down`]);
  });

  test('is down when its serving router is expired elsewhere, until that one’s route is withdrawn', async () => {
    const { app, raw, expectShown, carriers } = await siteWithTwoRouters(start);
    await raw.expireNode('east');
    expect(await carriers([])).toEqual([]);
    await expectShown('stalled, east offline, west standby', [`${SUBNET} is down`]);
    await app.run(routeOf(app.nodes('east'), SUBNET, false));
    expect(await carriers(['west'])).toEqual(['west']);
  });

  test('passes to the standby when the app expires the serving router', async () => {
    const { app, expectShown, carriers } = await siteWithTwoRouters(start);
    expect(await app.run(expiryOf(app.nodes('east')))).toMatchObject(DONE);
    await expectShown('up, east pending, west serving', ['east has 1 pending route']);
    expect(await carriers(['west'])).toEqual(['west']);
  });

  test('passes to the standby when the app deletes the serving router', async () => {
    const { app, expectShown, carriers } = await siteWithTwoRouters(start);
    expect(await app.run({ kind: 'delete', nodes: app.nodes('east') })).toMatchObject(DONE);
    await expectShown('up, west serving', []);
    expect(await carriers(['west'])).toEqual(['west']);
  });
});
