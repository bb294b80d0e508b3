import type { QueryKey } from '@tanstack/react-query';
import { syncTimesCache } from '@/services/storage/catalog';
import { readRecord, writeRecord } from '@/services/storage/records';
import type { Tailnet } from '@/types/tailnet';
import { policyCopies, tailnetCopies } from './copies';
import { policyQuery, queryClient, shownTailnet, tailnetQuery } from './queries';
import { noteServer, serverById, savedServers } from './servers';

// A refresh that changes nothing stores nothing. Its time is stored apart, when the app leaves the foreground.

export function storeSyncTimes(): void {
  for (const { id, policyReadAt } of savedServers.getState().servers) {
    const shown = shownTailnet(id);
    const copy = shown && tailnetCopies.matching(id, shown);
    if (!shown || !copy) continue;
    const { fetchedAt, serverTime } = shown;
    const times = { copiedAt: copy.fetchedAt, fetchedAt, serverTime, policyReadAt };
    writeRecord(syncTimesCache(id), times).catch(() => undefined);
  }
}

async function readTailnetCopy(serverId: string): Promise<Tailnet | undefined> {
  const copy = await tailnetCopies.read(serverId);
  const { data: times } = await readRecord(syncTimesCache(serverId));
  if (!copy || times?.copiedAt !== copy.fetchedAt) return copy;
  const { fetchedAt, serverTime, policyReadAt } = times;
  if ((serverById(serverId)?.lastSyncAt ?? 0) < fetchedAt)
    noteServer(serverId, { lastSyncAt: fetchedAt, policyReadAt });
  return { ...copy, fetchedAt, serverTime };
}

async function restore<T>(queryKey: QueryKey, read: () => Promise<T | undefined>): Promise<void> {
  if (queryClient.getQueryData(queryKey)) return;
  const copy = await read();
  // The server may have answered in the meantime.
  if (copy && !queryClient.getQueryData(queryKey)) queryClient.setQueryData(queryKey, copy);
}

export async function restoreCopies(serverId: string): Promise<void> {
  await restore(tailnetQuery(serverId).queryKey, () => readTailnetCopy(serverId));
  await restore(policyQuery(serverId).queryKey, () => policyCopies.read(serverId));
}
