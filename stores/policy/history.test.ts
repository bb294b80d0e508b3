import * as fc from 'fast-check';
import { textAt, withVersion } from '@/services/policy/history/versions';
import { historyRecord } from '@/services/storage/historyRecord';
import { readRecord } from '@/services/storage/records';
import { clearCachedData, deleteServer } from '@/stores/servers/connections';
import { drafts } from '@/stores/servers/serverRecords';
import { serverById } from '@/stores/servers/servers';
import { renameOf } from '@/tests/support/changes';
import { interceptWrites, storage } from '@/tests/support/device';
import { office, officePolicy } from '@/tests/support/office';
import { editDraft } from './drafts';
import { histories, noteVersion, useHistoryFailures } from './history';
import { saveOfDraft, undoOf } from './saves';

const edited = (port) => officePolicy(28).replace('db:22', `db:${port}`);
const textsIn = (history) => history.versions.map((_, index) => textAt(history, index));
const historyKeys = () => Object.keys(storage()).filter((key) => key.includes('policy-history'));
const historyFrom = (texts) =>
  texts.reduce(
    (history, text) => withVersion(history, text, { updatedAt: 1, seenAt: 1, origin: 'saved', headline: '' }),
    undefined,
  );

/** What a restart would find, once everything that was under way has been noted. */
async function stored(app) {
  await noteVersion(app.id, app.policy(), 'elsewhere');
  return (await readRecord(historyRecord(app.id))).data;
}

test('each of the last 20 texts comes back exactly', () => {
  const text = fc
    .array(fc.constantFrom('a', 'b', '😀', '\n', '\n', '\r\n', '\r'), { maxLength: 30 })
    .map((parts) => parts.join(''));
  fc.assert(
    fc.property(fc.array(text, { minLength: 1, maxLength: 25, size: 'max' }), (texts) => {
      expect(textsIn(historyFrom(texts))).toEqual(texts.slice(-20).reverse());
    }),
    { seed: 7, numRuns: 100 },
  );
});

test('twenty edits of a policy of the largest size are kept, and rewrites only within 4 MiB', () => {
  const large = (letter) => `${letter.repeat(9999)}\n`.repeat(100);
  const edits = historyFrom(Array.from({ length: 20 }, (_, index) => large('a') + index));
  const rewrites = historyFrom([...'abcdef'].map(large));
  expect([edits.versions.length, textsIn(rewrites).map(([letter]) => letter)]).toEqual([20, [...'fedc']]);
  expect(JSON.stringify(rewrites).length).toBeLessThan(4 * 1024 * 1024);
});

test('versions say who made them and what they changed, and a rename is one version', async () => {
  const { app, fake } = await office(28);
  await app.savePolicy(edited(80));
  fake.changePolicy(edited(443));
  await app.refresh();
  await app.run(renameOf(app.user('ana'), 'anna'));
  const history = await stored(app);
  expect(history.versions.map(({ origin, headline }) => `${origin}: ${headline}`)).toEqual([
    'userChange: group:dev changed',
    'elsewhere: 1 rule changed',
    'saved: 1 rule changed',
    'unknown: First version seen',
  ]);
  expect(textsIn(history)).toEqual([
    edited(443).replace('ana@', 'anna@'),
    edited(443),
    edited(80),
    edited(22),
  ]);
});

test('a save whose answer was lost still counts as this device’s', async () => {
  const { app, goDownAt, comeBack } = await office(28);
  goDownAt(/^PUT/, true);
  await app.savePolicy(edited(80));
  comeBack();
  await app.refresh();
  expect((await stored(app)).versions[0].origin).toBe('saved');
});

test('a refresh, the same text saved again, and an old offline copy write nothing', async () => {
  const { app, fake } = await office(28);
  const first = app.policy();
  await app.savePolicy(edited(80));
  await stored(app);
  const store = jest.spyOn(histories, 'store');
  await app.refresh();
  fake.changePolicy(edited(80));
  await app.refresh();
  await noteVersion(app.id, first, 'elsewhere');
  expect([store.mock.calls.length, (await stored(app)).versions.length]).toEqual([0, 2]);
});

test('full storage costs the history, and never a save or a draft', async () => {
  const { app, text } = await office(28);
  await stored(app);
  const restore = interceptWrites((entry) => {
    if (entry && (entry[0].includes('policy-history') || historyKeys().length > 0))
      throw new Error('disk is full');
  });
  expect([(await app.savePolicy(edited(80))).outcome, text()]).toEqual(['done', edited(80)]);
  await stored(app);
  expect(useHistoryFailures.getState()[app.id]).toContain('disk is full');
  expect(textsIn(histories.get(app.id))).toEqual([edited(80), edited(22)]);

  editDraft(app.id, () => edited(8080));
  await drafts.store(app.id).finally(restore);
  expect(storage()[`server/${app.id}/draft`]).toContain('db:8080');
});

test('it outlasts a cleared cache, and goes with its server', async () => {
  const { app } = await office(28);
  await stored(app);
  await clearCachedData();
  expect(historyKeys()).toHaveLength(1);
  await deleteServer(serverById(app.id));
  expect(historyKeys()).toEqual([]);
});

describe('undoing a save', () => {
  async function saved(seed?) {
    const setting = await office(28, seed);
    editDraft(setting.app.id, () => edited(80));
    const change = saveOfDraft(setting.app.id);
    await setting.app.run(change);
    return { ...setting, undo: () => setting.app.run(undoOf(setting.app.id, change)) };
  }

  test('puts the earlier text back', async () => {
    const { undo, text } = await saved();
    expect([(await undo()).outcome, text()]).toEqual(['done', edited(22)]);
  });

  test('of a first policy allows all traffic again', async () => {
    const { undo, ports } = await saved({ policy: undefined });
    expect(ports('desktop')).toEqual([]);
    await undo();
    expect(ports('desktop')).toEqual([22, 5432]);
  });

  test('meets a conflict after someone else’s save, even one that the app has seen', async () => {
    const { app, fake, undo, text } = await saved();
    fake.changePolicy(edited(443));
    await app.refresh();
    expect([(await undo()).conflict.text, text()]).toEqual([edited(443), edited(443)]);
  });
});
