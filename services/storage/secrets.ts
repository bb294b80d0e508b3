import * as v from '@badrap/valita';
import { originOf } from '@/services/connection/address';
import type { Credentials, Server } from '@/types/server';
import { keystore } from './keystore';

// A keystore cannot be listed, and on iOS it outlives the app. So entries are numbered, and the
// highest number is kept beside them: any entry up to it that no server points to can be erased.

const HIGHEST_SLOT = 'highest-slot';
const slotName = (slot: number): string => `key.${slot}`;
const headersName = (keyRef: string): string => `${keyRef}.headers`;

const keyEntry = v.object({ serverId: v.string(), origin: v.string(), apiKey: v.string() });
const headersEntry = v.array(v.object({ name: v.string(), value: v.string() }));

type Owner = Pick<Server, 'id' | 'baseUrl'>;

const highestSlot = async (): Promise<number> => Number(await keystore.get(HIGHEST_SLOT)) || 0;

/** Gives the new entry's name. No entry in `refsInUse` is touched, so the old key works until its server is repointed. */
export async function storeCredentials(
  owner: Owner,
  { apiKey, headers }: Credentials,
  refsInUse: string[],
): Promise<string> {
  let slot = 1;
  while (refsInUse.includes(slotName(slot))) slot += 1;
  if (slot > (await highestSlot())) await keystore.set(HIGHEST_SLOT, String(slot));
  const keyRef = slotName(slot);
  await keystore.set(headersName(keyRef), JSON.stringify(headers));
  await keystore.set(keyRef, JSON.stringify({ serverId: owner.id, origin: originOf(owner.baseUrl), apiKey }));
  return keyRef;
}

/** Null when there is no readable key, or it was stored for another server or address. */
export async function readCredentials({
  id,
  baseUrl,
  keyRef,
}: Owner & Pick<Server, 'keyRef'>): Promise<Credentials | null> {
  const [key, headers] = await Promise.all([keystore.get(keyRef), keystore.get(headersName(keyRef))]);
  try {
    const { serverId, origin, apiKey } = keyEntry.parse(JSON.parse(key ?? ''));
    if (serverId !== id || origin !== originOf(baseUrl)) return null;
    return { apiKey, headers: headersEntry.parse(JSON.parse(headers ?? '')) };
  } catch {
    // The parser's error would quote the entry.
    return null;
  }
}

export async function eraseCredentialsExcept(refsInUse: string[]): Promise<void> {
  const unused = Array.from({ length: await highestSlot() }, (_, index) => slotName(index + 1)).filter(
    (ref) => !refsInUse.includes(ref),
  );
  await Promise.all(unused.flatMap((ref) => [keystore.remove(ref), keystore.remove(headersName(ref))]));
}
