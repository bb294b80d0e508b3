import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Hero } from '@/components/ui/Hero';
import { List } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { Footer, Pinned } from '@/components/ui/Screen';
import { StepLine } from '@/components/ui/StepLine';
import { useAction } from '@/hooks/ui/useAction';
import { useServer } from '@/hooks/servers/useServer';
import type { UserChangeRun } from '@/hooks/changes/useUserChange';
import { t } from '@/localization';
import { titleOf } from '@/services/users/plans';
import type { StepReport } from '@/services/users/steps';
import { forgetChange } from '@/stores/changes/userChangeRuns';
import type { UserChange } from '@/types/userChange';

interface ChangeProgressProps {
  change: UserChange;
  reports: StepReport[];
  run: UserChangeRun;
  /** What stands in the way, or what to know before going on. */
  notice?: ReactElement | false;
  /** Goes on with what is left. Missing when that is not possible. */
  next?: { label: string; onPress: () => void };
  onClose: () => void;
}

/** Each write of a change with its result, and the ways on from there. */
export function ChangeProgress({
  change,
  reports,
  run,
  notice,
  next,
  onClose,
}: ChangeProgressProps): ReactElement {
  const { id } = useServer();
  const [isLeaving, setLeaving] = useState(false);
  const forgetting = useAction();
  const doneCount = reports.filter(({ state }) => state === 'done').length;
  const isDone = !run.isBusy && reports.length > 0 && doneCount === reports.length;
  const hasFailed = reports.some(({ state }) => state === 'failed');
  const forget = (): void => void forgetting.run(() => forgetChange(id, change).then(onClose));

  const header = (
    <Pinned>
      <Hero
        icon={isDone ? 'checkmark-done' : hasFailed ? 'alert' : 'time-outline'}
        tone={isDone ? 'good' : hasFailed ? 'danger' : 'accent'}
        title={titleOf(change)}
        hint={reports.length > 0 ? t.change.progress(doneCount, reports.length) : null}
      />
      {run.error !== null && <Notice tone="danger" title={run.error} />}
      {notice}
    </Pinned>
  );
  return (
    <>
      <List
        items={reports}
        keyExtractor={(report) => report.id}
        ListHeaderComponent={header}
        renderItem={({ label, state, error }) => (
          <StepLine
            label={label}
            look={state}
            state={t.steps.states[state]}
            note={error ?? t.steps.states[state]}
          />
        )}
      />
      <Footer>
        {isDone ? (
          <Button
            grows
            kind="main"
            label={t.action.done}
            onPress={run.outcome === 'parked' ? onClose : forget}
          />
        ) : (
          <>
            <Button grows label={t.change.leave} disabled={run.isBusy} onPress={() => setLeaving(true)} />
            {next && (
              <Button grows kind="main" {...next} busy={run.isBusy} disabled={run.blockedBy !== null} />
            )}
          </>
        )}
      </Footer>
      {isLeaving && (
        <Dialog
          title={t.change.leaveTitle}
          body={t.change.leaveBody}
          action={forgetting}
          onClose={() => setLeaving(false)}
          confirm={{ label: t.change.leave, kind: 'danger', onPress: forget }}
        />
      )}
    </>
  );
}

/** The progress of the change that this screen set off. */
export function RunProgress({
  change,
  run,
  onClose,
}: Pick<ChangeProgressProps, 'change' | 'run' | 'onClose'>): ReactElement {
  const retry = {
    label: run.isBusy ? t.steps.states.running : t.action.retry,
    onPress: () => void run.start(change, { isNew: false }),
  };
  return <ChangeProgress change={change} reports={run.reports} run={run} next={retry} onClose={onClose} />;
}
