import { t } from '@/localization';
import { checkConnection, type Findings } from '@/services/connection/check';
import { isDifferentRelease } from '@/services/headscale/releases';
import { removeRecord } from '@/services/storage/records';
import { policyCache } from '@/services/storage/catalog';
import type { Credentials, Server } from '@/types/server';
import { demoEndpoint, forgetClient } from './clients';
import { notePolicy, noteTailnet, policyQuery, queryClient, tailnetQuery } from './queries';
import { removeServer, saveServer, serverById } from './servers';
import { noteSession } from './sessions';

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
  // A read still under way went to the old address, or with the old key.
  await queryClient.cancelQueries({ queryKey: [id] });
  queryClient.setQueryData(tailnetQuery(id).queryKey, tailnet);
  noteTailnet(id, { tailnet, release, responseMs });
  if (before && isDifferentRelease(before.release, release))
    noteSession(id, { changedFrom: before.release.version });

  if (policy) notePolicy(id, policy);
  else if (before?.baseUrl !== identity.baseUrl) {
    await Promise.all([queryClient.resetQueries(policyQuery(id)), removeRecord(policyCache(id))]);
  }
  return id;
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
  queryClient.removeQueries({ queryKey: [server.id] });
}
