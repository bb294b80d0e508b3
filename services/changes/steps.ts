import { t } from '@/localization';
import { HeadscaleError, lostContact, mayHaveLanded, messageOf } from '@/services/headscale/errors';
import type { HeadscaleClient } from '@/services/headscale/HeadscaleClient';
import { NotSent } from '@/services/headscale/notSent';
import type { Situation } from '@/services/users/impact';
import type { Revocation, SavePolicy } from '@/types/change';
import type { Proof } from '@/types/tailnet';

export type PolicyEdit = (text: string) => string;

/** What steps write through. The policy is written only by the policy commit, never through `client`. */
export interface Writer {
  client: HeadscaleClient;
  savePolicy: (change: SavePolicy) => Promise<void>;
  /** Edits the policy as it is at that moment, so that nobody else's save is overwritten. */
  editPolicy: (edit: PolicyEdit) => Promise<void>;
  /** Uploads the stored policy unchanged, which makes the server load it afresh. */
  reloadPolicy: () => Promise<void>;
}

export interface PlanContext extends Situation {
  acknowledged: string[];
}

/** One write. */
export interface Step {
  id: string;
  label: string;
  /** The server already holds its result. */
  isDone: boolean;
  /** How its target has changed since the admin saw it. Such a step is never run. */
  changed?: string;
  /** How many of the steps before it have to be done. */
  needs: 'all' | 'any' | 'none';
  /** Nothing after it runs unless it is done. */
  guardsTheRest?: boolean;
  /** No read can show later that it was done, so that is remembered. */
  leavesNoTrace?: boolean;
  /** When it is refused, a result that shows all the same is someone else's. */
  refusalStands?: boolean;
  /** What to say when it was accepted, and its result is gone. */
  whenUndone?: string;
  revokes?: Revocation;
  run: (writer: Writer) => Promise<Proof | void>;
}

export type Outcome = 'done' | 'refused' | 'notSent' | 'unknown';

export interface StepReport {
  id: string;
  label: string;
  state: Outcome | 'waiting' | 'running' | 'skipped' | 'changed' | 'undone';
  note?: string;
}

export const reportOf = ({ id, label, isDone, changed }: Step): StepReport =>
  isDone
    ? { id, label, state: 'done' }
    : { id, label, state: changed ? 'changed' : 'waiting', note: changed };

function failureOf(error: unknown): Pick<StepReport, 'state' | 'note'> {
  if (mayHaveLanded(error)) return { state: 'unknown', note: t.failure.unconfirmed };
  const isRefusal = error instanceof HeadscaleError && error.kind === 'refused';
  return { state: isRefusal ? 'refused' : 'notSent', note: messageOf(error) };
}

interface StepEvents {
  onProgress: (reports: StepReport[]) => void;
  /** Awaited before the next write. */
  onDone: (step: Step) => Promise<void>;
}

/** Runs the steps one by one and never twice, and sends nothing more once contact is lost. */
export async function runSteps(
  steps: Step[],
  writer: Writer,
  { onProgress, onDone }: StepEvents,
): Promise<{ reports: StepReport[]; errors: unknown[]; proofs: Proof[] }> {
  const reports = steps.map(reportOf);
  const errors: unknown[] = [];
  const proofs: Proof[] = [];
  let doneCount = 0;
  let isBarred = false;
  for (const [index, step] of steps.entries()) {
    const report = (result: Pick<StepReport, 'state' | 'note'>): void => {
      reports[index] = { ...reportOf(step), ...result };
    };
    isBarred ||= steps[index - 1]?.guardsTheRest === true && reports[index - 1]?.state !== 'done';
    if (step.isDone) doneCount += 1;
    if (step.isDone || step.changed) continue;
    const isCutOff = errors.at(-1) instanceof NotSent || lostContact(errors.at(-1));
    const isReady = { all: doneCount === index, any: doneCount > 0, none: true }[step.needs];
    if (isCutOff || isBarred || !isReady) {
      report({ state: 'skipped' });
      continue;
    }
    report({ state: 'running' });
    onProgress([...reports]);
    try {
      const proof = await step.run(writer);
      if (proof) proofs.push(proof);
    } catch (error) {
      errors.push(error);
      report(failureOf(error));
      continue;
    }
    doneCount += 1;
    report({ state: 'done' });
    await onDone(step);
  }
  return { reports, errors, proofs };
}
