import { t } from '@/localization';
import type { Outcome, Step, StepReport } from './steps';

/**
 * Corrects what the replies said by what the server holds afterwards. An error does not prove that a
 * write failed, a refusal that it changed nothing, or a success that nobody wrote over it.
 */
export function asHeld(reports: StepReport[], held: Step[]): StepReport[] {
  const steps = new Map(held.map((step) => [step.id, step]));
  const wentThrough = reports.every(({ state }) => state === 'done');
  return reports.map((report): StepReport => {
    const { id, label, state } = report;
    const step = steps.get(id);
    if (!step || (state === 'refused' && step.refusalStands)) return report;
    if (step.isDone) return { id, label, state: 'done' };
    if (state === 'unknown') return { id, label, state: 'notSent', note: t.failure.notApplied };
    if (state !== 'done') return report;
    return wentThrough
      ? { id, label, state: 'undone', note: step.whenUndone ?? t.change.didNotHold }
      : { id, label, state: 'waiting' };
  });
}

/** Gravest first. */
const OUTCOME_BY_STATE: [StepReport['state'], Outcome][] = [
  ['unknown', 'unknown'],
  ['refused', 'refused'],
  ['undone', 'refused'],
  ['notSent', 'notSent'],
  ['changed', 'notSent'],
  ['skipped', 'notSent'],
  ['waiting', 'notSent'],
];

export interface Verdict {
  outcome: Outcome;
  /** Why it is not done. */
  problem: string | null;
}

export function verdictOn(reports: StepReport[]): Verdict {
  for (const [state, outcome] of OUTCOME_BY_STATE) {
    const report = reports.find((each) => each.state === state);
    if (!report) continue;
    const note = report.note ?? t.steps.states[state];
    return { outcome, problem: reports.length > 1 ? t.change.atStep(report.label, note) : note };
  }
  return { outcome: 'done', problem: null };
}
