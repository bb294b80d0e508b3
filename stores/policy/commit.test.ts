import { starterPolicy } from '@/services/policy/edits/edits';
import { drafts } from '@/stores/servers/serverRecords';
import { additionOf, moveOf, removalOf, renameOf } from '@/tests/support/changes';
import { storage } from '@/tests/support/device';
import { office, officePolicy } from '@/tests/support/office';
import { policyDoubts } from './commit';
import { editDraft, storeTyping } from './drafts';

const upperCaseProto = (minor) => officePolicy(minor).replace('"action"', '"proto": "TCP", "action"');
const edited = (minor, port = 2222) => officePolicy(minor).replace('db:22', `db:${port}`);

function saveDraft(app, text?) {
  if (text) editDraft(app.id, () => text);
  const { baseText, baseUpdatedAt, draftText } = drafts.get(app.id);
  return app.savePolicy(draftText, { text: baseText, updatedAt: baseUpdatedAt });
}

describe.each([24, 25, 26])('a refused policy that 0.%i leaves in force', (minor) => {
  test('is replaced, and the mended draft meets no conflict', async () => {
    const { app, fake, ports } = await office(minor);
    expect((await saveDraft(app, upperCaseProto(minor))).problem).toMatch(
      /^setting policy: compiling[^]*in force again/,
    );
    fake.join({ name: 'new', owner: 1 });
    expect([ports('new'), policyDoubts.get(app.id)]).toEqual([[5432], undefined]);
    expect((await saveDraft(app, edited(minor))).outcome).toBe('done');
  });

  test.each([
    ['the put-back', { kind: 'cut', on: /^PUT/, skip: 1 }, 'refused'],
    ['the refusal', { kind: 'cut', on: /^PUT/, afterActing: true }, 'unanswered'],
  ])('is reported until it is mended, when %s is lost', async (_, fault, cause) => {
    const { app, fake } = await office(minor);
    fake.fault = fault;
    expect((await saveDraft(app, upperCaseProto(minor))).problem).not.toContain('in force again');
    fake.fault = null;
    await app.refresh();
    expect(() => fake.join({ name: 'new', owner: 1 })).toThrow();
    expect(storage()[`server/${app.id}/policy-doubt`]).toContain(cause);
    expect((await app.run({ kind: 'restorePolicy' })).outcome).toBe('done');
    fake.join({ name: 'newer', owner: 1 });
    expect(policyDoubts.get(app.id)).toBeUndefined();
  });
});

test('a refused first policy gives way to one that allows all, as before', async () => {
  const { app, text } = await office(26, { policy: undefined });
  expect((await saveDraft(app, upperCaseProto(26))).problem).toContain('allows all traffic');
  expect([text(), (await saveDraft(app, edited(26))).outcome]).toEqual([starterPolicy(), 'done']);
});

test('a policy that does not parse is not put back, and leaves no doubt', async () => {
  const { app, writes } = await office(26);
  expect((await saveDraft(app, '{"acls": [')).outcome).toBe('refused');
  expect([writes().length, policyDoubts.get(app.id)]).toEqual([1, undefined]);
});

test('another admin’s save is a conflict, even with the same text', async () => {
  const { app, fake, writes } = await office(28);
  editDraft(app.id, () => edited(28));
  fake.changePolicy(officePolicy(28));
  expect([(await saveDraft(app)).conflict.text, writes()]).toEqual([officePolicy(28), []]);
});

describe('the app’s own upload is no conflict', () => {
  test('when its answer was lost, and the draft has gone on', async () => {
    const { app, goDownAt, comeBack, text } = await office(28);
    goDownAt(/^PUT/, true);
    expect((await saveDraft(app, edited(28))).outcome).toBe('unknown');
    editDraft(app.id, () => edited(28, 3333));
    comeBack();
    await app.refresh();
    expect([(await saveDraft(app)).outcome, text(), drafts.get(app.id)]).toEqual([
      'done',
      edited(28, 3333),
      undefined,
    ]);
  });

  test('when it made a move take effect', async () => {
    const { app } = await office(27);
    editDraft(app.id, () => edited(27));
    await app.run(moveOf(app.nodes('laptop'), app.user('bo')));
    expect((await saveDraft(app)).outcome).toBe('done');
  });
});

