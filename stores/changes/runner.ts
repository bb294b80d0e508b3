import { createStore } from 'zustand';
import { t } from '@/localization';
import { changeKey } from '@/services/changes/kinds';
import { wordsFor } from '@/services/changes/wording';
import { messageOf } from '@/services/headscale/errors';
import { buzz } from '@/stores/device/feedback';
import { showToast, type ToastMessage } from '@/stores/device/toast';
import { forgetRevocation, revocations } from '@/stores/nodes/revocations';
import { noteOwnWrites } from '@/stores/overview/notes';
import { policyDoubts } from '@/stores/policy/commit';
import { followUserChange } from '@/stores/policy/userChanges';
import { rereadTailnet, shownTailnet } from '@/stores/servers/queries';
import { drafts } from '@/stores/servers/serverRecords';
import type { Change } from '@/types/change';
import type { Server } from '@/types/server';
import { attempt, type AttemptOptions, type ChangeResult } from './attempt';
import { journal } from './journal';
import { inTurn } from './turns';

export interface RunOptions extends AttemptOptions {
  /**
   * Told the result, and told again once an unknown one is known. Gives whether the admin is
   * looking at it; if not, a failure is shown wherever they are.
   */
  onResult?: (result: ChangeResult) => boolean;
  /** Offered with the message that says it is done, if its screen is still in front. */
  doneAction?: ToastMessage['action'];
}

/** Time for a result to be drawn, before the list of every node starts to arrive. */
const READ_BEHIND_MS = 300;

export interface Run {
  serverId: string;
  change: Change;
  options: RunOptions;
}

/** The change that is running on each server. It lives here so that leaving its screen does not hide it. */
export const runningChanges = createStore<Record<string, Change | undefined>>(() => ({}));

/** The runs whose outcome is unknown, or rests on replies alone, until the server is next read. */
export const unconfirmed = new Map<Run, ChangeResult>();

export async function loadRecords(serverId: string): Promise<void> {
  await Promise.all([drafts, journal, revocations, policyDoubts].map((records) => records.load(serverId)));
}

export function announce(run: Run, result: ChangeResult): void {
  const { outcome, problem, caveat } = result;
  const { title, done } = wordsFor(run.change);
  const isSeen = run.options.onResult?.(result) ?? false;
  buzz(outcome === 'done' ? 'success' : 'failure');
  if (outcome === 'done')
    showToast(caveat && !isSeen ? t.change.withCaveat(done, caveat) : done, {
      action: isSeen ? run.options.doneAction : undefined,
    });
  else if (isSeen) return;
  else if (outcome === 'unknown') showToast(t.change.unconfirmed(title));
  else showToast(t.change.failed(title, problem ?? ''), { tone: 'danger' });
}

async function carryOut(server: Server, { change, options }: Run): Promise<ChangeResult> {
  await loadRecords(server.id);
  await noteOwnWrites(server.id, change);
  runningChanges.setState({ [server.id]: change });
  try {
    const result = await attempt(server, change, options);
    if (result.outcome === 'done') followUserChange(server, change);
    if (change.kind === 'route' && change.approved && result.outcome !== 'refused')
      await forgetRevocation(server.id, change);
    if (change.kind !== 'rename' || result.outcome !== 'refused' || !result.isUnfinished) return result;
    // A rename that the server will not make leaves nothing of itself behind.
    const undoing = await attempt(server, { kind: 'undoRename', rename: change }, { resumes: true }).catch(
      () => null,
    );
    return { ...result, isUnfinished: undoing?.outcome !== 'done' };
  } finally {
    runningChanges.setState({ [server.id]: undefined });
  }
}

async function takeTurn(server: Server, run: Run): Promise<ChangeResult> {
  // This change may rightly undo what an earlier one proved.
  for (const [earlier, { awaitsRead }] of unconfirmed)
    if (awaitsRead && earlier.serverId === server.id) unconfirmed.delete(earlier);
  const result = await carryOut(server, run);
  if (result.outcome === 'unknown' || result.awaitsRead) unconfirmed.set(run, result);
  return result;
}

function readBehind(run: Run): void {
  const isStillUnread = unconfirmed.has(run) || shownTailnet(run.serverId)?.isProvisional;
  if (isStillUnread) void rereadTailnet(run.serverId);
}

/** The one way to change a server. Nothing is sent twice, and it never fails: it gives an outcome. */
export async function runChange(
  serverId: string,
  change: Change,
  options: RunOptions = {},
): Promise<ChangeResult> {
  const run = { serverId, change, options };
  const result = await inTurn(serverId, (server) => takeTurn(server, run)).catch(
    (error: unknown): ChangeResult => ({
      outcome: 'notSent',
      problem: messageOf(error),
      reports: [],
      isUnfinished: options.resumes ?? false,
      caveat: null,
      conflict: null,
      acknowledged: [],
      awaitsRead: false,
    }),
  );
  announce(run, result);
  if (result.awaitsRead) setTimeout(readBehind, READ_BEHIND_MS, run);
  return result;
}

export const isRunning = (running: Change | undefined, change: Change): boolean =>
  running !== undefined && changeKey(running) === changeKey(change);
