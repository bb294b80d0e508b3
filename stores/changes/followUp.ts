import { changeKey, dependsOnPolicy } from '@/services/changes/kinds';
import { tryPlan } from '@/services/changes/plans';
import { verdictOn } from '@/services/changes/verdict';
import { caveatOf, wordsFor } from '@/services/changes/wording';
import type { Situation } from '@/services/users/impact';
import { isNameRetaken, isRenamed } from '@/services/users/renamePlan';
import { hidePassingToast, showToast } from '@/stores/device/toast';
import { noteRevocations, pruneRevocations } from '@/stores/nodes/revocations';
import { followPolicy } from '@/stores/policy/commit';
import {
  policyQuery,
  queryClient,
  refreshPolicy,
  shownPolicy,
  shownTailnet,
  tailnetQuery,
} from '@/stores/servers/queries';
import { savedServers } from '@/stores/servers/servers';
import type { JournalEntry } from '@/types/change';
import type { StoredPolicy } from '@/types/policy';
import { judge, type ChangeResult } from './attempt';
import { entryAt, isUnfinished, journal, noteEntry, onceDone } from './journal';
import { announce, loadRecords, unconfirmed, type Run } from './runner';
import { situationOf } from './situation';
import { isWriting } from './turns';

// What a later refresh shows of earlier changes. It only reads: nothing resumes by itself.

async function confirm(run: Run, earlier: ChangeResult, situation: Situation): Promise<void> {
  const { serverId, change } = run;
  const key = changeKey(change);
  const entry = entryAt(serverId, key);
  unconfirmed.delete(run);
  const { steps } = tryPlan(change, { ...situation, acknowledged: earlier.acknowledged });
  const reports = await judge(serverId, earlier.reports, steps);
  const verdict = verdictOn(reports);
  const isDone = verdict.outcome === 'done';
  if (isDone && earlier.awaitsRead) return;
  if (isDone && entry) await noteEntry(serverId, key, onceDone(entry));
  // What was said of it before no longer holds.
  hidePassingToast();
  // Its screen has moved on from a change that it was told is done.
  announce(earlier.awaitsRead ? { ...run, options: {} } : run, {
    ...earlier,
    ...verdict,
    reports,
    awaitsRead: false,
    isUnfinished: earlier.isUnfinished && !isDone,
    caveat: isDone ? caveatOf(change, situation) : null,
  });
}

/** A rename that was finished or undone comes back as unfinished if the user has the new name and the rest has not followed. */
function afterWatching(
  entry: JournalEntry,
  isWhole: boolean,
  { tailnet }: Situation,
): JournalEntry | undefined {
  const { change, watchUntil } = entry;
  if (change.kind !== 'rename' || isNameRetaken(change, tailnet)) return undefined;
  if (isRenamed(change, tailnet) && !isWhole) return { ...entry, watchUntil: null };
  return Date.now() < (watchUntil ?? 0) ? entry : undefined;
}

async function review(serverId: string, entry: JournalEntry, situation: Situation): Promise<void> {
  const { change, acknowledged } = entry;
  const { steps } = tryPlan(change, { ...situation, acknowledged });
  const isWhole = steps?.every(({ isDone }) => isDone) ?? false;
  await noteRevocations(serverId, steps ?? []);
  if (isUnfinished(entry)) {
    if (!isWhole) return;
    await noteEntry(serverId, changeKey(change), onceDone(entry));
    showToast(wordsFor(change).done);
  } else if (situation.policy.unreadable === null) {
    const next = afterWatching(entry, isWhole, situation);
    if (next !== entry) await noteEntry(serverId, changeKey(change), next);
  }
}

async function freshPolicy(serverId: string): Promise<StoredPolicy | null> {
  await refreshPolicy(serverId);
  const state = queryClient.getQueryState(policyQuery(serverId).queryKey);
  return state?.status === 'success' ? (state.data ?? null) : null;
}

export async function followUp(serverId: string): Promise<void> {
  if (isWriting(serverId)) return;
  await loadRecords(serverId);
  const runs = [...unconfirmed].filter(([run]) => run.serverId === serverId);
  const changes = [...runs.map(([run]) => run), ...(journal.get(serverId) ?? [])].map(({ change }) => change);
  const policy = changes.some(dependsOnPolicy) ? await freshPolicy(serverId) : null;
  const situation = situationOf(serverId, shownTailnet(serverId), policy);
  if (!situation || isWriting(serverId)) return;
  await pruneRevocations(serverId, situation.tailnet);
  for (const [run, result] of runs) {
    const isReadable = policy !== null || !dependsOnPolicy(run.change);
    if (isReadable && unconfirmed.has(run)) await confirm(run, result, situation);
  }
  for (const entry of journal.get(serverId) ?? []) await review(serverId, entry, situation);
}

/** Follows every answer from every server, until the returned function is called. */
export const followServers = (): (() => void) =>
  queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    const server = savedServers.getState().servers.find(({ id }) => id === event.query.queryKey[0]);
    if (!server) return;
    const isOf = ({ queryKey }: { queryKey: string[] }): boolean => event.query.queryKey[1] === queryKey[1];
    const policy = isOf(policyQuery(server.id)) && shownPolicy(server.id);
    if (policy) void followPolicy(server.id, policy);
    if (isOf(tailnetQuery(server.id)) && !event.action.manual) void followUp(server.id);
  });
