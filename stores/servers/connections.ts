import { t } from '@/localization';
import { checkConnection, type Findings } from '@/services/connection/check';
import { likenessOf, type Likeness } from '@/services/connection/sameServer';
import { completeCredentials } from '@/services/connection/serverForm';
import type { Endpoint } from '@/services/headscale/http';
import { isDifferentRelease } from '@/services/headscale/releases';
import { isCacheKey, removeRecord, removeRecordsWhere } from '@/services/storage/records';
import { policyCache } from '@/services/storage/catalog';
import { readCredentials } from '@/services/storage/secrets';
import type { Credentials, Server } from '@/types/server';
import { demoEndpoint, endpointOf, forgetClient } from './clients';
import { forgetCopies } from './copies';
import { restoreCopies } from './offlineData';
import {
  notePolicy,
  noteTailnet,
  policyQuery,
  queryClient,
  reidentify,
  shownTailnet,
  showTailnet,
} from './queries';
import { noteServer, removeServer, saveServer, serverById, storeServerNotes, savedServers } from './servers';
import { noteSession } from './sessions';

/** What was typed, with anything left empty filled from the secrets of `saved`. */
export async function credentialsFor(typed: Credentials, saved: Server | undefined): Promise<Credentials> {
  const keystoreFailed = (): never => {
    throw new Error(`${t.cause.keystore.what} ${t.cause.keystore.fix}`);
  };
  const credentials =
    completeCredentials(typed, null) ??
    (saved && completeCredentials(typed, await readCredentials(saved).catch(keystoreFailed)));
  if (!credentials) throw new Error(t.serverForm.secretsMissing);
  return credentials;
}

/**
 * Null when what answered is surely the server that `saved` stands for. Otherwise only the admin
 * can say, since a draft or an unfinished change must never reach a server that it was not made for.
 */
export async function doubtAbout(
  saved: Server,
  baseUrl: string,
  { apiKey }: Credentials,
  { tailnet }: Findings,
): Promise<Likeness | null> {
  await restoreCopies(saved.id);
  const known = shownTailnet(saved.id);
  const likeness = likenessOf(known, tailnet);
  if (baseUrl !== saved.baseUrl) return likeness;
  // A key works only on the database that made it.
  const isSameKey = (await readCredentials(saved).catch(() => null))?.apiKey === apiKey;
  return isSameKey || (known && likeness !== 'different') ? null : likeness;
}

/** Saves a server that has passed its check, with what the check read as its first data. */
export async function adoptServer(
  identity: Pick<Server, 'label' | 'baseUrl' | 'isDemo'>,
  credentials: Credentials,
  { release, tailnet, policy, responseMs }: Findings,
  existingId?: string,
): Promise<string> {
  const before = existingId === undefined ? undefined : serverById(existingId);
  const id = await saveServer(
    { ...identity, release, responseMs, policyMode: policy?.mode ?? 'unknown' },
    credentials,
    existingId,
  );
  if (before) forgetClient(before);
  forgetCopies(id);
  // A read still under way went to the old address, or with the old key.
  await queryClient.cancelQueries({ queryKey: [id] });
  showTailnet(id, tailnet);
  noteTailnet(id, { tailnet, release, responseMs });
  if (before && isDifferentRelease(before.release, release)) noteSession(id, { changedFrom: before.release });

  if (policy) notePolicy(id, policy);
  else if (before?.baseUrl !== identity.baseUrl) {
    noteServer(id, { policyReadAt: null });
    storeServerNotes();
    await Promise.all([queryClient.resetQueries(policyQuery(id)), removeRecord(policyCache(id))]);
  }
  return id;
}

/** Runs the connection check on a saved server, and takes in what it finds. */
export async function recheckServer(
  server: Server,
  check: (endpoint: Endpoint) => Promise<Findings | undefined>,
): Promise<void> {
  void reidentify(server.id);
  const findings = await check(endpointOf(server));
  if (findings?.policy) notePolicy(server.id, findings.policy);
}

export async function addDemoServer(): Promise<string> {
  const endpoint = demoEndpoint();
  const [{ findings }, credentials] = await Promise.all([
    checkConnection(endpoint, new AbortController().signal, () => undefined),
    endpoint.credentials(),
  ]);
  if (!findings || !credentials) throw new Error(t.failure.incompatible);
  return adoptServer(
    { label: t.servers.demoLabel, baseUrl: endpoint.baseUrl, isDemo: true },
    credentials,
    findings,
  );
}

export async function deleteServer(server: Server): Promise<void> {
  await removeServer(server.id);
  forgetClient(server);
  forgetCopies(server.id);
  queryClient.removeQueries({ queryKey: [server.id] });
}

export async function clearCachedData(): Promise<void> {
  await queryClient.cancelQueries();
  queryClient.clear();
  for (const { id } of savedServers.getState().servers) {
    noteServer(id, { onlineCount: null, policyReadAt: null });
    forgetCopies(id);
  }
  storeServerNotes();
  await removeRecordsWhere(isCacheKey);
}
