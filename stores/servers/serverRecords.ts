import { create } from 'zustand';
import { t } from '@/localization';
import { messageOf } from '@/services/headscale/errors';
import { draftRecord, userChangesRecord, type PerServer } from '@/services/storage/catalog';
import { readRecord, removeRecord, writeRecord, type Reading } from '@/services/storage/records';
import { serverById } from './servers';

/** A record of the admin's own work, one for each server, held in memory and stored behind it. */
export interface ServerRecords<T> {
  /** Undefined until it has been loaded. */
  useReading: (serverId: string) => Reading<T> | undefined;
  /** For what must not redraw each time the record's content changes. */
  useState: (serverId: string) => Reading<T>['state'] | undefined;
  get: (serverId: string) => T | undefined;
  load: (serverId: string) => Promise<void>;
  /** Changes the copy in memory. Refuses to replace a record that could not be read. */
  set: (serverId: string, data: T | null) => void;
  store: (serverId: string) => Promise<void>;
  discard: (serverId: string) => Promise<void>;
}

function serverRecords<T>(recordOf: PerServer<T>): ServerRecords<T> {
  const useReadings = create<Record<string, Reading<T>>>(() => ({}));
  const readingOf = (serverId: string): Reading<T> | undefined => useReadings.getState()[serverId];

  async function store(serverId: string): Promise<void> {
    const reading = readingOf(serverId);
    if (!reading || reading.state === 'unreadable' || !serverById(serverId)) return;
    const record = recordOf(serverId);
    await (reading.state === 'found' ? writeRecord(record, reading.data) : removeRecord(record)).catch(
      (error: unknown) => {
        throw new Error(t.failure.storage(messageOf(error)));
      },
    );
  }

  return {
    useReading: (serverId) => useReadings((readings) => readings[serverId]),
    useState: (serverId) => useReadings((readings) => readings[serverId]?.state),
    get: (serverId) => readingOf(serverId)?.data,
    async load(serverId) {
      const isLoaded = (): boolean => (readingOf(serverId)?.state ?? 'unreadable') !== 'unreadable';
      if (isLoaded()) return;
      const reading = await readRecord(recordOf(serverId));
      if (!isLoaded()) useReadings.setState({ [serverId]: reading });
    },
    set(serverId, data) {
      if ((readingOf(serverId)?.state ?? 'unreadable') === 'unreadable')
        throw new Error(t.failure.recordUnreadable);
      useReadings.setState({ [serverId]: data === null ? { state: 'missing' } : { state: 'found', data } });
    },
    store,
    discard(serverId) {
      useReadings.setState({ [serverId]: { state: 'missing' } });
      return store(serverId);
    },
  };
}

export const drafts = serverRecords(draftRecord);
export const userChanges = serverRecords(userChangesRecord);
