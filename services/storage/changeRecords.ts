import { z } from 'zod';
import type { JournalEntry, PolicyDoubt, Revocation } from '@/types/change';
import { moment, perServer, text, texts, user } from './catalog';

// What the app keeps of its own writes.

const target = z.object({
  id: text,
  name: text,
  machineKey: text.nullable(),
  ownerId: text.nullable(),
  isTagged: z.boolean(),
});
const nodes = z.array(target);

const change = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('add'),
    user: z.object({ name: text, displayName: text.optional(), email: text.optional() }),
    groups: texts,
    newestUserAt: moment,
    created: user.nullable(),
  }),
  z.object({
    kind: z.literal('rename'),
    user,
    newName: text,
    sharedWith: texts,
    updatePolicy: z.boolean(),
    isUnmarked: z.boolean().optional(),
  }),
  z.object({
    kind: z.literal('remove'),
    user,
    nodes,
    moveTo: user.nullable(),
    expireMoved: z.boolean(),
    deleteUser: z.boolean(),
    updatePolicy: z.boolean(),
  }),
  z.object({ kind: z.literal('expire'), nodes, user: user.nullable() }),
  z.object({ kind: z.literal('move'), nodes, moveTo: user, expireMoved: z.boolean() }),
  z.object({ kind: z.literal('delete'), nodes }),
]);

interface Format1Change {
  kind: 'add' | 'rename' | 'remove' | 'expire';
  user: { id?: string };
  nodes?: object[];
}

const ADDED_IN_FORMAT_2: Record<Format1Change['kind'], object> = {
  add: { newestUserAt: null, created: null },
  rename: { isUnmarked: true },
  remove: { expireMoved: false },
  expire: {},
};

/** Format 1 kept a node's id and name. It is taken for the user's own untagged node, and left alone if it is not. */
const fromFormat1 = (changes: Format1Change[]): unknown =>
  changes.map((old) => ({
    change: {
      ...old,
      ...ADDED_IN_FORMAT_2[old.kind],
      nodes: old.nodes?.map((node) => ({ ...node, machineKey: null, ownerId: old.user.id, isTagged: false })),
    },
    acknowledged: [],
    mayLandUntil: 0,
    watchUntil: null,
  }));

export const journalRecord = perServer<JournalEntry[]>(
  'user-changes',
  z.array(z.object({ change, acknowledged: texts, mayLandUntil: z.number(), watchUntil: moment })),
  fromFormat1,
);

export const revocationsRecord = perServer<Revocation[]>(
  'revocations',
  z.array(z.object({ node: target, nodeKey: text, prefixes: texts.nullable() })),
);

export const policyDoubtRecord = perServer<PolicyDoubt>(
  'policy-doubt',
  z.object({ cause: z.enum(['refused', 'unanswered']), updatedAt: moment }),
);
