import { contract, testIf } from '../contract/suite';
import { additionOf, removalOf, renameOf } from '../support/changes';
import { AT_FIRST, DONE, liveOffice, policyOf, SELF_RULES } from './liveOffice';

contract('a user', (start, minor) => {
  test('gets the access of the groups that they are added to', async () => {
    const { app, expectLasting } = await liveOffice(start, policyOf(minor));
    expect(await app.run(additionOf('dan', ['group:dev']))).toMatchObject(DONE);
    await expectLasting(AT_FIRST, 'dan', [5432]);
  });

  test('is removed with their nodes, and leaves nothing to the next of that name', async () => {
    const { app, expectAccess, expectLasting } = await liveOffice(start, policyOf(minor));
    const removed = { laptop: [], phone: [], desktop: [22] };
    expect(await app.run(removalOf(app.user('ana'), app.nodes('laptop', 'phone')))).toMatchObject(DONE);
    await expectAccess(removed);
    expect(await app.run(additionOf('ana'))).toMatchObject(DONE);
    await expectLasting(removed, 'ana', []);
  });

  testIf(minor >= 27)('leaves a group without cutting off its other members', async () => {
    const policy = policyOf(minor, {
      groups: { 'group:dev': ['ana@', 'bo@', 'cy@'] },
      rules: SELF_RULES,
    });
    const { app, expectAccess, expectLasting } = await liveOffice(start, policy);
    const access = { ...AT_FIRST, desktop: [22, 5432] };
    const outcome = minor === 27 ? 'notSent' : 'done';
    expect(await app.run(renameOf(app.user('cy'), 'cyd', { updatePolicy: false }))).toMatchObject({
      outcome,
    });
    await expectAccess(access);
    const removal = removalOf(app.user('ana'), app.nodes('laptop', 'phone'));
    expect(await app.run({ ...removal, updatePolicy: false })).toMatchObject({ outcome });
    if (minor === 27) expect(await app.run(removal)).toMatchObject(DONE);
    await expectLasting({ ...access, laptop: [], phone: [] }, 'bo', [22, 5432]);
  });

  testIf(minor >= 29)('keeps their nodes if a test would refuse the policy without them', async () => {
    const { app, raw, expectLasting } = await liveOffice(start, policyOf(minor));
    await raw.putPolicy(policyOf(minor, { tests: [{ src: 'group:dev', accept: ['db:5432'] }] }));
    expect(await app.run(removalOf(app.user('ana'), app.nodes('laptop', 'phone')))).toMatchObject({
      problem: expect.stringContaining('test(s) failed'),
      isUnfinished: false,
    });
    await expectLasting(AT_FIRST, 'ana', [5432]);
  });
});
