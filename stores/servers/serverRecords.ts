import { createStore } from 'zustand';
import { t } from '@/localization';
import { messageOf } from '@/services/headscale/errors';
import { draftRecord, type PerServer } from '@/services/storage/catalog';
import { readRecord, removeRecord, writeRecord, type Reading } from '@/services/storage/records';
import { useFollowed } from '@/stores/device/following';
import { serverById } from './servers';

/** A record of the admin's own work, one for each server, held in memory and stored behind it. */
export interface ServerRecords<T> {
  /** Undefined until it has been loaded. */
  useReading: (serverId: string) => Reading<T> | undefined;
  /** For what must not redraw each time the record's content changes. */
  useState: (serverId: string) => Reading<T>['state'] | undefined;
  get: (serverId: string) => T | undefined;
  subscribe: (listener: () => void) => () => void;
  load: (serverId: string) => Promise<void>;
  /** Changes the copy in memory. Refuses to replace a record that could not be read. */
  set: (serverId: string, data: T | null) => void;
  store: (serverId: string) => Promise<void>;
  discard: (serverId: string) => Promise<void>;
}

export function serverRecords<T>(recordOf: PerServer<T>): ServerRecords<T> {
  const readings = createStore<Record<string, Reading<T>>>(() => ({}));
  const readingOf = (serverId: string): Reading<T> | undefined => readings.getState()[serverId];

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
    useReading: (serverId) => useFollowed(readings, (all) => all[serverId]),
    useState: (serverId) => useFollowed(readings, (all) => all[serverId]?.state),
    get: (serverId) => readingOf(serverId)?.data,
    subscribe: readings.subscribe,
    async load(serverId) {
      const isLoaded = (): boolean => (readingOf(serverId)?.state ?? 'unreadable') !== 'unreadable';
      if (isLoaded()) return;
      const reading = await readRecord(recordOf(serverId));
      if (!isLoaded()) readings.setState({ [serverId]: reading });
    },
    set(serverId, data) {
      if ((readingOf(serverId)?.state ?? 'unreadable') === 'unreadable')
        throw new Error(t.failure.recordUnreadable);
      readings.setState({ [serverId]: data === null ? { state: 'missing' } : { state: 'found', data } });
    },
    store,
    discard(serverId) {
      readings.setState({ [serverId]: { state: 'missing' } });
      return store(serverId);
    },
  };
}

export const drafts = serverRecords(draftRecord);

export interface Reminders<T> extends ServerRecords<T> {
  keep: (serverId: string, data: T | null) => Promise<void>;
}

/** Records that must never stand in the way of a write. One that cannot be stored lasts until the app ends. */
export function reminders<T>(recordOf: PerServer<T>): Reminders<T> {
  const records = serverRecords(recordOf);
  return {
    ...records,
    async keep(serverId, data) {
      if (data === (records.get(serverId) ?? null)) return;
      // Also makes way for a record that could not be read.
      if (!records.get(serverId)) await records.discard(serverId).catch(() => undefined);
      records.set(serverId, data);
      await records.store(serverId).catch(() => undefined);
    },
  };
}
