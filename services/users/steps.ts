import { lostContact, messageOf } from '@/services/headscale/errors';

/** One write. */
export interface Step {
  id: string;
  label: string;
  /** The server already holds its result. */
  isDone: boolean;
  /** Runs only if every step before it succeeded. */
  needsEarlier: boolean;
  run: () => Promise<void>;
}

export interface StepReport {
  id: string;
  label: string;
  state: 'waiting' | 'running' | 'done' | 'failed' | 'skipped';
  error?: string;
}

export const reportOf = ({ id, label, isDone }: Step): StepReport => ({
  id,
  label,
  state: isDone ? 'done' : 'waiting',
});

/** Runs the steps one by one and never twice. No errors means that all is done. */
export async function runSteps(
  steps: Step[],
  onProgress: (reports: StepReport[]) => void,
): Promise<{ reports: StepReport[]; errors: unknown[] }> {
  const reports = steps.map(reportOf);
  const errors: unknown[] = [];
  const report = (index: number, step: Step, state: StepReport['state'], error?: string): void => {
    reports[index] = { ...reportOf(step), state, error };
  };
  for (const [index, step] of steps.entries()) {
    if (step.isDone) continue;
    if (errors.length > 0 && (step.needsEarlier || lostContact(errors.at(-1)))) {
      report(index, step, 'skipped');
      continue;
    }
    report(index, step, 'running');
    onProgress([...reports]);
    try {
      await step.run();
      report(index, step, 'done');
    } catch (error) {
      errors.push(error);
      report(index, step, 'failed', messageOf(error));
    }
  }
  return { reports, errors };
}
