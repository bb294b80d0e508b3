import { shellWord, whyNotApprovable } from '@/services/devices/joining';
import { keyIsRevokedBy } from '@/services/headscale/preAuthKeys';
import type { Release } from '@/types/server';
import type { JoinKey, TailnetNode, TailnetUser } from '@/types/tailnet';

export const canEnrol = ({ isReusable, expiry }: JoinKey, now: number): boolean =>
  isReusable && (expiry === null || expiry > now);

/** The keys that these nodes joined with and that can enrol another device, each once. */
export function openKeysOf(nodes: TailnetNode[], now: number): JoinKey[] {
  const keys = nodes.flatMap(({ preAuthKey }) =>
    preAuthKey && canEnrol(preAuthKey, now) ? [preAuthKey] : [],
  );
  return [...new Map(keys.map((key) => [key.id, key])).values()];
}

export interface Revoking {
  /** Shows the secret, which the admin puts in place of KEY in `expire`. Null where none is needed. */
  list: string | null;
  expire: string;
}

const COMMAND = 'headscale preauthkeys';

/** Null when no command can name the key's user. */
export function commandsToRevoke(key: JoinKey, users: TailnetUser[], release: Release): Revoking | null {
  const style = keyIsRevokedBy(release);
  if (style === 'keyId') return { list: null, expire: `${COMMAND} expire --id ${shellWord(key.id)}` };
  const owner = users.find(({ id }) => id === key.ownerId);
  if (!owner || (style === 'userName' && whyNotApprovable(owner, users) !== null)) return null;
  const user = `--user ${shellWord(style === 'userId' ? owner.id : owner.name)}`;
  return { list: `${COMMAND} list ${user}`, expire: `${COMMAND} expire ${user} KEY` };
}
