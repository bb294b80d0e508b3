import type { ReactElement } from 'react';
import { useChange } from '@/hooks/changes/useChange';
import type { TailnetView } from '@/hooks/servers/useServer';
import { useLeaveGuard } from '@/hooks/ui/useLeaveGuard';
import type { Change } from '@/types/change';
import { ChangeProgress } from './ChangeProgress';

/** What became of a change that was cut short. */
export function ChangeReview({ change, view }: { change: Change; view: TailnetView }): ReactElement {
  const { close } = useLeaveGuard(false);
  return <ChangeProgress change={change} view={view} run={useChange()} onClose={close} />;
}
