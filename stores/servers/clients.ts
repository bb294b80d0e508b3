import { createDemoEndpoint } from '@/services/fake/demo';
import { createHeadscaleClient } from '@/services/headscale/client';
import type { HeadscaleClient } from '@/services/headscale/HeadscaleClient';
import type { Endpoint } from '@/services/headscale/http';
import { readCredentials } from '@/services/storage/secrets';
import type { Server } from '@/types/server';

let demo: Endpoint | undefined;

export const demoEndpoint = (): Endpoint => (demo ??= createDemoEndpoint());

export function endpointOf(server: Server): Endpoint {
  if (server.isDemo) return demoEndpoint();
  return { baseUrl: server.baseUrl, credentials: () => readCredentials(server) };
}

const clients = new Map<string, HeadscaleClient>();

export function clientOf(server: Server): HeadscaleClient {
  const client = clients.get(server.id) ?? createHeadscaleClient(endpointOf(server), server.release);
  clients.set(server.id, client);
  return client;
}

/** For when the server's address or key changes, or it is deleted. */
export function forgetClient({ id, isDemo }: Pick<Server, 'id' | 'isDemo'>): void {
  clients.delete(id);
  if (isDemo) demo = undefined;
}
