import { tagsLostByMove } from '@/services/nodes/moves';
import { accept } from '../contract/releaseFacts';
import { contract, testIf } from '../contract/suite';
import { moveOf, removalOf } from '../support/changes';
import { spelled } from '../support/headscale';
import { AT_FIRST, DONE, liveOffice, policyOf } from './liveOffice';

contract('moving a node', (start, minor) => {
  const canMove = minor <= 27;

  /** With a caveat the app says that the old access stays until a restart, and without one that it is gone. */
  async function expectAsClaimed({ expectAccess, expectLasting, restart }, { outcome, caveat }, moved) {
    expect(outcome).toBe('done');
    if (caveat !== null) {
      await expectAccess(AT_FIRST);
      await restart();
    }
    await expectLasting(moved, 'bo', [22]);
  }

  testIf(!canMove)('is not sent where the release has no such call', async () => {
    const { app, expectAccess } = await liveOffice(start, policyOf(minor));
    expect((await app.run(moveOf(app.nodes('laptop'), app.user('bo')))).outcome).toBe('notSent');
    await expectAccess(AT_FIRST);
  });

  for (const policyMode of ['database', 'file']) {
    testIf(canMove)(`gives it the new owner's access when the app says, in ${policyMode} mode`, async () => {
      const office = await liveOffice(start, policyOf(minor), { policyMode });
      const { app } = office;
      await office.expectAccess(AT_FIRST);
      const result = await app.run(moveOf(app.nodes('laptop', 'phone'), app.user('bo')));
      expect(result.caveat === null).toBe(minor === 27 || (minor === 23 && policyMode === 'database'));
      await expectAsClaimed(office, result, { laptop: [22], phone: [22], desktop: [22] });
      expect(app.tailnet().users).toHaveLength(4);
    });
  }

  testIf(minor >= 24 && minor <= 26)('cuts it off at once if it is also expired', async () => {
    const { app, expectLasting } = await liveOffice(start, policyOf(minor));
    expect((await app.run(moveOf(app.nodes('phone'), app.user('bo'), { expireMoved: true }))).outcome).toBe(
      'done',
    );
    await expectLasting({ ...AT_FIRST, phone: [] }, 'bo', [22]);
  });

  testIf(canMove)('costs it an advertised tag when the app warns of that', async () => {
    const [ana, bo] = ['ana', 'bo'].map((name) => spelled(minor, name));
    const policy = policyOf(minor, {
      tagOwners: { 'tag:hers': [ana], 'tag:both': [ana, bo] },
      rules: [accept(['tag:hers', 'tag:both'], 'db:443')],
    });
    const devices = {
      web: { user: 'ana', requestTags: ['tag:hers'] },
      api: { user: 'ana', requestTags: ['tag:both'] },
    };
    const { app, restart, expectAccess } = await liveOffice(start, policy, { devices });
    const situation = await app.refresh();
    const warnings = situation.tailnet.nodes
      .slice(-2)
      .map((node) => tagsLostByMove(node, app.user('bo'), situation));
    expect(warnings).toEqual([['tag:hers'], []]);
    await app.run(moveOf(app.nodes('web', 'api'), app.user('bo')));
    await restart();
    // The releases differ in whether a node that advertises a tag still counts as its owner's.
    await expectAccess({ web: minor <= 25 ? [] : [22], api: minor >= 26 ? [22, 443] : [443] });
  });

  testIf(canMove)('in a removal is finished if it joined by approval', async () => {
    const { app, expectAccess, expectLasting, restart } = await liveOffice(start, policyOf(minor));
    const result = await app.run(
      removalOf(app.user('bo'), app.nodes('desktop'), { moveTo: app.user('ana') }),
    );
    expect([result.outcome, app.user('bo')]).toEqual(['done', undefined]);
    if (result.caveat !== null) {
      await expectAccess({ ...AT_FIRST, desktop: [] });
      await restart();
    }
    await expectLasting({ ...AT_FIRST, desktop: [5432] }, 'ana', [5432]);
  });

  testIf(canMove)('in a removal is not begun where its pre-auth key would stop the end', async () => {
    const { app, client, expectLasting } = await liveOffice(start, policyOf(minor));
    const result = await app.run(
      removalOf(app.user('ana'), app.nodes('laptop', 'phone'), { moveTo: app.user('bo') }),
    );
    if (minor === 23) {
      expect(result).toMatchObject(DONE);
      return expectLasting({ laptop: [22], phone: [22], desktop: [22] }, 'bo', [22]);
    }
    expect(result).toMatchObject({ outcome: 'notSent', problem: expect.stringContaining('laptop') });
    expect((await client.readPolicy()).text).toBe(policyOf(minor));
    await expectLasting(AT_FIRST, 'ana', [5432]);
  });
});
