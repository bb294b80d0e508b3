import type { Release } from '@/types/server';

/**
 * What the `headscale` program needs in order to revoke a pre-auth key. Before 0.28 that is the key's
 * secret, which the app never keeps, and which the program lists only for a given user.
 */
export function keyIsRevokedBy({ oldest }: Release): 'keyId' | 'userId' | 'userName' {
  if (oldest >= 28) return 'keyId';
  return oldest >= 26 ? 'userId' : 'userName';
}
