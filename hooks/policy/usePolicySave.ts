import { useState } from 'react';
import { useChange, type ChangeRun } from '@/hooks/changes/useChange';
import type { SavePolicy } from '@/types/change';
import type { StoredPolicy } from '@/types/policy';

export interface PolicySave extends Pick<ChangeRun, 'isBusy' | 'error' | 'blockedBy' | 'reset'> {
  save: (change: Omit<SavePolicy, 'kind'>) => void;
  /** A save that stopped because the server's policy had changed, and what the server holds now. */
  conflict: { change: SavePolicy; current: StoredPolicy } | null;
}

export function usePolicySave(onSaved: () => void): PolicySave {
  const { last, start, error, ...run } = useChange();
  // It outlasts a refused overwrite, so that its dialog stays to say why.
  const [current, setCurrent] = useState<StoredPolicy | null>(null);
  const found = last?.result?.conflict;
  if (found && found !== current) setCurrent(found);

  const reset = (): void => {
    run.reset();
    setCurrent(null);
  };
  const onDone = (): void => {
    reset();
    onSaved();
  };
  return {
    ...run,
    reset,
    error: found ? null : error,
    save: (change) => start({ ...change, kind: 'policy' }, { onDone }),
    conflict: current && last?.change.kind === 'policy' ? { change: last.change, current } : null,
  };
}
