import * as v from '@badrap/valita';
import type { JournalEntry, PolicyDoubt, Revocation } from '@/types/change';
import { moment, oneOf, perServer, text, texts, user } from './catalog';

// What the app keeps of its own writes.

const target = v.object({
  id: text,
  name: text,
  machineKey: text.nullable(),
  ownerId: text.nullable(),
  isTagged: v.boolean(),
});
const nodes = v.array(target);

const change = v.union(
  v.object({
    kind: v.literal('add'),
    user: v.object({ name: text, displayName: text.optional(), email: text.optional() }),
    groups: texts,
    newestUserAt: moment,
    created: user.nullable(),
  }),
  v.object({
    kind: v.literal('rename'),
    user,
    newName: text,
    sharedWith: texts,
    updatePolicy: v.boolean(),
    isUnmarked: v.boolean().optional(),
  }),
  v.object({
    kind: v.literal('remove'),
    user,
    nodes,
    moveTo: user.nullable(),
    expireMoved: v.boolean(),
    deleteUser: v.boolean(),
    updatePolicy: v.boolean(),
  }),
  v.object({ kind: v.literal('expire'), nodes, user: user.nullable() }),
  v.object({ kind: v.literal('move'), nodes, moveTo: user, expireMoved: v.boolean() }),
  v.object({ kind: v.literal('delete'), nodes }),
);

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
  v.array(v.object({ change, acknowledged: texts, mayLandUntil: v.number(), watchUntil: moment })),
  fromFormat1,
);

export const revocationsRecord = perServer<Revocation[]>(
  'revocations',
  v.array(v.object({ node: target, nodeKey: text, prefixes: texts.nullable() })),
);

export const policyDoubtRecord = perServer<PolicyDoubt>(
  'policy-doubt',
  v.object({ cause: oneOf(['refused', 'unanswered']), updatedAt: moment }),
);
