import { t } from '@/localization';
import { nameOf } from '@/services/directory';
import { lostContact } from '@/services/headscale/errors';
import type { HeadscaleClient } from '@/services/headscale/HeadscaleClient';
import type { Abilities } from '@/services/headscale/releases';
import { statusOf } from '@/services/nodes/status';
import { identitiesOf, spellIdentity } from '@/services/policy/names/aliases';
import { readyForUpload } from '@/services/policy/text/cleanText';
import { joinGroups } from '@/services/policy/edits/groups';
import { bridgeRename, dropTwins, finishRename, removeUser } from '@/services/policy/edits/userEdits';
import type { Tailnet } from '@/types/tailnet';
import type { AddUser, ExpireNodes, RemoveUser, RenameUser, UserChange } from '@/types/userChange';
import { impactOf, isShared, type Situation } from './impact';
import type { Step } from './steps';

// A plan is worked out from what the server holds now, so the same plan starts a change, says what
// became of one that was cut short, and finishes it. Its steps are ordered so that, stopped after
// any one, the server can start on its policy and nobody has gained access.

export interface PlanContext extends Situation {
  client: HeadscaleClient;
  /** Keep the old name in the policy beside the new, for releases that go on matching it. */
  keepOldName: boolean;
}

type PolicyEdit = (text: string) => string;

/** Edits the policy as it is at that moment, so that nobody else's save is overwritten. */
async function editPolicy(client: HeadscaleClient, edit: PolicyEdit): Promise<void> {
  const current = await client.readPolicy();
  const text = current.text && edit(current.text);
  if (text !== current.text) await client.writePolicy(readyForUpload(text), current);
}

/** `knownDone` settles the step where the user's state does; otherwise it is done if its edit changes nothing. */
function policyStep(
  id: string,
  label: string,
  edit: PolicyEdit,
  { client, policy }: PlanContext,
  knownDone: boolean | undefined,
): Step {
  const leavesAsIs = (): boolean => {
    // An edit that cannot be made is not done; running it reports why.
    try {
      return policy.text === '' || edit(policy.text) === policy.text;
    } catch {
      return false;
    }
  };
  return {
    id,
    label,
    isDone: knownDone ?? leavesAsIs(),
    needsEarlier: true,
    run: () => editPolicy(client, edit),
  };
}

/** Refuses to rename or delete while the policy holds a reference that would stop the server from starting. */
async function checkSafeToLose(change: RenameUser | RemoveUser, context: PlanContext): Promise<void> {
  if (!context.dialect.needsKnownUsers) return;
  const policy = await context.client.readPolicy();
  if (impactOf(change.kind, change.user, { ...context, policy }).isFatal)
    throw new Error(t.users.fatalReferences);
}

function planAdd({ user, groups }: AddUser, context: PlanContext): Step[] {
  const { client, tailnet, dialect } = context;
  const exists = tailnet.users.some(({ name }) => name === user.name);
  const join: PolicyEdit = (text) =>
    joinGroups(text, groups, spellIdentity(user.name, dialect), identitiesOf(user, dialect), dialect);
  return [
    {
      id: 'create',
      label: t.steps.create(user.name),
      isDone: exists,
      needsEarlier: true,
      run: () => client.createUser(user),
    },
    // The user comes first: 0.29 refuses a group in `nodeAttrs` that has an unknown member.
    ...(groups.length > 0
      ? [policyStep('groups', t.steps.joinGroups(groups), join, context, exists ? undefined : false)]
      : []),
  ];
}

function planRename(change: RenameUser, context: PlanContext): Step[] {
  const { user, newName, updatePolicy } = change;
  const { client, tailnet, dialect, keepOldName } = context;
  const current = tailnet.users.find(({ id }) => id === user.id);
  if (!current || (current.name !== user.name && current.name !== newName))
    throw new Error(t.failure.userChanged);
  const isRenamed = current.name === newName;
  if (!isRenamed && isShared(user, [newName], context)) throw new Error(t.users.nameTaken(newName));

  const rename = { from: user.name, to: newName, shared: isShared(user, [user.name], context) };
  const renameStep: Step = {
    id: 'rename',
    label: t.steps.rename(nameOf(user), newName),
    isDone: isRenamed,
    needsEarlier: true,
    run: async () => {
      await checkSafeToLose(change, context);
      await client.renameUser(user, newName).catch(async (error: unknown) => {
        // A refusal can come after the name was saved, so look before taking the bridge down.
        if (updatePolicy && !lostContact(error)) await undoRename(change, context);
        throw error;
      });
    },
  };
  if (!updatePolicy) return [renameStep];

  const bridge = policyStep(
    'bridge',
    t.steps.bridge(newName),
    (text) => bridgeRename(text, rename, dialect),
    context,
    isRenamed ? true : undefined,
  );
  const steps = [bridge, renameStep];
  if (keepOldName && !rename.shared) return steps;
  // Once someone new has taken the old name, places that name only them are theirs.
  const isRetaken =
    isRenamed &&
    tailnet.users.some((other) => other.name === user.name && !change.sharedWith.includes(other.id));
  const finish: PolicyEdit = (text) =>
    isRetaken ? dropTwins(text, user.name, newName, dialect) : finishRename(text, rename, dialect);
  return [
    ...steps,
    policyStep('finish', t.steps.dropName(user.name), finish, context, isRenamed ? undefined : false),
  ];
}

