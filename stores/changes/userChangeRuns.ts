import { create } from 'zustand';
import { t } from '@/localization';
import { editsPolicy, runChange, type RunOptions, type RunResult } from '@/services/users/runChange';
import type { StepReport } from '@/services/users/steps';
import type { Server } from '@/types/server';
import type { UserChange } from '@/types/userChange';
import { clientOf } from '@/stores/servers/clients';
import { rereadPolicy, rereadTailnet } from '@/stores/servers/queries';
import { userChanges } from '@/stores/servers/serverRecords';

/** Names a change. A user has at most one unfinished change of each kind. */
export const changeKey = (change: UserChange): string =>
  `${change.kind}-${change.kind === 'add' ? change.user.name : change.user.id}`;

/** The change that is running on each server. It lives here so that leaving its screen does not hide it. */
export const useRunningChanges = create<Record<string, { key: string; reports: StepReport[] } | undefined>>(
  () => ({}),
);

async function replaceEntry(serverId: string, key: string, entry: UserChange | undefined): Promise<void> {
  const others = (userChanges.get(serverId) ?? []).filter((other) => changeKey(other) !== key);
  const next = entry ? [...others, entry] : others;
  userChanges.set(serverId, next.length > 0 ? next : null);
  await userChanges.store(serverId);
}

export const forgetChange = (serverId: string, change: UserChange): Promise<void> =>
  replaceEntry(serverId, changeKey(change), undefined);

/** Stores the change before its first write and forgets it after its last, so that a kill in between leaves a trace. */
export async function performChange(
  server: Server,
  change: UserChange,
  options: Pick<RunOptions, 'isNew' | 'previewed' | 'dropOldName'>,
): Promise<RunResult> {
  const { id } = server;
  if (useRunningChanges.getState()[id]) throw new Error(t.change.busy);
  const key = changeKey(change);
  const earlier = userChanges.get(id)?.find((other) => changeKey(other) === key);
  const onProgress = (reports: StepReport[]): void => useRunningChanges.setState({ [id]: { key, reports } });
  // If this fails to be stored, the leftover entry shows as a change with every step done.
  const settle = (entry: UserChange | undefined): Promise<void> =>
    replaceEntry(id, key, entry).catch(() => undefined);
  const beforeWriting = (): Promise<void> =>
    replaceEntry(id, key, change).catch(async (error: unknown) => {
      await settle(earlier);
      throw error;
    });

  onProgress([]);
  try {
    const result = await runChange(clientOf(server), change, { ...options, onProgress, beforeWriting });
    if (result.outcome === 'done') await settle(undefined);
    if (result.outcome === 'untouched') await settle(earlier);
    return result;
  } finally {
    await Promise.all([
      rereadTailnet(id),
      (editsPolicy(change) || options.previewed !== undefined) && rereadPolicy(id),
    ]);
    useRunningChanges.setState({ [id]: undefined });
  }
}
