import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { List } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { Footer, Pinned } from '@/components/ui/Screen';
import { StepLine, type StepLook } from '@/components/ui/StepLine';
import { Text } from '@/components/ui/Text';
import { useChange, type ChangeRun } from '@/hooks/changes/useChange';
import { useSituation } from '@/hooks/changes/useSituation';
import { useUnfinished } from '@/hooks/changes/useUnfinished';
import type { TailnetView } from '@/hooks/servers/useServer';
import { t } from '@/localization';
import { changeKey } from '@/services/changes/kinds';
import { reviewChange, type Review } from '@/services/changes/review';
import type { StepReport } from '@/services/changes/steps';
import { wordsFor } from '@/services/changes/wording';
import type { Change } from '@/types/change';
import { LeaveChange } from './LeaveChange';

interface ChangeProgressProps {
  change: Change;
  view: TailnetView;
  /** The run that set it off, or that is to finish it. */
  run: ChangeRun;
  onClose: () => void;
}

const LOOKS: Record<StepReport['state'], StepLook> = {
  waiting: 'waiting',
  running: 'running',
  done: 'done',
  refused: 'failed',
  notSent: 'failed',
  undone: 'failed',
  unknown: 'warning',
  changed: 'warning',
  skipped: 'skipped',
};

function WaysOn({
  change,
  review,
  run,
  undoing,
  onClose,
}: Omit<ChangeProgressProps, 'view'> & { review: Review | null; undoing: ChangeRun }): ReactElement {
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

/** Each write of a change with its result, and the ways on from there. */
export function ChangeProgress({ change, view, run, onClose }: ChangeProgressProps): ReactElement {
  const { situation } = useSituation(view);
  const undoing = useChange();
  const entry = useUnfinished().find((each) => changeKey(each.change) === changeKey(change));
  const review = entry && situation ? reviewChange(entry, situation) : null;
  const result = run.last?.result;
  const reports = run.last?.reports.length ? run.last.reports : (review?.reports ?? []);
  const isOver = !entry && !run.isBusy && !undoing.isBusy;
  const isDone = isOver && (result?.outcome ?? 'done') === 'done';
  const { title, done } = wordsFor(change);
  // A step's own failure stands beside the step.
  const problem = undoing.error ?? (result?.reports.length === 0 ? result.problem : null) ?? review?.obstacle;

  const header = (
    <Pinned>
      <Text variant="heading" role="heading" tone={isDone ? 'good' : 'strong'}>
        {isDone && result ? done : title}
      </Text>
      {reports.length > 0 && (
        <Text tone="quiet" role="status">
          {t.change.progress(reports.filter(({ state }) => state === 'done').length, reports.length)}
        </Text>
      )}
      {isDone && !result && <Notice tone="good" title={t.change.settled} />}
      {!!result?.caveat && <Notice tone="warning" title={result.caveat} />}
      {!!problem && <Notice tone="danger" title={problem} />}
      {entry && !problem && (
        <Notice
          tone="accent"
          title={
            change.kind === 'rename' && change.updatePolicy
              ? t.change.halfRenamedHint
              : t.change.unfinishedHint
          }
        />
      )}
    </Pinned>
  );
  return (
    <>
      <List
        items={reports}
        keyExtractor={(report) => report.id}
        ListHeaderComponent={header}
        renderItem={({ label, state, note }) => (
          <StepLine
            label={label}
            look={LOOKS[state]}
            state={t.steps.states[state]}
            note={note ?? t.steps.states[state]}
          />
        )}
      />
      <Footer>
        {isOver ? (
          <Button grows kind="main" label={t.action.done} onPress={onClose} />
        ) : (
          <WaysOn change={change} review={review} run={run} undoing={undoing} onClose={onClose} />
        )}
      </Footer>
    </>
  );
}

/** The change whose progress takes the place of the screen that set it off, unless it failed and changed nothing. */
export function changeInProgress({ last }: ChangeRun): Change | null {
  const isUntouched = last?.result && last.result.outcome !== 'done' && !last.result.isUnfinished;
  return last && !isUntouched ? last.change : null;
}
