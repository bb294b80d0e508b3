import { t } from '@/localization';
import { changeKey, isLong } from '@/services/changes/kinds';
import { planChange, tryPlan } from '@/services/changes/plans';
import { runSteps, type Step, type StepReport } from '@/services/changes/steps';
import { asHeld, verdictOn, type Verdict } from '@/services/changes/verdict';
import { caveatOf } from '@/services/changes/wording';
import { mayHaveLanded } from '@/services/headscale/errors';
import { withUserPinned } from '@/services/users/addPlan';
import type { Situation } from '@/services/users/impact';
import { noteRevocations } from '@/stores/nodes/revocations';
import { PolicyConflict, writerFor } from '@/stores/policy/commit';
import { showTailnet } from '@/stores/servers/queries';
import type { Change } from '@/types/change';
import type { StoredPolicy } from '@/types/policy';
import type { Server } from '@/types/server';
import { whyNotResume, whyNotStart } from './admission';
import { entryAt, openTrace, unfinishedIn } from './journal';
import { provenSituation, readSituation, shownSituation, startingSituation } from './situation';

export interface AttemptOptions {
  /** Goes on with the stored change of the same name. */
  resumes?: boolean;
  /** The policy text that the admin was shown. If the server's differs, nothing is written. */
  previewed?: string;
  onProgress?: (reports: StepReport[]) => void;
}

export interface ChangeResult extends Verdict {
  reports: StepReport[];
  /** Part of it was done, or may have been. It stays on the device until the admin settles it. */
  isUnfinished: boolean;
  /** Where the network does not follow a change that is done. */
  caveat: string | null;
  /** The policy that the server holds in place of the one that the admin saw. */
  conflict: StoredPolicy | null;
  /** The steps that were done and that no read can show. */
  acknowledged: string[];
  /** It is done by the server's replies, and no read has followed yet. */
  awaitsRead: boolean;
}

const pinned = (change: Change, situation: Situation | null): Change =>
  change.kind === 'add' && situation ? withUserPinned(change, situation.tailnet) : change;

/** Corrects the reports by the steps as the server holds them, if that is known, and remembers what was revoked. */
export async function judge(
  serverId: string,
  sent: StepReport[],
  held: Step[] | null,
): Promise<StepReport[]> {
  if (!held) return sent;
  await noteRevocations(serverId, held);
  return asHeld(sent, held);
}

/** Plans a change, sends its writes and judges them. Throws only before the first write. */
export async function attempt(server: Server, asked: Change, options: AttemptOptions): Promise<ChangeResult> {
  const { id } = server;
  const { previewed, onProgress = () => undefined } = options;
  const resumed = options.resumes ? entryAt(id, changeKey(asked)) : undefined;
  const before = await (resumed ? readSituation(id, asked) : startingSituation(server, asked));
  if (!before) throw new Error(t.failure.notSent(t.failure.unreachable));
  const change = pinned(resumed && isLong(asked) ? resumed.change : asked, before);
  const objection = resumed
    ? whyNotResume(change, resumed, before)
    : whyNotStart(asked, unfinishedIn(id), before, previewed);
  if (objection) throw new Error(objection);

  const steps = planChange(change, { ...before, acknowledged: resumed?.acknowledged ?? [] });
  const { acknowledged, acknowledge, close } = await openTrace(id, change, steps, resumed !== undefined);
  const {
    reports: sent,
    errors,
    proofs,
  } = await runSteps(steps, writerFor(server), {
    onProgress,
    onDone: acknowledge,
  });

  const wasAllWritten = steps.every((step, index) => !step.isDone && sent[index]?.state === 'done');
  const stepsUnder = (situation: Situation | null): Step[] | null =>
    situation && tryPlan(change, { ...situation, acknowledged }).steps;
  const proven = wasAllWritten ? await provenSituation(id, change, proofs) : null;
  const provenSteps = stepsUnder(proven);
  // The result shows at once if the replies prove all of it. Reading every node again takes far longer.
  const isProven = proven !== null && provenSteps?.every(({ isDone }) => isDone) === true;
  if (isProven) showTailnet(id, proven.tailnet);
  const conflict = errors.find((error) => error instanceof PolicyConflict)?.current ?? null;
  const after = isProven ? proven : conflict ? shownSituation(id, change) : await readSituation(id, change);
  // Without that read, the replies are all there is to go by.
  if (!after)
    await noteRevocations(
      id,
      steps.map((step, index) => ({ ...step, isDone: sent[index]?.state === 'done' })),
    );
  const reports = await judge(id, sent, isProven ? provenSteps : stepsUnder(after));
  const verdict = verdictOn(reports);
  const isDone = verdict.outcome === 'done';
  const hasLostWrite = errors.some(mayHaveLanded);
  const hasWritten =
    hasLostWrite ||
    steps.some((step, index) => !step.isDone && [sent[index]?.state, reports[index]?.state].includes('done'));
  return {
    ...verdict,
    reports,
    isUnfinished: await close({ change: pinned(change, after), isDone, hasWritten, hasLostWrite }),
    caveat: isDone ? caveatOf(change, before) : null,
    conflict,
    acknowledged,
    awaitsRead: isProven,
  };
}
