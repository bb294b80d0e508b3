import { changeKey, isLong } from '@/services/changes/kinds';
import type { Step } from '@/services/changes/steps';
import { journalRecord } from '@/services/storage/changeRecords';
import { serverRecords } from '@/stores/servers/serverRecords';
import type { Change, JournalEntry } from '@/types/change';

/** Headscale gives up on a request after 30 seconds; a proxy can hold it a little longer. */
const LATEST_LANDING_MS = 60_000;
/** How long a rename is checked against a late request, or another admin's save that crossed it. */
const WATCH_MS = 10 * 60_000;

/** The changes of several writes that have begun and are not known to be whole. */
export const journal = serverRecords(journalRecord);

const entriesOf = (serverId: string): JournalEntry[] => journal.get(serverId) ?? [];

export const entryAt = (serverId: string, key: string): JournalEntry | undefined =>
  entriesOf(serverId).find(({ change }) => changeKey(change) === key);

export const isUnfinished = ({ watchUntil }: JournalEntry): boolean => watchUntil === null;

export const unfinishedIn = (serverId: string): JournalEntry[] => entriesOf(serverId).filter(isUnfinished);

/** Fails if it cannot be stored. */
async function putEntry(serverId: string, key: string, entry: JournalEntry | undefined): Promise<void> {
  const others = entriesOf(serverId).filter(({ change }) => changeKey(change) !== key);
  const next = entry ? [...others, entry] : others;
  journal.set(serverId, next.length > 0 ? next : null);
  await journal.store(serverId);
}

/** For after a write, which a full device must not turn into a failure. The entry that stays stored is judged afresh. */
export const noteEntry = (serverId: string, key: string, entry: JournalEntry | undefined): Promise<void> =>
  putEntry(serverId, key, entry).catch(() => undefined);

export const leaveUnfinished = (serverId: string, change: Change): Promise<void> =>
  putEntry(serverId, changeKey(change), undefined);

/** What is left on the device of a change that is whole. Only a rename can come apart unseen. */
export const onceDone = (entry: JournalEntry | undefined): JournalEntry | undefined =>
  entry?.change.kind === 'rename' ? { ...entry, watchUntil: Date.now() + WATCH_MS } : undefined;

interface Ending {
  /** With what the run has learnt of its targets. */
  change: Change;
  isDone: boolean;
  hasWritten: boolean;
  hasLostWrite: boolean;
}

export interface Trace {
  acknowledged: string[];
  acknowledge: (step: Step) => Promise<void>;
  /** Gives whether the change stays on the device as unfinished. */
  close: (ending: Ending) => Promise<boolean>;
}

/** Stores a change of several writes before the first, so that a kill in between leaves a trace. */
export async function openTrace(
  serverId: string,
  change: Change,
  steps: Step[],
  isResumed: boolean,
): Promise<Trace> {
  const key = changeKey(change);
  const earlier = entryAt(serverId, key);
  const acknowledged = steps
    .filter(({ leavesNoTrace, isDone }) => leavesNoTrace && isDone)
    .map(({ id }) => id);
  const entryOf = (current: Change, mayStillLand: boolean): JournalEntry | undefined => {
    if (current.kind === 'undoRename') return earlier && { ...earlier, acknowledged: [] };
    if (!isLong(current) || (steps.length === 1 && !isResumed)) return undefined;
    const mayLandUntil = mayStillLand ? Date.now() + LATEST_LANDING_MS : (earlier?.mayLandUntil ?? 0);
    return { change: current, acknowledged: [...acknowledged], mayLandUntil, watchUntil: null };
  };

  const first = entryOf(change, true);
  // A full device must not keep a stolen one logged in, and half an expiry harms nothing.
  if (first?.change.kind === 'expire') await noteEntry(serverId, key, first);
  else if (first) {
    await putEntry(serverId, key, first).catch(async (error: unknown) => {
      await noteEntry(serverId, key, earlier);
      throw error;
    });
  }
  return {
    acknowledged,
    async acknowledge({ id, leavesNoTrace }) {
      if (!leavesNoTrace) return;
      acknowledged.push(id);
      if (first) await noteEntry(serverId, key, entryOf(change, true));
    },
    async close({ change: current, isDone, hasWritten, hasLostWrite }) {
      if (!first) return false;
      const entry = entryOf(current, hasLostWrite);
      const isKept = !isDone && (hasWritten || isResumed);
      await noteEntry(serverId, key, isDone ? onceDone(entry) : isKept ? entry : earlier);
      return isKept;
    },
  };
}
