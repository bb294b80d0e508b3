import { accept } from '../contract/releaseFacts';
import { contract, testIf } from '../contract/suite';
import { manage, renameOf } from '../support/changes';
import { spelled } from '../support/headscale';
import { later } from '../support/office';
import { AT_FIRST, DONE, intercept, liveOffice, policyOf, SELF_RULES, timeOut } from './liveOffice';

contract('renaming a user', (start, minor) => {
  test('keeps everyone’s access, also when the old name is passed on', async () => {
    const { app, expectAccess, expectLasting } = await liveOffice(start, policyOf(minor));
    expect(await app.run(renameOf(app.user('ana'), 'ana-old'))).toMatchObject(DONE);
    await expectAccess(AT_FIRST);
    expect(await app.run(renameOf(app.user('bo'), 'ana'))).toMatchObject(DONE);
    expect(app.tailnet().users.map(({ name }) => name)).toEqual(['ana-old', 'ana', 'cy', 'it']);
    await expectLasting(AT_FIRST, 'ana', [22]);
  });

  test('without the policy loses the old name’s access, and gains the new name’s', async () => {
    const policy = policyOf(minor, { rules: [accept(spelled(minor, 'cyd'), 'db:443')] });
    const { app, expectAccess, expectLasting } = await liveOffice(start, policy, {
      devices: { tablet: { user: 'cy' } },
    });
    expect(await app.run(renameOf(app.user('bo'), 'bob', { updatePolicy: false }))).toMatchObject(DONE);
    await expectAccess({ ...AT_FIRST, desktop: [], tablet: [] });
    expect(await app.run(renameOf(app.user('cy'), 'cyd', { updatePolicy: false }))).toMatchObject(DONE);
    await expectLasting({ ...AT_FIRST, desktop: [], tablet: [443] }, 'bob', []);
  });

  testIf(minor <= 25)('to the name of a host is refused', async () => {
    const { app, expectLasting } = await liveOffice(start, policyOf(minor));
    expect(await app.run(renameOf(app.user('bo'), 'db'))).toMatchObject({ outcome: 'notSent' });
    await expectLasting(AT_FIRST, 'bo', [22]);
  });

  testIf(minor === 23)('finds a member written as an email address', async () => {
    const policy = policyOf(minor, { groups: { 'group:dev': ['ana', 'cy_silva@example.com'] } });
    const users = ['ana', 'bo', 'cy-silva', 'it'].map((name) => ({ name }));
    const { app, expectLasting } = await liveOffice(start, policy, {
      users,
      devices: { tablet: { user: 'cy-silva' } },
    });
    expect(await app.run(renameOf(app.user('cy-silva'), 'cy'))).toMatchObject(DONE);
    await expectLasting({ ...AT_FIRST, tablet: [5432] }, 'cy', [5432]);
  });

  testIf(minor >= 29)('finds a padded name in nodeAttrs, so that the server still starts', async () => {
    const policy = policyOf(minor, {
      nodeAttrs: [{ target: ['ana@ ', 'group:dev'], attr: ['drive:share'] }],
    });
    const { app, expectLasting } = await liveOffice(start, policy);
    expect((await app.run(renameOf(app.user('ana'), 'bea', { updatePolicy: false }))).outcome).toBe(
      'notSent',
    );
    expect(await app.run(renameOf(app.user('ana'), 'bea'))).toMatchObject(DONE);
    await expectLasting(AT_FIRST, 'bea', [5432]);
  });

  test('keeps access while cut short, and comes back if the request lands after an undo', async () => {
    const rules = minor >= 27 ? SELF_RULES : [];
    const policy = policyOf(minor, {
      groups: { 'group:dev': [spelled(minor, 'ana'), spelled(minor, 'bo')] },
      rules,
    });
    const access = { ...AT_FIRST, desktop: [22, 5432] };
    const { app, client, expectAccess, expectLasting } = await liveOffice(start, policy);
    const rename = renameOf(app.user('ana'), 'bea');
    let land;
    intercept(app, 'renameUser', (send) => ((land = send), timeOut()));
    expect((await app.run(rename)).isUnfinished).toBe(true);
    await expectAccess(access);

    expect((await later(61_000, () => app.undo(rename))).outcome).toBe('done');
    expect((await client.readPolicy()).text).toBe(policy);
    await expectAccess(access);

    await land();
    await app.refresh();
    expect(app.unfinished()).toMatchObject([{ change: rename }]);
    expect(await app.finish(rename)).toMatchObject(DONE);
    await expectLasting(access, 'bea', [5432]);
  });

  test('that another admin’s rename wrote over is reported, and can be finished', async () => {
    const office = await liveOffice(start, policyOf(minor));
    const [first, second] = [office.app, await manage(office)];
    const crossed = renameOf(second.user('bo'), 'bob');
    intercept(first, 'writePolicy', (send) => second.run(crossed).then(send));
    expect(await first.run(renameOf(first.user('ana'), 'bea'))).toMatchObject(DONE);
    await office.expectAccess({ ...AT_FIRST, desktop: [] });

    await second.refresh();
    expect(second.unfinished()).toMatchObject([{ change: crossed }]);
    expect(await second.finish(crossed)).toMatchObject(DONE);
    await office.expectLasting(AT_FIRST, 'bob', [22]);
  });
});
