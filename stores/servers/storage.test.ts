import * as SecureStore from 'expo-secure-store';
import * as v from '@badrap/valita';
import { draftRecord, settingsRecord, tailnetCache } from '@/services/storage/catalog';
import { readRecord, writeRecord } from '@/services/storage/records';
import { readCredentials } from '@/services/storage/secrets';
import sample from '@/tests/fixtures/stored-format-1.json';
import { interceptWrites, keystoreEntries, killPoints, resetDevice, storage } from '@/tests/support/device';
import { clearCachedData } from './connections';
import { restoreCopies } from './offlineData';
import { queryClient } from './queries';
import { drafts } from './serverRecords';
import { journal } from '@/stores/changes/journal';
import { loadServers, removeServer, saveServer, serverById, savedServers } from './servers';
import { loadSettings, useSettings } from '@/stores/device/settings';

async function launch(device) {
  resetDevice(device);
  queryClient.clear();
  await Promise.all([loadServers(), loadSettings()]);
}
const draftOf = (draftText) => ({ baseText: '{}', baseUpdatedAt: 1, draftText, editedAt: 2 });
const newKey = { apiKey: 'new-key', headers: [] };
const everything = () => JSON.stringify([storage(), keystoreEntries()]);

beforeEach(() => launch(sample));

test('what format 1 stored opens whole', async () => {
  const stored = (key) => JSON.parse(sample.storage[key]).data;
  await Promise.all([restoreCopies('s1'), drafts.load('s1'), journal.load('s1')]);
  expect(savedServers.getState().servers).toEqual([
    { ...stored('servers')[0], status: 'unknown', keyExpiresAt: null, policyReadAt: null },
  ]);
  expect(useSettings.getState()).toEqual(stored('settings'));
  expect(await readCredentials(serverById('s1'))).toEqual({
    apiKey: 'sample-key',
    headers: [{ name: 'X-Token', value: 'sample-token' }],
  });
  expect(drafts.get('s1')).toEqual({
    baseText: '{}',
    baseUpdatedAt: 1798000000000,
    draftText: '{"acls": []}',
    editedAt: 1799000002000,
  });
  expect(journal.get('s1').map(({ change }) => change)).toMatchObject(stored('server/s1/user-changes'));
  expect(queryClient.getQueryData(['s1', 'tailnet'])).toMatchObject(stored('server/s1/cache/tailnet'));
  expect(queryClient.getQueryData(['s1', 'policy'])).toEqual(stored('server/s1/cache/policy'));
});

test('a record that gains a field is migrated by itself, and the others stay as they are', async () => {
  const grown = {
    ...settingsRecord,
    schema: settingsRecord.schema.extend({ sounds: v.boolean() }),
    migrations: [...(settingsRecord.migrations ?? []), (settings) => ({ ...settings, sounds: true })],
  };
  const expected = { theme: 'dark', haptics: false, refreshSeconds: 300, appLock: true, sounds: true };
  expect((await readRecord(grown)).data).toEqual(expected);
  await writeRecord(grown, { ...expected, sounds: false });
  expect((await readRecord(grown)).data.sounds).toBe(false);
  expect({ ...storage(), settings: '' }).toEqual({ ...sample.storage, settings: '' });
});

test('a key goes to the keystore alone, for this device only, and is not given out for another address', async () => {
  const server = serverById(await saveServer(serverById('s1'), newKey));
  expect(JSON.stringify([storage(), savedServers.getState()])).not.toContain('new-key');
  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith(
    server.keyRef,
    expect.stringContaining('new-key'),
    { keychainAccessible: 'this-device-only' },
  );
  expect(await readCredentials({ ...server, baseUrl: 'https://hs.example.com:8443' })).toBeNull();
  expect(await readCredentials({ ...server, keyRef: 'key.1' })).toBeNull();
});

test('killed at any point of a delete, the server is either whole or wholly gone', async () => {
  const outcomes = new Set();
  for (const device of await killPoints(() => removeServer('s1'))) {
    await launch(device);
    outcomes.add(serverById('s1') ? 'whole' : 'gone');
    if (serverById('s1')) expect({ storage: storage(), keystore: keystoreEntries() }).toEqual(sample);
    else expect(everything()).not.toMatch(/s1|sample/);
  }
  expect([...outcomes]).toEqual(['whole', 'gone']);
});

