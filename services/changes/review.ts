import type { Change, JournalEntry } from '@/types/change';
import type { Situation } from '@/services/users/impact';
import { tryPlan } from './plans';
import { reportOf, type StepReport } from './steps';

export interface Review {
  /** Which steps the server shows. Empty when there is an obstacle. */
  reports: StepReport[];
  obstacle: string | null;
  canFinish: boolean;
  /** Takes back what was done, where that is possible. */
  undo: Change | null;
}

/** What became of a change that was cut short, and the ways on from there. */
export function reviewChange(
  { change, acknowledged }: Pick<JournalEntry, 'change' | 'acknowledged'>,
  situation: Situation,
): Review {
  const context = { ...situation, acknowledged };
  const { steps, obstacle } = tryPlan(change, context);
  const undo: Change | null = change.kind === 'rename' ? { kind: 'undoRename', rename: change } : null;
  const hasChanged = steps?.some(({ isDone, changed }) => !isDone && changed);
  return {
    reports: steps?.map(reportOf) ?? [],
    obstacle,
    canFinish:
      steps?.some(({ isDone, changed, needs }) => !isDone && !changed && !(hasChanged && needs === 'all')) ??
      false,
    undo: undo && tryPlan(undo, context).steps ? undo : null,
  };
}
