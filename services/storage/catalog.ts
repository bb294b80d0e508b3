import { z } from 'zod';
import type { PolicyDraft, StoredPolicy } from '@/types/policy';
import type { Server } from '@/types/server';
import { REFRESH_CHOICES, THEME_CHOICES, type Settings } from '@/types/settings';
import type { Tailnet } from '@/types/tailnet';
import type { Migration, StoredRecord } from './records';

// With changeRecords.ts, everything that the app keeps outside the keystore. A change to a record's shape needs one more
// migration in that record.

export const text = z.string();
export const texts = z.array(text);
export const moment = z.number().nullable();

const server = z.object({
  id: text,
  label: text,
  baseUrl: z.url(),
  keyRef: text,
  keyAddedAt: z.number(),
  keyExpiresAt: moment,
  headerNames: texts,
  release: z.object({
    oldest: z.number(),
    newest: z.number(),
    version: text,
    source: z.enum(['reported', 'shape', 'probe']),
  }),
  policyMode: z.enum(['database', 'file', 'unknown']),
  status: z.enum(['unknown', 'ok', 'unauthorized', 'unreachable', 'incompatible']),
  lastSyncAt: moment,
  policyReadAt: moment,
  onlineCount: z.number().nullable(),
  responseMs: z.number().nullable(),
  createdAt: z.number(),
  isDemo: z.boolean(),
});

export const user = z.object({
  id: text,
  name: text,
  displayName: text,
  email: text,
  provider: text,
  providerId: text,
  createdAt: moment,
});

const node = z.object({
  id: text,
  givenName: text,
  hostname: text,
  userId: text.nullable(),
  ipAddresses: texts,
  machineKey: text,
  nodeKey: text,
  tags: texts,
  advertisedTags: texts,
  online: z.boolean(),
  lastSeen: moment,
  expiry: moment,
  createdAt: moment,
  availableRoutes: texts,
  approvedRoutes: texts,
  servedRoutes: texts,
  joinedBy: z.enum(['key', 'approval', 'oidc', 'unknown']),
  preAuthKey: z
    .object({
      id: text,
      ownerId: text.nullable(),
      isReusable: z.boolean(),
      isEphemeral: z.boolean(),
      expiry: moment,
    })
    .nullable(),
});

export const serversRecord: StoredRecord<Server[]> = {
  key: 'servers',
  schema: z.array(server),
  migrations: [
    (servers: object[]) => servers.map((saved) => ({ ...saved, keyExpiresAt: null, policyReadAt: null })),
  ],
};

export const settingsRecord: StoredRecord<Settings> = {
  key: 'settings',
  schema: z.object({
    theme: z.enum(THEME_CHOICES),
    haptics: z.boolean(),
    refreshSeconds: z.literal(REFRESH_CHOICES),
    appLock: z.boolean(),
  }),
};

export type PerServer<T> = (serverId: string) => StoredRecord<T>;

export const perServer =
  <T>(name: string, schema: z.ZodType<T>, ...migrations: Migration[]): PerServer<T> =>
  (serverId) => ({ key: `server/${serverId}/${name}`, schema, migrations });

/** The server that a storage key belongs to, if it belongs to one. */
export const serverIdIn = (key: string): string | undefined => /^server\/([^/]+)\//.exec(key)?.[1];

export const draftRecord = perServer<PolicyDraft>(
  'draft',
  z.object({ baseText: text, baseUpdatedAt: moment, draftText: text, editedAt: z.number() }),
);

export const tailnetCache = perServer<Tailnet>(
  'cache/tailnet',
  z.object({ nodes: z.array(node), users: z.array(user), fetchedAt: z.number(), serverTime: z.number() }),
  (tailnet: { nodes: object[]; fetchedAt: number }) => ({
    ...tailnet,
    serverTime: tailnet.fetchedAt,
    nodes: tailnet.nodes.map((node) => ({
      ...node,
      nodeKey: '',
      advertisedTags: [],
      servedRoutes: [],
      joinedBy: 'unknown',
      preAuthKey: null,
    })),
  }),
);

export const policyCache = perServer<StoredPolicy>(
  'cache/policy',
  z.object({ mode: z.enum(['database', 'file']), text, updatedAt: moment, unreadable: text.nullable() }),
);
