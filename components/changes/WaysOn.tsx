import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import type { ChangeRun } from '@/hooks/changes/useChange';
import { t } from '@/localization';
import type { Review } from '@/services/changes/review';
import type { Change } from '@/types/change';
import { LeaveChange } from './LeaveChange';

interface WaysOnProps {
  change: Change;
  review: Review | null;
  run: ChangeRun;
  undoing: ChangeRun;
  onClose: () => void;
}

/** The buttons of a change that is not over: finish it, undo it, or leave it as it is. */
export function WaysOn({ change, review, run, undoing, onClose }: WaysOnProps): ReactElement {
  const isBusy = run.isBusy || undoing.isBusy;
  const isOff = isBusy || run.blockedBy !== null;
  const undo = review?.undo;
  const wasRefused = [run, undoing].some(({ last }) => last?.result?.outcome === 'refused');
  // Half a rename pauses access, so it is not left unless the server refuses the ways out of it.
  const mayLeave = review && (change.kind !== 'rename' || wasRefused || !(undo || review.canFinish));
  return (
    <>
      {mayLeave && <LeaveChange change={change} disabled={isBusy} onLeft={onClose} />}
      {undo && (
        <Button
          grows
          label={t.change.undo}
          busy={undoing.isBusy}
          disabled={isOff}
          onPress={() => undoing.start(undo, { resumes: true, onDone: onClose })}
        />
      )}
      {(run.isBusy || review?.canFinish) && (
        <Button
          grows
          kind="main"
          label={run.isBusy ? t.steps.states.running : t.change.finish}
          busy={run.isBusy}
          disabled={isOff}
          onPress={() => {
            undoing.reset();
            run.start(change, { resumes: true });
          }}
        />
      )}
    </>
  );
}
