import sample from '@/tests/fixtures/stored-format-2.json';
import { resetDevice } from '@/tests/support/device';
import {
  draftRecord,
  policyCache,
  serversRecord,
  settingsRecord,
  syncTimesCache,
  tailnetCache,
} from './catalog';
import { journalRecord, revocationsRecord } from './changeRecords';
import { historyRecord } from './historyRecord';
import { lastLookRecord, mutesRecord, ownWritesRecord, policyCheckRecord } from './overviewRecords';
import { readRecord } from './records';
import { readCredentials } from './secrets';

const OF_A_SERVER = [
  draftRecord,
  journalRecord,
  revocationsRecord,
  historyRecord,
  mutesRecord,
  ownWritesRecord,
  tailnetCache,
  policyCache,
  syncTimesCache,
  lastLookRecord,
  policyCheckRecord,
];

test('what 1.1.0 stored opens whole', async () => {
  resetDevice(sample);
  const records = [serversRecord, settingsRecord, ...OF_A_SERVER.map((recordOf) => recordOf('s2'))];
  expect(records.map(({ key }) => key).sort()).toEqual(Object.keys(sample.storage));
  for (const record of records) {
    const { data } = JSON.parse(sample.storage[record.key]);
    expect(await readRecord(record)).toMatchObject({ state: 'found', data });
  }
  const [server] = (await readRecord(serversRecord)).data;
  expect(await readCredentials(server)).toEqual({ apiKey: 'sample-key', headers: [] });
});
