import { t } from '@/localization';
import { mayHaveLanded, messageOf } from '@/services/headscale/errors';
import type { HeadscaleClient } from '@/services/headscale/HeadscaleClient';
import { abilitiesOf } from '@/services/headscale/releases';
import type { StoredPolicy } from '@/types/policy';
import type { UserChange } from '@/types/userChange';
import { planChange, type PlanContext } from './plans';
import { reportOf, runSteps, type StepReport } from './steps';

export interface RunOptions {
  /** The policy text that the admin was shown. If the server's differs, nothing is written. */
  previewed?: string;
  /** False when finishing a change that was cut short. */
  isNew: boolean;
  /** The admin has said that the server no longer matches a renamed user's old name. */
  dropOldName?: boolean;
  /** Awaited before the first write. */
  beforeWriting: () => Promise<void>;
  onProgress: (reports: StepReport[]) => void;
}

export interface RunResult {
  /** `untouched`: it failed, and the server is known to be as it was. `parked`: done but for dropping the old name. */
  outcome: 'done' | 'parked' | 'partial' | 'untouched';
  reports: StepReport[];
}

const NO_POLICY: StoredPolicy = { mode: 'database', text: '', updatedAt: null, unreadable: null };

export function editsPolicy(change: UserChange): boolean {
  if (change.kind === 'expire') return false;
  return change.kind === 'add' ? change.groups.length > 0 : change.updatePolicy;
}

/** Corrects a step's report by whether the server holds its result. */
function asHeld(report: StepReport, isHeld: boolean): StepReport {
  if (isHeld) return { ...report, state: 'done', error: undefined };
  return report.state === 'done' ? { ...report, state: 'waiting' } : report;
}

/** Throws only before the first write. */
export async function runChange(
  client: HeadscaleClient,
  change: UserChange,
  options: RunOptions,
): Promise<RunResult> {
  const { isNew, previewed, dropOldName = false, beforeWriting, onProgress } = options;
  const readContext = async (): Promise<PlanContext> => {
    const needsPolicy = editsPolicy(change) || previewed !== undefined;
    const [{ tailnet, release }, policy] = await Promise.all([
      client.readTailnet(),
      needsPolicy ? client.readPolicy() : NO_POLICY,
    ]);
    const { policy: dialect, renameLags } = abilitiesOf(release);
    return { client, tailnet, policy, dialect, keepOldName: renameLags && !dropOldName };
  };

  const before = await readContext();
  if (previewed !== undefined && before.policy.text !== previewed) throw new Error(t.users.previewStale);
  const steps = planChange(change, before);
  // Seen from a form, a user who is already there is someone else's, and must not be given the groups.
  if (isNew && change.kind === 'add' && steps[0]?.isDone)
    throw new Error(t.users.nameTaken(change.user.name));
  await beforeWriting();
  const { errors, ...run } = await runSteps(steps, onProgress);
  let { reports } = run;

  if (errors.length > 0) {
    // A refused create whose name now exists lost a race: that user is not this change's.
    if (change.kind === 'add' && reports[0]?.state === 'failed' && !errors.some(mayHaveLanded))
      return { outcome: 'untouched', reports };
    // An error does not prove that a write failed, nor a refusal that it changed nothing. So ask.
    const after = await readContext()
      .then(
        (context) => new Set(planChange(change, context).flatMap(({ id, isDone }) => (isDone ? [id] : []))),
      )
      .catch(() => null);
    if (after) reports = reports.map((report) => asHeld(report, after.has(report.id)));
    if (reports.some(({ state }) => state !== 'done')) {
      const isUntouched =
        reports.every(({ state }, index) => state !== 'done' || steps[index]?.isDone) &&
        !errors.some(mayHaveLanded);
      return { outcome: isUntouched ? 'untouched' : 'partial', reports };
    }
  }
  const isParked =
    change.kind === 'rename' && change.updatePolicy && !steps.some(({ id }) => id === 'finish');
  return { outcome: isParked ? 'parked' : 'done', reports };
}

/** Which steps of a change the server already shows, or why it cannot go on. */
export function reviewChange(
  change: UserChange,
  context: PlanContext,
): { reports: StepReport[]; obstacle: string | null } {
  // Without the policy's text, its steps would look done.
  if (editsPolicy(change) && context.policy.unreadable !== null)
    return { reports: [], obstacle: context.policy.unreadable };
  try {
    return { reports: planChange(change, context).map(reportOf), obstacle: null };
  } catch (error) {
    return { reports: [], obstacle: messageOf(error) };
  }
}
