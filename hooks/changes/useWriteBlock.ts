import { useServerField, useServerId } from '@/hooks/servers/useServer';
import { whyWritesAreOff } from '@/stores/changes/turns';
import { useSession } from '@/stores/servers/sessions';

/** Why nothing can be written to the open server, or null when it can. */
export function useWriteBlock(): string | null {
  return whyWritesAreOff(useServerField('status'), useSession(useServerId()));
}
