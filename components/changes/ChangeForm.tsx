import type { ReactElement, ReactNode } from 'react';
import { Button, type ButtonKind } from '@/components/ui/Button';
import { LeaveDialog } from '@/components/ui/LeaveDialog';
import { Notice } from '@/components/ui/Notice';
import { Footer, ScrollBody, ScrollTarget } from '@/components/ui/Screen';
import type { LeaveGuard } from '@/hooks/ui/useLeaveGuard';
import { changeInProgress, type ChangeRun } from '@/hooks/changes/useChange';
import type { TailnetView } from '@/hooks/servers/useServer';
import { ChangeProgress } from './ChangeProgress';

interface ChangeFormProps {
  run: ChangeRun;
  view: TailnetView;
  guard: LeaveGuard;
  submit: { label: string; kind?: ButtonKind; disabled: boolean; onPress: () => void };
  /** Where the progress screen leads. */
  onFinished: () => void;
  children: ReactNode;
}

/** A form that sets off a change to a user, and gives way to its progress. */
export function ChangeForm({
  run,
  view,
  guard,
  submit,
  onFinished,
  children,
}: ChangeFormProps): ReactElement {
  const change = changeInProgress(run);
  if (change) return <ChangeProgress change={change} view={view} run={run} onClose={onFinished} />;
  // A destructive button comes after every warning; any other is always in reach.
  const isLast = submit.kind === 'danger';
  const button = (
    <Button grows={!isLast} kind="main" {...submit} disabled={submit.disabled || run.blockedBy !== null} />
  );
  return (
    <>
      <ScrollBody isForm>
        {children}
        {run.error !== null && (
          <ScrollTarget>
            <Notice tone="danger" title={run.error} />
          </ScrollTarget>
        )}
        {isLast && button}
      </ScrollBody>
      {!isLast && <Footer>{button}</Footer>}
      <LeaveDialog guard={guard} />
    </>
  );
}
