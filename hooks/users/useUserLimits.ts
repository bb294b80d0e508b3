import { t } from '@/localization';
import { isOidc } from '@/services/users/names';
import { userChanges } from '@/stores/servers/serverRecords';
import type { TailnetUser } from '@/types/tailnet';
import { useServer } from '@/hooks/servers/useServer';

/** Why this user cannot be renamed, and why no other change to them in the policy can be made. */
export function useUserLimits(user: TailnetUser): { noRename: string | null; midRename: string | null } {
  const unfinished = userChanges.useReading(useServer().id)?.data ?? [];
  // Until it is settled the policy holds a second name of theirs, which another change would leave behind.
  const pending = unfinished.some((change) => change.kind === 'rename' && change.user.id === user.id)
    ? t.users.renamePending
    : null;
  return { noRename: isOidc(user) ? t.users.oidcRename : pending, midRename: pending };
}