/** Takes the new name back out of the policy, if the user has not got it. */
export async function undoRename(
  { user, newName }: RenameUser,
  { client, dialect }: Pick<PlanContext, 'client' | 'dialect'>,
): Promise<void> {
  const { tailnet } = await client.readTailnet();
  if (tailnet.users.some(({ id, name }) => id === user.id && name === newName)) return;
  await editPolicy(client, (text) => dropTwins(text, newName, user.name, dialect));
}

function planRemove(change: RemoveUser, context: PlanContext): Step[] {
  const { user, nodes, moveTo, deleteUser, updatePolicy } = change;
  const { client, tailnet, dialect } = context;
  const current = tailnet.users.find(({ id }) => id === user.id);
  if (current && current.name !== user.name) throw new Error(t.failure.userChanged);
  const owners = new Map(tailnet.nodes.map((node) => [node.id, node.userId]));
  const nodeSteps = nodes.map(({ id, name }): Step => {
    // A node that has gone to someone else in the meantime is no longer this change's to touch.
    const isDone = owners.get(id) !== user.id && owners.get(id) !== null;
    const label = moveTo ? t.steps.moveNode(name, nameOf(moveTo)) : t.steps.deleteNode(name);
    return {
      id: `node-${id}`,
      label,
      isDone,
      needsEarlier: false,
      run: () => (moveTo ? client.moveNode(id, moveTo) : client.deleteNode(id)),
    };
  });
  if (!deleteUser) return nodeSteps;

  const planned = new Set(nodes.map(({ id }) => id));
  if (tailnet.nodes.some(({ id, userId }) => userId === user.id && !planned.has(id)))
    throw new Error(t.users.ownsNodes);
  const takeOut = policyStep(
    'policy',
    t.steps.leavePolicy(nameOf(user)),
    (text) => removeUser(text, identitiesOf(user, dialect), dialect),
    context,
    // With the user gone, the name in the policy can only be someone else's.
    current ? undefined : true,
  );
  const run = async (): Promise<void> => {
    await checkSafeToLose(change, context);
    await client.deleteUser(user);
  };
  return [
    ...nodeSteps,
    ...(updatePolicy ? [takeOut] : []),
    { id: 'delete', label: t.steps.deleteUser(nameOf(user)), isDone: !current, needsEarlier: true, run },
  ];
}

function planExpire({ user, nodes }: ExpireNodes, { client, tailnet }: PlanContext): Step[] {
  const live = new Set(
    tailnet.nodes
      .filter((node) => node.userId === user.id && statusOf(node, tailnet.serverTime) !== 'expired')
      .map(({ id }) => id),
  );
  return nodes.map(({ id, name }) => ({
    id: `node-${id}`,
    label: t.steps.expireNode(name),
    isDone: !live.has(id),
    needsEarlier: false,
    run: () => client.expireNode(id),
  }));
}

/** Throws when the server has changed so that the change no longer makes sense. */
export function planChange(change: UserChange, context: PlanContext): Step[] {
  switch (change.kind) {
    case 'add':
      return planAdd(change, context);
    case 'rename':
      return planRename(change, context);
    case 'remove':
      return planRemove(change, context);
    case 'expire':
      return planExpire(change, context);
  }
}

export const titleOf = (change: UserChange): string =>
  t.change.title[change.kind](change.kind === 'add' ? change.user.name : nameOf(change.user));

/** The user has the new name, on a release that may still be matching the old one. */
export function isParked(change: UserChange, { users }: Tailnet, { renameLags }: Abilities): boolean {
  return (
    renameLags &&
    change.kind === 'rename' &&
    change.updatePolicy &&
    users.some(({ id, name }) => id === change.user.id && name === change.newName)
  );
}
