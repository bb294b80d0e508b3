import * as v from '@badrap/valita';
import type { PolicyDraft, StoredPolicy } from '@/types/policy';
import type { Server } from '@/types/server';
import { REFRESH_CHOICES, THEME_CHOICES, type Settings } from '@/types/settings';
import type { Tailnet } from '@/types/tailnet';
import type { Migration, StoredRecord } from './records';

// With changeRecords.ts, everything that the app keeps outside the keystore. A change to a record's shape needs one more
// migration in that record.

export const text = v.string();
export const texts = v.array(text);
export const moment = v.number().nullable();
export const oneOf = <const Choice extends string | number>(choices: readonly Choice[]): v.Type<Choice> =>
  v.unknown().assert<Choice>((value) => choices.includes(value as Choice));

const server = v.object({
  id: text,
  label: text,
  baseUrl: text.assert((url) => /^https?:\/\/./.test(url)),
  keyRef: text,
  keyAddedAt: v.number(),
  keyExpiresAt: moment,
  headerNames: texts,
  release: v.object({
    oldest: v.number(),
    newest: v.number(),
    version: text,
    source: oneOf(['reported', 'shape', 'probe']),
  }),
  policyMode: oneOf(['database', 'file', 'unknown']),
  status: oneOf(['unknown', 'ok', 'unauthorized', 'unreachable', 'incompatible']),
  lastSyncAt: moment,
  policyReadAt: moment,
  onlineCount: v.number().nullable(),
  responseMs: v.number().nullable(),
  createdAt: v.number(),
  isDemo: v.boolean(),
});

export const user = v.object({
  id: text,
  name: text,
  displayName: text,
  email: text,
  provider: text,
  providerId: text,
  createdAt: moment,
});

const node = v.object({
  id: text,
  givenName: text,
  hostname: text,
  userId: text.nullable(),
  ipAddresses: texts,
  machineKey: text,
  nodeKey: text,
  tags: texts,
  advertisedTags: texts,
  online: v.boolean(),
  lastSeen: moment,
  expiry: moment,
  createdAt: moment,
  availableRoutes: texts,
  approvedRoutes: texts,
  servedRoutes: texts,
  joinedBy: oneOf(['key', 'approval', 'oidc', 'unknown']),
  preAuthKey: v
    .object({
      id: text,
      ownerId: text.nullable(),
      isReusable: v.boolean(),
      isEphemeral: v.boolean(),
      expiry: moment,
    })
    .nullable(),
});

export const serversRecord: StoredRecord<Server[]> = {
  key: 'servers',
  schema: v.array(server),
  migrations: [
    (servers: object[]) => servers.map((saved) => ({ ...saved, keyExpiresAt: null, policyReadAt: null })),
  ],
};

export const settingsRecord: StoredRecord<Settings> = {
  key: 'settings',
  schema: v.object({
    theme: oneOf(THEME_CHOICES),
    haptics: v.boolean(),
    refreshSeconds: oneOf(REFRESH_CHOICES),
    appLock: v.boolean(),
  }),
};

export type PerServer<T> = (serverId: string) => StoredRecord<T>;

export const perServer =
  <T>(name: string, schema: v.Type<T>, ...migrations: Migration[]): PerServer<T> =>
  (serverId) => ({ key: `server/${serverId}/${name}`, schema, migrations });

/** The server that a storage key belongs to, if it belongs to one. */
export const serverIdIn = (key: string): string | undefined => /^server\/([^/]+)\//.exec(key)?.[1];

export const draftRecord = perServer<PolicyDraft>(
  'draft',
  v.object({ baseText: text, baseUpdatedAt: moment, draftText: text, editedAt: v.number() }),
);

export const tailnetCache = perServer<Tailnet>(
  'cache/tailnet',
  v.object({ nodes: v.array(node), users: v.array(user), fetchedAt: v.number(), serverTime: v.number() }),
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
  v.object({ mode: oneOf(['database', 'file']), text, updatedAt: moment, unreadable: text.nullable() }),
);

/** When the copy of the tailnet that was read at `copiedAt` was last found to hold. */
export const syncTimesCache = perServer(
  'cache/sync-times',
  v.object({ copiedAt: v.number(), fetchedAt: v.number(), serverTime: v.number(), policyReadAt: moment }),
);
