import type { ReactElement } from 'react';
import { AccessEffects } from '@/components/access/AccessEffects';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notices } from '@/components/ui/Notices';
import { Pill, Wrap } from '@/components/ui/Pill';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Footer } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/constants/colors';
import { useChange, type ChangeRun } from '@/hooks/changes/useChange';
import { useSituation } from '@/hooks/changes/useSituation';
import { useUnfinished } from '@/hooks/changes/useUnfinished';
import type { TailnetView } from '@/hooks/servers/useServer';
import { useLastKnown } from '@/hooks/ui/useLastKnown';
import { t } from '@/localization';
import { changeKey, dependsOnPolicy } from '@/services/changes/kinds';
import { reviewChange } from '@/services/changes/review';
import type { StepReport } from '@/services/changes/steps';
import { wordsFor } from '@/services/changes/wording';
import type { Change } from '@/types/change';
import { FEW_STEPS, StepList } from './StepList';
import { WaysOn } from './WaysOn';

interface ChangeProgressProps {
  change: Change;
  view: TailnetView;
  /** The run that set it off, or that is to finish it. */
  run: ChangeRun;
  onClose: () => void;
  /** It is shown in a tab. */
  overTabs?: boolean;
}

const STAGE_TONES: Record<keyof typeof t.change.stages, Tone> = {
  running: 'accent',
  finished: 'good',
  stopped: 'warning',
};

const isStepDone = ({ state }: StepReport): boolean => state === 'done';

const hintFor = (change: Change): string =>
  change.kind === 'rename' && change.updatePolicy ? t.change.halfRenamedHint : t.change.unfinishedHint;

/** Each write of a change with its result, and the ways on from there. */
export function ChangeProgress({ change, view, run, onClose, overTabs }: ChangeProgressProps): ReactElement {
  const { situation } = useSituation(view, run.isBusy);
  const undoing = useChange();
  const entry = useUnfinished().find((each) => changeKey(each.change) === changeKey(change));
  const lastEntry = useLastKnown(entry);
  const result = run.last?.result;
  const isBusy = run.isBusy || undoing.isBusy;
  const needsReview = lastEntry && situation && !run.isBusy && (entry || result?.outcome !== 'done');
  const review = needsReview ? reviewChange(lastEntry, situation) : null;
  const isOver = !entry && !isBusy;
  // A later read can show that the rest was done after all, by a late write or by someone else.
  const isFoundDone = isOver && review?.obstacle === null && review.reports.every(isStepDone);
  const isFinished = isFoundDone || (isOver && result?.outcome === 'done');
  const reports = run.last?.reports.length && !isFoundDone ? run.last.reports : (review?.reports ?? []);
  const doneCount = reports.filter(isStepDone).length;
  const stage = isBusy ? 'running' : isFinished ? 'finished' : 'stopped';
  const { title, done } = wordsFor(change);
  // A step's own failure stands beside the step, which in a long list is out of sight.
  const isBesideStep = !!result?.reports.length && reports.length <= FEW_STEPS;
  const problem = undoing.error ?? (isBesideStep || isFinished ? null : run.error) ?? review?.obstacle;

  const header = (
    <>
      {/* A keyboard can scroll the list only from something in it that takes the focus. */}
      <Card tabIndex={0}>
        <Text variant="heading" role="heading">
          {isFinished ? done : title}
        </Text>
        <ProgressBar share={doneCount / Math.max(reports.length, 1)} tone={STAGE_TONES[stage]} />
        <Wrap>
          <Pill look="status" tone={STAGE_TONES[stage]} label={t.change.stages[stage]} />
          {reports.length > 0 && (
            <Text tone="quiet" role="status">
              {t.change.progress(doneCount, reports.length)}
            </Text>
          )}
        </Wrap>
      </Card>
      <Notices
        items={[
          !!result?.caveat && { tone: 'warning', title: result.caveat },
          !!problem && { tone: 'danger', title: problem },
          !!entry && !problem && { tone: 'accent', title: hintFor(change) },
        ]}
      />
    </>
  );
  // The policy may have changed since the admin last saw what this change does.
  const footer = entry && situation && review?.canFinish && dependsOnPolicy(change) && (
    <AccessEffects change={entry.change} situation={situation} />
  );
  return (
    <>
      <StepList header={header} reports={reports} footer={footer} />
      <Footer overTabs={overTabs}>
        {isOver ? (
          <Button grows kind="main" label={t.action.done} onPress={onClose} />
        ) : (
          <WaysOn change={change} review={review} run={run} undoing={undoing} onClose={onClose} />
        )}
      </Footer>
    </>
  );
}
