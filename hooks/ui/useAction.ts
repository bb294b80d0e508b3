import { useRef, useState } from 'react';
import { messageOf } from '@/services/headscale/errors';
import { buzz } from '@/stores/device/feedback';

export interface Action {
  /** Gives false if the work failed, or was ignored because it is already running. */
  run: (work: () => Promise<unknown>) => Promise<boolean>;
  isBusy: boolean;
  error: string | null;
  clearError: () => void;
}

/** The state of something that a button sets off. */
export function useAction(): Action {
  const [state, setState] = useState<{ isBusy: boolean; error: string | null }>({
    isBusy: false,
    error: null,
  });
  // A second tap can come before the render that disables the button.
  const isRunning = useRef(false);

  async function run(work: () => Promise<unknown>): Promise<boolean> {
    if (isRunning.current) return false;
    isRunning.current = true;
    setState({ isBusy: true, error: null });
    const error = await work().then(() => null, messageOf);
    isRunning.current = false;
    if (error !== null) buzz('failure');
    setState({ isBusy: false, error });
    return error === null;
  }

  return { ...state, run, clearError: () => setState((current) => ({ ...current, error: null })) };
}