describe('an open draft is carried along', () => {
  const withRuleFor = (text, name) =>
    text.replace(
      '"acls": [',
      `"acls": [\n    {"action": "accept", "src": ["${name}", "cy@"], "dst": ["db:1"]},`,
    );
  const joining = (app) => ({
    kind: 'policy',
    base: app.policy(),
    text: officePolicy(28).replace('"ana@"', '"ana@", "cy@"'),
    isDraft: false,
    doneMessage: 'Added',
  });

  test.each([
    ['a rename', (app) => renameOf(app.user('bo'), 'bob'), ['bob@ cy@', 'group:dev', 'bob@'], ['ana@']],
    ['a removal', (app) => removalOf(app.user('bo'), app.nodes('desktop')), ['cy@', 'group:dev'], ['ana@']],
    ['a new user', () => additionOf('di', ['group:dev']), ['bo@ cy@', 'group:dev', 'bo@'], ['ana@', 'di@']],
    ['a new member', joining, ['bo@ cy@', 'group:dev', 'bo@'], ['ana@', 'cy@']],
  ])('by %s', async (_, changeFor, sources, members) => {
    const { app, text } = await office(28);
    editDraft(app.id, (draft) => withRuleFor(draft, 'bo@'));
    expect((await app.run(changeFor(app))).outcome).toBe('done');
    expect(text()).not.toContain('db:1');
    expect((await saveDraft(app)).outcome).toBe('done');
    const { acls, groups } = JSON.parse(text());
    expect([acls.map(({ src }) => src.join(' ')), groups['group:dev']]).toEqual([sources, members]);
  });

  test.each([
    ['rename', (app) => renameOf(app.user('cy'), 'cyd'), ['bo@', 'cyd@']],
    ['removal', (app) => removalOf(app.user('cy'), app.nodes('server')), ['bo@']],
  ])('by the %s of a user whom only the draft names', async (_, changeFor, sources) => {
    const { app } = await office(28);
    editDraft(app.id, (draft) => withRuleFor(draft, 'bo@'));
    expect((await app.run(changeFor(app))).outcome).toBe('done');
    expect(JSON.parse(drafts.get(app.id).draftText).acls[0].src).toEqual(sources);
  });

  test('unless it does not parse: it stays as typed, and meets a conflict', async () => {
    const { app } = await office(28);
    editDraft(app.id, (draft) => `${draft},`);
    await app.run(renameOf(app.user('bo'), 'bob'));
    expect(drafts.get(app.id).draftText).toBe(`${officePolicy(28)},`);
    expect((await saveDraft(app, edited(28))).conflict.text).toContain('bob@');
  });

  test('and a review from before that cannot take the change back', async () => {
    const { app } = await office(28);
    const reviewedOn = app.policy();
    editDraft(app.id, () => edited(28));
    await app.run(renameOf(app.user('bo'), 'bob'));
    expect((await app.savePolicy(edited(28), reviewedOn)).conflict.text).toContain('bob@');
  });
});

test('a draft that the server comes to hold is dropped', async () => {
  const { app, fake } = await office(28);
  editDraft(app.id, () => edited(28));
  fake.changePolicy(edited(28));
  await app.refresh();
  expect(drafts.get(app.id)).toBeUndefined();
});

test('typing is stored at once when the app leaves the foreground', async () => {
  const { app } = await office(28);
  const store = jest.spyOn(drafts, 'store');
  editDraft(app.id, () => '{} // typed', true);
  expect(store).not.toHaveBeenCalled();
  storeTyping();
  await store.mock.results[0].value;
  expect(storage()[`server/${app.id}/draft`]).toContain('// typed');
});
