import { mergePolicies } from '@/services/policy/merging/merge';
import { policyDoubts } from '@/stores/policy/commit';
import { editDraft, moveDraft } from '@/stores/policy/drafts';
import { saveOfDraft, undoOf } from '@/stores/policy/saves';
import { accept } from '../contract/releaseFacts';
import { contract, testIf } from '../contract/suite';
import { succeeds } from '../support/rawApi';
import { AT_FIRST, DONE, intercept, liveOffice, policyOf, timeOut } from './liveOffice';

contract('saving the policy', (start, minor) => {
  const upperCaseProto = policyOf(minor, { rules: [{ ...accept('*', 'db:443'), proto: 'TCP' }] });
  const staysInForce = minor >= 24 && minor <= 26;

  test('changes what devices reach', async () => {
    const { app, expectAccess, expectLasting } = await liveOffice(start, policyOf(minor));
    await expectAccess(AT_FIRST);
    expect(await app.savePolicy(policyOf(minor).replace('db:5432', 'db:443'))).toMatchObject(DONE);
    await expectLasting({ laptop: [443], phone: [443], desktop: [22] }, 'ana', [443]);
  });

  test('gives devices both sides of a merge, and only the other side’s once that is undone', async () => {
    const base = policyOf(minor);
    const { app, raw, expectAccess } = await liveOffice(start, base);
    const [mine, theirs] = [base.replace('db:5432', 'db:443'), base.replace('db:22', 'db:5432')];
    editDraft(app.id, () => mine);
    await raw.putPolicy(theirs);
    const { conflict } = await app.run(saveOfDraft(app.id));

    moveDraft(app.id, conflict, mergePolicies({ base, mine, theirs: conflict.text }));
    const merged = saveOfDraft(app.id);
    expect(await app.run(merged)).toMatchObject(DONE);
    await expectAccess({ laptop: [443], phone: [443], desktop: [5432] });

    expect(await app.run(undoOf(app.id, merged))).toMatchObject(DONE);
    await expectAccess({ ...AT_FIRST, desktop: [5432] });
  });

  testIf(minor <= 26)('leaves devices able to join after a refusal', async () => {
    const { app, devices, expectLasting } = await liveOffice(start, policyOf(minor));
    const unknownAutogroup = policyOf(minor, { rules: [accept('autogroup:member', 'db:443')] });
    for (const [index, text] of [upperCaseProto, unknownAutogroup].entries()) {
      expect((await app.savePolicy(text)).outcome).toBe('refused');
      await devices.join(`tablet-${index}`, { user: 'bo', byKey: true });
    }
    expect(policyDoubts.get(app.id)).toBeUndefined();
    await expectLasting(AT_FIRST, 'bo', [22]);
  });

  testIf(staysInForce)('says that a refused policy is in force for as long as it is', async () => {
    const { app, devices, expectLasting } = await liveOffice(start, policyOf(minor));
    intercept(app, 'writePolicy', timeOut, 1);
    await app.savePolicy(upperCaseProto);
    await app.refresh();
    expect(policyDoubts.get(app.id)).toMatchObject({ cause: 'refused' });
    expect(await succeeds(devices.join('tablet', { user: 'bo', byKey: true }))).toBe(false);

    expect(await app.run({ kind: 'restorePolicy' })).toMatchObject(DONE);
    expect(policyDoubts.get(app.id)).toBeUndefined();
    await expectLasting(AT_FIRST, 'bo', [22]);
  });
});