test('killed at any point of replacing a key, exactly one key is left and it is in use', async () => {
  for (const device of await killPoints(() => saveServer(serverById('s1'), newKey, 's1'))) {
    await launch(device);
    expect(everything().match(/(sample|new)-key/g)).toEqual([
      (await readCredentials(serverById('s1'))).apiKey,
    ]);
  }
});

test('keys that iOS kept from an earlier install are erased', async () => {
  await launch({ keystore: sample.keystore });
  expect(everything()).not.toContain('sample');
});

test.each(['{"format":1,"data":[{', '{"format":99,"data":[]}', '{"format":1,"data":[{"id":5}]}'])(
  'the unreadable server list %s is reported and nothing is touched',
  async (servers) => {
    const device = { ...sample, storage: { ...sample.storage, servers } };
    const details = serverById('s1');
    await launch(device);
    expect(savedServers.getState().state).toBe('unreadable');
    await expect(saveServer(details, newKey)).rejects.toThrow('cannot be read');
    expect({ storage: storage(), keystore: keystoreEntries() }).toEqual(device);
  },
);

test('an unreadable draft is kept, an unreadable cache is dropped, and unreadable settings lock the app', async () => {
  await launch({ ...sample, storage: { ...sample.storage, settings: '?', 'server/s1/cache/tailnet': '?' } });
  storage()['server/s2/draft'] = '?';
  await Promise.all([restoreCopies('s1'), drafts.load('s2')]);
  expect(() => drafts.set('s2', draftOf('{}'))).toThrow('cannot be read');
  expect([
    storage()['server/s2/draft'],
    storage()['server/s1/cache/tailnet'],
    useSettings.getState().appLock,
  ]).toEqual(['?', undefined, true]);
});

test('a large record stays under Android’s entry limit, and a kill leaves the old or the new one', async () => {
  const record = draftRecord('s1');
  const [old, next] = [(await readRecord(record)).data, draftOf('界🙂'.repeat(400_000))];
  const points = await killPoints(() => writeRecord(record, next));
  for (const value of Object.values(storage()))
    expect([Buffer.byteLength(value) < 2e6, value.isWellFormed()]).toEqual([true, true]);
  expect(Object.keys(storage()).filter((key) => key.includes('#1799000002000'))).toEqual([]);
  const lengths = new Set();
  for (const device of points) {
    resetDevice(device);
    lengths.add((await readRecord(record)).data.draftText.length);
  }
  expect([...lengths]).toEqual([old.draftText.length, next.draftText.length]);
});

describe('with storage full', () => {
  let restore;
  beforeEach(() => {
    const room = JSON.stringify(storage()).length;
    restore = interceptWrites((entry) => {
      if (entry && JSON.stringify({ ...storage(), [entry[0]]: entry[1] }).length > room)
        throw new Error('disk is full');
    });
  });
  afterEach(() => restore());

  test('caches make way for a draft', async () => {
    await writeRecord(draftRecord('s1'), draftOf('x'.repeat(300)));
    expect((await readRecord(draftRecord('s1'))).data.draftText).toHaveLength(300);
    expect(Object.keys(storage()).join()).not.toContain('cache');
  });

  test('a write that cannot fit fails, and costs no server, key or draft', async () => {
    await expect(writeRecord(tailnetCache('s1'), { padding: 'x'.repeat(9000) })).rejects.toThrow('full');
    await expect(writeRecord(draftRecord('s1'), draftOf('x'.repeat(9000)))).rejects.toThrow('full');
    await expect(saveServer({ ...serverById('s1'), label: 'x'.repeat(9000) }, newKey)).rejects.toThrow(
      'Could not save on this device: disk is full',
    );
    expect([storage().servers, keystoreEntries()['key.1']]).toEqual([
      sample.storage.servers,
      sample.keystore['key.1'],
    ]);
    expect([savedServers.getState().servers.length, (await readRecord(draftRecord('s1'))).state]).toEqual([
      1,
      'found',
    ]);
    expect(everything()).not.toContain('new-key');
  });
});

test('clearing cached data keeps servers, keys and drafts', async () => {
  await clearCachedData();
  expect(Object.keys(storage())).toEqual(Object.keys(sample.storage).filter((key) => !key.includes('cache')));
  expect(keystoreEntries()).toEqual(sample.keystore);
});
