import { touchedBy, writesSince } from '@/services/overview/news';
import { lastLookRecord, mutesRecord, ownWritesRecord } from '@/services/storage/overviewRecords';
import { reminders, type Reminders } from '@/stores/servers/serverRecords';
import { serverById } from '@/stores/servers/servers';
import type { Change } from '@/types/change';
import type { Look } from '@/types/overview';

// What the Overview remembers of each server.

export const mutes = reminders(mutesRecord);
export const ownWrites = reminders(ownWritesRecord);
const lastLooks = reminders(lastLookRecord);

/** The demo starts afresh each time, so nothing about it outlasts the app. */
export async function note<T>(records: Reminders<T>, serverId: string, data: T | null): Promise<void> {
  if (serverById(serverId)?.isDemo) records.set(serverId, data);
  else await records.keep(serverId, data);
}

const noteList = <T>(records: Reminders<T[]>, serverId: string, list: T[]): Promise<void> =>
  note(records, serverId, list.length > 0 ? list : null);

export function setMuted(serverId: string, concernIds: string[], isMuted: boolean): Promise<void> {
  const changed = new Set(concernIds);
  const others = (mutes.get(serverId) ?? []).filter((id) => !changed.has(id));
  return noteList(mutes, serverId, isMuted ? [...others, ...concernIds] : others);
}

/** A mute ends with its concern, so that the same trouble is news again if it returns. */
export async function endMutesExcept(serverId: string, concernIds: string[]): Promise<void> {
  const muted = mutes.get(serverId) ?? [];
  const current = new Set(concernIds);
  const ended = muted.filter((id) => !current.has(id));
  if (ended.length > 0) await setMuted(serverId, ended, false);
}

/** Comes before a change's first write, so that a kill cannot make its results look like someone else's. */
export async function noteOwnWrites(serverId: string, change: Change): Promise<void> {
  const touched = touchedBy(change);
  if (!touched) return;
  await ownWrites.load(serverId);
  const write = { at: Date.now(), nodeIds: [], userIds: [], userNames: [], ...touched };
  await noteList(ownWrites, serverId, [...(ownWrites.get(serverId) ?? []), write]);
}

/** Gives the look that a new visit is compared with, or null at the first. */
export async function beginVisit(serverId: string): Promise<Look | null> {
  await Promise.all([lastLooks.load(serverId), ownWrites.load(serverId)]);
  const look = lastLooks.get(serverId) ?? null;
  const writes = ownWrites.get(serverId) ?? [];
  const recent = look ? writesSince(look, writes) : writes;
  if (recent.length < writes.length) await noteList(ownWrites, serverId, recent);
  return look;
}

export const noteLook = (serverId: string, look: Look): Promise<void> => note(lastLooks, serverId, look);
