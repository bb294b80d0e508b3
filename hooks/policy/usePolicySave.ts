import { useState } from 'react';
import { useChange, type ChangeRun } from '@/hooks/changes/useChange';
import { t } from '@/localization';
import type { SavePolicy } from '@/types/change';
import type { StoredPolicy } from '@/types/policy';

export interface PolicySave extends Pick<ChangeRun, 'isBusy' | 'error' | 'blockedBy' | 'reset'> {
  /** With `onUndo`, the message that it is saved offers Undo. */
  save: (change: Omit<SavePolicy, 'kind'>, onUndo?: () => void) => void;
  /** A save that stopped because the server's policy had changed, and what the server holds now. */
  conflict: { change: SavePolicy; current: StoredPolicy } | null;
}

export function usePolicySave(onSaved: () => void): PolicySave {
  const { last, start, error, ...run } = useChange();
  // It outlasts a refused overwrite, so that its dialog stays to say why.
  const [conflict, setConflict] = useState<PolicySave['conflict']>(null);
  const found = last?.result?.conflict;
  // An overwrite can meet a second conflict. Only the first save has the base that the text was made from.
  if (found && found !== conflict?.current && last.change.kind === 'policy')
    setConflict({ change: conflict?.change ?? last.change, current: found });

  const reset = (): void => {
    run.reset();
    setConflict(null);
  };
  const onDone = (): void => {
    reset();
    onSaved();
  };
  return {
    ...run,
    reset,
    error: found ? null : error,
    save(change, onUndo) {
      const doneAction = onUndo && { label: t.saving.undo, onPress: onUndo };
      start({ ...change, kind: 'policy' }, { onDone, doneAction });
    },
    conflict,
  };
}
