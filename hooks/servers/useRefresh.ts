import { refreshPolicy, refreshTailnet } from '@/stores/servers/queries';
import { useAction } from '@/hooks/ui/useAction';
import { useServerId } from './useServer';

export interface Refresh {
  refresh: () => void;
  isRefreshing: boolean;
}

/** A refresh that the admin asks for, by button or by pulling. */
export function useRefresh(withPolicy = false): Refresh {
  const id = useServerId();
  const { run, isBusy } = useAction();
  return {
    isRefreshing: isBusy,
    refresh: () => void run(() => Promise.all([refreshTailnet(id), withPolicy && refreshPolicy(id)])),
  };
}
