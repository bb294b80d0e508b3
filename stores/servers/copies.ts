import { replaceEqualDeep } from '@tanstack/react-query';
import { t } from '@/localization';
import { policyCache, tailnetCache, type PerServer } from '@/services/storage/catalog';
import { readRecord, removeRecord, writeRecord } from '@/services/storage/records';
import { showToast } from '@/stores/device/toast';
import { serverById } from './servers';

/** The stored copy of something that each server was last seen to hold. */
interface Copies<T> {
  read: (serverId: string) => Promise<T | undefined>;
  /** Stores it if it says something that the copy does not, and gives whether it does. */
  keepIfNews: (serverId: string, data: T) => boolean;
  /** The stored copy, if it says the same. */
  matching: (serverId: string, data: T) => T | undefined;
  /** For when the stored copy has been removed. */
  forget: (serverId: string) => void;
}

function copiesIn<T>(cache: PerServer<T>, saysTheSame: (a: T, b: T) => boolean): Copies<T> {
  const stored = new Map<string, T>();

  function keep(serverId: string, data: T): void {
    // The demo starts afresh each time, so a copy of it would mislead.
    if (matching(serverId, data) || serverById(serverId)?.isDemo !== false) return;
    stored.set(serverId, data);
    writeRecord(cache(serverId), data).catch(() => showToast(t.failure.cacheNotSaved));
  }

  function matching(serverId: string, data: T): T | undefined {
    const copy = stored.get(serverId);
    return copy && saysTheSame(copy, data) ? copy : undefined;
  }

  return {
    matching,
    async read(serverId) {
      const record = cache(serverId);
      const { state, data } = await readRecord(record);
      if (state === 'unreadable') await removeRecord(record).catch(() => undefined);
      if (data && !stored.has(serverId)) stored.set(serverId, data);
      return data;
    },
    keepIfNews(serverId, data) {
      if (matching(serverId, data)) return false;
      // After the screen has drawn it.
      setTimeout(keep, 0, serverId, data);
      return true;
    },
    forget: (serverId) => void stored.delete(serverId),
  };
}

export const tailnetCopies = copiesIn(tailnetCache, (a, b) => a.nodes === b.nodes && a.users === b.users);
export const policyCopies = copiesIn(policyCache, (a, b) => replaceEqualDeep(a, b) === a);

export function forgetCopies(serverId: string): void {
  tailnetCopies.forget(serverId);
  policyCopies.forget(serverId);
}
