import { useState } from 'react';
import type { RunOptions, RunResult } from '@/services/users/runChange';
import type { StepReport } from '@/services/users/steps';
import { changeKey, performChange, useRunningChanges } from '@/stores/changes/userChangeRuns';
import type { UserChange } from '@/types/userChange';
import { buzz } from '@/stores/device/feedback';
import { useServer } from '@/hooks/servers/useServer';
import { useWrite, type Write } from './useWrite';

type Outcome = RunResult['outcome'];

export interface UserChangeRun extends Omit<Write, 'run'> {
  /** The change that was last set off from this screen, while it runs and once it has changed something. */
  change: UserChange | null;
  reports: StepReport[];
  outcome: Outcome | null;
  reset: () => void;
  start: (
    change: UserChange,
    options: Pick<RunOptions, 'isNew' | 'previewed' | 'dropOldName'>,
  ) => Promise<Outcome | null>;
}

/** Runs a change to a user. A new one that fails without changing anything ends as a plain `error`. */
export function useUserChange(): UserChangeRun {
  const { id } = useServer();
  const { run, ...write } = useWrite();
  const [last, setLast] = useState<{ change: UserChange; result: RunResult | null } | null>(null);
  const running = useRunningChanges((all) => all[id]);

  const start: UserChangeRun['start'] = async (change, options) => {
    const ended: { outcome: Outcome | null } = { outcome: null };
    await run(async (server) => {
      setLast({ change, result: null });
      const result = await performChange(server, change, options).catch((error: Error) => error);
      if (result instanceof Error || (options.isNew && result.outcome === 'untouched')) {
        setLast(options.isNew ? null : last);
        throw result instanceof Error ? result : new Error(result.reports.find(({ error }) => error)?.error);
      }
      setLast({ change, result });
      ended.outcome = result.outcome;
      buzz(result.outcome === 'done' || result.outcome === 'parked' ? 'success' : 'failure');
    });
    return ended.outcome;
  };

  const live = last && running?.key === changeKey(last.change) ? running.reports : [];
  return {
    ...write,
    start,
    reset: () => setLast(null),
    change: last?.change ?? null,
    reports: last?.result?.reports ?? live,
    outcome: last?.result?.outcome ?? null,
  };
}
