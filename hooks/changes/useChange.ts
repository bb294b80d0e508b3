import { useNavigation } from 'expo-router';
import { startTransition, useEffect, useRef, useState } from 'react';
import { useServerId } from '@/hooks/servers/useServer';
import type { StepReport } from '@/services/changes/steps';
import type { ChangeResult } from '@/stores/changes/attempt';
import { runChange, type RunOptions } from '@/stores/changes/runner';
import type { Change } from '@/types/change';
import { useWriteBlock } from './useWriteBlock';

interface StartOptions extends Pick<RunOptions, 'resumes' | 'previewed' | 'doneAction'> {
  onDone?: () => void;
}

interface RunState {
  change: Change;
  reports: StepReport[];
  /** Null while it runs. */
  result: ChangeResult | null;
}

export interface ChangeRun {
  /** The change that was last set off from here. */
  last: RunState | null;
  isBusy: boolean;
  error: string | null;
  blockedBy: string | null;
  start: (change: Change, options?: StartOptions) => void;
  /** Stops showing it. A change that is still running goes on, and reports wherever the admin is. */
  reset: () => void;
}

/** Sets off changes to the open server, and follows the last one. */
export function useChange(): ChangeRun {
  const id = useServerId();
  const navigation = useNavigation();
  const [last, setLast] = useState<RunState | null>(null);
  const followed = useRef<{ isRunning: boolean } | null>(null);
  useEffect(() => () => void (followed.current = null), []);

  function start(change: Change, { onDone, ...options }: StartOptions = {}): void {
    // A second tap can come before the render that disables the button.
    if (followed.current?.isRunning) return;
    const run = { isRunning: true };
    followed.current = run;
    const earlierReports = options.resumes ? (last?.reports ?? []) : [];
    setLast({ change, reports: earlierReports, result: null });
    void runChange(id, change, {
      ...options,
      onProgress(reports) {
        // Drawn while the next write is on its way, and not before it.
        if (followed.current === run) startTransition(() => setLast({ change, reports, result: null }));
      },
      onResult(result) {
        if (followed.current !== run) return false;
        run.isRunning = false;
        setLast({ change, reports: result.reports.length > 0 ? result.reports : earlierReports, result });
        if (result.outcome === 'done') onDone?.();
        return navigation.isFocused();
      },
    });
  }

  function reset(): void {
    followed.current = null;
    setLast(null);
  }

  const blockedBy = useWriteBlock();
  return {
    last,
    isBusy: last?.result === null,
    error: last?.result?.problem ?? null,
    blockedBy,
    start,
    reset,
  };
}

/** The change whose progress takes the place of the screen that set it off, unless it failed and changed nothing. */
export function changeInProgress({ last }: ChangeRun): Change | null {
  const isUntouched = last?.result && last.result.outcome !== 'done' && !last.result.isUnfinished;
  return last && !isUntouched ? last.change : null;
}

export const isSent = (run: ChangeRun): boolean => changeInProgress(run) !== null;
